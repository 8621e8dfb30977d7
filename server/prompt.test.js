import * as fc from 'fast-check';

import { createRecapRequest } from '../dev/testing/recapRequests.js';
import { runArbitrary } from '../dev/testing/runArbitrary.js';
import { buildRecapRequest } from '../src/recap/index.js';
import { analyzeRun } from './analysis.js';
import { buildMessages } from './prompt.js';

const getFacts = (request) => buildMessages(analyzeRun(request))[1].content;

test('gives the model every difference already calculated, with its direction in words', () => {
  expect(getFacts(createRecapRequest()).split('\n')).toEqual([
    'Distance: 5.00 km',
    'Goal pace: 5:00 /km',
    'Average pace: 5:00 /km, the same as goal pace',
    'Decisive (furthest from goal pace): kilometre 4, 5:18 /km, 18 s/km slower than goal pace',
    'Start: kilometre 1, 4:46 /km, 14 s/km faster than goal pace',
    'Fastest: kilometre 1, 4:46 /km, 14 s/km faster than goal pace',
    'Slowest: kilometre 4, 5:18 /km, 18 s/km slower than goal pace',
    'First half: 4:53 /km, 7 s/km faster than goal pace',
    'Second half: 5:06 /km, 13 s/km slower than the first half',
    'Recent runs: 1, averaging 10.00 km',
    'Pace of recent runs: 5:06 /km, 4 s/km faster than their own goal pace',
    'This run against recent runs: 5:00 /km, 6 s/km faster than recent runs',
  ]);
});

test('gives no fact about recent runs for a first run', () => {
  expect(getFacts(createRecapRequest({ previousRuns: [] }))).not.toMatch(/recent/i);
});

test('gives short, well-formed facts for any recorded run', () => {
  fc.assert(
    fc.property(runArbitrary, fc.array(runArbitrary, { maxLength: 5 }), (run, previousRuns) => {
      const facts = getFacts(buildRecapRequest({ installId: 'install-1', run, previousRuns }));
      expect(facts).not.toMatch(/NaN|Infinity|null|undefined|-\d|:60/);
      expect(facts.length).toBeLessThan(1000);
    }),
    { seed: 1, numRuns: 300 },
  );
});
