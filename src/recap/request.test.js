import * as fc from 'fast-check';

import { createSplits } from '../../dev/testing/recapRequests.js';
import { runArbitrary } from '../../dev/testing/runArbitrary.js';
import { buildRecapRequest } from './request.js';
import { recapRequestSchema } from './schemas.js';

const installId = 'install-1';

function createRun(overrides = {}) {
  return {
    id: 'run-1',
    startedAt: '2027-01-09T08:12:00.000Z',
    endedAt: '2027-01-09T08:25:00.000Z',
    goalDistanceKm: 5,
    goalPaceSecPerKm: 300,
    distanceM: 2000,
    movingSeconds: 615,
    splits: createSplits([295, 320]).map((split) => ({ ...split, paceSecPerKm: split.seconds })),
    ...overrides,
  };
}

test('sends only the figures that the recap needs, without dates or run ids', () => {
  const request = buildRecapRequest({ installId, run: createRun(), previousRuns: [createRun()] });

  expect(request).toEqual({
    installId,
    goalPaceSecPerKm: 300,
    decisiveKm: 2,
    splits: [
      { index: 1, distanceM: 1000, seconds: 295 },
      { index: 2, distanceM: 1000, seconds: 320 },
    ],
    previousRuns: [{ distanceM: 2000, movingSeconds: 615, goalPaceSecPerKm: 300 }],
  });
});

test('sends only the five newest previous runs', () => {
  const previousRuns = [1, 2, 3, 4, 5, 6].map((movingSeconds) => createRun({ movingSeconds }));

  const request = buildRecapRequest({ installId, run: createRun(), previousRuns });

  expect(request.previousRuns.map((run) => run.movingSeconds)).toEqual([1, 2, 3, 4, 5]);
});

test('keeps a partial split of 999.9 m partial', () => {
  const run = createRun({ splits: createSplits([{ distanceM: 999.9, seconds: 300 }]) });

  expect(buildRecapRequest({ installId, run, previousRuns: [] }).splits[0].distanceM).toBe(999);
});

test('sends the totals as one split when the run has none', () => {
  const run = createRun({ splits: [], distanceM: 0, movingSeconds: 12 });

  expect(buildRecapRequest({ installId, run, previousRuns: [] }).splits).toEqual([
    { index: 1, distanceM: 0, seconds: 12 },
  ]);
});

test('builds a valid request from any recorded run', () => {
  fc.assert(
    fc.property(runArbitrary, fc.array(runArbitrary, { maxLength: 7 }), (run, previousRuns) => {
      const request = buildRecapRequest({ installId, run, previousRuns });
      expect(recapRequestSchema.safeParse(request).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});
