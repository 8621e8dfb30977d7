import { getDistanceM } from './geometry.js';

// Summing every fix-to-fix step counts jitter as distance, and long steps cut corners. A step is
// as long as the fix's accuracy or the measured jitter calls for, within these limits.
const MIN_STEP_M = 10;
const MAX_STEP_M = 20;
// At this length, jitter across the direction of travel adds about 1% to a step.
const STEP_PER_JITTER = 4;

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
  const stepLengthM = Math.min(
    MAX_STEP_M,
    Math.max(MIN_STEP_M, fix.accuracyM, STEP_PER_JITTER * jitterM),
  );
  const remainderM = getDistanceM(anchor, fix);
  const returnM = getDistanceM(farthest, fix);

  const isUTurn = returnM >= stepLengthM && returnM > remainderM;
  if (isUTurn) return createOdometer(steppedM + farthestM + returnM, fix);
  if (remainderM >= stepLengthM) return createOdometer(steppedM + remainderM, fix);
  return remainderM > farthestM
    ? { ...odometer, remainderM, farthest: fix, farthestM: remainderM }
    : { ...odometer, remainderM };
}
