import {
  applyFinish,
  applyFixes,
  createPacingState,
  PACE_EVENT_KINDS,
} from '../../src/pacing/index.js';
import { getPhrase } from '../../src/recording/phrases.js';

// A recording has no goal distance, so it is replayed against the longest valid one.
const GOAL_DISTANCE_M = 100000;

/** Runs a recording through the engine with default settings, from its first fix to its last. */
export function replayRun({ goalPaceSecPerKm, fixes }) {
  let state = createPacingState({
    startTimeMs: fixes[0].t,
    goalPaceSecPerKm,
    goalDistanceM: GOAL_DISTANCE_M,
  });
  const events = [];
  // One fix per call, because a batch is sorted and that would hide a clock change.
  for (const fix of fixes) {
    const result = applyFixes(state, [fix], { autoPauseOn: true });
    state = result.state;
    events.push(...result.events);
  }
  const { totals, partialSplit } = applyFinish(state, fixes.at(-1).t);

  return {
    distanceM: totals.distanceM,
    movingSeconds: totals.movingSeconds,
    splits: [...events.map((event) => event.split), partialSplit]
      .filter(Boolean)
      .map(({ index, distanceM, seconds }) => ({ index, distanceM, seconds })),
    events: events
      .filter(({ kind }) => PACE_EVENT_KINDS.includes(kind))
      .map(({ t, kind }) => ({ t, kind })),
    utterances: events
      .map((event) => ({ t: event.t, text: getPhrase(event) }))
      .filter(({ text }) => text !== null),
  };
}
