import { insertSampleRun } from '../../dev/sampleRuns.js';
import {
  countRowsByTable,
  listNonEmptyTables,
  openSqlJsConnection,
} from '../../dev/testing/sqlJsConnection.js';
import { createDatabase } from './index.js';

const STARTED_AT = '2026-01-01T00:00:00.000Z';
const GOAL = {
  id: 'goal',
  distanceKm: 21.0975,
  targetSeconds: 6300,
  paceSecPerKm: 6300 / 21.0975,
  createdAt: STARTED_AT,
};
const POINT = { t: 1767225600000, lat: 48.5, lon: 11.25, accuracyM: 5, speedMps: null };
const SPLIT = { index: 1, distanceM: 1000, seconds: 300, paceSecPerKm: 300 };

const createRecap = (runId) => ({
  runId,
  createdAt: STARTED_AT,
  decisiveKm: 1,
  comparison: "It's your first run.",
  advice: 'Start slower.',
  model: 'test-model',
});

const createRunUpdate = (id, state) => ({
  run: {
    id,
    state,
    startedAt: STARTED_AT,
    goalDistanceKm: 5,
    goalPaceSecPerKm: 300,
    distanceM: 1000,
    movingSeconds: 300,
  },
  checkpoint: '{}',
  points: [{ ...POINT, paused: true }],
  splits: [SPLIT],
  events: [{ t: POINT.t, kind: 'split', paceSecPerKm: 300 }],
});

let connection;
let database;

beforeEach(async () => {
  connection = await openSqlJsConnection();
  database = createDatabase(async () => connection);
});

const insertFinishedRun = (id, overrides) =>
  insertSampleRun(database, {
    id,
    startedAt: STARTED_AT,
    goalDistanceKm: 2,
    goalPaceSecPerKm: 300,
    splitSeconds: [290, 305],
    ...overrides,
  });

const listRunIds = async (options) =>
  (await database.listFinishedRuns(options)).map((run) => run.id);

describe('goals', () => {
  test('a new goal replaces the active one and keeps its unrounded pace', async () => {
    await database.saveGoal({ ...GOAL, id: 'earlier' });
    await database.saveGoal(GOAL);

    expect(await database.getActiveGoal()).toEqual(GOAL);
  });

  test('a failed save keeps the active goal', async () => {
    await database.saveGoal(GOAL);

    await expect(database.saveGoal({ id: 'incomplete' })).rejects.toThrow('NOT NULL');
    expect(await database.getActiveGoal()).toEqual(GOAL);
  });
});

describe('saveRun', () => {
  test('stores every field of a point', async () => {
    await database.saveRun(createRunUpdate('a', 'recording'));

    expect(await connection.getAllAsync('SELECT * FROM trackPoints')).toEqual([
      { ...POINT, runId: 'a', paused: 1 },
    ]);
  });

  test('skips a duplicate or invalid point and stores the others', async () => {
    const point = { ...POINT, paused: false };
    const points = [point, point, { ...point, t: 1, lat: NaN }, { ...point, t: 2 }];
    await database.saveRun({ ...createRunUpdate('a', 'recording'), points });

    expect((await countRowsByTable(connection)).trackPoints).toBe(2);
  });

  test.each(['recording', 'paused'])('the schema refuses a second %s run', async (state) => {
    await database.saveRun(createRunUpdate('a', 'recording'));

    await expect(database.saveRun(createRunUpdate('b', state))).rejects.toThrow('singleActiveRun');
  });

  test('a failed batch stores nothing and does not undo a concurrent write', async () => {
    const [batchResult] = await Promise.allSettled([
      database.saveRun({ ...createRunUpdate('a', 'recording'), splits: [SPLIT, SPLIT] }),
      database.saveGoal(GOAL),
    ]);

    expect(batchResult.status).toBe('rejected');
    expect(await listNonEmptyTables(connection)).toEqual(['goals']);
  });
});

describe('finished runs', () => {
  test('getFinishedRun returns the run with its splits and recap', async () => {
    await insertFinishedRun('a', { partialSplit: { distanceM: 500, seconds: 155 } });
    await database.saveRecap(createRecap('a'));
    await database.incrementShareCount('a');

    expect(await database.getFinishedRun('a')).toEqual({
      id: 'a',
      state: 'finished',
      startedAt: STARTED_AT,
      endedAt: '2026-01-01T00:12:30.000Z',
      goalDistanceKm: 2,
      goalPaceSecPerKm: 300,
      distanceM: 2500,
      movingSeconds: 750,
      avgPaceSecPerKm: 300,
      goalCrossingSeconds: 595,
      shareCount: 1,
      splits: [
        { index: 1, distanceM: 1000, seconds: 290, paceSecPerKm: 290 },
        { index: 2, distanceM: 1000, seconds: 305, paceSecPerKm: 305 },
        { index: 3, distanceM: 500, seconds: 155, paceSecPerKm: 310 },
      ],
      recap: createRecap('a'),
    });
  });

  test('the active run is neither listed, counted nor opened', async () => {
    await insertFinishedRun('a');
    await database.saveRun(createRunUpdate('active', 'paused'));

    expect(await listRunIds({ limit: 5 })).toEqual(['a']);
    expect(await database.countFinishedRuns()).toBe(1);
    expect(await database.getFinishedRun('active')).toBeNull();
  });

  test('a run recorded with a wrong clock is still listed first', async () => {
    await insertFinishedRun('b');
    await insertFinishedRun('a', { startedAt: '2001-01-01T00:00:00.000Z' });

    expect(await listRunIds({ limit: 5 })).toEqual(['a', 'b']);
  });

  test('beforeRunId continues after that run', async () => {
    for (const id of 'abcde') await insertFinishedRun(id);

    expect(await listRunIds({ limit: 2 })).toEqual(['e', 'd']);
    expect(await listRunIds({ limit: 2, beforeRunId: 'd' })).toEqual(['c', 'b']);
    expect(await listRunIds({ limit: 2, beforeRunId: 'a' })).toEqual([]);
  });

  test('each listed run carries its own splits', async () => {
    await insertFinishedRun('a', { splitSeconds: [310, 290] });
    await insertFinishedRun('b', { splitSeconds: [] });

    const runs = await database.listFinishedRuns({ limit: 5 });
    expect(runs.map((run) => run.splits.map((split) => split.seconds))).toEqual([[], [310, 290]]);
  });

  test('History and Summary do not read the track points table', async () => {
    await insertFinishedRun('a');
    await connection.execAsync('DROP TABLE trackPoints');

    expect(await listRunIds({ limit: 5 })).toEqual(['a']);
    expect(await database.countFinishedRuns()).toBe(1);
    expect((await database.getFinishedRun('a')).splits).toHaveLength(2);
  });
});

describe('saveRecap', () => {
  test('keeps the first recap of a run', async () => {
    await insertFinishedRun('a');

    expect(await database.saveRecap(createRecap('a'))).toBe(true);
    expect(await database.saveRecap({ ...createRecap('a'), advice: 'Other' })).toBe(false);
    expect((await database.getFinishedRun('a')).recap).toEqual(createRecap('a'));
  });

  test('returns false for a deleted run', async () => {
    expect(await database.saveRecap(createRecap('deleted'))).toBe(false);
  });
});

describe('deletion', () => {
  beforeEach(async () => {
    await database.saveGoal(GOAL);
    await database.saveRun(createRunUpdate('a', 'finished'));
    await database.saveRecap(createRecap('a'));
  });

  test('deleteRun removes every row of that run and no other', async () => {
    const expectedRowCounts = await countRowsByTable(connection);
    // Fails when a new table is added without a row here, so that its cascade gets tested too.
    expect(Object.values(expectedRowCounts)).not.toContain(0);
    await database.saveRun(createRunUpdate('b', 'finished'));
    await database.saveRecap(createRecap('b'));
    await database.deleteRun('b');

    expect(await countRowsByTable(connection)).toEqual(expectedRowCounts);
    expect(await listRunIds({ limit: 5 })).toEqual(['a']);
  });

  test('deleteRun resolves when only the log truncation fails', async () => {
    jest.spyOn(connection, 'execAsync').mockRejectedValue(new Error('database or disk is full'));
    await database.deleteRun('a');

    expect(await database.countFinishedRuns()).toBe(0);
  });

  test('deleteAllData empties every table', async () => {
    await database.deleteAllData();

    expect(await listNonEmptyTables(connection)).toEqual([]);
  });

  test('deleteAllData is refused during a run', async () => {
    await database.saveRun(createRunUpdate('active', 'recording'));

    await expect(database.deleteAllData()).rejects.toThrow('run active is active');
    expect(await database.countFinishedRuns()).toBe(1);
  });
});
