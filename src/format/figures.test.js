import * as fc from 'fast-check';
import {
  formatDuration,
  formatGoalDistance,
  formatPace,
  formatRemainingDistance,
  formatRunDistance,
  UNKNOWN_TIME,
} from './figures.js';

test.each([
  [0, '0:00'],
  [299.6, '5:00'],
  [1498, '24:58'],
  [3599.5, '1:00:00'],
  [36000, '10:00:00'],
])('%s s is %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test('no duration prints 60 minutes or seconds', () => {
  fc.assert(
    fc.property(fc.nat(2000000), (tenths) => {
      expect(formatDuration(tenths / 10)).toMatch(/^(\d+:[0-5]\d|[1-5]?\d):[0-5]\d$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([null, 3600, Infinity])('the pace %s is shown as unknown', (pace) => {
  expect(formatPace(pace)).toBe(UNKNOWN_TIME);
});

test.each([
  [4996, '4.99'],
  [4350, '4.35'],
  [0, '0.00'],
  [100000, '100.00'],
])('%s m run reads %s km', (distanceM, expectedText) => {
  expect(formatRunDistance(distanceM)).toBe(expectedText);
});

test.each([
  [5, '5'],
  [21.0975, '21.1'],
  [42.195, '42.2'],
  [0.25, '0.25'],
])('a goal of %s km reads %s km', (distanceKm, expectedText) => {
  expect(formatGoalDistance(distanceKm)).toBe(expectedText);
});

test.each([
  [13677, '13.7'],
  [995, '1.0'],
  [420, '0.42'],
  [1, '0.01'],
])('%s m to go reads %s km', (remainingM, expectedText) => {
  expect(formatRemainingDistance(remainingM)).toBe(expectedText);
});
