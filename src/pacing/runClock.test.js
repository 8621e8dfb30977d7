import {
  createEngineHarness,
  omitFixes,
  runFixes,
  runFor,
  runSegments,
  standFor,
} from '../../dev/testing/engineHarness.js';
import { createFixes } from '../../dev/testing/syntheticRun.js';

const fixes = createFixes([runFor(630)]);
const CHANGE_INDEX = 200;

const shiftFixes = (source, seconds, firstIndex = CHANGE_INDEX) =>
  source.map((fix, index) => (index < firstIndex ? fix : { ...fix, t: fix.t + seconds * 1000 }));

function expectUndisturbedRun(engine) {
  expect(engine.getPhrases()).toEqual(['Kilometre 1, 5 minutes', 'Kilometre 2, 5 minutes']);
  expect(engine.points).toEqual(runFixes(fixes).points);
}

/** Ticks before each fix, on a device clock that is `shiftSeconds` off from CHANGE_INDEX on. */
function runWithTicks(source, shiftSeconds) {
  const engine = createEngineHarness();
  const displayedSeconds = source.map((fix, index) => {
    const nowSeconds = index + (index < CHANGE_INDEX ? 0 : shiftSeconds);
    engine.tick(nowSeconds);
    const { movingSeconds } = engine.getMetrics(nowSeconds);
    engine.applyBatch([fix]);
    return movingSeconds;
  });
  return { engine, displayedSeconds };
}

describe.each([-86400, -3600, -60, 3600, 86400])('a clock set by %i s mid-run', (shiftSeconds) => {
  const shiftedFixes = shiftFixes(fixes, shiftSeconds);

  test('changes nothing on a locked phone', () => {
    const engine = runFixes(shiftedFixes);

    expectUndisturbedRun(engine);
    expect(engine.finish(630 + shiftSeconds).totals.movingSeconds).toBe(630);
  });

  test('changes nothing inside a batch', () => {
    const engine = runFixes(shiftedFixes.slice(0, CHANGE_INDEX - 5));
    engine.applyBatch(shiftedFixes.slice(CHANGE_INDEX - 5, CHANGE_INDEX + 5));
    engine.applyEach(shiftedFixes.slice(CHANGE_INDEX + 5));

    expectUndisturbedRun(engine);
  });

  test.each([
    ['fixes follow it', shiftedFixes],
    ['fixes keep satellite time', fixes],
  ])('keeps the displayed time within 1 s when %s', (_, source) => {
    const { engine, displayedSeconds } = runWithTicks(source, shiftSeconds);

    expectUndisturbedRun(engine);
    expect(displayedSeconds.filter((seconds, index) => Math.abs(seconds - index) > 1)).toEqual([]);
  });

  test('leaves Pause and Resume working', () => {
    const { engine } = runWithTicks(shiftedFixes.slice(0, 251), shiftSeconds);
    engine.pause(250 + shiftSeconds);
    engine.applyEach(shiftedFixes.slice(251, 281));
    engine.resume(280 + shiftSeconds);
    engine.applyEach(shiftedFixes.slice(281));

    expect(engine.getTotals().movingSeconds).toBe(600);
    expect(engine.getTotals().distanceM).toBeCloseTo(2000, 1);
  });

  test('leaves signal loss working', () => {
    const { engine } = runWithTicks(shiftedFixes.slice(0, 251), shiftSeconds);
    engine.tickThrough(251 + shiftSeconds, 266 + shiftSeconds);

    expect(engine.getCueKinds()).toEqual(['signal_lost']);
  });

  test('changes nothing during a stop', () => {
    const stopFixes = createFixes([runFor(180), standFor(60), runFor(60)]);
    const { engine } = runWithTicks(shiftFixes(stopFixes, shiftSeconds), shiftSeconds);

    expect(engine.getCueKinds()).toEqual(['auto_pause', 'auto_resume']);
    expect(engine.getTotals()).toMatchObject({ distanceM: 800, movingSeconds: 245 });
  });
});

test.each([-5, -2, 2, 5])(
  'a correction of %i s raises no cue and costs no more than that',
  (shiftSeconds) => {
    const engine = runFixes(shiftFixes(fixes, shiftSeconds));

    expect(engine.getCues()).toEqual([]);
    expect(Math.abs(engine.getTotals().movingSeconds - 630)).toBeLessThanOrEqual(
      Math.abs(shiftSeconds),
    );
  },
);

test('two fixes with an earlier time are dropped and rebase nothing', () => {
  const engine = runFixes([
    ...shiftFixes(fixes, -3600).slice(0, CHANGE_INDEX + 2),
    ...fixes.slice(CHANGE_INDEX + 2),
  ]);

  expect(engine.points).toHaveLength(fixes.length - 2);
  expect(engine.points.at(-1).t).toBe(fixes.at(-1).t);
});

test('one fix stamped a day ahead does not block the later ones', () => {
  expectUndisturbedRun(runFixes(fixes.with(CHANGE_INDEX, shiftFixes(fixes, 86400)[CHANGE_INDEX])));
});

test('a phone clock that is 5 minutes fast delays the start by 15 fixes', () => {
  const { engine } = runWithTicks(shiftFixes(fixes, -300, 0), 0);

  expect(engine.getCues()).toEqual([]);
  expect(engine.finish(630).totals.movingSeconds).toBe(616);
});

test('a long gap with displacement is elapsed time', () => {
  const engine = runSegments([runFor(60), omitFixes(runFor(900)), runFor(60)]);

  expect(engine.getTotals()).toMatchObject({ distanceM: 3400, movingSeconds: 1020 });
});

test('a long gap that ticks observed is elapsed time', () => {
  const gapFixes = createFixes([runFor(60), omitFixes(standFor(900)), runFor(60)]);
  const engine = runFixes(gapFixes.slice(0, 61), { autoPauseOn: false });
  engine.tickThrough(61, 960);
  engine.applyEach(gapFixes.slice(61));

  expect(engine.getTotals().movingSeconds).toBe(1020);
});
