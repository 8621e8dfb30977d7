import { createProgress } from './progress.js';
import { createRunClock } from './runClock.js';
import { createPacingState, STATE_VERSION } from './state.js';
import { createStopwatch } from './stopwatch.js';

/** Reads `JSON.stringify(state)`. Returns null for damaged text or another version's state. */
export function parseCheckpoint(text) {
  try {
    const state = JSON.parse(text);
    const isComplete = Object.keys(createPacingState(state)).every((key) => key in state);
    return isComplete && state.version === STATE_VERSION ? state : null;
  } catch {
    return null;
  }
}

/** Builds a state from a run's stored goal, totals and splits, when it has no usable checkpoint. */
export function rebuildPacingState(run) {
  const { lastFixTimeMs, movingSeconds } = run;
  const state = { ...createPacingState(run), progress: createProgress(run) };
  if (lastFixTimeMs === null) return state;
  return {
    ...state,
    lastFixTimeMs,
    clock: createRunClock(lastFixTimeMs),
    stopwatch: createStopwatch(lastFixTimeMs, movingSeconds * 1000),
  };
}
