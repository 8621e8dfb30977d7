import { getActiveRun } from './runReads.js';

// secure_delete zeroes deleted pages, but their earlier versions stay in the log until this runs.
const TRUNCATE_WRITE_AHEAD_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** The foreign keys cascade to the run's points, splits, events and recap. */
export async function deleteRun(connection, runId) {
  await connection.runAsync('DELETE FROM runs WHERE id = ?', [runId]);
  // The run is already gone, so a failure here, such as a full disk, must not report otherwise.
  await connection.execAsync(TRUNCATE_WRITE_AHEAD_LOG).catch(() => {});
}

export async function deleteAllData(connection) {
  const active = await getActiveRun(connection);
  if (active) throw new Error(`Cannot delete all data while run ${active.run.id} is active`);

  await connection.withTransactionAsync(() =>
    connection.execAsync('DELETE FROM runs; DELETE FROM goals;'),
  );
  await connection.execAsync('VACUUM');
  await connection.execAsync(TRUNCATE_WRITE_AHEAD_LOG);
}
