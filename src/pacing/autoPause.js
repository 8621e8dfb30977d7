import { createEvent } from './events.js';
import { getDistanceM } from './geometry.js';
import { findStopFix, isStationary, STOP_HOLD_MS } from './motion.js';
import { getJitterM } from './speedNoise.js';
import { pauseStopwatch, resumeStopwatch } from './stopwatch.js';

// Drift stays below this. A runner who has covered less is still at the start line, where the
// stopwatch waits for them without an announcement.
const FIRST_MOVEMENT_M = 10;

function pauseIfStanding({ state, events }, fix) {
  if (!isStationary(state.motion)) return;
  const stopFix = findStopFix(
    state.motion,
    state.recentFixes,
    getJitterM(state.paceEstimator.noise),
  );
  // After a tap on Resume, the runner gets the whole hold again.
  if (stopFix === null || fix.t - state.stopwatch.resumedAtMs < STOP_HOLD_MS) return;

  // A stop inside a gap is found only after it. The metres covered in the gap took time too.
  const travelMs = Math.round(getDistanceM(stopFix, fix) * state.goalPaceSecPerKm);
  const stoppedAtMs = Math.max(stopFix.t, state.stopwatch.resumedAtMs);
  const pausedAtMs = Math.min(fix.t, stoppedAtMs + Math.max(STOP_HOLD_MS, travelMs));
  state.stopwatch = pauseStopwatch(state.stopwatch, Math.max(pausedAtMs, state.lastFixTimeMs));
  state.pauseKind = state.progress.distanceM < FIRST_MOVEMENT_M ? 'start_line' : 'auto';
  if (state.pauseKind === 'auto') events.push(createEvent('auto_pause', fix.t));
}

function endAutoPause({ state, events }, fix, resumedAtMs) {
  if (state.pauseKind === 'auto') events.push(createEvent('auto_resume', fix.t));
  state.stopwatch = resumeStopwatch(state.stopwatch, resumedAtMs);
  state.pauseKind = null;
}

/** Call before `state.lastFixTimeMs` is set to `fix.t`. A manual pause overrides auto-pause. */
export function updateAutoPause(step, fix, departureFixes, autoPauseOn) {
  const { pauseKind } = step.state;
  if (pauseKind === 'manual') return;
  if (pauseKind === null) {
    if (autoPauseOn) pauseIfStanding(step, fix);
  } else if (departureFixes !== null) {
    endAutoPause(step, fix, departureFixes[0].t);
  } else if (!autoPauseOn) {
    endAutoPause(step, fix, fix.t);
  }
}
