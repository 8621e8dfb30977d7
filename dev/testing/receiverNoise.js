import { METRES_PER_DEGREE } from './syntheticRun.js';

/** Standard normal values from a seeded Lehmer generator: twelve uniform values have variance 1. */
function createNormalSource(seed) {
  let state = seed;
  return () => {
    let sum = -6;
    for (let count = 0; count < 12; count += 1) {
      state = (state * 48271) % 2147483647;
      sum += state / 2147483647;
    }
    return sum;
  };
}

/** A source of errors that keep the share `retention` of their previous value. */
function createErrorSource(getNormal, deviation, retention) {
  let error = 0;
  return () => {
    error = retention * error + deviation * Math.sqrt(1 - retention ** 2) * getNormal();
    return error;
  };
}

/** Adds slow position drift, jitter and speed noise to 1 Hz fixes, as under an open sky. */
export function addReceiverNoise(fixes, { seed = 1, driftM = 2, jitterM = 0.2 } = {}) {
  const getNormal = createNormalSource(seed);
  const getNorthDriftM = createErrorSource(getNormal, driftM, 0.98);
  const getEastDriftM = createErrorSource(getNormal, driftM, 0.98);
  const getSpeedErrorMps = createErrorSource(getNormal, 0.12, 0.7);
  return fixes.map((fix) => {
    const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((fix.lat * Math.PI) / 180);
    return {
      ...fix,
      lat: fix.lat + (getNorthDriftM() + jitterM * getNormal()) / METRES_PER_DEGREE,
      lon: fix.lon + (getEastDriftM() + jitterM * getNormal()) / metresPerLonDegree,
      speedMps: fix.speedMps === null ? null : Math.abs(fix.speedMps + getSpeedErrorMps()),
    };
  });
}
