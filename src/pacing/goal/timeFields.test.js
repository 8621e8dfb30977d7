import * as fc from 'fast-check';
import {
  editTimeField,
  EMPTY_TIME_FIELDS,
  normalizeTimeFields,
  parseTimeFields,
} from './timeFields.js';

/** Types `keys` from the hours field on, following the focus as the screen does. */
function typeKeys(keys, distanceKm) {
  let fields = EMPTY_TIME_FIELDS;
  let index = 0;
  for (const key of keys) {
    const edit = editTimeField({ fields, index, text: fields[index] + key, distanceKm });
    fields = edit.fields;
    if (edit.shouldAdvance) index = Math.min(2, index + 1);
  }
  return fields;
}

const pasteText = (text, index = 0) =>
  editTimeField({ fields: ['9', '09', '09'], index, text, distanceKm: 10 }).fields;

test.each([
  ['14500', 21.0975, ['1', '45', '00']],
  ['1:45:00', 21.0975, ['1', '45', '00']],
  ['02500', 5, ['0', '25', '00']],
  ['33000', 42.195, ['3', '30', '00']],
  ['1:59:40', 42.195, ['1', '59', '40']],
  ['123000', 100, ['12', '30', '00']],
  ['14500', null, ['1', '45', '00']],
])('typing %s for %s km gives %j', (keys, distanceKm, expectedFields) => {
  expect(typeKeys(keys, distanceKm)).toEqual(expectedFields);
});

test.each(['1:45:00', ' 1:45:00\n', '01:45:00', '1.45.00', '1 45 00', '105:00', '１：４５：００'])(
  'pasting %j fills all three fields',
  (text) => {
    expect(pasteText(text)).toEqual(['1', '45', '00']);
  },
);

test('a pasted time fills the same fields from any field', () => {
  expect(pasteText('24:30', 2)).toEqual(['0', '24', '30']);
});

test.each(['1h45', '1:2:3:4', '24:30.5', '1.5'])(
  'pasted %j stays in its field as a format error',
  (text) => {
    expect(parseTimeFields(pasteText(text))).toBeNaN();
  },
);

test('90 minutes becomes 1:30:00', () => {
  expect(normalizeTimeFields(['', '90', '0'])).toEqual(['1', '30', '00']);
});

test('normalizing never changes the total', () => {
  const field = fc.oneof(fc.constant(''), fc.nat(999).map(String));
  fc.assert(
    fc.property(fc.tuple(field, field, field), (fields) => {
      expect(parseTimeFields(normalizeTimeFields(fields))).toBe(parseTimeFields(fields));
    }),
    { seed: 1 },
  );
});
