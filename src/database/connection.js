import pLimit from 'p-limit';
import { MIGRATIONS } from './migrations.js';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 3000;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** Applies the pending migrations in one transaction, so a failure changes nothing. */
export async function applyMigrations(connection, migrations) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  if (storedVersion === migrations.length) return;

  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(storedVersion)) {
      await connection.execAsync(migration);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

async function openMigratedConnection(openConnection) {
  const connection = await openConnection();
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await applyMigrations(connection, MIGRATIONS);
    // The journal mode is written to the file, so it is set only once the version is accepted.
    await connection.execAsync('PRAGMA journal_mode = WAL');
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/**
 * Returns a function that runs `operation(connection)` after all earlier operations have settled.
 * expo-sqlite's transaction includes every concurrent query on its connection, so an operation
 * that bypassed this queue could read, or be rolled back with, another one's uncommitted rows.
 */
export function createOperationQueue(openConnection) {
  const enqueue = pLimit(1);
  let connection = null;

  return (operation) =>
    enqueue(async () => {
      connection ??= await openMigratedConnection(openConnection);
      return operation(connection);
    });
}
