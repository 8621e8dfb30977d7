import { once } from 'node:events';

import { serve } from '@hono/node-server';

import { createApp } from './app.js';

// A request is a few kilobytes. Node's default would let a stalled upload hold a socket for 300 s.
const REQUEST_TIMEOUT_MS = 10_000;
const SHUTDOWN_MARGIN_MS = 2000;

/** Resolves to `{ port, stop }` once listening. `stop()` lets requests in flight finish. */
export async function startServer({ settings, writeLog }) {
  const app = createApp({ settings, writeLog });

  const server = serve({
    hostname: settings.host,
    port: settings.port,
    serverOptions: { requestTimeout: REQUEST_TIMEOUT_MS },
    async fetch(request, bindings) {
      const response = await app.fetch(request, bindings);
      // A proxy would otherwise keep sending requests over its open connection during shutdown.
      if (!server.listening) response.headers.set('Connection', 'close');
      return response;
    },
  });
  await once(server, 'listening');

  async function stop() {
    const shutdownTimeoutMs = settings.model.timeoutMs + SHUTDOWN_MARGIN_MS;
    const timerId = setTimeout(() => server.closeAllConnections(), shutdownTimeoutMs);
    await new Promise((resolve) => server.close(resolve));
    clearTimeout(timerId);
  }

  return { port: server.address().port, stop };
}
