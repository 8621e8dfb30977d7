import { isFullSplit } from '../src/recap/index.js';

// Times are whole seconds, so the pace over a shorter distance is mostly rounding error.
const MIN_PACE_DISTANCE_M = 100;

function calculateSum(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function hasMeasurablePace(distanceM, seconds) {
  return distanceM >= MIN_PACE_DISTANCE_M && seconds > 0;
}

function calculatePace(distanceM, seconds) {
  return hasMeasurablePace(distanceM, seconds) ? Math.round((seconds * 1000) / distanceM) : null;
}

function interpolateSecondsAt(splits, targetDistanceM) {
  let remainingM = targetDistanceM;
  let elapsedSeconds = 0;
  for (const { distanceM, seconds } of splits) {
    if (remainingM <= distanceM) return elapsedSeconds + (seconds * remainingM) / distanceM;
    remainingM -= distanceM;
    elapsedSeconds += seconds;
  }
  return elapsedSeconds;
}

function analyzeKilometres(fullSplits) {
  const toKilometre = ({ index, seconds }) => ({ index, paceSecPerKm: seconds });
  const paces = fullSplits.map((split) => split.seconds);
  return {
    first: toKilometre(fullSplits[0]),
    fastest: toKilometre(fullSplits[paces.indexOf(Math.min(...paces))]),
    slowest: toKilometre(fullSplits[paces.indexOf(Math.max(...paces))]),
  };
}

function analyzeHalves(splits, distanceM, movingSeconds) {
  const halfDistanceM = distanceM / 2;
  const firstHalfSeconds = interpolateSecondsAt(splits, halfDistanceM);
  const firstPaceSecPerKm = calculatePace(halfDistanceM, firstHalfSeconds);
  const secondPaceSecPerKm = calculatePace(halfDistanceM, movingSeconds - firstHalfSeconds);
  if (firstPaceSecPerKm === null || secondPaceSecPerKm === null) return null;
  return { firstPaceSecPerKm, secondPaceSecPerKm };
}

/** Both paces are weighted by distance, so that a short run cannot outweigh a long one. */
function analyzeRecentRuns(previousRuns) {
  const runs = previousRuns.filter((run) => hasMeasurablePace(run.distanceM, run.movingSeconds));
  if (runs.length === 0) return null;

  const distanceM = calculateSum(runs, (run) => run.distanceM);
  const movingSeconds = calculateSum(runs, (run) => run.movingSeconds);
  const goalSeconds = calculateSum(runs, (run) => (run.goalPaceSecPerKm * run.distanceM) / 1000);
  return {
    runCount: runs.length,
    meanDistanceM: distanceM / runs.length,
    paceSecPerKm: calculatePace(distanceM, movingSeconds),
    goalPaceSecPerKm: calculatePace(distanceM, goalSeconds),
  };
}

/**
 * Reduces a valid request to a fixed set of numbers. Paces are whole seconds per kilometre, as the
 * app shows them. A value is null when the run is too short to support it.
 */
export function analyzeRun({ goalPaceSecPerKm, decisiveKm, splits, previousRuns }) {
  const distanceM = calculateSum(splits, (split) => split.distanceM);
  const movingSeconds = calculateSum(splits, (split) => split.seconds);
  const decisiveSplit = splits[decisiveKm - 1];
  const fullSplits = splits.filter(isFullSplit);
  const hasSeveralKilometres = fullSplits.length >= 2;

  return {
    distanceM,
    goalPaceSecPerKm: Math.round(goalPaceSecPerKm),
    paceSecPerKm: calculatePace(distanceM, movingSeconds),
    decisive: {
      index: decisiveKm,
      paceSecPerKm: calculatePace(decisiveSplit.distanceM, decisiveSplit.seconds),
    },
    kilometres: hasSeveralKilometres ? analyzeKilometres(fullSplits) : null,
    halves: hasSeveralKilometres ? analyzeHalves(splits, distanceM, movingSeconds) : null,
    recentRuns: analyzeRecentRuns(previousRuns),
  };
}
