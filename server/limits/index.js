import { getConnInfo } from '@hono/node-server/conninfo';
import { HTTPException } from 'hono/http-exception';
import { rateLimiter } from 'hono-rate-limiter';

import { createBoundedStore } from './boundedStore.js';
import { getAddressKey, getClientAddress } from './clientAddress.js';

const WINDOW_MS = 24 * 60 * 60 * 1000;
const MAX_KEY_COUNT = 50_000;

function createLimiter({ limit, getKey, description }) {
  return rateLimiter({
    windowMs: WINDOW_MS,
    limit,
    keyGenerator: getKey,
    store: createBoundedStore({ windowMs: WINDOW_MS, maxKeyCount: MAX_KEY_COUNT }),
    // The RateLimit headers would show every client how much of the shared model cap is left.
    standardHeaders: false,
    handler: (context) => {
      const { resetTime } = context.get('rateLimit');
      context.header('Retry-After', String(Math.ceil((resetTime.getTime() - Date.now()) / 1000)));
      throw new HTTPException(429, { message: `The daily limit ${description} is reached` });
    },
  });
}

/** Returns three middlewares. `limitByInstall` needs the validated request in the context. */
export function createLimiters({
  trustedProxyCount,
  dailyAddressLimit,
  dailyInstallLimit,
  dailyModelCallLimit,
}) {
  function getRequestAddressKey(context) {
    const address = getClientAddress({
      socketAddress: getConnInfo(context).remote.address,
      forwardedFor: context.req.header('X-Forwarded-For'),
      trustedProxyCount,
    });
    return getAddressKey(address);
  }

  return {
    limitByAddress: createLimiter({
      limit: dailyAddressLimit,
      getKey: getRequestAddressKey,
      description: 'per address',
    }),
    limitByInstall: createLimiter({
      limit: dailyInstallLimit,
      getKey: (context) => context.get('recapRequest').installId,
      description: 'per install id',
    }),
    limitModelCalls: createLimiter({
      limit: dailyModelCallLimit,
      getKey: () => 'model',
      description: 'on model calls',
    }),
  };
}
