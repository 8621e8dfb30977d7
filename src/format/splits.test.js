import * as fc from 'fast-check';
import { createBarScale, getPaceStatus, groupSplitPaces } from './splits.js';

test.each([
  [289, 'fast'],
  [290, 'on_target'],
  [310.4, 'on_target'],
  [311, 'slow'],
])('%s s/km against 300 is %s', (pace, expectedStatus) => {
  expect(getPaceStatus(pace, 300)).toBe(expectedStatus);
});

test('4:55 and 5:05 differ by a tenth of the width beside a 12:00 kilometre', () => {
  const getBarFraction = createBarScale([295, 305, 720], 300);
  expect(getBarFraction(295) - getBarFraction(305)).toBeGreaterThan(0.1);
});

test('every bar is visible, fits, and is no shorter than a slower one', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(5000), { minLength: 1 }),
      fc.integer({ min: 150, max: 1200 }),
      (paces, goalPace) => {
        const slowestFirst = [...paces, goalPace].sort((a, b) => b - a);
        const fractions = slowestFirst.map(createBarScale(paces, goalPace));
        expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
        expect(fractions[0]).toBeGreaterThanOrEqual(0.25);
        expect(fractions.at(-1)).toBeLessThanOrEqual(1 + Number.EPSILON);
      },
    ),
    { seed: 1 },
  );
});

test('grouped splits have the pace of their combined distance', () => {
  const splits = [290, 310, 320, 340, 300].map((seconds) => ({ distanceM: 1000, seconds }));
  expect(groupSplitPaces(splits, 3)).toEqual([300, 330, 300]);
});
