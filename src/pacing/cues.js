// The on_target / fast / slow state machine. `kind` is always what the runner last heard, so it
// survives pauses and signal loss, and only a spoken cue changes it.

import { isExplainedByBaseline, updateBaseline } from './speedBaseline.js';

export const PACE_TOLERANCE_SEC_PER_KM = 10;
const ON_TARGET_SEC_PER_KM = 5;
const HOLD_MS = { fast: 15000, slow: 15000, on_target: 10000 };
const COOLDOWN_MS = 30000;

// Thresholds move by these many standard errors, which is nothing on a clean signal. A hold runs
// on weak evidence, so that it costs no extra time; the cue itself needs strong evidence.
// The on_target band widens instead, or noise would keep interrupting its hold.
const HOLD_MARGINS = { offTarget: 0.7, onTarget: 2 };
const CUE_MARGINS = { offTarget: 2, onTarget: 0.5 };
// At a walking pace the tolerance is smaller than the noise, and the margins alone are too little.
const OFF_GOAL_STANDARD_ERRORS = 2.8;
// Weak evidence that lasts as long as the pace window is enough, without the cue's margins.
// That excludes a walking goal, where noise alone often lasts so long.
const CONCLUSIVE_HOLD_MS = 30000;
const WALKING_PACE_SEC_PER_KM = 540;
// Keeps floating-point error from deciding a pace that is exactly on a threshold.
const MIN_STANDARD_ERROR_MPS = 1e-5;

export function createCues() {
  return { kind: 'on_target', candidate: null, baseline: null, lastCueTimesMs: {} };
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

// Noise regularly puts a runner who stays just outside the band inside it.
function isStillOffTarget(baseline, estimate, goalPaceSecPerKm) {
  const deviationSecPerKm = Math.abs(1000 / baseline.speedMps - goalPaceSecPerKm);
  return deviationSecPerKm > PACE_TOLERANCE_SEC_PER_KM && isExplainedByBaseline(baseline, estimate);
}

function hasEnoughEvidence(cues, estimate, { kind, heldMs, goalPaceSecPerKm }) {
  const meetsCueMargin = classifyPace(estimate, cues.kind, goalPaceSecPerKm, CUE_MARGINS) === kind;
  if (kind === 'on_target') {
    return meetsCueMargin && !isStillOffTarget(cues.baseline, estimate, goalPaceSecPerKm);
  }
  const isConclusive = heldMs >= CONCLUSIVE_HOLD_MS && goalPaceSecPerKm < WALKING_PACE_SEC_PER_KM;
  return isConclusive || (meetsCueMargin && isClearlyOffGoal(estimate, goalPaceSecPerKm));
}

/** A cue that is due while `canCue` is false, or during its cooldown, is checked again each fix. */
export function updateCues(previous, estimate, { goalPaceSecPerKm, t, canCue }) {
  if (!estimate?.isReliable) return { ...previous, candidate: null };
  const cues = { ...previous, baseline: updateBaseline(previous.baseline, estimate.speedMps, t) };
  const kind = classifyPace(estimate, cues.kind, goalPaceSecPerKm, HOLD_MARGINS);
  if (kind === cues.kind) return { ...cues, candidate: null };

  const heldSinceMs = cues.candidate?.kind === kind ? cues.candidate.sinceMs : t;
  const sinceMs = Math.min(heldSinceMs, estimate.changedAtMs ?? t);
  const heldMs = t - sinceMs;
  const isDue =
    canCue &&
    heldMs >= HOLD_MS[kind] &&
    t - (cues.lastCueTimesMs[kind] ?? -Infinity) >= COOLDOWN_MS &&
    !estimate.isChanging &&
    hasEnoughEvidence(cues, estimate, { kind, heldMs, goalPaceSecPerKm });
  return isDue
    ? { ...createCues(), kind, lastCueTimesMs: { ...cues.lastCueTimesMs, [kind]: t } }
    : { ...cues, candidate: { kind, sinceMs } };
}
