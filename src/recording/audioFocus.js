import pLimit from 'p-limit';
import { createPolledTimeout } from './polledTimeout.js';

const AUDIO_CALL_TIMEOUT_MS = 3000;

// After a phone call, the system can duck other audio again without any request from the app.
export const IDLE_RELEASE_INTERVAL_MS = 30000;

/**
 * Ducks and releases other apps' audio. Calls run in order, so a slow release cannot undo the next
 * duck. No method rejects: `poll()` repeats a call that failed.
 */
export function createAudioFocus({ speech, clock }) {
  const enqueue = pLimit(1);
  const timeout = createPolledTimeout(clock, AUDIO_CALL_TIMEOUT_MS);
  let pendingRequestCount = 0;
  let isPrepared = false;
  let shouldDuck = false;
  let hasRequestFailed = false;
  let lastRequestTimeMs = clock.now();

  const tryAudioCall = (operation) =>
    timeout.runOperation(operation).then(
      () => true,
      () => false,
    );

  async function requestDucking(isDucked) {
    shouldDuck = isDucked;
    lastRequestTimeMs = clock.now();
    pendingRequestCount += 1;
    await enqueue(async () => {
      isPrepared ||= await tryAudioCall(() => speech.prepare());
      const hasSucceeded = await tryAudioCall(() =>
        isDucked ? speech.duckAudio() : speech.releaseAudio(),
      );
      hasRequestFailed = !hasSucceeded;
    });
    pendingRequestCount -= 1;
  }

  function poll() {
    timeout.poll();
    if (pendingRequestCount > 0) return;
    const isIdleReleaseDue =
      !shouldDuck && Math.abs(clock.now() - lastRequestTimeMs) >= IDLE_RELEASE_INTERVAL_MS;
    if (!isPrepared || hasRequestFailed || isIdleReleaseDue) requestDucking(shouldDuck);
  }

  return {
    duck: () => requestDucking(true),
    release: () => requestDucking(false),
    poll,
    hasPendingWork: () => pendingRequestCount > 0 || hasRequestFailed,
  };
}
