import {
  createRecorderHarness,
  createSteadyFixes,
  flushPromises,
  GOAL,
  neverSettle,
} from '../../dev/testing/recorderHarness.js';
import { countRowsByTable, listNonEmptyTables } from '../../dev/testing/sqlJsConnection.js';
import { createFixes } from '../../dev/testing/syntheticRun.js';

let harness;
let recorder;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createRecorderHarness();
  recorder = harness.recorder;
});

afterEach(() => jest.clearAllTimers());

async function advanceTime(seconds) {
  for (let second = 0; second < seconds; second += 1) {
    harness.clock.nowMs += 1000;
    jest.advanceTimersByTime(1000);
    await flushPromises();
  }
}

describe('start', () => {
  test('starts updates and waits for GPS in silence', async () => {
    await recorder.start(GOAL);
    await flushPromises();

    expect(recorder.getSnapshot()).toMatchObject({ status: 'waiting', goalPaceSecPerKm: 300 });
    expect(harness.location.isUpdating).toBe(true);
    expect(harness.speech.spokenTexts).toEqual([]);
  });

  test('a double tap creates one run', async () => {
    await Promise.all([recorder.start(GOAL), recorder.start(GOAL)]);

    expect((await countRowsByTable(harness.connection)).runs).toBe(1);
    expect(recorder.getSnapshot().runId).toBe('run-1');
  });

  test('leaves no run when updates cannot start', async () => {
    jest.spyOn(harness.location, 'startUpdates').mockRejectedValue(new Error('Services are off'));

    await expect(recorder.start(GOAL)).rejects.toThrow('Services are off');
    expect(await harness.database.getActiveRun()).toBeNull();
    expect(recorder.getSnapshot()).toBeNull();
  });

  test('stops updates when the run cannot be stored', async () => {
    jest.spyOn(harness.database, 'saveRun').mockRejectedValue(new Error('Disk full'));

    await expect(recorder.start(GOAL)).rejects.toThrow('Disk full');
    expect(harness.location.isUpdating).toBe(false);
    expect(recorder.getSnapshot()).toBeNull();
  });

  test('prepares the speech engine before the first phrase', async () => {
    const prepare = jest.spyOn(harness.speech, 'prepare');
    await recorder.start(GOAL);
    await flushPromises();

    expect(prepare).toHaveBeenCalledTimes(1);
  });
});

describe('handleFixes', () => {
  test('stores every point, split and split event, and speaks each split', async () => {
    await recorder.start(GOAL);
    await harness.deliverFixes(createSteadyFixes(610), 3);

    expect(await countRowsByTable(harness.connection)).toMatchObject({
      trackPoints: 611,
      splits: 2,
      paceEvents: 2,
    });
    expect(harness.speech.spokenTexts).toEqual([
      'Kilometre 1, 5 minutes',
      'Kilometre 2, 5 minutes',
    ]);
  });

  test('writes a batch in one transaction', async () => {
    await recorder.start(GOAL);
    const transaction = jest.spyOn(harness.connection, 'withTransactionAsync');
    await harness.deliverFixes(createSteadyFixes(310), 311);

    expect(transaction).toHaveBeenCalledTimes(1);
  });

  test('resolves after the write while speech is still pending', async () => {
    harness.speech.completeUtterance = neverSettle;
    await recorder.start(GOAL);
    await recorder.handleFixes(createSteadyFixes(310));

    expect((await countRowsByTable(harness.connection)).splits).toBe(1);
  });

  test('processes overlapping calls in call order', async () => {
    await recorder.start(GOAL);
    await Promise.all(createSteadyFixes(310).map((fix) => recorder.handleFixes([fix])));
    await flushPromises();

    expect((await countRowsByTable(harness.connection)).trackPoints).toBe(311);
    expect(harness.speech.spokenTexts).toEqual(['Kilometre 1, 5 minutes']);
  });

  test('plays one haptic, at the first accurate fix', async () => {
    const playSuccess = jest.spyOn(harness.haptics, 'playSuccess');
    const fixes = createFixes([
      { seconds: 4, speedMps: 3, accuracyM: 80 },
      { seconds: 20, speedMps: 3 },
    ]);
    await recorder.start(GOAL);

    await harness.deliverFixes(fixes.slice(0, 5));
    expect(playSuccess).not.toHaveBeenCalled();
    await harness.deliverFixes(fixes.slice(5));
    expect(playSuccess).toHaveBeenCalledTimes(1);
  });

  test('logs events while both toggles silence the app', async () => {
    harness.settings = { voiceOn: false, splitsOn: false, autoPauseOn: true };
    await recorder.start(GOAL);
    await harness.deliverFixes(createFixes([{ seconds: 260, paceSecPerKm: 250 }]), 3);

    const events = await harness.connection.getAllAsync('SELECT kind FROM paceEvents ORDER BY t');
    expect(events).toEqual([{ kind: 'fast' }, { kind: 'split' }]);
    expect(harness.speech.spokenTexts).toEqual([]);
  });

  test('waits for the stored settings before it speaks', async () => {
    let resolveSettings;
    const settingsPromise = new Promise((resolve) => (resolveSettings = resolve));
    harness.getSettings = () => settingsPromise;
    harness.restartProcess();
    await harness.recorder.start(GOAL);
    const delivery = harness.deliverFixes(createSteadyFixes(310), 311);
    await flushPromises();
    resolveSettings({ voiceOn: true, splitsOn: false, autoPauseOn: true });
    await delivery;

    expect(harness.recorder.getSnapshot().lastSplit.index).toBe(1);
    expect(harness.speech.spokenTexts).toEqual([]);
  });

  test('keeps recording past the goal distance', async () => {
    await recorder.start({ distanceKm: 1, paceSecPerKm: 300 });
    await harness.deliverFixes(createSteadyFixes(450), 5);

    const { run } = await harness.database.getActiveRun();
    expect(run).toMatchObject({ state: 'recording', movingSeconds: 450, goalCrossingSeconds: 300 });
  });

  test('stops updates when no run is active', async () => {
    await recorder.restore();
    harness.location.isUpdating = true;
    await recorder.handleFixes(createSteadyFixes(2));

    expect(harness.location.isUpdating).toBe(false);
  });
});

describe('tick', () => {
  beforeEach(async () => {
    await recorder.start(GOAL);
    await harness.deliverFixes(createSteadyFixes(100), 5);
  });

  test('publishes the running time without writing', async () => {
    const saveRun = jest.spyOn(harness.database, 'saveRun');
    const listener = jest.fn();
    recorder.subscribe(listener);
    await advanceTime(5);

    expect(listener).toHaveBeenCalledTimes(5);
    expect(recorder.getSnapshot().movingSeconds).toBe(105);
    expect(saveRun).not.toHaveBeenCalled();
  });

  test('announces signal loss once', async () => {
    await advanceTime(60);

    expect(harness.speech.spokenTexts).toEqual(['GPS signal lost']);
  });

  test('does not call a listener that has unsubscribed', async () => {
    const listener = jest.fn();
    recorder.subscribe(listener)();
    await advanceTime(1);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('pause and resume', () => {
  test('are stored and announced', async () => {
    const getStoredState = async () => (await harness.database.getActiveRun()).run.state;
    await recorder.start(GOAL);
    await harness.deliverFixes(createSteadyFixes(30), 5);

    await recorder.pause();
    expect(await getStoredState()).toBe('paused');
    await advanceTime(5);
    await recorder.resume();
    expect(await getStoredState()).toBe('recording');
    await flushPromises();
    expect(harness.speech.spokenTexts).toEqual(['Paused', 'Resumed']);
  });

  test('do nothing without a run', async () => {
    await recorder.pause();
    await recorder.resume();

    expect(recorder.getSnapshot()).toBeNull();
    expect(harness.location.isUpdating).toBe(false);
  });
});

describe('finish and discard', () => {
  beforeEach(async () => {
    await recorder.start(GOAL);
    await harness.deliverFixes(createSteadyFixes(450), 5);
  });

  test('finish stores the totals and the partial split', async () => {
    const run = await harness.database.getFinishedRun(await recorder.finish());

    expect(run).toMatchObject({ movingSeconds: 450, endedAt: '2026-01-01T00:07:30.000Z' });
    expect(run.distanceM).toBeCloseTo(1500, 0);
    expect(run.splits.map((split) => split.seconds)).toEqual([300, 150]);
  });

  test('a double tap on Finish finishes once and returns the same id', async () => {
    const runIds = await Promise.all([recorder.finish(), recorder.finish()]);

    expect(runIds).toEqual(['run-1', 'run-1']);
    expect((await countRowsByTable(harness.connection)).splits).toBe(2);
  });

  test.each(['finish', 'discard'])('%s stops updates and the timer', async (command) => {
    await recorder[command]();
    await advanceTime(2);

    expect(recorder.getSnapshot()).toBeNull();
    expect(harness.location.isUpdating).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('finish succeeds when updates cannot be stopped', async () => {
    jest.spyOn(harness.location, 'stopUpdates').mockRejectedValue(new Error('Task not found'));

    await expect(recorder.finish()).resolves.toBe('run-1');
  });

  test('discard leaves no row in any table', async () => {
    await recorder.discard();

    expect(await listNonEmptyTables(harness.connection)).toEqual([]);
  });

  test('a discard that follows Finish keeps the finished run', async () => {
    await Promise.all([recorder.finish(), recorder.discard()]);

    expect(await harness.database.countFinishedRuns()).toBe(1);
  });
});

describe('a lost speech callback without a live run', () => {
  beforeEach(() => {
    harness.speech.completeUtterance = neverSettle;
  });

  test('does not leave audio ducked after Finish', async () => {
    await recorder.start(GOAL);
    await harness.deliverFixes(createSteadyFixes(301), 10);
    await recorder.finish();
    expect(harness.speech.isDucked).toBe(true);

    await advanceTime(12);
    expect(harness.speech.isDucked).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('rejects speakSample', async () => {
    const assertion = expect(recorder.speakSample('Sample')).rejects.toThrow('did not complete');
    await advanceTime(12);

    await assertion;
  });
});
