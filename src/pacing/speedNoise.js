// Measures how much the speed signal scatters, from the difference between consecutive blocks.

import { getDistanceAtM, getDurationSeconds } from './paceWindow.js';

// Receiver errors are correlated over a few seconds, so shorter blocks would understate them.
const BLOCK_SECONDS = 5;
const MEMORY_SECONDS = 180;
const MIN_MEASURED_SECONDS = 10;
// A real change of pace is not noise, so one difference counts as at most this many times the mean.
const MAX_DIFFERENCE_RATIO = 3;
// Lets the measurement grow when it has been 0.
const MIN_DIFFERENCE_LIMIT_MPS = 0.01;
// For normal errors, the standard deviation of one block over the mean difference between two.
const DEVIATION_PER_DIFFERENCE = Math.sqrt(Math.PI) / 2;

export function createSpeedNoise() {
  return { meanDifferenceMps: 0, measuredSeconds: 0 };
}

export function isNoiseMeasured(noise) {
  return noise.measuredSeconds >= MIN_MEASURED_SECONDS;
}

function getBlockDifferenceMps(samples) {
  const { t, distanceM: endM } = samples.at(-1);
  const middleM = getDistanceAtM(samples, t - BLOCK_SECONDS * 1000);
  const startM = getDistanceAtM(samples, t - 2 * BLOCK_SECONDS * 1000);
  return Math.abs(endM - middleM - (middleM - startM)) / BLOCK_SECONDS;
}

export function updateSpeedNoise(noise, samples, stepSeconds) {
  if (getDurationSeconds(samples) < 2 * BLOCK_SECONDS) return noise;
  const limitMps = isNoiseMeasured(noise)
    ? MAX_DIFFERENCE_RATIO * noise.meanDifferenceMps + MIN_DIFFERENCE_LIMIT_MPS
    : Infinity;
  const differenceMps = Math.min(getBlockDifferenceMps(samples), limitMps);
  const measuredSeconds = Math.min(MEMORY_SECONDS, noise.measuredSeconds + stepSeconds);
  const weight = stepSeconds / measuredSeconds;
  return {
    meanDifferenceMps: (1 - weight) * noise.meanDifferenceMps + weight * differenceMps,
    measuredSeconds,
  };
}

/** The standard error of a mean speed over `seconds`. */
export function getStandardErrorMps(noise, seconds) {
  return DEVIATION_PER_DIFFERENCE * noise.meanDifferenceMps * Math.sqrt(BLOCK_SECONDS / seconds);
}
