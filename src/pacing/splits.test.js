import {
  createEngineHarness,
  omitFixes,
  runFor,
  runSegments,
  standFor,
} from '../../dev/testing/engineHarness.js';
import { createFixes } from '../../dev/testing/syntheticRun.js';

const getSplitSeconds = (engine) => engine.getSplits().map((split) => split.seconds);

describe('kilometre splits', () => {
  test('the fix that completes a kilometre raises its split, mid-step', () => {
    const engine = runSegments([runFor(298, -2)]);

    expect(engine.events.at(-1)).toMatchObject({
      t: engine.points.at(-1).t,
      kind: 'split',
      paceSecPerKm: 298,
      split: { index: 1, distanceM: 1000, seconds: 298, paceSecPerKm: 298 },
    });
  });

  test('the spoken and the displayed split are the stored one', () => {
    const engine = runSegments([runFor(310, -1.6)]);

    expect(getSplitSeconds(engine)).toEqual([298]);
    expect(engine.getPhrases()).toEqual(['Kilometre 1, 4 minutes 58 seconds']);
    expect(engine.getMetrics(310).lastSplit).toEqual(engine.getSplits()[0]);
  });

  test('the crossing time is interpolated between fixes', () => {
    const engine = runSegments([runFor(610, 2)], { intervalSeconds: 5 });

    expect(getSplitSeconds(engine)).toEqual([302, 302]);
  });

  test('cumulative times are rounded, so rounding errors do not add up', () => {
    expect(getSplitSeconds(runSegments([runFor(1510, 0.4)]))).toEqual([300, 301, 300, 301, 300]);
  });

  test('paused time is excluded', () => {
    expect(getSplitSeconds(runSegments([runFor(150), standFor(60), runFor(160)]))).toEqual([305]);
  });

  test('a kilometre crossed between the first movement and the resume keeps its exact time', () => {
    expect(getSplitSeconds(runSegments([runFor(299), standFor(60), runFor(10)]))).toEqual([305]);
  });

  test('every kilometre in one batch is raised once, in order', () => {
    const engine = createEngineHarness();
    engine.applyBatch(createFixes([runFor(950)]));

    expect(engine.getSplits().map((split) => split.index)).toEqual([1, 2, 3]);
  });

  test('every kilometre in one gap is raised, with its share of the time', () => {
    const engine = runSegments([runFor(100), omitFixes(runFor(1500)), runFor(10)]);

    expect(getSplitSeconds(engine)).toEqual([300, 300, 300, 300, 300]);
  });
});

describe('the partial split', () => {
  test('holds the distance and time since the last kilometre', () => {
    expect(runSegments([runFor(375)]).finish(375).partialSplit).toEqual({
      index: 2,
      distanceM: 250,
      seconds: 75,
      paceSecPerKm: 300,
    });
  });

  test('is null when the run ends on a whole kilometre', () => {
    expect(runSegments([runFor(300)]).finish(300).partialSplit).toBeNull();
  });

  test('keeps time that has no distance, without a pace', () => {
    expect(runSegments([runFor(300), standFor(30)]).finish(330).partialSplit).toEqual({
      index: 2,
      distanceM: 0,
      seconds: 5,
      paceSecPerKm: null,
    });
  });

  test('is not announced', () => {
    const engine = runSegments([runFor(100)]);
    engine.finish(100);

    expect(engine.getPhrases()).toEqual([]);
  });
});

describe('the goal distance', () => {
  test('has no crossing time until it is reached', () => {
    const engine = runSegments([runFor(100)], { goalDistanceM: 500 });

    expect(engine.getTotals().goalCrossingSeconds).toBeNull();
  });

  test('gets an interpolated crossing time, and recording continues', () => {
    const engine = runSegments([runFor(300)], { goalDistanceM: 510, intervalSeconds: 5 });

    expect(engine.getTotals()).toMatchObject({ goalCrossingSeconds: 153, distanceM: 1000 });
  });
});
