import { getDistanceM } from './geometry.js';

// Summing every fix-to-fix step counts jitter as distance, and long steps cut corners. A step is
// as long as the fix's accuracy or the measured jitter calls for.
const USUAL_STEP_M = 10;
const MAX_STEP_M = 20;
// Jitter across the direction of travel adds about 1% to a step of 4 times its size, and nothing
// measurable to a step of 20 times.
const MIN_STEP_PER_JITTER = 4;
const MAX_STEP_PER_JITTER = 20;

function getStepLengthM(accuracyM, jitterM) {
  const preferredM = Math.min(USUAL_STEP_M, MAX_STEP_PER_JITTER * jitterM);
  return Math.min(MAX_STEP_M, Math.max(preferredM, accuracyM, MIN_STEP_PER_JITTER * jitterM));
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

export function advanceOdometer(odometer, fix, jitterM) {
  const { steppedM, anchor, farthest, farthestM } = odometer;
  const stepLengthM = getStepLengthM(fix.accuracyM, jitterM);
  const remainderM = getDistanceM(anchor, fix);
  const returnM = getDistanceM(farthest, fix);

  const isUTurn = returnM >= stepLengthM && returnM > remainderM;
  if (isUTurn) return createOdometer(steppedM + farthestM + returnM, fix);
  if (remainderM >= stepLengthM) return createOdometer(steppedM + remainderM, fix);
  return remainderM > farthestM
    ? { ...odometer, remainderM, farthest: fix, farthestM: remainderM }
    : { ...odometer, remainderM };
}
