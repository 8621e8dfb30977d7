export class TimeoutError extends Error {}

/**
 * A timeout for one operation at a time that expires in `poll()` instead of a timer callback,
 * because a locked Android phone delivers fixes but runs no timers.
 */
export function createPolledTimeout(clock, timeoutMs) {
  let pending = null;

  /** Settles like `operation()`, or rejects with a TimeoutError. */
  async function runOperation(operation) {
    try {
      return await new Promise((resolve, reject) => {
        pending = { startTimeMs: clock.now(), reject };
        Promise.resolve(operation()).then(resolve, reject);
      });
    } finally {
      pending = null;
    }
  }

  function expire() {
    pending?.reject(new TimeoutError(`The operation did not complete within ${timeoutMs} ms`));
  }

  function poll() {
    if (!pending) return;
    const nowMs = clock.now();
    // Setting the clock back must not postpone the timeout by the size of the change.
    pending.startTimeMs = Math.min(pending.startTimeMs, nowMs);
    if (nowMs - pending.startTimeMs >= timeoutMs) expire();
  }

  return { runOperation, expire, poll };
}
