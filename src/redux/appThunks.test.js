import { createAppHarness, FIVE_K_RUN, withSilencedConsole } from '../../dev/testing/appHarness.js';
import { listNonEmptyTables } from '../../dev/testing/sqlJsConnection.js';
import {
  deleteAllData,
  purchaseProduct,
  requestRecap,
  saveGoal,
  settingsChanged,
  startTracking,
} from './index.js';

jest.useFakeTimers();

let app;

beforeEach(async () => {
  app = await createAppHarness({ runs: [FIVE_K_RUN] });
});

test('the install id survives a restart', async () => {
  const { id } = app.getState().install;
  await app.restartProcess();
  expect(app.getState().install.id).toBe(id);
});

test('key-value storage holds only settings, the entitlement and the install id', async () => {
  await app.restartProcess();
  const stored = JSON.parse(await app.keyValueStorage.getItem('persist:hushpace'));
  expect(Object.keys(stored).sort()).toEqual(['_persist', 'entitlement', 'install', 'settings']);
});

test('a new goal does not change the active run', async () => {
  await app.dispatch(startTracking());
  await app.dispatch(saveGoal({ distanceKm: 5, targetSeconds: 1200, paceSecPerKm: 240 }));
  expect(app.recorder.getSnapshot()).toMatchObject({ goalDistanceKm: 10, goalPaceSecPerKm: 300 });
});

describe('deleteAllData', () => {
  test('empties every table', async () => {
    await app.dispatch(requestRecap('run-1'));
    await app.dispatch(deleteAllData());
    expect(await listNonEmptyTables(app.connection)).toEqual([]);
  });

  test('resets the stored settings', async () => {
    app.dispatch(settingsChanged({ voiceOn: false }));
    await app.dispatch(deleteAllData());
    await app.restartProcess();
    expect(app.getState().settings).toEqual({
      voiceOn: true,
      splitsOn: true,
      autoPauseOn: true,
      onboarded: false,
    });
  });

  test('replaces the install id', async () => {
    const { id } = app.getState().install;
    await app.dispatch(deleteAllData());
    expect(app.getState().install.id).toEqual(expect.any(String));
    expect(app.getState().install.id).not.toBe(id);
  });

  test('clears the cached share images', async () => {
    await app.dispatch(deleteAllData());
    expect(app.sharing.clearImages).toHaveBeenCalledTimes(1);
  });

  test('keeps Pro and the count of used recaps', async () => {
    await app.dispatch(requestRecap('run-1'));
    await app.dispatch(purchaseProduct('app.hushpace.pro.annual'));
    await app.dispatch(deleteAllData());
    expect(app.getState().entitlement).toMatchObject({ isPro: true, freeRecapsUsed: 1 });
  });

  test('deletes nothing during a run', async () => {
    await app.dispatch(startTracking());
    await withSilencedConsole('warn', () => app.dispatch(deleteAllData()));
    expect(await app.database.countFinishedRuns()).toBe(1);
  });
});
