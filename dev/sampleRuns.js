function sumProperty(splits, property) {
  return splits.reduce((total, split) => total + split[property], 0);
}

function createSplits(splitSeconds, partialSplit) {
  const fullSplits = splitSeconds.map((seconds) => ({ distanceM: 1000, seconds }));
  return (partialSplit ? [...fullSplits, partialSplit] : fullSplits).map((split, offset) => ({
    index: offset + 1,
    ...split,
    paceSecPerKm: (split.seconds * 1000) / split.distanceM,
  }));
}

/** Returns the moving time at `distanceM`, at an even pace within each split, or null beyond them. */
function getCrossingSeconds(splits, distanceM) {
  let remainingM = distanceM;
  let seconds = 0;
  for (const split of splits) {
    if (remainingM <= split.distanceM) return seconds + (split.paceSecPerKm * remainingM) / 1000;
    remainingM -= split.distanceM;
    seconds += split.seconds;
  }
  return null;
}

/** Stores a finished run without track points. `startedAt` is an ISO 8601 string. */
export function insertSampleRun(
  database,
  { id, startedAt, goalDistanceKm, goalPaceSecPerKm, splitSeconds, partialSplit },
) {
  const splits = createSplits(splitSeconds, partialSplit);
  const distanceM = sumProperty(splits, 'distanceM');
  const movingSeconds = sumProperty(splits, 'seconds');
  const run = {
    id,
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + movingSeconds * 1000).toISOString(),
    state: 'finished',
    goalDistanceKm,
    goalPaceSecPerKm,
    distanceM,
    movingSeconds,
    avgPaceSecPerKm: distanceM > 0 ? (movingSeconds * 1000) / distanceM : null,
    goalCrossingSeconds: getCrossingSeconds(splits, goalDistanceKm * 1000),
  };
  return database.saveRun({ run, splits });
}
