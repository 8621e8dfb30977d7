const WINDOW_MS = 30000;
const MIN_WINDOW_MS = 5000;

export function createPaceEstimator() {
  return { samples: [], estimate: null };
}

export function restartPaceWindow() {
  return createPaceEstimator();
}

export function updatePaceEstimator(estimator, fix, distanceM) {
  const samples = [...estimator.samples, { t: fix.t, distanceM }].filter(
    (sample) => fix.t - sample.t <= WINDOW_MS,
  );
  const durationMs = fix.t - samples[0].t;
  const windowM = distanceM - samples[0].distanceM;
  const hasEstimate = durationMs >= MIN_WINDOW_MS && windowM > 0;
  return { samples, estimate: hasEstimate ? { paceSecPerKm: durationMs / windowM } : null };
}
