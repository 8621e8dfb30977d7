// The mean of the estimated speed since the last cue. It covers more time than one estimate, so it
// shows whether an estimate inside the band is a change of pace or noise around an unchanged one.

const MEMORY_MS = 90000;
// A younger mean still consists mostly of the window that raised the cue.
const MIN_DURATION_MS = 45000;
const MOVE_STANDARD_ERRORS = 2.6;

/** `baseline` is null after a cue. */
export function updateBaseline(baseline, speedMps, t) {
  if (baseline === null) return { speedMps, t, durationMs: 0 };
  const elapsedMs = Math.min(MEMORY_MS, t - baseline.t);
  const durationMs = Math.min(MEMORY_MS, baseline.durationMs + elapsedMs);
  const weight = elapsedMs / durationMs;
  return { speedMps: (1 - weight) * baseline.speedMps + weight * speedMps, t, durationMs };
}

/** True when noise alone could explain the difference between `estimate` and `baseline`. */
export function isExplainedByBaseline(baseline, { speedMps, standardErrorMps }) {
  return (
    baseline.durationMs >= MIN_DURATION_MS &&
    Math.abs(speedMps - baseline.speedMps) < MOVE_STANDARD_ERRORS * standardErrorMps
  );
}
