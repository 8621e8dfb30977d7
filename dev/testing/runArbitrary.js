import * as fc from 'fast-check';

import { createSplits } from './recapRequests.js';

const partialSplitArbitrary = fc.record({
  distanceM: fc.double({ min: 0, max: 1000, maxExcluded: true, noNaN: true }),
  seconds: fc.nat(4000),
});

/** Finished runs of 0 to 300 km, including empty runs and partial splits of 0 m or 0 s. */
export const runArbitrary = fc
  .record({
    goalPaceSecPerKm: fc.double({ min: 150, max: 1200, noNaN: true }),
    fullSplitSeconds: fc.oneof(
      fc.array(fc.nat(90_000), { maxLength: 3 }),
      fc.array(fc.integer({ min: 83, max: 1500 }), { maxLength: 300, size: 'max' }),
    ),
    partialSplits: fc.array(partialSplitArbitrary, { maxLength: 1 }),
  })
  .map(({ goalPaceSecPerKm, fullSplitSeconds, partialSplits }) => {
    const splits = createSplits([...fullSplitSeconds, ...partialSplits]);
    return {
      goalPaceSecPerKm,
      splits,
      distanceM: splits.reduce((sum, split) => sum + split.distanceM, 0),
      movingSeconds: splits.reduce((sum, split) => sum + split.seconds, 0),
    };
  });
