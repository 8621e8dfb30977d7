import { WARMUP_DISTANCE_M } from './cues.js';
import { getPaceSecPerKm, toWholeSeconds } from './progress.js';
import { getMovingMsAt } from './stopwatch.js';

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

function getStatus(state) {
  if (state.pauseKind === 'manual') return 'paused';
  if (state.stopwatch === null) return 'waiting';
  if (state.pauseKind === 'auto') return 'auto_paused';
  if (state.isSignalLost) return 'signal_lost';
  return state.progress.distanceM < WARMUP_DISTANCE_M ? 'warmup' : state.cues.state;
}

export function getLiveMetrics(state, nowMs) {
  const { distanceM, movingMs, goalCrossingSeconds, lastSplit } = state.progress;
  const status = getStatus(state);
  return {
    status,
    distanceM,
    movingSeconds: toWholeSeconds(
      Math.max(movingMs, state.stopwatch ? getMovingMsAt(state.stopwatch, nowMs) : 0),
    ),
    paceSecPerKm: state.paceEstimator.estimate?.paceSecPerKm ?? null,
    goalGapSeconds: (state.goalPaceSecPerKm * distanceM - movingMs) / 1000,
    goalCrossingSeconds,
    lastSplit,
    waitingSeconds:
      status === 'waiting' ? Math.max(0, toWholeSeconds(nowMs - state.startTimeMs)) : 0,
  };
}
