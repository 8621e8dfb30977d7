import {
  createEngineHarness,
  omitFixes,
  runFixes,
  runFor,
  runSegments,
  standFor,
} from '../../dev/testing/engineHarness.js';
import { createFixes } from '../../dev/testing/syntheticRun.js';

describe('signal loss', () => {
  test('ticks report it once after 15 s, and the clock keeps running', () => {
    const engine = runSegments([runFor(100)]);
    engine.tickThrough(101, 160);

    expect(engine.getCues()).toEqual([['signal_lost', 115]]);
    expect(engine.getMetrics(160)).toMatchObject({
      status: 'signal_lost',
      movingSeconds: 160,
      paceSecPerKm: null,
    });
  });

  test('90 s of 40 m accuracy is reported without ticks, and bridged with no pause or pace cue', () => {
    const engine = runSegments([runFor(100), { ...runFor(90), accuracyM: 40 }, runFor(80)]);

    expect(engine.getCues()).toEqual([
      ['signal_lost', 115],
      ['signal_restored', 191],
    ]);
    expect(engine.getTotals()).toMatchObject({ distanceM: 900, movingSeconds: 270 });
  });

  test.each([
    ['with ticks', 145, 115],
    ['without ticks', 100, 146],
  ])('a 45 s tunnel %s is bridged with no pause or pace cue', (_, lastTickSeconds, lostSeconds) => {
    const fixes = createFixes([runFor(100), omitFixes(runFor(45)), runFor(125)]);
    const engine = runFixes(fixes.slice(0, 101));
    engine.tickThrough(101, lastTickSeconds);
    engine.applyEach(fixes.slice(101));

    expect(engine.getCues()).toEqual([
      ['signal_lost', lostSeconds],
      ['signal_restored', 146],
    ]);
    expect(engine.getTotals()).toMatchObject({ distanceM: 900, movingSeconds: 270 });
  });

  test('a gap that implies over 12 m/s is not bridged', () => {
    const engine = runSegments([runFor(60), omitFixes({ seconds: 30, speedMps: 40 }), runFor(31)]);

    expect(engine.getTotals()).toMatchObject({ distanceM: 300, movingSeconds: 121 });
  });

  test('a gap without displacement was a stop', () => {
    const engine = runSegments([runFor(100), omitFixes(standFor(60)), runFor(110)]);

    expect(engine.getCueKinds()).toEqual(['auto_pause', 'auto_resume']);
    expect(engine.getTotals()).toMatchObject({ distanceM: 700, movingSeconds: 214 });
  });

  test('the metres covered in a long stop without fixes keep their time', () => {
    const engine = runSegments([
      runFor(100),
      omitFixes(runFor(29)),
      omitFixes(standFor(300)),
      runFor(21),
    ]);

    expect(engine.getTotals()).toMatchObject({ distanceM: 500, movingSeconds: 150 });
  });

  test('a runner who was too fast before a gap hears "Back on target" after it', () => {
    const engine = runSegments([runFor(100), runFor(40, -20), omitFixes(runFor(45)), runFor(60)]);

    expect(engine.getCueKinds()).toEqual(['fast', 'signal_lost', 'signal_restored', 'on_target']);
  });

  test('finishing without a signal counts the time and no distance', () => {
    const engine = runSegments([runFor(60)]);
    engine.tickThrough(61, 100);

    expect(engine.finish(100).partialSplit).toMatchObject({ distanceM: 200, seconds: 100 });
  });

  test('is not reported before the first fix', () => {
    const engine = createEngineHarness();
    engine.tickThrough(1, 60);

    expect(engine.events).toEqual([]);
  });

  test('is not reported in a manual pause, and is timed again from Resume', () => {
    const engine = runSegments([runFor(60)]);
    engine.pause(60);
    engine.tickThrough(61, 120);
    engine.resume(120);
    engine.tickThrough(121, 140);

    expect(engine.getCues().slice(2)).toEqual([['signal_lost', 135]]);
  });
});

describe('late delivery', () => {
  const fixes = createFixes([runFor(270)]);

  test('batches 30 s apart cause one notice, not a loop, and lose nothing', () => {
    const engine = runFixes(fixes.slice(0, 1));
    for (let seconds = 30; seconds <= 270; seconds += 30) {
      engine.tickThrough(seconds - 29, seconds);
      engine.applyBatch(fixes.slice(seconds - 29, seconds + 1));
    }

    expect(engine.getCueKinds()).toEqual(['signal_lost', 'signal_restored']);
    expect(engine.getTotals()).toMatchObject({ distanceM: 900, movingSeconds: 270 });
  });

  test('fixes that each arrive 20 s late cause no notice', () => {
    const engine = createEngineHarness();
    fixes.forEach((fix, index) => {
      engine.tick(index + 20);
      engine.applyBatch([fix]);
    });

    expect(engine.getCues()).toEqual([]);
  });

  test('the timeout returns to 15 s when delivery is prompt again', () => {
    const engine = runFixes(fixes.slice(0, 1));
    engine.tickThrough(1, 30);
    engine.applyBatch(fixes.slice(1, 31));
    engine.applyBatch([fixes[31]]);
    engine.tickThrough(32, 60);

    expect(engine.getCues().at(-1)).toEqual(['signal_lost', 46]);
  });
});
