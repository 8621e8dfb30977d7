export const PACE_TOLERANCE_SEC_PER_KM = 10;
export const WARMUP_DISTANCE_M = 200;
const ON_TARGET_SEC_PER_KM = 5;
const HOLD_MS = { fast: 15000, slow: 15000, on_target: 10000 };
const COOLDOWN_MS = 30000;

export function createCues() {
  return { state: 'on_target', candidate: null, lastCueTimesMs: {} };
}

function classifyDeviation(deviation) {
  if (deviation < -PACE_TOLERANCE_SEC_PER_KM) return 'fast';
  if (deviation > PACE_TOLERANCE_SEC_PER_KM) return 'slow';
  return Math.abs(deviation) <= ON_TARGET_SEC_PER_KM ? 'on_target' : null;
}

export function updateCues(cues, estimate, goalPaceSecPerKm, t) {
  const kind = estimate && classifyDeviation(estimate.paceSecPerKm - goalPaceSecPerKm);
  if (kind === null || kind === cues.state) return { ...cues, candidate: null };
  const candidate = cues.candidate?.kind === kind ? cues.candidate : { kind, sinceMs: t };
  const isCoolingDown = t - (cues.lastCueTimesMs[kind] ?? -Infinity) < COOLDOWN_MS;
  if (t - candidate.sinceMs < HOLD_MS[kind] || isCoolingDown) return { ...cues, candidate };
  return { state: kind, candidate: null, lastCueTimesMs: { ...cues.lastCueTimesMs, [kind]: t } };
}
