import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';

import { recapRequestSchema } from '../src/recap/index.js';
import { describeError } from './errors.js';
import { createLimiters } from './limits/index.js';
import { generateRecap } from './recap.js';

const MAX_BODY_BYTES = 64 * 1024;

const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new HTTPException(413, { message: `body: Expected at most ${MAX_BODY_BYTES} bytes` });
  },
});

async function validateRequest(context, next) {
  const body = await context.req.json().catch(() => {
    throw new HTTPException(400, { message: 'body: Expected valid JSON' });
  });
  const { data, error } = recapRequestSchema.safeParse(body);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new HTTPException(400, { message: `${path.join('.') || 'body'}: ${message}` });
  }
  context.set('recapRequest', data);
  await next();
}

function createRequestLogger(writeLog) {
  return async function logRequest(context, next) {
    const startTimeMs = performance.now();
    await next();
    writeLog({
      event: 'recap',
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTimeMs),
      ...(context.error && describeError(context.error)),
    });
  };
}

export function createApp({ settings, writeLog }) {
  const { limitByAddress, limitByInstall, limitModelCalls } = createLimiters(settings.limits);
  const app = new Hono();

  app.get('/health', (context) => context.json({ status: 'ok' }));

  // limitModelCalls is last, so that a request refused for any other reason does not use the cap.
  app.post(
    '/recap',
    createRequestLogger(writeLog),
    limitByAddress,
    limitBodySize,
    validateRequest,
    limitByInstall,
    limitModelCalls,
    async (context) =>
      context.json(await generateRecap(context.get('recapRequest'), settings.model)),
  );

  app.notFound((context) => context.json({ error: 'Expected POST /recap or GET /health' }, 404));
  app.onError((error, context) => {
    const { status, message } = describeError(error);
    return context.json({ error: message }, status);
  });
  return app;
}
