import { createSplits } from '../../dev/testing/recapRequests.js';
import { findDecisiveKm } from './decisiveKm.js';

test.each([
  ['the slowest split when it is furthest from goal pace', [286, 297, 301, 318, 296], 4],
  ['the fastest split when it is furthest from goal pace', [305, 270, 318], 2],
  ['the earliest split on a tie', [300, 310, 290, 310], 2],
  ['a full split over a partial one', [300, 301, { distanceM: 999.9, seconds: 900 }], 2],
  ['the partial split when there is no full one', [{ distanceM: 400, seconds: 130 }], 1],
  ['kilometre 1 when there is no split', [], 1],
])('picks %s', (_description, splitEntries, expectedKm) => {
  expect(findDecisiveKm(createSplits(splitEntries), 300)).toBe(expectedKm);
});

test('measures against the unrounded goal pace', () => {
  expect(findDecisiveKm(createSplits([310, 290]), 300.4)).toBe(2);
});
