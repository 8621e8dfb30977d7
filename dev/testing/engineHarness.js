import {
  applyFinish,
  applyFixes,
  applyInterruption,
  applyPause,
  applyResume,
  applyTick,
  createPacingState,
  getLiveMetrics,
  getTotals,
} from '../../src/pacing/index.js';
import { getPhrase } from '../../src/recording/phrases.js';
import { createFixes, START_TIME_MS } from './syntheticRun.js';

export const GOAL_PACE_SEC_PER_KM = 300;

/** A segment at the goal pace, or `offsetSecPerKm` slower than it. */
export const runFor = (seconds, offsetSecPerKm = 0) => ({
  seconds,
  paceSecPerKm: GOAL_PACE_SEC_PER_KM + offsetSecPerKm,
});
export const standFor = (seconds) => ({ seconds, speedMps: 0 });
export const omitFixes = (segment) => ({ ...segment, hasSignal: false });

export const toTimeMs = (seconds) => START_TIME_MS + seconds * 1000;
const toSeconds = (timeMs) => (timeMs - START_TIME_MS) / 1000;

/** Holds an engine state and everything it has produced. Times are seconds since Start. */
export function createEngineHarness({
  goalPaceSecPerKm = GOAL_PACE_SEC_PER_KM,
  goalDistanceM = 10000,
  autoPauseOn = true,
  state = createPacingState({ startTimeMs: START_TIME_MS, goalPaceSecPerKm, goalDistanceM }),
} = {}) {
  function recordStep({ state: nextState, events, points = [], ...result }) {
    engine.state = nextState;
    engine.events.push(...events);
    engine.points.push(...points);
    return result;
  }

  const engine = {
    state,
    autoPauseOn,
    events: [],
    points: [],
    applyBatch: (fixes) =>
      recordStep(applyFixes(engine.state, fixes, { autoPauseOn: engine.autoPauseOn })),
    applyEach: (fixes) => fixes.forEach((fix) => engine.applyBatch([fix])),
    tick: (seconds) => recordStep(applyTick(engine.state, toTimeMs(seconds))),
    tickThrough(firstSeconds, lastSeconds) {
      for (let seconds = firstSeconds; seconds <= lastSeconds; seconds += 1) engine.tick(seconds);
    },
    pause: (seconds) => recordStep(applyPause(engine.state, toTimeMs(seconds))),
    resume: (seconds) => recordStep(applyResume(engine.state, toTimeMs(seconds))),
    interrupt: () => recordStep(applyInterruption(engine.state)),
    finish: (seconds) => recordStep(applyFinish(engine.state, toTimeMs(seconds))),
    getTotals: () => getTotals(engine.state),
    getMetrics: (seconds) => getLiveMetrics(engine.state, toTimeMs(seconds)),
    getSplits: () => engine.events.flatMap((event) => event.split ?? []),
    getPhrases: () => engine.events.map(getPhrase).filter(Boolean),
    /** `[kind, seconds]` for every event except the first fix and splits. */
    getCues: () =>
      engine.events
        .filter(({ kind }) => kind !== 'first_fix' && kind !== 'split')
        .map(({ kind, t }) => [kind, toSeconds(t)]),
    getCueKinds: () => engine.getCues().map(([kind]) => kind),
  };
  return engine;
}

export function runFixes(fixes, options) {
  const engine = createEngineHarness(options);
  engine.applyEach(fixes);
  return engine;
}

/** `options` holds those of both createFixes and createEngineHarness. */
export function runSegments(segments, options) {
  return runFixes(createFixes(segments, options), options);
}
