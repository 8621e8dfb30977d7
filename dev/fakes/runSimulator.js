import pLimit from 'p-limit';
import { getPosition } from '../testing/syntheticRun.js';

// Skipping ahead costs one database transaction per batch.
const BATCH_SECONDS = 60;

// The runner's pace by mode, as an offset from the goal pace. 'stopped' has none.
const PACE_OFFSETS_SEC_PER_KM = { onPace: 0, faster: -18, slower: 20, signalLost: 0 };

/**
 * A runner heading north with a perfect receiver, and the clock that goes with it.
 * Time passes only in `advance`.
 */
export function createRunSimulator({ location, startTimeMs, getGoalPace }) {
  const runSerially = pLimit(1);
  let nowMs = startTimeMs;
  let distanceM = 0;
  let mode = 'onPace';

  function advanceOneSecond() {
    const speedMps =
      mode === 'stopped' ? 0 : 1000 / (getGoalPace() + PACE_OFFSETS_SEC_PER_KM[mode]);
    nowMs += 1000;
    distanceM += speedMps;
    return {
      t: nowMs,
      ...getPosition({ northM: distanceM }),
      accuracyM: mode === 'signalLost' ? 80 : 5,
      speedMps,
    };
  }

  async function emitSeconds(seconds) {
    for (let remaining = seconds; remaining > 0; remaining -= BATCH_SECONDS) {
      const length = Math.min(remaining, BATCH_SECONDS);
      await location.emitFixes(Array.from({ length }, advanceOneSecond));
    }
  }

  return {
    clock: { now: () => nowMs },
    advance: (seconds) => runSerially(() => emitSeconds(seconds)),
    isAdvancing: () => runSerially.activeCount > 0,
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
