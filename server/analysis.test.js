import { createRecapRequest, createSplits } from '../dev/testing/recapRequests.js';
import { analyzeRun } from './analysis.js';

function analyzeSplits(splitEntries) {
  return analyzeRun(createRecapRequest({ splits: createSplits(splitEntries), decisiveKm: 1 }));
}

test('includes the partial split in the distance and the average pace', () => {
  expect(analyzeSplits([300, { distanceM: 500, seconds: 180 }])).toMatchObject({
    distanceM: 1500,
    paceSecPerKm: 320,
  });
});

test('divides the split that straddles halfway between the halves', () => {
  expect(analyzeSplits([270, 300, 360]).halves).toEqual({
    firstPaceSecPerKm: 280,
    secondPaceSecPerKm: 340,
  });
});

test('leaves the partial split out of the fastest and slowest kilometres', () => {
  expect(analyzeSplits([300, 310, 290, { distanceM: 2, seconds: 0 }]).kilometres).toMatchObject({
    fastest: { index: 3, paceSecPerKm: 290 },
    slowest: { index: 2, paceSecPerKm: 310 },
  });
});

test('gives a run under 1 km a pace per kilometre and no halves', () => {
  expect(analyzeSplits([{ distanceM: 400, seconds: 130 }])).toMatchObject({
    decisive: { index: 1, paceSecPerKm: 325 },
    kilometres: null,
    halves: null,
  });
});

test.each([
  [0, 0],
  [99, 30],
  [150, 0],
])('gives no pace for %i m in %i s', (distanceM, seconds) => {
  expect(analyzeSplits([{ distanceM, seconds }]).paceSecPerKm).toBeNull();
});

test('weights recent runs by distance', () => {
  const previousRuns = [
    { distanceM: 9000, movingSeconds: 2700, goalPaceSecPerKm: 290 },
    { distanceM: 1000, movingSeconds: 400, goalPaceSecPerKm: 390 },
  ];

  expect(analyzeRun(createRecapRequest({ previousRuns })).recentRuns).toEqual({
    runCount: 2,
    meanDistanceM: 5000,
    paceSecPerKm: 310,
    goalPaceSecPerKm: 300,
  });
});

test('ignores a previous run that is too short to have a pace', () => {
  const previousRuns = [{ distanceM: 0, movingSeconds: 40, goalPaceSecPerKm: 300 }];

  expect(analyzeRun(createRecapRequest({ previousRuns })).recentRuns).toBeNull();
});
