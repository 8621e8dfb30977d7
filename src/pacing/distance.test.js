import { runFixes, runFor, runSegments, standFor } from '../../dev/testing/engineHarness.js';
import { addReceiverNoise } from '../../dev/testing/receiverNoise.js';
import { createFixes } from '../../dev/testing/syntheticRun.js';
import { getDistanceM } from './geometry.js';

const getErrorFraction = (engine, expectedM) =>
  Math.abs(engine.getTotals().distanceM / expectedM - 1);

// Two 84.39 m straights and two bends.
function getTrackPosition(distanceM) {
  const straightM = 84.39;
  const radiusM = (200 - straightM) / Math.PI;
  const side = distanceM % 400 < 200 ? 1 : -1;
  const halfLapM = distanceM % 200;
  const angle = Math.max(0, halfLapM - straightM) / radiusM;
  return {
    northM: side * (Math.min(halfLapM, straightM) - straightM / 2 + radiusM * Math.sin(angle)),
    eastM: side * radiusM * Math.cos(angle),
  };
}

test('haversine distance holds across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111195, 0);
});

test('the total includes the remainder since the last full step', () => {
  const engine = runSegments([{ seconds: 7, speedMps: 2 }]);

  expect(engine.getMetrics(7).distanceM).toBe(14);
  expect(engine.finish(7).totals.distanceM).toBe(14);
});

test.each([
  [1, 0.02],
  [2, 0.05],
])('%p m of jitter on a walk adds a share of under %p', (jitterM, maxFraction) => {
  const fixes = addReceiverNoise(createFixes([{ seconds: 1000, speedMps: 1.4 }]), { jitterM });

  expect(getErrorFraction(runFixes(fixes), 1400)).toBeLessThan(maxFraction);
});

describe.each([
  ['reported speed', (speedMps) => speedMps],
  ['no reported speed', () => null],
])('standing with drift and %s', (_, reportSpeed) => {
  test.each([true, false])('adds under 10 m in five minutes with autoPauseOn %p', (autoPauseOn) => {
    for (const seed of [1, 2, 3, 4, 5]) {
      const fixes = addReceiverNoise(createFixes([runFor(60), standFor(300)], { reportSpeed }), {
        seed,
      });
      const engine = runFixes(fixes.slice(0, 61), { autoPauseOn });
      const beforeM = engine.getTotals().distanceM;
      engine.applyEach(fixes.slice(61));

      expect(engine.getTotals().distanceM - beforeM).toBeLessThan(10);
    }
  });
});

test('ten laps of a 400 m track measure within 0.5% and raise no cue', () => {
  const engine = runSegments([runFor(1200)], { route: getTrackPosition });

  expect(getErrorFraction(engine, 4000)).toBeLessThan(0.005);
  expect(engine.getCues()).toEqual([]);
});

test('a U-turn every 207 m loses under 1% and raises no cue', () => {
  const route = (distanceM) => ({ northM: 207 - Math.abs((distanceM % 414) - 207) });
  const engine = runSegments([runFor(1200)], { route });

  expect(getErrorFraction(engine, 4000)).toBeLessThan(0.01);
  expect(engine.getCues()).toEqual([]);
});
