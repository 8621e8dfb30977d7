// Applies one accepted fix: signal, motion, auto-pause, distance and splits, then pace and cues.

import { updateAutoPause } from './autoPause.js';
import { coachPace } from './coaching.js';
import { measureDeparture, measureDistance, moveAnchor } from './distance.js';
import { createEvent } from './events.js';
import { appendRecentFix, isStationary, updateMotion } from './motion.js';
import { observeTime } from './runClock.js';
import { checkFixTimeout, restoreSignal } from './signal.js';
import { getJitterM } from './speedNoise.js';
import { createStopwatch, getMovingFraction, isPausedAt, pauseStopwatch } from './stopwatch.js';

function startStopwatch({ state, events }, t) {
  const stopwatch = createStopwatch(t);
  state.stopwatch = state.pauseKind === null ? stopwatch : pauseStopwatch(stopwatch, t);
  events.push(createEvent('first_fix', t));
}

/** Returns the track point to store for `fix`. */
export function trackFix(step, fix, autoPauseOn) {
  const { state } = step;
  if (state.stopwatch === null) startStopwatch(step, fix.t);

  const previousFix = state.recentFixes.at(-1);
  const wasMoving = previousFix !== undefined && !isStationary(state.motion);
  // Taken before auto-pause, which starts only after the metres in this step have been covered.
  const movingFraction = wasMoving ? getMovingFraction(state.stopwatch, previousFix.t, fix.t) : 0;

  state.clock = observeTime(state.clock, fix.t);
  state.recentFixes = appendRecentFix(state.recentFixes, fix);
  const jitterM = getJitterM(state.paceEstimator.noise);
  const { motion, departureFixes } = updateMotion(state.motion, state.recentFixes, jitterM);
  state.motion = motion;

  // Without ticks, a gap shows only now. One that was a stop needs no notice: nothing was missed.
  if (!isStationary(motion)) checkFixTimeout(step, fix.t);
  restoreSignal(step, fix.t);
  updateAutoPause(step, fix, departureFixes, autoPauseOn);
  state.lastFixTimeMs = fix.t;

  let positionM = null;
  if (wasMoving) positionM = measureDistance(step, previousFix, fix, movingFraction);
  else if (departureFixes !== null) measureDeparture(step, departureFixes);
  else moveAnchor(step, fix);

  coachPace(step, fix, isStationary(motion) ? null : positionM);
  return { ...fix, paused: isPausedAt(state.stopwatch, fix.t) };
}
