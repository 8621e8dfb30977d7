import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnDevServer } from '../dev/devServer.js';

const START_TIMEOUT_MS = 120000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

/** Starts the server of `npm run dev` on a free port and resolves once it answers. */
export async function startPreviewServer(extraArguments = []) {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const server = spawnDevServer(['--localhost', '--port', String(port), ...extraArguments], {
    env: { CI: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_PUBLIC_RECAP_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (server.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response?.ok) return { url, stop: () => server.kill() };
    await sleep(500);
  }
  server.kill();
  throw new Error(`The dev server did not answer at ${url} within ${START_TIMEOUT_MS} ms.`);
}
