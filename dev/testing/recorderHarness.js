import { setImmediate } from 'node:timers/promises';
import { createDatabase } from '../../src/database/index.js';
import { createRecorder } from '../../src/recording/index.js';
import { openSqlJsConnection } from './sqlJsConnection.js';
import { createFixes, START_TIME_MS } from './syntheticRun.js';

export const GOAL = { distanceKm: 10, targetSeconds: 3000, paceSecPerKm: 300 };

/** One fix per second at GOAL's pace. `options` are those of createFixes. */
export const createSteadyFixes = (seconds, options) =>
  createFixes([{ seconds, paceSecPerKm: GOAL.paceSecPerKm }], options);

/** Resolves once every promise chain that does not wait for a timer or I/O has run. */
export const flushPromises = () => setImmediate();

export const neverSettle = () => new Promise(() => {});

export function createManualClock() {
  const clock = { nowMs: START_TIME_MS, now: () => clock.nowMs };
  return clock;
}

/** `completeUtterance` decides how each `speak` call settles; tests replace it. */
export function createSpeechRecorder() {
  const speech = {
    spokenTexts: [],
    isDucked: false,
    completeUtterance: async () => {},
    prepare: async () => {},
    stop: async () => {},
    async duckAudio() {
      speech.isDucked = true;
    },
    async releaseAudio() {
      speech.isDucked = false;
    },
    speak(text) {
      speech.spokenTexts.push(text);
      return speech.completeUtterance();
    },
  };
  return speech;
}

function createLocationRecorder() {
  const location = {
    isUpdating: false,
    async startUpdates() {
      location.isUpdating = true;
    },
    async stopUpdates() {
      location.isUpdating = false;
    },
  };
  return location;
}

/**
 * A recorder on real SQLite, with a manual clock and in-memory device services. The recorder
 * starts an interval timer, so a test must use fake timers or end the run.
 */
export async function createRecorderHarness() {
  const connection = await openSqlJsConnection();
  let runCount = 0;
  const harness = {
    connection,
    clock: createManualClock(),
    speech: createSpeechRecorder(),
    location: createLocationRecorder(),
    haptics: { playSuccess: async () => {} },
    settings: { voiceOn: true, splitsOn: true, autoPauseOn: true },
    createId: () => `run-${(runCount += 1)}`,
    getSettings: async () => harness.settings,

    /** Replaces all in-memory state, as a new process does. Only SQLite's contents remain. */
    restartProcess(openConnection = async () => connection) {
      harness.database = createDatabase(openConnection);
      harness.recorder = createRecorder(harness);
    },

    /** Delivers `fixes` as the location task does, each batch at the time of its last fix. */
    async deliverFixes(fixes, batchSize = 1) {
      for (let offset = 0; offset < fixes.length; offset += batchSize) {
        const batch = fixes.slice(offset, offset + batchSize);
        harness.clock.nowMs = batch.at(-1).t;
        await harness.recorder.handleFixes(batch);
        await flushPromises();
      }
    },
  };
  harness.restartProcess();
  return harness;
}
