import { z } from 'zod';

import { modelNameSchema } from '../src/recap/index.js';

function createIntegerSchema(min, max) {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const limitSchema = createIntegerSchema(1, 1_000_000_000);

const environmentSchema = z.object({
  MODEL_BASE_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https URL', abort: true })
    .transform((url) => url.replace(/\/$/, ''))
    .refine((url) => url.endsWith('/v1'), 'must end in /v1'),
  MODEL_NAME: modelNameSchema,
  MODEL_API_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces')
    .optional(),
  MODEL_REASONING_EFFORT: z.string().default('none'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  DAILY_INSTALL_LIMIT: limitSchema.default(30),
  DAILY_ADDRESS_LIMIT: limitSchema.default(200),
  DAILY_MODEL_CALL_LIMIT: limitSchema.default(2000),
});

/**
 * Reads the settings from environment variables, where a blank value counts as unset. The error
 * names every invalid setting and never quotes a value, because a value can be a secret.
 */
export function parseSettings(environment) {
  const values = Object.fromEntries(
    Object.keys(environmentSchema.shape).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const { data, error } = environmentSchema.safeParse(values);
  if (error) {
    const descriptions = error.issues.map(({ path: [name], message }) =>
      values[name] === undefined ? `${name} is not set` : `${name} is invalid: ${message}`,
    );
    throw new Error(descriptions.join('; '));
  }

  return {
    host: data.HOST,
    port: data.PORT,
    model: {
      baseUrl: data.MODEL_BASE_URL,
      name: data.MODEL_NAME,
      apiKey: data.MODEL_API_KEY,
      reasoningEffort:
        data.MODEL_REASONING_EFFORT === 'omit' ? undefined : data.MODEL_REASONING_EFFORT,
      // Below the app's 20 s, so that the app receives the 504.
      timeoutMs: 18_000,
    },
    limits: {
      trustedProxyCount: data.TRUSTED_PROXY_COUNT,
      dailyInstallLimit: data.DAILY_INSTALL_LIMIT,
      dailyAddressLimit: data.DAILY_ADDRESS_LIMIT,
      dailyModelCallLimit: data.DAILY_MODEL_CALL_LIMIT,
    },
  };
}
