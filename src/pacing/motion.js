// Decides from the recent fixes whether the runner is standing. The odometer always follows this
// decision; the stopwatch follows it when auto-pause is on.

import { getDistanceM, getPositionSpeedMps } from './geometry.js';
import { getElapsedSeconds, getTail } from './timeSeries.js';

export const STOP_SPEED_MPS = 0.5;
export const STOP_HOLD_MS = 5000;
const START_SPEED_MPS = 1;
const START_HOLD_MS = 3000;

// Until the runner is clearly above START_SPEED_MPS, only a standstill (which reads about 0.2 m/s)
// is a stop. Otherwise a speed that hovers around the thresholds would pause and resume in a loop.
const UNDERWAY_SPEED_MPS = 1.3;
const UNDERWAY_HOLD_MS = 10000;
const STANDSTILL_SPEED_MPS = 0.3;

// A 20:00/km goal is 0.83 m/s and never reaches START_SPEED_MPS, so walking away also ends a stop.
// The hold is longer than STOP_HOLD_MS so that one jump of the position does not qualify.
const WALK_AWAY_M = 15;
const WALK_AWAY_HOLD_MS = 8000;
const HISTORY_MS = (1000 * WALK_AWAY_M) / STOP_SPEED_MPS;

// A position that moves this much faster than the reported speed is not drift.
const MAX_DRIFT_SPEED_MPS = 1;
// A reported speed describes one instant, so it says little about a longer step.
const MAX_REPORTED_STEP_MS = 5000;

export function createMotion() {
  return { stationarySinceMs: null, isUnderway: false };
}

export function isStationary(motion) {
  return motion.stationarySinceMs !== null;
}

export function appendRecentFix(recentFixes, fix) {
  const fixes = [...recentFixes, fix];
  return getTail(fixes, HISTORY_MS) ?? fixes;
}

/** The reported speed for a step, or null. Android reports an unknown speed as 0. */
export function getReportedSpeedMps(from, to) {
  return to.speedMps > 0 && to.t - from.t <= MAX_REPORTED_STEP_MS ? to.speedMps : null;
}

/** With `jitterM`, a position speed is the lowest that the two fixes allow. */
function getStepSpeedMps(from, to, jitterM) {
  const positionSpeedMps = (getDistanceM(from, to) - jitterM) / getElapsedSeconds(from, to);
  return getReportedSpeedMps(from, to) ?? positionSpeedMps;
}

function getSpeedMps(fixes) {
  const positionSpeedMps = getPositionSpeedMps(fixes[0], fixes.at(-1));
  const speedsMps = fixes.slice(1).map((fix, index) => getReportedSpeedMps(fixes[index], fix));
  if (speedsMps.includes(null)) return positionSpeedMps;
  const reportedSpeedMps = speedsMps.reduce((sum, speedMps) => sum + speedMps) / speedsMps.length;
  return Math.max(reportedSpeedMps, positionSpeedMps - MAX_DRIFT_SPEED_MPS);
}

/** The fix at which the runner had already stopped, if they have stood for the hold; else null. */
export function findStopFix({ isUnderway }, fixes, jitterM) {
  const stopSpeedMps = isUnderway ? STOP_SPEED_MPS : STANDSTILL_SPEED_MPS;
  // From positions alone, a walk looks like a stop until it has outrun the jitter.
  const jitterMs =
    fixes.at(-1).speedMps > 0 ? 0 : Math.min(HISTORY_MS, (1000 * jitterM) / stopSpeedMps);
  const tail = getTail(fixes, Math.max(STOP_HOLD_MS, jitterMs));
  const isStanding =
    tail !== null &&
    getSpeedMps(tail) < stopSpeedMps &&
    // The mean alone would also accept a shorter stop with a step before or after it.
    [tail.slice(0, 2), tail.slice(-2)].every(
      ([from, to]) => getStepSpeedMps(from, to, jitterM) < START_SPEED_MPS,
    );
  return isStanding ? tail[0] : null;
}

// The fix from which the runner has gained most on someone who moves at STOP_SPEED_MPS.
function findFirstMovementIndex(fixes) {
  const last = fixes.at(-1);
  const gainsM = fixes.map(
    (fix) => getDistanceM(fix, last) - STOP_SPEED_MPS * getElapsedSeconds(fix, last),
  );
  return gainsM.lastIndexOf(Math.max(...gainsM));
}

function isRunningOff(fixes, jitterM) {
  const tail = getTail(fixes, START_HOLD_MS);
  return (
    tail !== null &&
    getDistanceM(tail[0], tail.at(-1)) - jitterM >
      START_SPEED_MPS * getElapsedSeconds(tail[0], tail.at(-1)) &&
    tail.slice(1).every((fix, index) => getStepSpeedMps(tail[index], fix, 0) > START_SPEED_MPS)
  );
}

function hasWalkedAway(fixes) {
  return (
    fixes.at(-1).t - fixes[0].t >= WALK_AWAY_HOLD_MS &&
    getDistanceM(fixes[0], fixes.at(-1)) >= WALK_AWAY_M &&
    getSpeedMps(getTail(fixes, STOP_HOLD_MS)) >= STOP_SPEED_MPS
  );
}

/** When a stop ends, `departureFixes` runs from the first movement to the last fix; else null. */
export function updateMotion(motion, fixes, jitterM) {
  if (isStationary(motion)) {
    const stopFixes = fixes.filter(({ t }) => t >= motion.stationarySinceMs);
    const movingFixes = stopFixes.slice(findFirstMovementIndex(stopFixes));
    return isRunningOff(movingFixes, jitterM) || hasWalkedAway(movingFixes)
      ? { motion: createMotion(), departureFixes: movingFixes }
      : { motion, departureFixes: null };
  }
  const tail = getTail(fixes, UNDERWAY_HOLD_MS);
  const isUnderway =
    motion.isUnderway || (tail !== null && getSpeedMps(tail) >= UNDERWAY_SPEED_MPS);
  const stationarySinceMs = findStopFix(motion, fixes, jitterM) === null ? null : fixes.at(-1).t;
  return { motion: { stationarySinceMs, isUnderway }, departureFixes: null };
}
