import { createEvent } from './events.js';
import { getTotals } from './metrics.js';
import { getPartialSplit } from './progress.js';
import { getMovingMsAt, pauseStopwatch, resumeStopwatch } from './stopwatch.js';

export function applyTick(state, nowMs) {
  const isLost = state.lastFixTimeMs !== null && nowMs - state.lastFixTimeMs >= 15000;
  if (!isLost || state.isSignalLost || state.pauseKind === 'manual') return { state, events: [] };
  return { state: { ...state, isSignalLost: true }, events: [createEvent('signal_lost', nowMs)] };
}

export function applyPause(state, nowMs) {
  if (state.stopwatch === null || state.pauseKind === 'manual') return { state, events: [] };
  const stopwatch = pauseStopwatch(state.stopwatch, nowMs);
  return {
    state: { ...state, stopwatch, pauseKind: 'manual' },
    events: [createEvent('manual_pause', nowMs)],
  };
}

export function applyResume(state, nowMs) {
  if (state.pauseKind === null) return { state, events: [] };
  const stopwatch = state.stopwatch && resumeStopwatch(state.stopwatch, nowMs);
  return {
    state: { ...state, stopwatch, pauseKind: null },
    events: [createEvent('manual_resume', nowMs)],
  };
}

export function applyInterruption(state) {
  const stopwatch = state.stopwatch && pauseStopwatch(state.stopwatch, state.lastFixTimeMs);
  return {
    state: { ...state, stopwatch, pauseKind: 'manual', motion: null, isSignalLost: false },
    events: [],
  };
}

export function applyFinish(previous, nowMs) {
  const movingMs = Math.max(
    previous.progress.movingMs,
    previous.stopwatch ? getMovingMsAt(previous.stopwatch, nowMs) : 0,
  );
  const state = { ...previous, progress: { ...previous.progress, movingMs } };
  return {
    state,
    events: [],
    partialSplit: getPartialSplit(state.progress),
    totals: getTotals(state),
  };
}
