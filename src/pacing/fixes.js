// Decides which fixes count and at what run time. tracking.js applies those that do.

import { hasUsablePosition, normalizeFix } from './fixValidation.js';
import { getPositionSpeedMps } from './geometry.js';
import { filterJump } from './jumpFilter.js';
import { STOP_SPEED_MPS } from './motion.js';
import {
  collectEarlyFix,
  isExpectingFixes,
  isSameFix,
  isUnobservedLeap,
  observeTime,
  rebaseFixes,
  synchronizeDeviceClock,
  toRunTime,
} from './runClock.js';
import { checkFixTimeout, recordDelivery } from './signal.js';
import { beginStep } from './step.js';
import { trackFix } from './tracking.js';

// Closer fixes are duplicates in effect. The limit also bounds the lists that the state keeps.
const MIN_FIX_INTERVAL_MS = 250;

function isEarly({ lastFixTimeMs, startTimeMs }, t) {
  return lastFixTimeMs === null ? t < startTimeMs : t <= lastFixTimeMs;
}

// Stale fixes were cached before Start, or are delivered again up to the last accepted one.
function areStale({ clock, lastFixTimeMs, recentFixes }, earlyFixes, newFixes) {
  if (lastFixTimeMs === null) return newFixes.length > 0;
  const lastFix = recentFixes.at(-1);
  return (
    lastFix !== undefined && earlyFixes.some((fix) => isSameFix(toRunTime(clock, fix), lastFix))
  );
}

function sortBatch(state, rawFixes) {
  const fixes = rawFixes.map(normalizeFix).filter(Boolean);
  fixes.sort((first, second) => first.t - second.t);
  const earlyFixes = fixes.filter((fix) => isEarly(state, toRunTime(state.clock, fix).t));
  const newFixes = fixes.slice(earlyFixes.length);
  // Unless they are stale, early fixes are the newest: the clock was set back within the batch.
  return areStale(state, earlyFixes, newFixes) ? newFixes : [...newFixes, ...earlyFixes];
}

// With displacement, the time did pass: the runner had no signal and the phone ran no timers.
function wasClockSetForward(state, fix) {
  const { clock, recentFixes } = state;
  return (
    isUnobservedLeap(clock, fix.t) &&
    isExpectingFixes(state) &&
    recentFixes.length > 0 &&
    getPositionSpeedMps(recentFixes.at(-1), fix) < STOP_SPEED_MPS
  );
}

function resolveClockChange(state, fix) {
  if (isEarly(state, fix.t)) return collectEarlyFix(state.clock, fix, state);
  if (wasClockSetForward(state, fix)) return rebaseFixes(state.clock, [fix], state.lastFixTimeMs);
  return { clock: { ...state.clock, earlyFixes: [] }, fixes: [fix] };
}

function rejectFix(step, { t }) {
  if (isUnobservedLeap(step.state.clock, t)) return;
  step.state.clock = observeTime(step.state.clock, t);
  checkFixTimeout(step, t);
}

function applyPosition(step, fix, autoPauseOn) {
  const { state } = step;
  if (state.lastFixTimeMs !== null && fix.t - state.lastFixTimeMs < MIN_FIX_INTERVAL_MS) return [];
  const jump = filterJump(state.jumpFixes, state.recentFixes.at(-1), fix);
  state.jumpFixes = jump.jumpFixes;
  if (jump.acceptedFixes.length === 0) rejectFix(step, fix);
  if (jump.isReanchored) state.recentFixes = [];
  return jump.acceptedFixes.map((acceptedFix) => trackFix(step, acceptedFix, autoPauseOn));
}

function applyFix(step, fix, autoPauseOn) {
  if (!hasUsablePosition(fix)) {
    rejectFix(step, fix);
    return [];
  }
  const { clock, fixes } = resolveClockChange(step.state, fix);
  step.state.clock = clock;
  return fixes.flatMap((timedFix) => applyPosition(step, timedFix, autoPauseOn));
}

/** Applies a batch of fixes in any order. `points` are the accepted ones, in run time. */
export function applyFixes(previous, fixes, { autoPauseOn }) {
  const step = beginStep(previous);
  const { state } = step;
  const points = sortBatch(previous, fixes).flatMap((fix) =>
    applyFix(step, toRunTime(state.clock, fix), autoPauseOn),
  );
  if (points.length > 0) {
    state.clock = synchronizeDeviceClock(state.clock, state.lastFixTimeMs);
    state.signal = recordDelivery(
      state.signal,
      points,
      previous.clock.latestMs,
      state.clock.latestMs,
    );
  }
  return { ...step, points };
}
