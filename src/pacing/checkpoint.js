import { createProgress } from './progress.js';
import { createPacingState } from './state.js';
import { createStopwatch } from './stopwatch.js';

export function parseCheckpoint(text) {
  try {
    const state = JSON.parse(text);
    return state?.version === 1 ? state : null;
  } catch {
    return null;
  }
}

export function rebuildPacingState(run) {
  const { lastFixTimeMs, movingSeconds } = run;
  return {
    ...createPacingState(run),
    lastFixTimeMs,
    stopwatch: lastFixTimeMs === null ? null : createStopwatch(lastFixTimeMs, movingSeconds * 1000),
    progress: createProgress(run),
  };
}
