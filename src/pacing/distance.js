// Feeds fixes to the odometer and raises a split event for every kilometre that they complete.

import { createEvent } from './events.js';
import { getDistanceM } from './geometry.js';
import { advanceOdometer, createOdometer, getOdometerDistanceM } from './odometer.js';
import { advanceProgress } from './progress.js';
import { getJitterM } from './speedNoise.js';
import { getMovingFraction, getMovingMsAt } from './stopwatch.js';

function recordProgress({ state, events }, t) {
  const totals = {
    distanceM: getOdometerDistanceM(state.odometer),
    movingMs: getMovingMsAt(state.stopwatch, t),
  };
  const { progress, splits } = advanceProgress(state.progress, totals, state.goalDistanceM);
  state.progress = progress;
  for (const split of splits) {
    events.push({ ...createEvent('split', state.lastFixTimeMs, split.paceSecPerKm), split });
  }
}

/** Continues from `fix` without counting the way to it. */
export function moveAnchor(step, fix) {
  step.state.odometer = createOdometer(step.state.progress.distanceM, fix);
  recordProgress(step, fix.t);
}

/**
 * Counts the way between two fixes, of whose time `movingFraction` lies outside a pause.
 * Returns the odometer's change, which jitter can make negative, or null if there was a pause.
 */
export function measureDistance(step, from, to, movingFraction) {
  const { state } = step;
  const previousM = getOdometerDistanceM(state.odometer);
  const hasPause = movingFraction < 1;
  if (hasPause) {
    // Where the runner was at the taps is unknown, so the moving time is credited at goal pace.
    const reachM = (movingFraction * (to.t - from.t)) / state.goalPaceSecPerKm;
    const creditM = Math.min(reachM, getDistanceM(from, to));
    state.odometer = createOdometer(state.progress.distanceM + creditM, to);
  } else {
    state.odometer = advanceOdometer(state.odometer, to, getJitterM(state.paceEstimator.noise));
  }
  recordProgress(step, to.t);
  return hasPause ? null : getOdometerDistanceM(state.odometer) - previousM;
}

/** Counts the way from the first movement after a stop to the fix that confirmed it. */
export function measureDeparture(step, fixes) {
  moveAnchor(step, fixes[0]);
  fixes.slice(1).forEach((to, index) => {
    const from = fixes[index];
    measureDistance(step, from, to, getMovingFraction(step.state.stopwatch, from.t, to.t));
  });
}
