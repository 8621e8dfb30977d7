import { isWarmingUp } from './coaching.js';
import { getPaceSecPerKm, toWholeSeconds } from './progress.js';
import { readDeviceClock } from './runClock.js';
import { getMovingMsAt } from './stopwatch.js';

/** The totals as of the last accepted fix, or of the finish. */
export function getTotals(state) {
  const { distanceM, movingMs, goalCrossingSeconds } = state.progress;
  const movingSeconds = toWholeSeconds(movingMs);
  return {
    distanceM,
    movingSeconds,
    avgPaceSecPerKm: getPaceSecPerKm(movingSeconds, distanceM),
    goalCrossingSeconds,
    lastFixTimeMs: state.lastFixTimeMs,
    isPaused: state.pauseKind !== null,
  };
}

/** Moving time including what has passed since the last accepted fix. */
export function getCurrentMovingMs({ stopwatch, clock, progress }) {
  if (stopwatch === null) return progress.movingMs;
  return Math.max(progress.movingMs, getMovingMsAt(stopwatch, clock.latestMs));
}

function getStatus(state) {
  if (state.pauseKind === 'manual') return 'paused';
  if (state.stopwatch === null) return 'waiting';
  if (state.pauseKind !== null) return 'auto_paused';
  if (state.signal.isLost) return 'signal_lost';
  return isWarmingUp(state) ? 'warmup' : state.cues.kind;
}

export function getLiveMetrics(state, nowMs) {
  const clock = readDeviceClock(state, nowMs);
  const { distanceM, movingMs, goalCrossingSeconds, lastSplit } = state.progress;
  const { estimate } = state.paceEstimator;
  const hasPace = estimate !== null && state.pauseKind === null && !state.signal.isLost;
  const status = getStatus(state);
  return {
    status,
    distanceM,
    movingSeconds: toWholeSeconds(getCurrentMovingMs({ ...state, clock })),
    paceSecPerKm: hasPace ? 1000 / estimate.speedMps : null,
    goalGapSeconds: (state.goalPaceSecPerKm * distanceM - movingMs) / 1000,
    goalCrossingSeconds,
    lastSplit,
    waitingSeconds: status === 'waiting' ? toWholeSeconds(clock.latestMs - state.startTimeMs) : 0,
  };
}
