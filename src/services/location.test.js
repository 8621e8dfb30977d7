import * as expoLocation from '../../dev/testing/expoLocationMock.js';
import { PLATFORMS, setPlatform } from '../../dev/testing/setPlatform.js';
import { createLocationService } from './location.js';

jest.mock('expo-location', () => require('../../dev/testing/expoLocationMock.js'));
jest.mock('expo-task-manager', () => require('../../dev/testing/expoLocationMock.js'));

const FIX = { t: 1800000000000, lat: 51.5, lon: -0.12, accuracyM: 5, speedMps: 3.2 };

async function startTracking(handler = jest.fn()) {
  const location = createLocationService();
  location.onFixes(handler);
  await location.startUpdates();
  return { location, handler };
}

beforeEach(expoLocation.resetLocationMock);
afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('location updates on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  test('continue at full accuracy while the runner stands still', async () => {
    await startTracking();
    expect(expoLocation.getRegisteredOptions()).toMatchObject([
      {
        accuracy: expoLocation.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        deferredUpdatesDistance: 0,
        pausesUpdatesAutomatically: false,
      },
    ]);
  });

  test('are registered once when started twice', async () => {
    const { location } = await startTracking();
    await location.startUpdates();
    expect(expoLocation.getRegisteredOptions()).toHaveLength(1);
  });

  test('do not start while location services are disabled', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    await expect(startTracking()).rejects.toThrow('location services are disabled');
    expect(expoLocation.getRegisteredOptions()).toEqual([]);
  });

  test('stop without an error on two concurrent calls', async () => {
    const { location } = await startTracking();
    await Promise.all([location.stopUpdates(), location.stopUpdates()]);
    expect(expoLocation.getRegisteredOptions()).toEqual([]);
  });

  test('stop when the stop call overlaps the start call', async () => {
    const location = createLocationService();
    await Promise.all([location.startUpdates(), location.stopUpdates()]);
    expect(expoLocation.getRegisteredOptions()).toEqual([]);
  });
});

test('the Android foreground service shows a notification and outlives the activity', async () => {
  setPlatform('android');
  await startTracking();
  expect(expoLocation.getRegisteredOptions()[0].foregroundService).toEqual({
    notificationTitle: 'Run in progress',
    notificationBody: 'Hushpace is tracking your pace. Tap to open your run.',
    killServiceOnDestroy: false,
  });
});

test.each([
  ['android', 2500],
  ['ios', 0],
])('%s batches background fixes over %d ms', async (platform, expectedIntervalMs) => {
  setPlatform(platform);
  await startTracking();
  expect(expoLocation.getRegisteredOptions()[0].deferredUpdatesInterval).toBe(expectedIntervalMs);
});

describe('the location task', () => {
  test.each([
    ['passes a batch to the handler', {}, {}],
    ['rounds a fractional timestamp', { t: FIX.t + 0.62 }, { t: FIX.t + 1 }],
    ['reports a negative speed as unknown', { speedMps: -1 }, { speedMps: null }],
    ['keeps a null speed', { speedMps: null }, { speedMps: null }],
    ['keeps a speed of zero', { speedMps: 0 }, { speedMps: 0 }],
  ])('%s', async (_title, nativeFields, expectedFields) => {
    const { handler } = await startTracking();
    await expoLocation.deliverFixes([FIX, { ...FIX, ...nativeFields }]);
    expect(handler.mock.calls).toEqual([[[FIX, { ...FIX, ...expectedFields }]]]);
  });

  test.each([[null], [{}]])('passes an empty batch for an error with data %j', async (data) => {
    const { handler } = await startTracking();
    await expoLocation.executeTask({ data, error: { code: 0, message: 'Location unknown' } });
    expect(handler.mock.calls).toEqual([[[]]]);
  });

  test('ends only after the handler has finished', async () => {
    let hasHandlerFinished = false;
    await startTracking(async () => {
      await new Promise(setImmediate);
      hasHandlerFinished = true;
    });
    await expoLocation.deliverFixes([FIX]);
    expect(hasHandlerFinished).toBe(true);
  });
});
