import { recapRequestSchema } from '../../src/recap/index.js';

const COMPARISON_BY_HISTORY = {
  firstRun:
    'It was the furthest from your goal pace. This is your first run, so there is nothing to compare it with yet.',
  laterRun:
    'It was the furthest from your goal pace. The rest of the run was close to the rhythm of your recent runs.',
};
const ADVICE = 'Hold the first kilometre to goal pace, however easy it feels.';

const ERROR_MESSAGE_BY_MODE = {
  timeout: 'POST /recap timed out (simulated)',
  error: 'POST /recap returned status 502 (simulated)',
};

// A simulated timeout takes visibly longer than a reply, without the real client's 20 s.
const TIMEOUT_DELAY_FACTOR = 4;

/** Stands in for the recap client. `setMode` takes 'success', 'timeout' or 'error'. */
export function createFakeRecap({ delayMs = 0 } = {}) {
  let currentMode = 'success';

  return {
    setMode(mode) {
      currentMode = mode;
    },

    async requestRecap(request) {
      const mode = currentMode;
      const { decisiveKm, previousRuns } = recapRequestSchema.parse(request);

      const responseDelayMs = mode === 'timeout' ? delayMs * TIMEOUT_DELAY_FACTOR : delayMs;
      if (responseDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, responseDelayMs));

      if (mode !== 'success') throw new Error(ERROR_MESSAGE_BY_MODE[mode]);
      return {
        decisiveKm,
        comparison: COMPARISON_BY_HISTORY[previousRuns.length === 0 ? 'firstRun' : 'laterRun'],
        advice: ADVICE,
        model: 'stand-in',
      };
    },
  };
}
