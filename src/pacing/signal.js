import { createEvent } from './events.js';

const SIGNAL_TIMEOUT_MS = 15000;

/**
 * `deliveredAtMs` is when the last accepted fix reached the engine. `batchDelayMs` is how long the
 * system held that batch back, which says how long the next one may take with a good signal.
 */
export function createSignal() {
  return { isLost: false, deliveredAtMs: null, batchDelayMs: 0 };
}

function loseSignal(step, t) {
  if (step.state.signal.isLost || step.state.pauseKind === 'manual') return;
  step.state.signal = { ...step.state.signal, isLost: true };
  step.events.push(createEvent('signal_lost', t));
}

export function restoreSignal(step, t) {
  if (!step.state.signal.isLost) return;
  step.state.signal = { ...step.state.signal, isLost: false };
  step.events.push(createEvent('signal_restored', t));
}

/** Checks the timeout on a clock tick, which cannot tell a lost signal from a late batch. */
export function checkDeliveryTimeout(step, t) {
  const { deliveredAtMs, batchDelayMs } = step.state.signal;
  if (deliveredAtMs !== null && t - deliveredAtMs >= SIGNAL_TIMEOUT_MS + batchDelayMs) {
    loseSignal(step, t);
  }
}

/** Checks the timeout on a rejected fix, whose timestamp shows that no batch is outstanding. */
export function checkFixTimeout(step, t) {
  const { lastFixTimeMs, stopwatch } = step.state;
  if (lastFixTimeMs === null) return;
  const sinceMs = Math.max(lastFixTimeMs, stopwatch.resumedAtMs ?? lastFixTimeMs);
  if (t - sinceMs >= SIGNAL_TIMEOUT_MS) loseSignal(step, t);
}

/** `tickTimeMs` is the latest run time observed before the batch of `points` arrived. */
export function recordDelivery(signal, points, tickTimeMs, deliveredAtMs) {
  const spanMs = points.at(-1).t - points[0].t;
  const batchDelayMs = Math.max(0, Math.min(spanMs, tickTimeMs - points[0].t));
  return { ...signal, deliveredAtMs, batchDelayMs };
}
