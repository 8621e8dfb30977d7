import { createCues } from './cues.js';
import { createPaceEstimator } from './paceEstimator.js';
import { createProgress } from './progress.js';

export function createPacingState({ startTimeMs, goalPaceSecPerKm, goalDistanceM }) {
  return {
    version: 1,
    startTimeMs,
    goalPaceSecPerKm,
    goalDistanceM,
    pauseKind: null,
    isSignalLost: false,
    lastFixTimeMs: null,
    jumpFixes: [],
    stopwatch: null,
    motion: null,
    odometer: null,
    progress: createProgress(),
    paceEstimator: createPaceEstimator(),
    cues: createCues(),
  };
}
