import * as fc from 'fast-check';
import { createEngineHarness, runFixes, toTimeMs } from '../../dev/testing/engineHarness.js';
import { getPosition } from '../../dev/testing/syntheticRun.js';
import { parseCheckpoint } from './index.js';

const OPTIONS = { seed: 1, numRuns: 150 };

const pickMostly = (usual, rare) =>
  fc.oneof({ arbitrary: usual, weight: 6 }, { arbitrary: rare, weight: 1 });

/** A stretch of evenly spaced fixes, which may be invalid or follow a gap or a jump. */
const stretchArbitrary = fc.record({
  fixCount: fc.integer({ min: 1, max: 30 }),
  intervalSeconds: fc.constantFrom(0.1, 0.5, 1, 1, 2, 5),
  speedMps: fc.constantFrom(0, 0.4, 0.85, 3, 3.5, 6, 11, -3),
  reportedSpeedMps: pickMostly(fc.constant('true'), fc.constantFrom(null, 0, -1, NaN, 0.01, 50)),
  accuracyM: pickMostly(fc.constantFrom(3, 15, 30), fc.constantFrom(0, 45, NaN)),
  gapSeconds: pickMostly(fc.constant(0), fc.constantFrom(8, 20, 400, 4000)),
  jumpM: pickMostly(fc.constant(0), fc.constantFrom(-40, 25, 3000)),
  clockShiftSeconds: pickMostly(fc.constant(0), fc.constantFrom(-4000, -20, -2, 4000)),
  command: pickMostly(fc.constantFrom('tick', 'resume'), fc.constantFrom('pause', 'interrupt')),
  commandDelaySeconds: fc.constantFrom(0, 0.3, 20),
});
const runArbitrary = fc.array(stretchArbitrary, { maxLength: 25, size: 'max' });

/** Returns one `{ fixes, command, nowSeconds }` per stretch. */
function createSteps(stretches) {
  let seconds = 0;
  let northM = 0;
  return stretches.map((stretch) => {
    const { speedMps, intervalSeconds, reportedSpeedMps, accuracyM, command } = stretch;
    seconds += stretch.gapSeconds + stretch.clockShiftSeconds;
    northM += stretch.gapSeconds * speedMps + stretch.jumpM;
    const fixes = Array.from({ length: stretch.fixCount }, () => {
      seconds += intervalSeconds;
      northM += intervalSeconds * speedMps;
      return {
        t: toTimeMs(seconds),
        ...getPosition({ northM }),
        accuracyM,
        speedMps: reportedSpeedMps === 'true' ? Math.abs(speedMps) : reportedSpeedMps,
      };
    });
    return { fixes, command, nowSeconds: seconds + stretch.commandDelaySeconds };
  });
}

/** Applies the stretches and finishes. `afterStep(engine, nowSeconds)` runs after each one. */
function runStretches(stretches, autoPauseOn, afterStep = () => {}) {
  const engine = createEngineHarness({ autoPauseOn, goalDistanceM: 1500 });
  const steps = createSteps(stretches);
  for (const { fixes, command, nowSeconds } of steps) {
    engine.applyBatch(fixes);
    engine[command](nowSeconds);
    afterStep(engine, nowSeconds);
  }
  return { engine, ...engine.finish(steps.at(-1)?.nowSeconds ?? 0) };
}

const assertForAnyRun = (check) =>
  fc.assert(fc.property(runArbitrary, fc.boolean(), check), OPTIONS);
const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);
const isValidAmount = (value) => value === null || (Number.isFinite(value) && value >= 0);

function freezeDeeply(value) {
  if (typeof value !== 'object' || value === null) return;
  Object.values(Object.freeze(value)).forEach(freezeDeeply);
}

describe('for any fixes, pauses and clock changes', () => {
  test('the splits sum to the distance and the moving time', () => {
    assertForAnyRun((stretches, autoPauseOn) => {
      const { engine, partialSplit, totals } = runStretches(stretches, autoPauseOn);
      const splits = [...engine.getSplits(), partialSplit].filter(Boolean);

      expect(splits.map((split) => split.index)).toEqual(splits.map((_, index) => index + 1));
      expect(sumField(splits, 'seconds')).toBe(totals.movingSeconds);
      expect(sumField(splits, 'distanceM')).toBeCloseTo(totals.distanceM, 6);
      expect(splits.flatMap(Object.values).every(isValidAmount)).toBe(true);
    });
  });

  test('no total is negative or NaN', () => {
    assertForAnyRun((stretches, autoPauseOn) => {
      runStretches(stretches, autoPauseOn, (engine, nowSeconds) => {
        const { isPaused, ...totals } = engine.getTotals();
        const { status, lastSplit, goalGapSeconds, ...metrics } = engine.getMetrics(nowSeconds);

        expect([totals, metrics].flatMap(Object.values).every(isValidAmount)).toBe(true);
        expect(goalGapSeconds).not.toBeNaN();
      });
    });
  });

  test('the times of the points are integers and strictly increase', () => {
    assertForAnyRun((stretches, autoPauseOn) => {
      const times = runStretches(stretches, autoPauseOn).engine.points.map((point) => point.t);

      expect(times.every((t, index) => Number.isInteger(t) && t > (times[index - 1] ?? 0))).toBe(
        true,
      );
    });
  });

  test('the state survives JSON, stays under 25 kB and is never mutated', () => {
    assertForAnyRun((stretches, autoPauseOn) => {
      runStretches(stretches, autoPauseOn, ({ state }) => {
        const checkpoint = JSON.stringify(state);

        expect(parseCheckpoint(checkpoint)).toEqual(state);
        expect(checkpoint.length).toBeLessThan(25000);
        freezeDeeply(state);
      });
    });
  });
});

test('batching time-ordered fixes does not change the result', () => {
  const batchSizesArbitrary = fc.array(fc.integer({ min: 1, max: 80 }), { minLength: 1 });
  fc.assert(
    fc.property(runArbitrary, batchSizesArbitrary, (stretches, batchSizes) => {
      const steps = createSteps(stretches.map((stretch) => ({ ...stretch, clockShiftSeconds: 0 })));
      const fixes = steps.flatMap((step) => step.fixes);
      const single = runFixes(fixes);
      const batched = createEngineHarness();
      for (let index = 0; fixes.length > 0; index += 1) {
        batched.applyBatch(fixes.splice(0, batchSizes[index % batchSizes.length]));
      }

      expect(batched.events).toEqual(single.events);
      expect(batched.points).toEqual(single.points);
      expect(batched.getTotals()).toEqual(single.getTotals());
    }),
    OPTIONS,
  );
});
