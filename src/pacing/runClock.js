// Run time is epoch time that never goes backwards or leaps ahead, whatever happens to the phone's
// clock. Fix timestamps define it. Readings of the device clock (ticks and taps) are mapped onto
// it separately, because a receiver may stamp fixes with satellite time.

import { getDistanceM } from './geometry.js';
import { extendAgreeingFixes } from './jumpFilter.js';

// A longer advance that no tick or fix observed is taken for the clock being set forward.
const MAX_UNOBSERVED_MS = 10 * 60 * 1000;
// A fix that is older than this on delivery shows that the device clock is ahead of the receiver.
const MAX_DELIVERY_DELAY_MS = 60000;
const NOMINAL_FIX_INTERVAL_MS = 1000;
const EARLY_FIX_COUNT = 3;
// Before the first fix, a few early timestamps are expected: they are the system's cached fixes.
const EARLY_FIX_COUNT_WHILE_WAITING = 15;

export function createRunClock(startTimeMs) {
  return {
    latestMs: startTimeMs,
    fixOffsetMs: 0,
    earlyFixes: [],
    lastReadingMs: null,
    deviceOffsetMs: 0,
    // Holds only until the next fix, which is the better source of time.
    deviceCorrectionMs: 0,
  };
}

export function isUnobservedLeap(clock, t) {
  return t - clock.latestMs >= MAX_UNOBSERVED_MS;
}

export function observeTime(clock, t) {
  return { ...clock, latestMs: Math.max(clock.latestMs, t) };
}

/** A long silence is normal before the first fix and in a manual pause, and adds no moving time. */
export function isExpectingFixes({ lastFixTimeMs, pauseKind }) {
  return lastFixTimeMs !== null && pauseKind !== 'manual';
}

/** Returns `state.clock` with `latestMs` set to the run time of the device reading `nowMs`. */
export function readDeviceClock(state, nowMs) {
  const { clock } = state;
  const t = nowMs + clock.deviceOffsetMs + clock.deviceCorrectionMs;
  const wasClockSet = t < clock.latestMs || (isExpectingFixes(state) && isUnobservedLeap(clock, t));
  return wasClockSet
    ? {
        ...clock,
        lastReadingMs: nowMs,
        deviceCorrectionMs: clock.deviceCorrectionMs + clock.latestMs - t,
      }
    : { ...clock, lastReadingMs: nowMs, latestMs: t };
}

/** Aligns the device clock with the newest accepted fix of a batch. */
export function synchronizeDeviceClock(previous, fixTimeMs) {
  const clock = { ...previous, deviceCorrectionMs: 0 };
  if (clock.lastReadingMs === null) return clock;
  const leadMs = clock.lastReadingMs + clock.deviceOffsetMs - fixTimeMs;
  return leadMs > MAX_DELIVERY_DELAY_MS
    ? { ...clock, latestMs: fixTimeMs, deviceOffsetMs: clock.deviceOffsetMs - leadMs }
    : clock;
}

export function toRunTime(clock, fix) {
  return { ...fix, t: fix.t + clock.fixOffsetMs };
}

/** Shifts `fixes`, and all later ones, so that they continue from `previousTimeMs`. */
export function rebaseFixes(previous, fixes, previousTimeMs) {
  const shiftMs = Math.max(
    previousTimeMs + NOMINAL_FIX_INTERVAL_MS - fixes[0].t,
    Math.round(previous.latestMs) - fixes.at(-1).t,
  );
  return {
    clock: { ...previous, fixOffsetMs: previous.fixOffsetMs + shiftMs, earlyFixes: [] },
    fixes: fixes.map((fix) => ({ ...fix, t: fix.t + shiftMs })),
  };
}

export function isSameFix(first, second) {
  return first.t === second.t && first.lat === second.lat && first.lon === second.lon;
}

// Old fixes that are delivered again lead up to the last position. New ones lead away from it.
function isRedelivery(earlyFixes, recentFixes) {
  if (recentFixes.length === 0) return false;
  const [first, last] = [earlyFixes[0], earlyFixes.at(-1)];
  return (
    recentFixes.some((fix) => isSameFix(fix, last)) ||
    getDistanceM(last, recentFixes.at(-1)) < getDistanceM(first, recentFixes.at(-1))
  );
}

/** Holds back a fix stamped too early, until enough agree that the clock was set back. */
export function collectEarlyFix(clock, fix, { lastFixTimeMs, recentFixes }) {
  const requiredCount = lastFixTimeMs === null ? EARLY_FIX_COUNT_WHILE_WAITING : EARLY_FIX_COUNT;
  const earlyFixes = extendAgreeingFixes(clock.earlyFixes, fix).slice(-requiredCount);
  if (earlyFixes.length < requiredCount || isRedelivery(earlyFixes, recentFixes)) {
    return { clock: { ...clock, earlyFixes }, fixes: [] };
  }
  return lastFixTimeMs === null
    ? rebaseFixes(clock, [fix], clock.latestMs - NOMINAL_FIX_INTERVAL_MS)
    : rebaseFixes(clock, earlyFixes, lastFixTimeMs);
}
