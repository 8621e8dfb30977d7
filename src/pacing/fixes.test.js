import {
  createEngineHarness,
  runFixes,
  runFor,
  runSegments,
  toTimeMs,
} from '../../dev/testing/engineHarness.js';
import { createFixes, getPosition } from '../../dev/testing/syntheticRun.js';

const fixes = createFixes([runFor(60)]);
const replaceFix = (index, changes) => fixes.with(index, { ...fixes[index], ...changes });

describe('invalid fixes', () => {
  test.each([
    { t: NaN },
    { t: undefined },
    { lat: NaN },
    { lat: null },
    { lat: 91 },
    { lon: Infinity },
    { lon: -181 },
    { accuracyM: 0 },
    { accuracyM: -1 },
    { accuracyM: 30.1 },
    { accuracyM: null },
  ])('a fix with %p is dropped', (changes) => {
    const engine = runFixes(replaceFix(30, changes));

    expect(engine.points).toHaveLength(60);
    expect(engine.getTotals().distanceM).toBe(200);
  });

  test('an accuracy of exactly 30 m is accepted', () => {
    expect(runFixes(replaceFix(30, { accuracyM: 30 })).points).toHaveLength(61);
  });

  test.each([-1, 50, NaN, undefined])('a speed of %p is stored as unknown', (speedMps) => {
    expect(runFixes(replaceFix(30, { speedMps })).points[30].speedMps).toBeNull();
  });

  test('a fractional timestamp is stored as an integer', () => {
    expect(runFixes(replaceFix(30, { t: toTimeMs(30) + 0.4 })).points[30].t).toBe(toTimeMs(30));
  });

  test('a fix within 250 ms of the last is a duplicate', () => {
    const engine = runFixes(fixes.flatMap((fix) => [fix, fix, { ...fix, t: fix.t + 100 }]));

    expect(engine.points).toEqual(runFixes(fixes).points);
  });
});

describe('batches', () => {
  test('a batch is sorted', () => {
    const engine = createEngineHarness();
    engine.applyBatch(fixes.toReversed());

    expect(engine.points).toEqual(runFixes(fixes).points);
  });

  test.each([
    ['the whole run', fixes],
    ['its last fixes', fixes.slice(-5)],
    ['its first fixes', fixes.slice(0, 10)],
  ])('delivering %s again changes nothing', (_, batch) => {
    const engine = runFixes(fixes);
    engine.applyBatch(batch);

    expect(engine.points).toHaveLength(61);
    expect(engine.getTotals()).toMatchObject({ distanceM: 200, movingSeconds: 60 });
  });
});

describe('the first fix', () => {
  test('starts the clock and speaks nothing', () => {
    const engine = runSegments([{ ...runFor(20), accuracyM: 50 }, runFor(10)]);

    expect(engine.events).toEqual([{ t: toTimeMs(21), kind: 'first_fix', paceSecPerKm: null }]);
    expect(engine.getPhrases()).toEqual([]);
    expect(engine.getTotals().movingSeconds).toBe(9);
  });

  test('is dropped when it is stamped 7 minutes before Start', () => {
    const cachedFix = { ...fixes[0], ...getPosition({ eastM: 900 }), t: toTimeMs(-420) };
    const engine = runFixes([cachedFix, ...fixes]);

    expect(engine.getTotals()).toMatchObject({ distanceM: 200, movingSeconds: 60 });
  });

  test('comes after any number of cached fixes in its batch', () => {
    const engine = createEngineHarness();
    engine.applyBatch([...createFixes([runFor(40)], { startTimeMs: toTimeMs(-420) }), ...fixes]);

    expect(engine.points).toEqual(runFixes(fixes).points);
  });

  test.each([2000, 30])('adds no distance and blocks nothing when it is %i m away', (eastM) => {
    const engine = runFixes(replaceFix(0, { ...getPosition({ eastM }), accuracyM: 10 }));

    expect(engine.points).toHaveLength(61);
    expect(engine.getTotals().distanceM).toBeCloseTo(196.7, 1);
    expect(engine.getCues()).toEqual([]);
  });
});

describe('jumps', () => {
  test.each([
    [11.9, 2],
    [12.1, 1],
  ])('a second fix that implies %p m/s leaves %i points', (speedMps, pointCount) => {
    expect(runSegments([{ seconds: 1, speedMps }]).points).toHaveLength(pointCount);
  });

  test('three outliers that disagree with each other are all dropped', () => {
    const engine = runFixes(
      fixes.map((fix, index) =>
        index >= 30 && index < 33 ? { ...fix, ...getPosition({ eastM: 100 * (index - 28) }) } : fix,
      ),
    );

    expect(engine.points).toHaveLength(58);
    expect(engine.getTotals().distanceM).toBe(200);
  });

  test('a lasting shift of the position loses one step and adds nothing', () => {
    const route = (northM) => ({ northM, eastM: northM > 501 ? 300 : 0 });
    const engine = runSegments([runFor(270)], { route });

    expect(engine.getTotals().distanceM).toBeCloseTo(896.7, 0);
    expect(engine.getCues()).toEqual([]);
  });
});
