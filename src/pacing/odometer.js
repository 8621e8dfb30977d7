import { getDistanceM } from './geometry.js';

// Summing every fix-to-fix step counts jitter as distance; much longer steps cut corners.
const MIN_STEP_M = 10;
const MAX_STEP_M = 20;
// Coming back towards the anchor by this share of a step is a U-turn, not jitter.
const TURN_BACK_FRACTION = 0.4;

function getStepLengthM({ accuracyM }) {
  return Math.min(MAX_STEP_M, Math.max(MIN_STEP_M, accuracyM));
}

/**
 * `anchor` ends the last full step, `steppedM` into the run. `remainderM` is the distance from it
 * to the last fix, and `farthest` the fix since then that was farthest from it.
 */
export function createOdometer(steppedM, anchor) {
  return { steppedM, anchor, remainderM: 0, farthest: anchor, farthestM: 0 };
}

export function getOdometerDistanceM(odometer) {
  return odometer.steppedM + odometer.remainderM;
}

export function advanceOdometer(odometer, fix) {
  const { steppedM, anchor, farthest, farthestM } = odometer;
  const stepLengthM = getStepLengthM(fix);
  const remainderM = getDistanceM(anchor, fix);
  if (remainderM <= farthestM - TURN_BACK_FRACTION * stepLengthM) {
    return advanceOdometer(createOdometer(steppedM + farthestM, farthest), fix);
  }
  if (remainderM >= stepLengthM) return createOdometer(steppedM + remainderM, fix);
  return remainderM > farthestM
    ? { ...odometer, remainderM, farthest: fix, farthestM: remainderM }
    : { ...odometer, remainderM };
}
