import {
  createEngineHarness,
  GOAL_PACE_SEC_PER_KM,
  runFixes,
  runFor,
  runSegments,
} from '../../dev/testing/engineHarness.js';
import { addReceiverNoise } from '../../dev/testing/receiverNoise.js';
import { createFixes, START_TIME_MS } from '../../dev/testing/syntheticRun.js';
import { parseCheckpoint, rebuildPacingState } from './index.js';

const fixes = createFixes([runFor(4000)]);

const restoreFromCheckpoint = (engine) => parseCheckpoint(JSON.stringify(engine.state));
const restoreFromTotals = (engine) =>
  rebuildPacingState({
    startTimeMs: START_TIME_MS,
    goalPaceSecPerKm: GOAL_PACE_SEC_PER_KM,
    goalDistanceM: 10000,
    ...engine.getTotals(),
    splits: engine.getSplits(),
  });

describe.each([
  ['its checkpoint', restoreFromCheckpoint],
  ['its stored totals', restoreFromTotals],
])('a run restored from %s', (_, restoreState) => {
  function interruptRun(fixCount) {
    const engine = createEngineHarness({ state: restoreState(runFixes(fixes.slice(0, fixCount))) });
    engine.interrupt();
    return engine;
  }

  test('is paused as of its last fix, without an event', () => {
    const engine = interruptRun(331);
    engine.tickThrough(3000, 3030);

    expect(engine.events).toEqual([]);
    expect(engine.getMetrics(3030)).toMatchObject({ status: 'paused', movingSeconds: 330 });
  });

  test('finishes with nothing added', () => {
    const { totals, partialSplit } = interruptRun(331).finish(3000);

    expect(totals).toMatchObject({ distanceM: 1100, movingSeconds: 330 });
    expect(partialSplit).toMatchObject({ index: 2, distanceM: 100, seconds: 30 });
  });

  test('resumes with no time or distance from the gap, and repeats no split', () => {
    const engine = interruptRun(331);
    engine.resume(3000);
    engine.applyEach(fixes.slice(3000, 3301));

    expect(engine.getPhrases()).toEqual(['Resumed', 'Kilometre 2, 5 minutes']);
    expect(engine.getTotals()).toMatchObject({ distanceM: 2100, movingSeconds: 630 });
  });

  test('resumes after the clock was set back', () => {
    const engine = interruptRun(331);
    engine.resume(100);
    engine.applyEach(fixes.slice(101, 201));

    expect(engine.getTotals().movingSeconds).toBe(430);
  });

  test('waits for GPS again if it had no fix', () => {
    const engine = interruptRun(0);
    engine.resume(100);

    expect(engine.getMetrics(103)).toMatchObject({ status: 'waiting', waitingSeconds: 3 });
  });
});

test('an interruption keeps the cue that the runner last heard', () => {
  const engine = runSegments([runFor(100), runFor(40, -20)]);
  engine.interrupt();
  engine.resume(500);
  engine.applyEach(fixes.slice(500, 560));

  expect(engine.getCueKinds()).toEqual(['fast', 'manual_resume', 'on_target']);
});

test.each([
  ['no text', null],
  ['truncated text', '{"version":1,"startTi'],
  ['another JSON value', '7'],
  ['an incomplete state', '{"version":1}'],
  ['another version', JSON.stringify({ ...createEngineHarness().state, version: 0 })],
])('parseCheckpoint returns null for %s', (_, text) => {
  expect(parseCheckpoint(text)).toBeNull();
});

test('the checkpoint is no larger at km 100 than at km 1', () => {
  const longFixes = addReceiverNoise(createFixes([runFor(30000)]));
  const engine = createEngineHarness();
  engine.applyBatch(longFixes.slice(0, 310));
  const earlyLength = JSON.stringify(engine.state).length;
  engine.applyBatch(longFixes.slice(310));

  expect(JSON.stringify(engine.state).length).toBeLessThan(1.1 * earlyLength);
});
