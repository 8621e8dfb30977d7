import { FULL_SPLIT_DISTANCE_M } from './schemas.js';

export function isFullSplit(split) {
  return split.distanceM >= FULL_SPLIT_DISTANCE_M;
}

/**
 * Returns the index of the full split furthest from goal pace, the earliest on a tie. A run without
 * a full split ended in its first kilometre, so the result is then 1.
 */
export function findDecisiveKm(splits, goalPaceSecPerKm) {
  const fullSplits = splits.filter(isFullSplit);
  if (fullSplits.length === 0) return 1;

  const getDeviation = (split) => Math.abs(split.seconds - goalPaceSecPerKm);
  return fullSplits.reduce((furthestSplit, split) =>
    getDeviation(split) > getDeviation(furthestSplit) ? split : furthestSplit,
  ).index;
}
