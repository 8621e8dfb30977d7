// Everything besides fixes that changes a run. Each `nowMs` is a reading of the device clock.

import { createEvent } from './events.js';
import { getCurrentMovingMs, getTotals } from './metrics.js';
import { createMotion } from './motion.js';
import { restartPaceWindow } from './paceEstimator.js';
import { getPartialSplit } from './progress.js';
import { readDeviceClock } from './runClock.js';
import { checkDeliveryTimeout, createSignal } from './signal.js';
import { beginStep } from './step.js';
import { createStopwatch, pauseStopwatch, resumeStopwatch } from './stopwatch.js';

function beginTimedStep(state, nowMs) {
  return beginStep({ ...state, clock: readDeviceClock(state, nowMs) });
}

export function applyTick(previous, nowMs) {
  const step = beginTimedStep(previous, nowMs);
  checkDeliveryTimeout(step, step.state.clock.latestMs);
  return step;
}

/** Does nothing before the first fix, since the stopwatch has not started. */
export function applyPause(previous, nowMs) {
  const { state, events } = beginTimedStep(previous, nowMs);
  if (state.stopwatch !== null && state.pauseKind !== 'manual') {
    state.stopwatch = pauseStopwatch(state.stopwatch, state.clock.latestMs);
    state.pauseKind = 'manual';
    events.push(createEvent('manual_pause', state.clock.latestMs));
  }
  return { state, events };
}

/** Ends a pause of any kind. */
export function applyResume(previous, nowMs) {
  const { state, events } = beginTimedStep(previous, nowMs);
  if (state.pauseKind === null) return { state, events };

  const t = state.clock.latestMs;
  state.pauseKind = null;
  events.push(createEvent('manual_resume', t));
  if (state.stopwatch === null) {
    state.startTimeMs = t;
  } else {
    state.stopwatch = resumeStopwatch(state.stopwatch, t);
    state.signal = { ...state.signal, deliveredAtMs: t };
  }
  return { state, events };
}

/** Marks a checkpoint as the last before the process died: paused as of its last fix. */
export function applyInterruption(previous) {
  const { lastFixTimeMs, progress, paceEstimator } = previous;
  const state = {
    ...previous,
    pauseKind: 'manual',
    signal: createSignal(),
    recentFixes: [],
    jumpFixes: [],
    motion: createMotion(),
    paceEstimator: restartPaceWindow(paceEstimator, lastFixTimeMs),
  };
  if (lastFixTimeMs !== null) {
    state.stopwatch = pauseStopwatch(
      createStopwatch(lastFixTimeMs, progress.movingMs),
      lastFixTimeMs,
    );
  }
  return { state, events: [] };
}

export function applyFinish(previous, nowMs) {
  const { state, events } = beginTimedStep(previous, nowMs);
  state.progress = { ...state.progress, movingMs: getCurrentMovingMs(state) };
  return { state, events, partialSplit: getPartialSplit(state.progress), totals: getTotals(state) };
}
