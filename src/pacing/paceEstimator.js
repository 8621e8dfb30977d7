// Current pace: the best estimate within the last 30 s of running, with its standard error.

import { getElapsedSeconds } from './timeSeries.js';
import { STOP_SPEED_MPS } from './motion.js';
import {
  appendSample,
  findLargestChange,
  getDurationSeconds,
  getMeanSpeedMps,
} from './paceWindow.js';
import {
  createSpeedCalibration,
  getCalibratedDistanceM,
  updateSpeedCalibration,
} from './speedCalibration.js';
import {
  clearNoiseSamples,
  createSpeedNoise,
  getStandardErrorMps,
  isNoiseMeasured,
  updateSpeedNoise,
} from './speedNoise.js';

const WINDOW_MS = 30000;
const MIN_WINDOW_SECONDS = 3;
// After a stop the runner accelerates. Meanwhile the screen shows a short window and no cue holds.
const SETTLING_MS = 10000;
const SETTLING_WINDOW_MS = 5000;

// Every sample in the window is tested at every fix, so a lower bar would be met by chance.
const CHANGE_STANDARD_ERRORS = 6;
// 0.5% is 1.5 s/km at 5:00/km. A smaller change is not worth a shorter window.
const MIN_CHANGE_FRACTION = 0.005;
// One step counts as a halt only when noise could not have produced it at the recent speed.
const HALT_STANDARD_ERRORS = 4;
// Position and calibrated speed that differ by more than this cannot both be right.
const MAX_DISAGREEMENT_FRACTION = 0.25;

export function createPaceEstimator() {
  return {
    samples: [],
    settledAtMs: 0,
    calibration: createSpeedCalibration(),
    noise: createSpeedNoise(),
    estimate: null,
  };
}

function clearWindow(estimator, t) {
  return { ...estimator, samples: [], settledAtMs: t + SETTLING_MS, estimate: null };
}

/** For a break in the running. Calibration and noise level describe the receiver, and are kept. */
export function restartPaceWindow(estimator, t) {
  return { ...clearWindow(estimator, t), noise: clearNoiseSamples(estimator.noise) };
}

function hasSourceConflict(samples, goalSpeedMps) {
  if (samples.length === 0) return false;
  const [first, last] = [samples[0], samples.at(-1)];
  const disagreementM = Math.abs(last.disagreementM - first.disagreementM);
  // Noise does not shrink when the runner slows to a walk, so neither does the limit.
  const scaleM = Math.max(
    last.distanceM - first.distanceM,
    goalSpeedMps * getDurationSeconds(samples),
  );
  return disagreementM > MAX_DISAGREEMENT_FRACTION * scaleM;
}

// Over 30 s the two sources are about equally noisy, and their errors are independent.
function blendSources(estimator, { t, seconds, positionM, reportedSpeedMps }, goalSpeedMps) {
  if (reportedSpeedMps === null) {
    const increment = { t, seconds, distanceM: positionM, disagreementM: 0 };
    return { calibration: estimator.calibration, increment };
  }
  const reportedM = reportedSpeedMps * seconds;
  const calibration = updateSpeedCalibration(
    estimator.calibration,
    { seconds, positionM, reportedM },
    hasSourceConflict(estimator.samples, goalSpeedMps),
  );
  const calibratedM = getCalibratedDistanceM(calibration, reportedM);
  const distanceM = (positionM + calibratedM) / 2;
  return {
    calibration,
    increment: { t, seconds, distanceM, disagreementM: positionM - calibratedM },
  };
}

function isHalt({ distanceM, seconds }, noise) {
  const marginMps = HALT_STANDARD_ERRORS * getStandardErrorMps(noise, seconds);
  const recentSpeedMps = getMeanSpeedMps(noise.samples[0], noise.samples.at(-1));
  return distanceM / seconds < Math.min(STOP_SPEED_MPS, recentSpeedMps - marginMps);
}

function trimWindow(samples, settledAtMs) {
  const { t } = samples.at(-1);
  const startMs = Math.max(t - WINDOW_MS, Math.min(settledAtMs, t - SETTLING_WINDOW_MS));
  return samples.filter((sample) => sample.t >= startMs);
}

/** The sample at which the pace clearly changed, or null. */
function findPaceChange(samples, noise, goalSpeedMps) {
  const change = isNoiseMeasured(noise) ? findLargestChange(samples) : null;
  if (change === null) return null;
  const thresholdMps =
    CHANGE_STANDARD_ERRORS * getStandardErrorMps(noise, change.effectiveSeconds) +
    MIN_CHANGE_FRACTION * goalSpeedMps;
  return change.differenceMps > thresholdMps ? samples[change.index] : null;
}

function createEstimate({ samples, noise, settledAtMs }, changeSample, goalSpeedMps) {
  const seconds = getDurationSeconds(samples);
  if (seconds < MIN_WINDOW_SECONDS) return null;
  const speedMps = getMeanSpeedMps(samples[0], samples.at(-1));
  if (speedMps <= 0) return null;
  return {
    speedMps,
    standardErrorMps: getStandardErrorMps(noise, seconds),
    isReliable:
      isNoiseMeasured(noise) &&
      samples[0].t >= settledAtMs &&
      !hasSourceConflict(samples, goalSpeedMps),
    // Set when the window has just been cut: the time since which this pace has held.
    changedAtMs: changeSample === samples[0] ? changeSample.t : null,
    // Set when the pace has changed too recently for the new one to be measured.
    isChanging: changeSample !== null && changeSample !== samples[0],
  };
}

/** `measurement` is `{ t, seconds, positionM, reportedSpeedMps }` for the step to the last fix. */
export function updatePaceEstimator(previous, measurement, goalSpeedMps) {
  const { calibration, increment } = blendSources(previous, measurement, goalSpeedMps);
  const noise = updateSpeedNoise(previous.noise, increment);
  if (isHalt(increment, noise)) {
    return clearWindow({ ...previous, noise }, increment.t);
  }

  const fullWindow = trimWindow(appendSample(previous.samples, increment), previous.settledAtMs);
  const changeSample = findPaceChange(fullWindow, noise, goalSpeedMps);
  const shouldCut =
    changeSample !== null && getElapsedSeconds(changeSample, increment) >= MIN_WINDOW_SECONDS;
  const samples = shouldCut ? fullWindow.slice(fullWindow.indexOf(changeSample)) : fullWindow;

  const estimator = { ...previous, samples, calibration, noise };
  return { ...estimator, estimate: createEstimate(estimator, changeSample, goalSpeedMps) };
}
