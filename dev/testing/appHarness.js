import { loadApp, saveGoal, settingsChanged } from '../../src/redux/index.js';
import { createRuntime } from '../../src/runtime.js';
import { createFakeBilling } from '../fakes/billing.js';
import { injectConnectionFailures } from '../fakes/faults.js';
import { createFakeLocation } from '../fakes/location.js';
import { createFakeRecap } from '../fakes/recap.js';
import { createRunSimulator } from '../fakes/runSimulator.js';
import { insertSampleRun } from '../sampleRuns.js';
import { createSpeechRecorder, GOAL } from './recorderHarness.js';
import { openSqlJsConnection } from './sqlJsConnection.js';
import { START_TIME_MS } from './syntheticRun.js';

const DAY_MS = 86400000;

/** A finished 5K against a 5:00 /km goal, 2 s ahead and decided by its fourth kilometre. */
export const FIVE_K_RUN = {
  goalDistanceKm: 5,
  goalPaceSecPerKm: 300,
  splitSeconds: [286, 297, 301, 318, 296],
};

/** Oldest first. Run N is N km long, which identifies it on screen. */
export const createNumberedRuns = (count) =>
  Array.from({ length: count }, (_, index) => ({
    ...FIVE_K_RUN,
    splitSeconds: Array(index + 1).fill(300),
  }));

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

function createFakeServices(harness) {
  const location = createFakeLocation();
  const simulator = createRunSimulator({
    location,
    startTimeMs: START_TIME_MS,
    getGoalPace: () => GOAL.paceSecPerKm,
  });
  const recap = createFakeRecap();
  jest.spyOn(recap, 'requestRecap');
  let idCount = 0;
  return {
    appVersion: '1.2.3',
    billing: createFakeBilling(),
    clock: simulator.clock,
    createId: () => `id-${(idCount += 1)}`,
    haptics: { playSuccess: jest.fn(), playImpact: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    keyValueStorage: createMemoryStorage(),
    location,
    openConnection: async () =>
      injectConnectionFailures(harness.connection, () => harness.isDatabaseFailing),
    recap,
    sharing: {
      getCardSize: () => ({ width: 360, height: 450 }),
      shareView: jest.fn(),
      clearImages: jest.fn(),
    },
    simulator,
    speech: createSpeechRecorder(),
  };
}

/**
 * The real runtime on real SQLite, with every device service faked. It needs fake timers.
 * `runs` are stored, oldest first, with the ids run-1, run-2 and so on.
 */
export async function createAppHarness({ runs = [], goal = GOAL, onboarded = true } = {}) {
  const harness = { connection: await openSqlJsConnection(), isDatabaseFailing: false };
  const services = createFakeServices(harness);
  Object.assign(harness, services, createRuntime(services));
  harness.dispatch = (action) => harness.store.dispatch(action);
  harness.getState = () => harness.store.getState();

  /** Replaces all in-memory state, as a new process does. Stored data remains. */
  harness.restartProcess = async () => {
    await jest.advanceTimersByTimeAsync(100);
    jest.clearAllTimers();
    Object.assign(harness, createRuntime(services));
    await harness.dispatch(loadApp());
  };

  for (const [index, run] of runs.entries()) {
    const startedAt = new Date(START_TIME_MS - (runs.length - index) * DAY_MS).toISOString();
    await insertSampleRun(harness.database, { ...run, id: `run-${index + 1}`, startedAt });
  }
  await harness.dispatch(loadApp());
  if (goal) await harness.dispatch(saveGoal(goal));
  harness.dispatch(settingsChanged({ onboarded }));
  return harness;
}

/** Runs `action`, which provokes logged failures, with the console method `level` silenced. */
export async function withSilencedConsole(level, action) {
  const spy = jest.spyOn(console, level).mockImplementation(() => {});
  try {
    return await action();
  } finally {
    spy.mockRestore();
  }
}
