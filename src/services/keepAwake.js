import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'run-screen';

// Both calls reject on Android when there is no activity, and then no screen to keep awake.
const ignoreError = () => {};

function deactivate() {
  return deactivateKeepAwake(TAG).catch(ignoreError);
}

async function activate() {
  // A tag that outlived its Android activity makes activation a no-op, so it is cleared first.
  // Both calls are issued at once, so that a later deactivate() cannot run between them.
  await Promise.all([deactivate(), activateKeepAwakeAsync(TAG).catch(ignoreError)]);
}

export function createKeepAwakeService() {
  return { activate, deactivate };
}
