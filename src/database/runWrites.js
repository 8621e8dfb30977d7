function upsertRun(connection, run, checkpoint) {
  return connection.runAsync(
    `INSERT INTO runs (id, startedAt, endedAt, state, goalDistanceKm, goalPaceSecPerKm, distanceM,
       movingSeconds, avgPaceSecPerKm, goalCrossingSeconds, checkpoint)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       endedAt = excluded.endedAt,
       state = excluded.state,
       distanceM = excluded.distanceM,
       movingSeconds = excluded.movingSeconds,
       avgPaceSecPerKm = excluded.avgPaceSecPerKm,
       goalCrossingSeconds = excluded.goalCrossingSeconds,
       checkpoint = excluded.checkpoint`,
    [
      run.id,
      run.startedAt,
      run.endedAt,
      run.state,
      run.goalDistanceKm,
      run.goalPaceSecPerKm,
      run.distanceM,
      run.movingSeconds,
      run.avgPaceSecPerKm,
      run.goalCrossingSeconds,
      checkpoint,
    ],
  );
}

/**
 * One statement for any number of points: while writes fail, each retry carries all unsaved ones.
 * For the same reason it ignores an invalid point, which would otherwise fail every retry.
 */
function insertPoints(connection, runId, points) {
  return connection.runAsync(
    `INSERT OR IGNORE INTO trackPoints (runId, t, lat, lon, accuracyM, speedMps, paused)
     SELECT ?, value ->> 't', value ->> 'lat', value ->> 'lon', value ->> 'accuracyM',
       value ->> 'speedMps', value ->> 'paused'
     FROM json_each(?)`,
    [runId, JSON.stringify(points)],
  );
}

function insertSplit(connection, runId, split) {
  return connection.runAsync(
    'INSERT INTO splits (runId, "index", distanceM, seconds, paceSecPerKm) VALUES (?, ?, ?, ?, ?)',
    [runId, split.index, split.distanceM, split.seconds, split.paceSecPerKm],
  );
}

function insertEvent(connection, runId, event) {
  return connection.runAsync(
    'INSERT INTO paceEvents (runId, t, kind, paceSecPerKm) VALUES (?, ?, ?, ?)',
    [runId, event.t, event.kind, event.paceSecPerKm],
  );
}

/** Inserts or updates `run` and appends its new rows, all in one transaction. */
export function saveRun(connection, { run, checkpoint, points = [], splits = [], events = [] }) {
  return connection.withTransactionAsync(async () => {
    await upsertRun(connection, run, checkpoint);
    await insertPoints(connection, run.id, points);
    for (const split of splits) await insertSplit(connection, run.id, split);
    for (const event of events) await insertEvent(connection, run.id, event);
  });
}

/** Returns false, and stores nothing, when the run is deleted or already has a recap. */
export async function saveRecap(connection, recap) {
  const { changes } = await connection.runAsync(
    `INSERT INTO recaps (runId, createdAt, decisiveKm, comparison, advice, model)
     SELECT id, ?, ?, ?, ?, ? FROM runs WHERE id = ?
     ON CONFLICT (runId) DO NOTHING`,
    [recap.createdAt, recap.decisiveKm, recap.comparison, recap.advice, recap.model, recap.runId],
  );
  return changes === 1;
}

export async function incrementShareCount(connection, runId) {
  await connection.runAsync('UPDATE runs SET shareCount = shareCount + 1 WHERE id = ?', [runId]);
}
