// Maps run time to moving time. The latest pause is kept as an interval, so a fix that is
// delivered after a tap on Pause or Resume is still attributed to the correct side of the tap.

export function createStopwatch(startMs, movingMs = 0) {
  return { originMs: startMs - movingMs, pausedAtMs: startMs, resumedAtMs: startMs };
}

export function isPausedAt({ pausedAtMs, resumedAtMs }, t) {
  return t > pausedAtMs && (resumedAtMs === null || t <= resumedAtMs);
}

export function getMovingMsAt({ originMs, pausedAtMs, resumedAtMs }, t) {
  const pausedMs = Math.max(0, Math.min(t, resumedAtMs ?? t) - pausedAtMs);
  return t - originMs - pausedMs;
}

/** The share of the interval from `fromMs` to `toMs` that lies outside the pause. */
export function getMovingFraction(stopwatch, fromMs, toMs) {
  return (getMovingMsAt(stopwatch, toMs) - getMovingMsAt(stopwatch, fromMs)) / (toMs - fromMs);
}

export function pauseStopwatch(stopwatch, t) {
  const { originMs, pausedAtMs, resumedAtMs } = stopwatch;
  if (resumedAtMs === null) return stopwatch;
  return {
    originMs: originMs + resumedAtMs - pausedAtMs,
    pausedAtMs: Math.max(t, resumedAtMs),
    resumedAtMs: null,
  };
}

export function resumeStopwatch(stopwatch, t) {
  return { ...stopwatch, resumedAtMs: Math.max(t, stopwatch.pausedAtMs) };
}
