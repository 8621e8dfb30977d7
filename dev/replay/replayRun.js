import {
  applyFinish,
  applyFixes,
  createPacingState,
  PACE_EVENT_KINDS,
} from '../../src/pacing/index.js';
import { getPhrase } from '../../src/recording/phrases.js';

/** Runs a recording through the engine with default settings, from its first fix to its last. */
export function replayRun({ goalPaceSecPerKm, fixes }) {
  let state = createPacingState({
    startTimeMs: fixes[0].t,
    goalPaceSecPerKm,
    goalDistanceM: Infinity,
  });
  let acceptedFixCount = 0;
  const events = [];
  // One fix per call, as on a phone. One batch would be sorted, which hides a clock change.
  for (const fix of fixes) {
    const step = applyFixes(state, [fix], { autoPauseOn: true });
    state = step.state;
    acceptedFixCount += step.points.length;
    events.push(...step.events.map((event) => ({ ...event, t: fix.t })));
  }
  const { totals, partialSplit } = applyFinish(state, fixes.at(-1).t);

  return {
    distanceM: totals.distanceM,
    movingSeconds: totals.movingSeconds,
    acceptedFixCount,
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
