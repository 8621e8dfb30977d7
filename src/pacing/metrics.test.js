import {
  createEngineHarness,
  runFor,
  runSegments,
  standFor,
} from '../../dev/testing/engineHarness.js';

test('before the first fix, only the waiting time advances', () => {
  expect(createEngineHarness().getMetrics(12)).toEqual({
    status: 'waiting',
    distanceM: 0,
    movingSeconds: 0,
    paceSecPerKm: null,
    goalGapSeconds: 0,
    goalCrossingSeconds: null,
    lastSplit: null,
    waitingSeconds: 12,
  });
});

test('a run without a fix finishes empty', () => {
  expect(createEngineHarness().finish(30)).toMatchObject({
    partialSplit: null,
    totals: { distanceM: 0, movingSeconds: 0, avgPaceSecPerKm: null, lastFixTimeMs: null },
  });
});

test.each([
  [59, 'warmup'],
  [60, 'on_target'],
])('after %i s at 5:00/km the status is %s', (seconds, status) => {
  expect(runSegments([runFor(seconds)]).getMetrics(seconds).status).toBe(status);
});

test('the pace is shown 3 s after the first fix', () => {
  expect(runSegments([runFor(3)]).getMetrics(3).paceSecPerKm).toBeCloseTo(300);
});

test('between fixes the time advances and the gap to the goal does not', () => {
  const { movingSeconds, goalGapSeconds } = runSegments([runFor(290, -10)]).getMetrics(294);

  expect({ movingSeconds, goalGapSeconds }).toEqual({ movingSeconds: 294, goalGapSeconds: 10 });
});

test('during an auto-pause the time stands and there is no pace', () => {
  expect(runSegments([runFor(60), standFor(30)]).getMetrics(95)).toMatchObject({
    status: 'auto_paused',
    movingSeconds: 65,
    paceSecPerKm: null,
  });
});
