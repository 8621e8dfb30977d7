import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));

/** Serves dev/index.js to development builds and browsers, with no network and no account. */
export function spawnDevServer(extraArguments, { env, stdio }) {
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', PROJECT_DIRECTORY, '--dev-client', ...extraArguments],
    { stdio, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } },
  );
}
