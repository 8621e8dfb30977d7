import { getDistanceM } from './geometry.js';

// Summing every fix-to-fix step counts jitter as distance; much longer steps cut corners.
const MIN_STEP_M = 10;

/** `anchor` is the end of the last full step; `remainderM` is the distance from it. */
export function createOdometer(distanceM, anchor) {
  return { steppedM: distanceM, remainderM: 0, anchor };
}

export function getOdometerDistanceM(odometer) {
  return odometer.steppedM + odometer.remainderM;
}

export function advanceOdometer(odometer, fix) {
  const stepM = getDistanceM(odometer.anchor, fix);
  return stepM >= MIN_STEP_M
    ? createOdometer(odometer.steppedM + stepM, fix)
    : { ...odometer, remainderM: stepM };
}
