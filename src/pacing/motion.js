// Decides whether the runner is standing. Auto-pause follows this decision when it is enabled;
// the odometer follows it always.

import { getDistanceM, getElapsedSeconds, getPositionSpeedMps } from './geometry.js';

export const STOP_SPEED_MPS = 0.5;
export const STOP_HOLD_MS = 5000;
const START_SPEED_MPS = 1;
const START_HOLD_MS = 3000;
// A 20:00/km goal is 0.83 m/s and never reaches START_SPEED_MPS, so displacement also counts.
const START_DISPLACEMENT_M = 15;
const HISTORY_MS = (1000 * START_DISPLACEMENT_M) / STOP_SPEED_MPS;

export function createMotion(fix) {
  return { isStationary: false, recentFixes: [fix] };
}

// Android reports an unknown speed as 0, so displacement decides in that case too.
function getStepSpeedMps(from, to) {
  return to.speedMps || getPositionSpeedMps(from, to);
}

/** The shortest tail of `fixes` that spans `durationMs`, or null when all of them span less. */
function getTail(fixes, durationMs) {
  const index = fixes.findLastIndex((fix) => fix.t <= fixes.at(-1).t - durationMs);
  return index < 0 ? null : fixes.slice(index);
}

const everyStep = (fixes, predicate) =>
  fixes.slice(1).every((fix, index) => predicate(getStepSpeedMps(fixes[index], fix)));

export function isStandingStill({ recentFixes }) {
  const tail = getTail(recentFixes, STOP_HOLD_MS);
  if (tail === null) return false;
  return tail.at(-1).speedMps
    ? everyStep(tail, (speedMps) => speedMps < STOP_SPEED_MPS)
    : getPositionSpeedMps(tail[0], tail.at(-1)) < STOP_SPEED_MPS;
}

function findDepartureFixes(fixes) {
  let index = fixes.length - 1;
  while (index > 0 && getStepSpeedMps(fixes[index - 1], fixes[index]) >= STOP_SPEED_MPS) index -= 1;
  const movingFixes = fixes.slice(index);
  const tail = getTail(movingFixes, START_HOLD_MS);
  if (tail === null) return null;
  const isRunning =
    everyStep(tail, (speedMps) => speedMps > START_SPEED_MPS) &&
    getDistanceM(tail[0], tail.at(-1)) > START_SPEED_MPS * getElapsedSeconds(tail[0], tail.at(-1));
  const hasWalkedAway = getDistanceM(movingFixes[0], movingFixes.at(-1)) >= START_DISPLACEMENT_M;
  return isRunning || hasWalkedAway ? movingFixes : null;
}

/** When a stop ends, `departureFixes` runs from the first movement to `fix`; otherwise null. */
export function updateMotion(previous, fix) {
  const fixes = [...previous.recentFixes, fix];
  const motion = { ...previous, recentFixes: getTail(fixes, HISTORY_MS) ?? fixes };
  const departureFixes = previous.isStationary ? findDepartureFixes(motion.recentFixes) : null;
  motion.isStationary = previous.isStationary ? departureFixes === null : isStandingStill(motion);
  return { motion, departureFixes };
}
