import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { spawnDevServer } from './devServer.js';

const { port } = parseArgs({
  options: { port: { type: 'string', default: process.env.PORT ?? '8081' } },
}).values;

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

console.log(`
Hushpace, with a simulated runner (open the DEV tab at the top of the screen)
  Browser preview     http://localhost:${port}
  Development build   http://${lanAddress ?? 'localhost'}:${port}
`);

// Without a terminal, nobody can open Expo's desktop debugger, so its download is skipped.
const env = process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
const server = spawnDevServer(['--port', port], { env, stdio: 'inherit' });
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
