// Maps run time to moving time. The latest pause is kept as an interval, so a fix that is
// delivered after a tap on Pause or Resume is still attributed to the correct side of the tap.

export function createStopwatch(startMs, movingMs = 0) {
  return { originMs: startMs - movingMs, pausedAtMs: startMs, resumedAtMs: startMs };
}

export function isStopwatchPaused(stopwatch) {
  return stopwatch.resumedAtMs === null;
}

export function isPausedAt({ pausedAtMs, resumedAtMs }, t) {
  return t > pausedAtMs && (resumedAtMs === null || t <= resumedAtMs);
}

export function getMovingMsAt({ originMs, pausedAtMs, resumedAtMs }, t) {
  const pausedMs = Math.max(0, Math.min(t, resumedAtMs ?? t) - pausedAtMs);
  return t - originMs - pausedMs;
}

export function pauseStopwatch(stopwatch, t) {
  if (isStopwatchPaused(stopwatch)) return stopwatch;
  const { originMs, pausedAtMs, resumedAtMs } = stopwatch;
  return {
    originMs: originMs + resumedAtMs - pausedAtMs,
    pausedAtMs: Math.max(t, resumedAtMs),
    resumedAtMs: null,
  };
}

export function resumeStopwatch(stopwatch, t) {
  return { ...stopwatch, resumedAtMs: Math.max(t, stopwatch.pausedAtMs) };
}
