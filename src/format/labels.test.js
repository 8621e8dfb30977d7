import { formatGoalName, formatGoalResult, formatSignedInterval } from './labels.js';

const createRun = (distanceM, movingSeconds, goalCrossingSeconds = null) => ({
  goalDistanceKm: 5,
  goalPaceSecPerKm: 300,
  distanceM,
  movingSeconds,
  goalCrossingSeconds,
});

test.each([
  ['2 s ahead of goal', createRun(5000, 1498, 1498)],
  ['1:05 behind goal', createRun(5000, 1565, 1565)],
  ['On goal', createRun(5003, 1502, 1500.9)],
  ['12 s ahead at 3.0 of 5 km', createRun(3000, 888)],
  ['On goal at 4.9 of 5 km', createRun(4996, 1499)],
  ['3 s behind at 0.09 of 5 km', createRun(90, 30)],
])('the goal result reads "%s"', (expectedText, run) => {
  expect(formatGoalResult(run)).toBe(expectedText);
});

test('a cool-down after the goal distance does not change the result', () => {
  expect(formatGoalResult(createRun(6000, 2200, 1490))).toBe('10 s ahead of goal');
});

test.each([
  [-14, '−14 s'],
  [18, '+18 s'],
  [-0.4, '0 s'],
  [420, '+7:00'],
])('a difference of %s s reads %s', (seconds, expectedText) => {
  expect(formatSignedInterval(seconds)).toBe(expectedText);
});

test.each([
  [21.0975, 'Half marathon'],
  [12.5, '12.5 km'],
])('a goal of %s km is named %s', (distanceKm, expectedName) => {
  expect(formatGoalName(distanceKm)).toBe(expectedName);
});
