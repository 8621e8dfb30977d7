import { readFileSync } from 'node:fs';
import { z } from 'zod';

// A null is a reading that the receiver lacked, and the engine drops or tolerates it as on a phone.
// A wrong type or a missing key is a fault of the file.
const fixSchema = z.object({
  t: z.number(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  speedMps: z.number().nullish(),
});

const recordingSchema = z.object({
  goalPaceSecPerKm: z.number().positive(),
  fixes: z.array(fixSchema).min(1),
});

/** Returns `{ goalPaceSecPerKm, fixes }`. Throws an error whose message names the cause. */
export function readRecording(path) {
  const text = new TextDecoder().decode(readFileSync(path));
  const result = recordingSchema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  const [{ path: keyPath, message }] = result.error.issues;
  throw new Error(`${z.core.toDotPath(keyPath) || 'top level'}: ${message}`);
}
