import { updateCues } from './cues.js';
import { createEvent } from './events.js';
import { getElapsedSeconds } from './timeSeries.js';
import { getReportedSpeedMps } from './motion.js';
import { restartPaceWindow, updatePaceEstimator } from './paceEstimator.js';

const WARMUP_DISTANCE_M = 200;
// The straight line across a longer gap may cut corners, so it is no measure of pace.
const MAX_STEP_SECONDS = 10;

export function isWarmingUp(state) {
  return state.progress.distanceM < WARMUP_DISTANCE_M;
}

function estimatePace(state, fix, positionM) {
  const previousFix = state.recentFixes.at(-2);
  if (positionM === null || getElapsedSeconds(previousFix, fix) > MAX_STEP_SECONDS) {
    return restartPaceWindow(state.paceEstimator, fix.t);
  }
  const measurement = {
    t: fix.t,
    seconds: getElapsedSeconds(previousFix, fix),
    positionM,
    reportedSpeedMps: getReportedSpeedMps(previousFix, fix),
  };
  return updatePaceEstimator(state.paceEstimator, measurement, 1000 / state.goalPaceSecPerKm);
}

/** `positionM` is the distance gained by `fix`, or null when the runner did not run all of it. */
export function coachPace({ state, events }, fix, positionM) {
  state.paceEstimator = estimatePace(state, fix, positionM);

  const { estimate } = state.paceEstimator;
  const previousKind = state.cues.kind;
  state.cues = updateCues(state.cues, estimate, {
    goalPaceSecPerKm: state.goalPaceSecPerKm,
    t: fix.t,
    // A batch may arrive after a tap on Pause.
    canCue: state.pauseKind === null && !isWarmingUp(state),
  });
  if (state.cues.kind !== previousKind) {
    events.push(createEvent(state.cues.kind, fix.t, 1000 / estimate.speedMps));
  }
}
