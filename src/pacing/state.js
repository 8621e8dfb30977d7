import { createCues } from './cues.js';
import { createMotion } from './motion.js';
import { createPaceEstimator } from './paceEstimator.js';
import { createProgress } from './progress.js';
import { createRunClock } from './runClock.js';
import { createSignal } from './signal.js';

/** Increase this when the state's shape changes, so that older checkpoints are not loaded. */
export const STATE_VERSION = 1;

export function createPacingState({ startTimeMs, goalPaceSecPerKm, goalDistanceM }) {
  return {
    version: STATE_VERSION,
    startTimeMs,
    goalPaceSecPerKm,
    goalDistanceM,
    // null, 'manual', 'auto' or 'start_line' (an unannounced auto-pause before the first movement).
    pauseKind: null,
    clock: createRunClock(startTimeMs),
    signal: createSignal(),
    lastFixTimeMs: null,
    // Empty when the next fix has no trusted position to be measured from.
    recentFixes: [],
    jumpFixes: [],
    motion: createMotion(),
    // Both are null until the first fix.
    stopwatch: null,
    odometer: null,
    progress: createProgress(),
    paceEstimator: createPaceEstimator(),
    cues: createCues(),
  };
}
