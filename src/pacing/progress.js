// The run's totals and the marks that they cross: every kilometre and the goal distance.

const SPLIT_DISTANCE_M = 1000;

export function createProgress({
  distanceM = 0,
  movingSeconds = 0,
  goalCrossingSeconds = null,
  splits = [],
} = {}) {
  return {
    distanceM,
    movingMs: movingSeconds * 1000,
    goalCrossingSeconds,
    lastSplit: splits.at(-1) ?? null,
    lastCrossingSeconds: splits.reduce((sum, split) => sum + split.seconds, 0),
  };
}

export function toWholeSeconds(durationMs) {
  return Math.round(durationMs / 1000);
}

export function getPaceSecPerKm(seconds, distanceM) {
  return distanceM > 0 ? (seconds * 1000) / distanceM : null;
}

const getSplitCount = (progress) => progress.lastSplit?.index ?? 0;

// Subtracting rounded cumulative times makes the splits sum exactly to the moving time.
function createSplit(progress, distanceM, endSeconds) {
  const seconds = endSeconds - progress.lastCrossingSeconds;
  const paceSecPerKm = getPaceSecPerKm(seconds, distanceM);
  return { index: getSplitCount(progress) + 1, distanceM, seconds, paceSecPerKm };
}

function interpolateCrossingSeconds(from, to, markM) {
  const fraction = (markM - from.distanceM) / (to.distanceM - from.distanceM);
  return toWholeSeconds(from.movingMs + fraction * (to.movingMs - from.movingMs));
}

/** Moves the totals forward, never back, and returns one split per kilometre crossed. */
export function advanceProgress(previous, { distanceM, movingMs }, goalDistanceM) {
  const progress = {
    ...previous,
    // Rounded to millimetres so that floating-point error cannot leave 1000 m just short of it.
    distanceM: Math.max(previous.distanceM, Math.round(distanceM * 1000) / 1000),
    movingMs: Math.max(previous.movingMs, movingMs),
  };
  if (previous.distanceM < goalDistanceM && progress.distanceM >= goalDistanceM) {
    progress.goalCrossingSeconds = interpolateCrossingSeconds(previous, progress, goalDistanceM);
  }

  const splits = [];
  while (progress.distanceM >= (getSplitCount(progress) + 1) * SPLIT_DISTANCE_M) {
    const markM = (getSplitCount(progress) + 1) * SPLIT_DISTANCE_M;
    const crossingSeconds = interpolateCrossingSeconds(previous, progress, markM);
    progress.lastSplit = createSplit(progress, SPLIT_DISTANCE_M, crossingSeconds);
    progress.lastCrossingSeconds = crossingSeconds;
    splits.push(progress.lastSplit);
  }
  return { progress, splits };
}

/** The distance and time since the last whole kilometre, or null when both are 0. */
export function getPartialSplit(progress) {
  const distanceM = progress.distanceM - getSplitCount(progress) * SPLIT_DISTANCE_M;
  const split = createSplit(progress, distanceM, toWholeSeconds(progress.movingMs));
  return split.distanceM > 0 || split.seconds > 0 ? split : null;
}
