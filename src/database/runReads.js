const RUN_COLUMNS = `id, startedAt, endedAt, state, goalDistanceKm, goalPaceSecPerKm, distanceM,
  movingSeconds, avgPaceSecPerKm, goalCrossingSeconds, shareCount`;

/** Returns `{ run, checkpoint, lastFixTimeMs }` for the recording or paused run, or null. */
export async function getActiveRun(connection) {
  const row = await connection.getFirstAsync(
    `SELECT ${RUN_COLUMNS}, checkpoint,
       (SELECT max(t) FROM trackPoints WHERE runId = runs.id) AS lastFixTimeMs
     FROM runs WHERE state <> 'finished'`,
  );
  if (!row) return null;
  const { checkpoint, lastFixTimeMs, ...run } = row;
  return { run, checkpoint, lastFixTimeMs };
}

/** Reads the splits of all `runIds` in one query. Returns a Map from run id to ordered splits. */
async function getSplitsByRunId(connection, runIds) {
  const rows = await connection.getAllAsync(
    `SELECT * FROM splits WHERE runId IN (SELECT value FROM json_each(?)) ORDER BY runId, "index"`,
    [JSON.stringify(runIds)],
  );
  const splitsByRunId = new Map(runIds.map((runId) => [runId, []]));
  for (const { runId, ...split } of rows) splitsByRunId.get(runId).push(split);
  return splitsByRunId;
}

export async function listSplits(connection, runId) {
  return (await getSplitsByRunId(connection, [runId])).get(runId);
}

/** Returns up to `limit` runs recorded before `beforeRunId`, newest first, with their splits. */
export async function listFinishedRuns(connection, { limit, beforeRunId }) {
  const cursorCondition = beforeRunId
    ? 'AND sequence < (SELECT sequence FROM runs WHERE id = ?)'
    : '';
  const runs = await connection.getAllAsync(
    `SELECT ${RUN_COLUMNS} FROM runs WHERE state = 'finished' ${cursorCondition}
     ORDER BY sequence DESC LIMIT ?`,
    beforeRunId ? [beforeRunId, limit] : [limit],
  );
  const runIds = runs.map((run) => run.id);
  const splitsByRunId = await getSplitsByRunId(connection, runIds);
  return runs.map((run) => ({ ...run, splits: splitsByRunId.get(run.id) }));
}

export async function countFinishedRuns(connection) {
  const { runCount } = await connection.getFirstAsync(
    "SELECT count(*) AS runCount FROM runs WHERE state = 'finished'",
  );
  return runCount;
}

export async function getFinishedRun(connection, runId) {
  const run = await connection.getFirstAsync(
    `SELECT ${RUN_COLUMNS} FROM runs WHERE id = ? AND state = 'finished'`,
    [runId],
  );
  if (!run) return null;
  const splits = await listSplits(connection, runId);
  const recap = await connection.getFirstAsync('SELECT * FROM recaps WHERE runId = ?', [runId]);
  return { ...run, splits, recap };
}
