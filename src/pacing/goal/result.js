/** `gapSeconds` is positive when the runner is ahead of the goal. */
export function getGapOutcome(gapSeconds) {
  if (Math.abs(gapSeconds) < 1) return 'onGoal';
  return gapSeconds > 0 ? 'ahead' : 'behind';
}

/** Compares a run with its goal: at the goal distance if it got there, otherwise at its end. */
export function getGoalResult(run) {
  const isShort = run.goalCrossingSeconds === null;
  const gapSeconds = isShort
    ? (run.goalPaceSecPerKm * run.distanceM) / 1000 - run.movingSeconds
    : run.goalPaceSecPerKm * run.goalDistanceKm - run.goalCrossingSeconds;
  return { outcome: getGapOutcome(gapSeconds), gapSeconds, isShort };
}
