// The pace window is a list of cumulative samples `{ t, distanceM, disagreementM }`, oldest first.
// `disagreementM` sums position distance minus calibrated reported distance.

import { getElapsedSeconds } from './timeSeries.js';

export function appendSample(samples, { t, seconds, distanceM, disagreementM }) {
  const previous = samples.at(-1) ?? { t: t - seconds * 1000, distanceM: 0, disagreementM: 0 };
  const sample = {
    t,
    distanceM: previous.distanceM + distanceM,
    disagreementM: previous.disagreementM + disagreementM,
  };
  return samples.length > 0 ? [...samples, sample] : [previous, sample];
}

export function getDurationSeconds(samples) {
  return getElapsedSeconds(samples[0], samples.at(-1));
}

export function getMeanSpeedMps(from, to) {
  return (to.distanceM - from.distanceM) / getElapsedSeconds(from, to);
}

/** Interpolates the distance at `t`, which lies inside the window. */
export function getDistanceAtM(samples, t) {
  const index = samples.findIndex((sample) => sample.t > t);
  const [from, to] = [samples[index - 1], samples[index]];
  return from.distanceM + (getMeanSpeedMps(from, to) * (t - from.t)) / 1000;
}

/**
 * Finds the sample at which the speeds before and after differ most, for the durations behind them.
 * `differenceMps` is as certain as one mean speed over `effectiveSeconds`.
 * Returns null when the window has no inner sample.
 */
export function findLargestChange(samples) {
  const [first, last] = [samples[0], samples.at(-1)];
  let largest = null;
  for (let index = 1; index < samples.length - 1; index += 1) {
    const sample = samples[index];
    const differenceMps = Math.abs(getMeanSpeedMps(sample, last) - getMeanSpeedMps(first, sample));
    const effectiveSeconds =
      ((sample.t - first.t) * (last.t - sample.t)) / (last.t - first.t) / 1000;
    const strength = differenceMps * Math.sqrt(effectiveSeconds);
    if (largest === null || strength > largest.strength) {
      largest = { index, differenceMps, effectiveSeconds, strength };
    }
  }
  return largest;
}
