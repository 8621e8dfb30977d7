// The on_target / fast / slow state machine. `kind` is always what the runner last heard, so it
// survives pauses and signal loss, and only a spoken cue changes it.

export const PACE_TOLERANCE_SEC_PER_KM = 10;
const ON_TARGET_SEC_PER_KM = 5;
const HOLD_MS = { fast: 15000, slow: 15000, on_target: 10000 };
const COOLDOWN_MS = 30000;

// Thresholds move by these many standard errors, which is nothing on a clean signal. A hold runs
// on weak evidence, so that it costs no extra time; the cue itself needs strong evidence.
// The on_target band widens instead, or noise would keep interrupting its hold.
const HOLD_MARGINS = { offTarget: 0.5, onTarget: 2 };
const CUE_MARGINS = { offTarget: 2, onTarget: 0.5 };
// At a walking pace the tolerance is smaller than the noise, and the margins alone are too little.
const OFF_GOAL_STANDARD_ERRORS = 2.8;
// Keeps floating-point error from deciding a pace that is exactly on a threshold.
const MIN_STANDARD_ERROR_MPS = 1e-5;

export function createCues() {
  return { kind: 'on_target', candidate: null, lastCueTimesMs: {} };
}

/** The state that `estimate` calls for, coming from `currentKind`. */
function classifyPace(estimate, currentKind, goalPaceSecPerKm, margins) {
  const { speedMps } = estimate;
  const errorMps = Math.max(estimate.standardErrorMps, MIN_STANDARD_ERROR_MPS);
  const getSpeedAtMps = (offsetSecPerKm) => 1000 / (goalPaceSecPerKm + offsetSecPerKm);

  const offTargetMarginMps = margins.offTarget * errorMps;
  if (speedMps - offTargetMarginMps > getSpeedAtMps(-PACE_TOLERANCE_SEC_PER_KM)) return 'fast';
  if (speedMps + offTargetMarginMps < getSpeedAtMps(PACE_TOLERANCE_SEC_PER_KM)) return 'slow';

  // One-sided, so that a runner who was too fast and is now 7 s/km slow is not left at "Too fast".
  const onTargetMarginMps = margins.onTarget * errorMps;
  const hasReturned =
    currentKind === 'fast'
      ? speedMps - onTargetMarginMps <= getSpeedAtMps(-ON_TARGET_SEC_PER_KM)
      : speedMps + onTargetMarginMps >= getSpeedAtMps(ON_TARGET_SEC_PER_KM);
  return hasReturned ? 'on_target' : currentKind;
}

function isClearlyOffGoal({ speedMps, standardErrorMps }, goalPaceSecPerKm) {
  return Math.abs(speedMps - 1000 / goalPaceSecPerKm) > OFF_GOAL_STANDARD_ERRORS * standardErrorMps;
}

/** A cue that is due while `canCue` is false, or during its cooldown, is checked again each fix. */
export function updateCues(cues, estimate, { goalPaceSecPerKm, t, canCue }) {
  const classify = (margins) => classifyPace(estimate, cues.kind, goalPaceSecPerKm, margins);
  const kind = estimate?.isReliable ? classify(HOLD_MARGINS) : cues.kind;
  if (kind === cues.kind) return { ...cues, candidate: null };

  const heldSinceMs = cues.candidate?.kind === kind ? cues.candidate.sinceMs : t;
  const sinceMs = Math.min(heldSinceMs, estimate.changedAtMs ?? t);
  const isDue =
    canCue &&
    t - sinceMs >= HOLD_MS[kind] &&
    t - (cues.lastCueTimesMs[kind] ?? -Infinity) >= COOLDOWN_MS &&
    !estimate.isChanging &&
    (kind === 'on_target' || isClearlyOffGoal(estimate, goalPaceSecPerKm)) &&
    classify(CUE_MARGINS) === kind;
  return isDue
    ? { kind, candidate: null, lastCueTimesMs: { ...cues.lastCueTimesMs, [kind]: t } }
    : { ...cues, candidate: { kind, sinceMs } };
}
