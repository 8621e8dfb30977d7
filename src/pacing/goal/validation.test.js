import * as fc from 'fast-check';
import { createTimeFields, EMPTY_TIME_FIELDS, parseDistanceKm, validateGoal } from './index.js';

const validateInput = (distanceKm, seconds) =>
  validateGoal({ distanceKm, timeFields: createTimeFields(seconds) });

test.each(['10.5', '10,5', ' 10.5 ', '010.50', '１０．５'])(
  'the distance "%s" is 10.5 km',
  (text) => {
    expect(parseDistanceKm(text)).toBe(10.5);
  },
);

test.each(['ten', '10.5.1', '1e1', '0x10', '5 miles', '1 0', '.'])(
  'the distance "%s" is a format error',
  (text) => {
    expect(validateInput(parseDistanceKm(text), 3000).distanceError).toBe('distanceFormat');
  },
);

test.each(['0', '0.09', '100.01', '-5'])('the distance "%s" is a range error', (text) => {
  expect(validateInput(parseDistanceKm(text), 3000).distanceError).toBe('distanceRange');
});

test('blank input has neither a goal nor an error', () => {
  const result = validateGoal({ distanceKm: parseDistanceKm(' '), timeFields: EMPTY_TIME_FIELDS });
  expect(Object.values(result)).toEqual(Array(5).fill(null));
});

test('a zero time has its own error', () => {
  expect(validateInput(5, 0).timeError).toBe('timeZero');
});

test('a time with other characters is a format error', () => {
  expect(validateGoal({ distanceKm: 5, timeFields: ['', '2x', ''] }).timeError).toBe('timeFormat');
});

test('a blank time field is 0', () => {
  expect(validateGoal({ distanceKm: 5, timeFields: ['', '25', ''] }).goal.targetSeconds).toBe(1500);
});

test.each([
  [149, 'paceTooFast'],
  [1201, 'paceTooSlow'],
])('1 km in %i s is %s', (seconds, paceError) => {
  expect(validateInput(1, seconds)).toMatchObject({ goal: null, paceError });
});

test('paces of exactly 150 and 1200 s/km are valid at any distance', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1000 }),
      fc.constantFrom(15, 120),
      (hectometres, secondsPerHectometre) => {
        expect(
          validateInput(hectometres / 10, hectometres * secondsPerHectometre).goal,
        ).not.toBeNull();
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
