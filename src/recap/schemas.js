import { z } from 'zod';

export const FULL_SPLIT_DISTANCE_M = 1000;

const MAX_TEXT_LENGTH = 400;

// These bounds only keep the server's arithmetic finite. They are wider than the rules for a goal,
// so that changing those rules needs no server deployment.
const goalPaceSchema = z.number().min(1).max(3600);
const runDistanceSchema = z.number().min(0).max(10_000_000);
const secondsSchema = z.int().min(0);

export const MAX_PREVIOUS_RUN_COUNT = 5;

const splitSchema = z.object({
  index: z.int().min(1),
  distanceM: z.number().min(0).max(FULL_SPLIT_DISTANCE_M),
  seconds: secondsSchema,
});

const previousRunSchema = z.object({
  distanceM: runDistanceSchema,
  movingSeconds: secondsSchema,
  goalPaceSecPerKm: goalPaceSchema,
});

/** The body of POST /recap. Parsing removes unknown keys. */
export const recapRequestSchema = z
  .object({
    installId: z.string().regex(/^[\w-]{1,64}$/, 'Expected 1 to 64 letters, digits, "_" or "-"'),
    goalPaceSecPerKm: goalPaceSchema,
    decisiveKm: z.int().min(1),
    splits: z
      .array(splitSchema)
      .min(1)
      .refine(
        (splits) => splits.every((split, arrayIndex) => split.index === arrayIndex + 1),
        'Expected consecutive index values starting at 1',
      ),
    previousRuns: z.array(previousRunSchema).max(MAX_PREVIOUS_RUN_COUNT),
  })
  .refine(({ decisiveKm, splits }) => decisiveKm <= splits.length, {
    path: ['decisiveKm'],
    message: 'Expected the index of one of the splits',
  });

const textSchema = z.string().trim().min(1).max(MAX_TEXT_LENGTH);

/** The part of a recap that the model writes. */
export const recapTextSchema = z.object({ comparison: textSchema, advice: textSchema });

export const modelNameSchema = z.string().trim().min(1).max(200);

/** The body of a successful response to POST /recap. */
export const recapResponseSchema = recapTextSchema.extend({
  decisiveKm: z.int().min(1),
  model: modelNameSchema,
});
