import { findDecisiveKm } from './decisiveKm.js';
import { MAX_PREVIOUS_RUN_COUNT } from './schemas.js';

/**
 * Builds the body of POST /recap. `previousRuns` is newest first. Fields are copied by name, so that
 * no date, run id or coordinate leaves the device. Distances are truncated to whole metres, because
 * rounding could turn a partial split into a full one.
 */
export function buildRecapRequest({ installId, run, previousRuns }) {
  // A run that covered no distance has no stored split.
  const splits =
    run.splits.length > 0
      ? run.splits
      : [{ index: 1, distanceM: run.distanceM, seconds: run.movingSeconds }];

  return {
    installId,
    goalPaceSecPerKm: run.goalPaceSecPerKm,
    decisiveKm: findDecisiveKm(splits, run.goalPaceSecPerKm),
    splits: splits.map(({ index, distanceM, seconds }) => ({
      index,
      distanceM: Math.floor(distanceM),
      seconds,
    })),
    previousRuns: previousRuns
      .slice(0, MAX_PREVIOUS_RUN_COUNT)
      .map(({ distanceM, movingSeconds, goalPaceSecPerKm }) => ({
        distanceM: Math.floor(distanceM),
        movingSeconds,
        goalPaceSecPerKm,
      })),
  };
}
