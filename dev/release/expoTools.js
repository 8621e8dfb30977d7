import { execSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an installed program in the working directory. Returns stdout, or throws. */
export function runExpoTool(commandLine) {
  return execSync(`npx --no -- ${commandLine}`, {
    encoding: 'utf8',
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    maxBuffer: Infinity,
  });
}

export function runAutolinking(command, platform) {
  return JSON.parse(
    runExpoTool(`expo-modules-autolinking ${command} --platform ${platform} --json`),
  );
}
