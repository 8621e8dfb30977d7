import { DateTime } from 'luxon';
import { createId } from '../src/services/ids.js';
import { insertSampleRun } from './sampleRuns.js';

// Repeatable split times that vary around `paceSecPerKm` and slow down by `fadeSeconds` overall.
const createSplitSeconds = (count, paceSecPerKm, fadeSeconds) =>
  Array.from({ length: count }, (_, index) =>
    Math.round(
      paceSecPerKm + 6 * Math.sin(index * 2.3) + fadeSeconds * ((index / count) ** 3 - 0.3),
    ),
  );

const createRun = (goalDistanceKm, splitSeconds, overrides) => ({
  goalDistanceKm,
  goalPaceSecPerKm: 300,
  splitSeconds,
  ...overrides,
});

const FIVE_K = createRun(5, [286, 297, 301, 318, 296]);

// Oldest first.
const RECENT_RUNS = [
  createRun(5, [309, 312, 305, 322, 317]),
  createRun(3, [295, 303, 306]),
  createRun(5, [298, 303, 306, 315, 303]),
  createRun(8, createSplitSeconds(8, 311, 12), { partialSplit: { distanceM: 12, seconds: 4 } }),
  createRun(6, [284, 299, 305, 308, 310, 306]),
  createRun(10, createSplitSeconds(10, 305, 16), { partialSplit: { distanceM: 24, seconds: 7 } }),
  FIVE_K,
];

/** By the label of its button in the dev panel. */
export const SAMPLE_SETS = {
  '5K ahead': [FIVE_K],
  '5K behind': [createRun(5, [295, 304, 720, 305, 313])],
  '5K on goal': [createRun(5, [297, 300, 304, 301, 298])],
  'Short of 5K': [
    createRun(5, [291, 297, 301], { partialSplit: { distanceM: 420, seconds: 125 } }),
  ],
  '1 km': [createRun(1, [288])],
  Half: [
    createRun(21.0975, createSplitSeconds(21, 298, 24), {
      partialSplit: { distanceM: 112, seconds: 31 },
    }),
  ],
  Marathon: [
    createRun(42.195, createSplitSeconds(42, 297, 34), {
      partialSplit: { distanceM: 230, seconds: 66 },
    }),
  ],
  '100 km': [
    createRun(100, createSplitSeconds(100, 752, 60), {
      goalPaceSecPerKm: 750,
      partialSplit: { distanceM: 80, seconds: 58 },
    }),
  ],
  '3 runs': RECENT_RUNS.slice(-3),
  '7 runs': RECENT_RUNS,
  '1,000 runs': Array.from({ length: 1000 }, (_, index) => RECENT_RUNS[index % RECENT_RUNS.length]),
};

/** Stores `runs` two days apart, the last one yesterday morning. */
export async function insertSampleSet(database, runs) {
  const lastStart = DateTime.now().minus({ days: 1 }).set({ hour: 8, minute: 12 });
  for (const [index, run] of runs.entries()) {
    const startedAt = lastStart
      .minus({ days: 2 * (runs.length - 1 - index) })
      .toUTC()
      .toISO();
    await insertSampleRun(database, { ...run, id: createId(), startedAt });
  }
}
