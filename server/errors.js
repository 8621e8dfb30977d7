import { HTTPException } from 'hono/http-exception';

import { ModelError, ModelTimeoutError } from './model.js';

/**
 * Maps an error to `{ status, message }`. The message holds nothing that a client sent, so it is
 * safe to log. An unexpected error's own message might, so only its stack frames are kept.
 */
export function describeError(error) {
  if (error instanceof HTTPException) return { status: error.status, message: error.message };
  if (error instanceof ModelTimeoutError) return { status: 504, message: error.message };
  if (error instanceof ModelError) return { status: 502, message: error.message };
  if (error.code === 'ECONNRESET') return { status: 400, message: 'body: Upload interrupted' };
  return {
    status: 500,
    message: `Unexpected ${error.name}`,
    stackFrames: error.stack.match(/(?<=^ {4}at ).+/gm),
  };
}
