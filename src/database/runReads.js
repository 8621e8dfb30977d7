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

export function listSplits(connection, runId) {
  return connection.getAllAsync(
    'SELECT "index", distanceM, seconds, paceSecPerKm FROM splits WHERE runId = ? ORDER BY "index"',
    [runId],
  );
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
  for (const run of runs) {
    run.splits = await listSplits(connection, run.id);
  }
  return runs;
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
