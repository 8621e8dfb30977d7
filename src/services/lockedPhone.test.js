// The production adapters, runtime, recorder and SQLite together, with no UI and no timers.
import * as Speech from 'expo-speech';
import { openDatabaseAsync } from 'expo-sqlite';
import * as expoAudio from '../../dev/testing/expoAudioMock.js';
import * as expoLocation from '../../dev/testing/expoLocationMock.js';
import { PLATFORMS, setPlatform } from '../../dev/testing/setPlatform.js';
import { openSqlJsConnection } from '../../dev/testing/sqlJsConnection.js';
import { createFixes, START_TIME_MS } from '../../dev/testing/syntheticRun.js';
import { createRuntime } from '../runtime.js';
import { createDeviceServices } from './index.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({
  requireNativeModule: () => ({ excludeDirectoryAsync: async () => {} }),
  requireOptionalNativeModule: () => null,
}));
jest.mock('expo-audio', () => require('../../dev/testing/expoAudioMock.js'));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-location', () => require('../../dev/testing/expoLocationMock.js'));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-task-manager', () => require('../../dev/testing/expoLocationMock.js'));

const GOAL = { distanceKm: 5, paceSecPerKm: 300 };
const BATCH_SIZE = 3;
// Two kilometres, and the few seconds in which the second split is spoken.
const FIXES = createFixes([{ seconds: 611, paceSecPerKm: GOAL.paceSecPerKm }]);
const EXPECTED_PHRASES = ['Kilometre 1, 5 minutes', 'Kilometre 2, 5 minutes'];

let connection;
let utterances;
let pendingCallbacks;

const flushPromises = () => new Promise(setImmediate);

function splitIntoBatches(fixes) {
  return Array.from({ length: Math.ceil(fixes.length / BATCH_SIZE) }, (_, index) =>
    fixes.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

async function startRun() {
  const runtime = createRuntime(createDeviceServices());
  await runtime.recorder.start(GOAL);
  return runtime;
}

/** An utterance ends only after its task has ended, so a task that awaited speech would hang. */
async function deliverInBatches(fixes) {
  for (const batch of splitIntoBatches(fixes)) {
    jest.setSystemTime(batch.at(-1).t);
    await expoLocation.deliverFixes(batch);
    await flushPromises();
    pendingCallbacks.splice(0).forEach((onDone) => onDone());
    await flushPromises();
  }
}

const readPoints = () =>
  connection.getAllAsync('SELECT t, lat, lon, accuracyM, speedMps FROM trackPoints ORDER BY t');

describe.each(PLATFORMS)('a locked %s phone', (platform) => {
  beforeEach(async () => {
    setPlatform(platform);
    connection = await openSqlJsConnection();
    openDatabaseAsync.mockResolvedValue(connection);
    expoLocation.resetLocationMock();
    expoAudio.resetAudioMock();
    utterances = [];
    pendingCallbacks = [];
    Speech.speak.mockImplementation((text, { onDone }) => {
      const isAudible = expoAudio.isOtherAudioDucked() && expoAudio.canPlayLockedAndSilenced();
      utterances.push({ text, isAudible });
      pendingCallbacks.push(onDone);
    });
    // The timers are never advanced: setSystemTime moves the clock without firing them.
    jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['setImmediate', 'nextTick'] });
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  test('acceptance check 6: speaks two splits and stores every point of 2 km', async () => {
    await startRun();
    await deliverInBatches(FIXES);
    expect(utterances).toEqual(EXPECTED_PHRASES.map((text) => ({ text, isAudible: true })));
    expect(await readPoints()).toEqual(FIXES);
  });

  test('restores other audio after a split', async () => {
    await startRun();
    await deliverInBatches(FIXES.slice(0, 309));
    expect(utterances).toHaveLength(1);
    expect(expoAudio.isOtherAudioDucked()).toBe(false);
    expect(expoAudio.getLivePlayerCount()).toBe(0);
  });

  test('restores other audio within 30 s of a phone call that overlapped a split', async () => {
    await startRun();
    expoAudio.startPhoneCall();
    await deliverInBatches(FIXES.slice(0, 309));
    expoAudio.endPhoneCall();
    await deliverInBatches(FIXES.slice(309, 339));
    expect(expoAudio.isOtherAudioDucked()).toBe(false);
  });

  test('stores every point when the tasks overlap', async () => {
    await startRun();
    jest.setSystemTime(FIXES.at(-1).t);
    await Promise.all(splitIntoBatches(FIXES).map(expoLocation.deliverFixes));
    expect(await readPoints()).toEqual(FIXES);
  });

  test('stops location updates on Finish', async () => {
    const { recorder } = await startRun();
    await deliverInBatches(FIXES.slice(0, 60));
    await recorder.finish();
    expect(expoLocation.getRegisteredOptions()).toEqual([]);
  });

  test('stops location updates and records nothing when the task relaunches a killed app', async () => {
    await startRun();
    await deliverInBatches(FIXES.slice(0, 60));

    const { recorder } = createRuntime(createDeviceServices());
    await deliverInBatches(FIXES.slice(60, 63));

    expect(recorder.getSnapshot().isInterrupted).toBe(true);
    expect(expoLocation.getRegisteredOptions()).toEqual([]);
    expect(await readPoints()).toEqual(FIXES.slice(0, 60));
  });
});
