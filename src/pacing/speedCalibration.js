// A receiver's reported speed is smooth but can be several percent low. Position is noisy but
// unbiased. The ratio of the distances that the two measure corrects the reported speed.

// Long enough for position drift to average out, short enough to follow a change of surroundings.
const MEMORY_SECONDS = 300;
// While the sources conflict, either may be at fault. A small weight keeps a stalled position from
// spoiling the ratio, and still lets a ratio that is wrong recover.
const CONFLICT_WEIGHT = 0.1;

export function createSpeedCalibration() {
  return { positionM: 0, reportedM: 0 };
}

export function updateSpeedCalibration(
  calibration,
  { seconds, positionM, reportedM },
  hasConflict,
) {
  const weight = hasConflict ? CONFLICT_WEIGHT : 1;
  const retention = Math.exp((-weight * seconds) / MEMORY_SECONDS);
  return {
    positionM: retention * calibration.positionM + weight * positionM,
    reportedM: retention * calibration.reportedM + weight * reportedM,
  };
}

export function getCalibratedDistanceM(calibration, reportedM) {
  return (reportedM * calibration.positionM) / calibration.reportedM;
}
