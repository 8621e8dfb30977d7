// Measures how much the speed signal scatters, from the difference between consecutive blocks.
// It keeps its own samples: the pace window is cut most often when the noise is understated.

import { getTail } from './timeSeries.js';
import { appendSample, getDistanceAtM } from './paceWindow.js';

// Receiver errors are correlated over a few seconds, so shorter blocks would understate them.
const BLOCK_SECONDS = 5;
// Two blocks, after 10 s in which the runner may still be accelerating from a stop.
const HISTORY_SECONDS = 20;
const MEMORY_SECONDS = 180;
const MIN_MEASURED_SECONDS = 10;
// Assumed until then. It is typical of positions under an open sky.
const INITIAL_DIFFERENCE_MPS = 0.2;
// A real change of pace is not noise, so one difference counts as at most this many times the mean.
const MAX_DIFFERENCE_RATIO = 3;
// Lets the measurement grow when it has been 0.
const MIN_DIFFERENCE_LIMIT_MPS = 0.01;
// For normal errors, the standard deviation of one block over the mean difference between two.
const DEVIATION_PER_DIFFERENCE = Math.sqrt(Math.PI) / 2;
// About three standard deviations of a position.
const JITTER_PER_DIFFERENCE = 1.5;

export function createSpeedNoise() {
  return { meanDifferenceMps: INITIAL_DIFFERENCE_MPS, measuredSeconds: 0, samples: [] };
}

export function clearNoiseSamples(noise) {
  return { ...noise, samples: [] };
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

export function updateSpeedNoise(noise, increment) {
  const samples = appendSample(noise.samples, increment);
  const history = getTail(samples, HISTORY_SECONDS * 1000);
  if (history === null) return { ...noise, samples };

  const typicalMps = isNoiseMeasured(noise) ? noise.meanDifferenceMps : INITIAL_DIFFERENCE_MPS;
  const limitMps = MAX_DIFFERENCE_RATIO * typicalMps + MIN_DIFFERENCE_LIMIT_MPS;
  const differenceMps = Math.min(getBlockDifferenceMps(samples), limitMps);
  const measuredSeconds = Math.min(MEMORY_SECONDS, noise.measuredSeconds + increment.seconds);
  const weight = increment.seconds / measuredSeconds;
  return {
    meanDifferenceMps: (1 - weight) * noise.meanDifferenceMps + weight * differenceMps,
    measuredSeconds,
    samples: history,
  };
}

/** A displacement that noise alone commonly produces within a block. */
export function getJitterM(noise) {
  return JITTER_PER_DIFFERENCE * noise.meanDifferenceMps * BLOCK_SECONDS;
}

/** The standard error of a mean speed over `seconds`. */
export function getStandardErrorMps(noise, seconds) {
  return DEVIATION_PER_DIFFERENCE * noise.meanDifferenceMps * Math.sqrt(BLOCK_SECONDS / seconds);
}
