import * as fc from 'fast-check';
import {
  createRecorderHarness,
  createSteadyFixes,
  flushPromises,
  GOAL,
  neverSettle,
} from '../../dev/testing/recorderHarness.js';
import { countRowsByTable, listNonEmptyTables } from '../../dev/testing/sqlJsConnection.js';
import { createFixes, START_TIME_MS } from '../../dev/testing/syntheticRun.js';

const HOUR_MS = 3600000;
const createIndexes = (count) => Array.from({ length: count }, (_, offset) => offset + 1);
const getSpokenSplitIndexes = (speech) =>
  speech.spokenTexts.flatMap((text) => text.match(/^Kilometre (\d+)/)?.[1] ?? []).map(Number);

let harness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createRecorderHarness();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

const finishRun = async () => harness.database.getFinishedRun(await harness.recorder.finish());

describe('after a kill at 1.5 km', () => {
  // The runner continues an hour later, 5 km further on.
  const laterFixes = createSteadyFixes(160, {
    startTimeMs: START_TIME_MS + HOUR_MS,
    startDistanceM: 6500,
  });

  beforeEach(async () => {
    await harness.recorder.start(GOAL);
    await harness.deliverFixes(createSteadyFixes(450), 10);
    harness.speech.spokenTexts = [];
    harness.clock.nowMs = laterFixes[0].t;
    harness.restartProcess();
  });

  test('restore loads the run as interrupted and stops updates', async () => {
    await harness.recorder.restore();

    expect(harness.recorder.getSnapshot()).toMatchObject({
      runId: 'run-1',
      isInterrupted: true,
      movingSeconds: 450,
    });
    expect(harness.location.isUpdating).toBe(false);
  });

  test('fixes delivered without a UI are neither recorded nor announced', async () => {
    await harness.deliverFixes(laterFixes, 10);

    expect((await countRowsByTable(harness.connection)).trackPoints).toBe(451);
    expect(harness.speech.spokenTexts).toEqual([]);
    expect(harness.location.isUpdating).toBe(false);
  });

  test('start does not replace the run', async () => {
    await harness.recorder.start(GOAL);

    expect(harness.recorder.getSnapshot()).toMatchObject({ runId: 'run-1', isInterrupted: true });
  });

  test.each([
    ['intact', 'checkpoint'],
    ['truncated', 'substr(checkpoint, 1, 40)'],
    ['missing', 'NULL'],
    ['of another shape', `'{"distance":1}'`],
  ])('resume adds neither time nor distance when the checkpoint is %s', async (_, expression) => {
    await harness.connection.execAsync(`UPDATE runs SET checkpoint = ${expression}`);
    await harness.recorder.resume();
    expect(harness.location.isUpdating).toBe(true);
    await harness.deliverFixes(laterFixes, 10);

    const run = await finishRun();
    expect(run.splits.map((split) => split.seconds)).toEqual([300, 300, 10]);
    expect(run.distanceM).toBeCloseTo(2033, 0);
    expect(harness.speech.spokenTexts).toEqual(['Resumed', 'Kilometre 2, 5 minutes']);
  });

  test('the run stays interrupted when updates cannot start', async () => {
    jest.spyOn(harness.location, 'startUpdates').mockRejectedValue(new Error('Services are off'));

    await expect(harness.recorder.resume()).rejects.toThrow('Services are off');
    expect(harness.recorder.getSnapshot().isInterrupted).toBe(true);
  });

  test('finish uses the last fix as endedAt', async () => {
    expect(await finishRun()).toMatchObject({
      movingSeconds: 450,
      endedAt: '2026-01-01T00:07:30.000Z',
    });
  });

  test('restore can be called again after the database failed', async () => {
    jest.spyOn(harness.database, 'getActiveRun').mockRejectedValueOnce(new Error('I/O error'));

    await expect(harness.recorder.restore()).rejects.toThrow('I/O error');
    await harness.recorder.restore();
    expect(harness.recorder.getSnapshot().runId).toBe('run-1');
  });

  test('handleFixes resolves and stops updates when the database fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(harness.database, 'getActiveRun').mockRejectedValue(new Error('I/O error'));
    await harness.recorder.handleFixes(laterFixes);

    expect(warn).toHaveBeenCalledWith(expect.stringContaining('I/O error'));
    expect(harness.location.isUpdating).toBe(false);
  });
});

test('a run killed while paused is offered for resuming', async () => {
  await harness.recorder.start(GOAL);
  await harness.deliverFixes(createSteadyFixes(60), 10);
  await harness.recorder.pause();
  harness.restartProcess();
  await harness.recorder.restore();

  expect(harness.recorder.getSnapshot()).toMatchObject({ isInterrupted: true, movingSeconds: 60 });
});

test('a run killed while waiting for GPS is deleted', async () => {
  await harness.recorder.start(GOAL);
  harness.restartProcess();
  await harness.recorder.restore();

  expect(harness.recorder.getSnapshot()).toBeNull();
  expect(await listNonEmptyTables(harness.connection)).toEqual([]);
});

test('restore by a restarted UI leaves a live run recording', async () => {
  await harness.recorder.start(GOAL);
  await harness.deliverFixes(createSteadyFixes(10));
  await harness.recorder.restore();

  expect(harness.recorder.getSnapshot().isInterrupted).toBe(false);
  expect(harness.location.isUpdating).toBe(true);
});

test.each([-HOUR_MS, HOUR_MS])('a clock change of %d ms does not end recording', async (shift) => {
  const fixes = createSteadyFixes(650).map((fix, index) =>
    index > 400 ? { ...fix, t: fix.t + shift } : fix,
  );
  await harness.recorder.start(GOAL);
  await harness.deliverFixes(fixes);

  const run = await finishRun();
  expect(getSpokenSplitIndexes(harness.speech)).toEqual([1, 2]);
  expect(run.distanceM).toBeGreaterThan(2150);
  expect(run.movingSeconds).toBeGreaterThan(645);
  expect(Date.parse(run.endedAt) - Date.parse(run.startedAt)).toBeGreaterThan(645000);
});

describe('while writes fail', () => {
  const fixes = createSteadyFixes(320);
  let restoreWrites;

  beforeEach(async () => {
    await harness.recorder.start(GOAL);
    await harness.deliverFixes(fixes.slice(0, 290), 10);
    // A full disk is typically reported by COMMIT, after every statement has succeeded.
    const { execAsync } = harness.connection;
    const spy = jest.spyOn(harness.connection, 'execAsync').mockImplementation(async (sql) => {
      if (sql === 'COMMIT') throw new Error('database or disk is full');
      return execAsync(sql);
    });
    restoreWrites = () => spy.mockRestore();
    await harness.deliverFixes(fixes.slice(290, 320));
  });

  test('coaching continues and the snapshot reports the failure', () => {
    expect(harness.speech.spokenTexts).toEqual(['Kilometre 1, 5 minutes']);
    expect(harness.recorder.getSnapshot().hasSaveFailed).toBe(true);
  });

  test('the next successful batch stores every row once', async () => {
    restoreWrites();
    await harness.deliverFixes(fixes.slice(320));

    expect(await countRowsByTable(harness.connection)).toMatchObject({
      trackPoints: 321,
      splits: 1,
      paceEvents: 1,
    });
    expect(harness.recorder.getSnapshot().hasSaveFailed).toBe(false);
  });

  test('finish rejects, keeps the run live, and can be repeated', async () => {
    await expect(harness.recorder.finish()).rejects.toThrow('disk is full');
    expect(harness.location.isUpdating).toBe(true);
    restoreWrites();
    await harness.deliverFixes(fixes.slice(320));

    expect((await finishRun()).splits.map((split) => split.seconds)).toEqual([300, 20]);
  });
});

describe('200 kills during a 10 km run with pauses', () => {
  /** Ends the process before or after its nth SQL call: that call and all later ones never return. */
  function createKillableConnection(connection, callLimit, onKill) {
    let callCount = 0;
    const killIfDue = async () => {
      callCount += 1;
      if (callCount < callLimit) return;
      onKill();
      await neverSettle();
    };
    const wrapMethod =
      (method) =>
      async (...parameters) => {
        await killIfDue();
        const result = await connection[method](...parameters);
        await killIfDue();
        return result;
      };
    const methods = ['execAsync', 'runAsync', 'getFirstAsync', 'getAllAsync'];
    const wrapper = Object.fromEntries(methods.map((method) => [method, wrapMethod(method)]));
    wrapper.withTransactionAsync = async (task) => {
      await wrapper.execAsync('BEGIN');
      await task();
      await wrapper.execAsync('COMMIT');
    };
    return wrapper;
  }

  function createSteps() {
    const kilometreWithStop = [
      { seconds: 300, paceSecPerKm: 300 },
      { seconds: 30, speedMps: 0 },
    ];
    const fixes = createFixes(Array(12).fill(kilometreWithStop).flat());
    return fixes.flatMap((fix, index) => {
      const command = { 700: 'pause', 715: 'resume' }[index % 1000];
      return command ? [{ fix }, { command }] : [{ fix }];
    });
  }

  test('lose no committed point, and store and speak no split twice', async () => {
    const { connection } = harness;
    const steps = createSteps();
    const committedTimes = [];
    const callLimits = fc.sample(fc.noBias(fc.integer({ min: 1, max: 280 })), {
      seed: 20260101,
      numRuns: 200,
    });
    let killCount = 0;
    await harness.recorder.start(GOAL);
    await harness.deliverFixes([steps.shift().fix]);

    async function runSteps() {
      await harness.recorder.resume();
      while (steps.length > 0) {
        const { fix, command } = steps.shift();
        if (command) {
          await harness.recorder[command]();
        } else {
          await harness.deliverFixes([fix]);
          committedTimes.push(fix.t);
        }
      }
    }

    for (const callLimit of callLimits) {
      await new Promise((resolve, reject) => {
        const killProcess = () => resolve((killCount += 1));
        harness.restartProcess(async () =>
          createKillableConnection(connection, callLimit, killProcess),
        );
        runSteps().then(resolve, reject);
      });
      await flushPromises();
      // SQLite discards a dead process's open transaction. ROLLBACK rejects when there is none.
      await connection.execAsync('ROLLBACK').catch(() => {});
    }
    harness.restartProcess();
    await runSteps();

    const run = await finishRun();
    const storedPoints = await connection.getAllAsync('SELECT t FROM trackPoints');
    const storedTimes = new Set(storedPoints.map((point) => point.t));
    const splitEvents = await connection.getAllAsync("SELECT t FROM paceEvents WHERE kind='split'");
    const spokenIndexes = getSpokenSplitIndexes(harness.speech);
    const kilometreCount = Math.floor(run.distanceM / 1000);
    expect(killCount).toBe(200);
    expect(kilometreCount).toBeGreaterThanOrEqual(10);
    expect(committedTimes.filter((t) => !storedTimes.has(t))).toEqual([]);
    expect(run.splits.map((split) => split.index)).toEqual(createIndexes(kilometreCount + 1));
    expect(splitEvents).toHaveLength(kilometreCount);
    expect(run.splits.reduce((sum, split) => sum + split.seconds, 0)).toBe(run.movingSeconds);
    expect(spokenIndexes).toEqual([...new Set(spokenIndexes)]);
    // A kill between a split's COMMIT and its announcement leaves that split unspoken.
    expect(spokenIndexes.length).toBeGreaterThanOrEqual(kilometreCount - 2);
  });
});

test('a split is not spoken before its write commits', async () => {
  await harness.recorder.start(GOAL);
  jest.spyOn(harness.database, 'saveRun').mockImplementation(neverSettle);
  harness.recorder.handleFixes(createSteadyFixes(310));
  await flushPromises();

  expect(harness.database.saveRun).toHaveBeenCalled();
  expect(harness.speech.spokenTexts).toEqual([]);
});

test('42 splits are spoken in order with every speech callback lost and timers frozen', async () => {
  harness.speech.completeUtterance = neverSettle;
  await harness.recorder.start({ distanceKm: 42.195, paceSecPerKm: 300 });
  await harness.deliverFixes(createSteadyFixes(12660), 15);

  expect(getSpokenSplitIndexes(harness.speech)).toEqual(createIndexes(42));
  expect(harness.speech.isDucked).toBe(false);
});
