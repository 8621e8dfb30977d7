import { countRowsByTable, openSqlJsConnection } from '../../dev/testing/sqlJsConnection.js';
import { applyMigrations } from './connection.js';
import { createDatabase } from './index.js';
import { MIGRATIONS } from './migrations.js';

const CREATE_NOTES = "CREATE TABLE notes (body TEXT); INSERT INTO notes VALUES ('kept');";

let connection;

beforeEach(async () => {
  connection = await openSqlJsConnection();
});

const getPragma = async (name) =>
  Object.values(await connection.getFirstAsync(`PRAGMA ${name}`))[0];

test('the first call opens once, migrates and sets the pragmas', async () => {
  const openConnection = jest.fn(async () => connection);
  const database = createDatabase(openConnection);
  expect(openConnection).not.toHaveBeenCalled();
  await Promise.all([database.getActiveGoal(), database.countFinishedRuns()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
  expect(await getPragma('user_version')).toBe(MIGRATIONS.length);
  expect(await getPragma('foreign_keys')).toBe(1);
  expect(await getPragma('secure_delete')).toBe(1);
  expect(await getPragma('busy_timeout')).toBe(3000);
});

test('a failed open is tried again by the next call', async () => {
  const openConnection = jest
    .fn(async () => connection)
    .mockRejectedValueOnce(new Error('unable to open database file'));
  const database = createDatabase(openConnection);

  await expect(database.getActiveGoal()).rejects.toThrow('unable to open');
  await expect(database.getActiveGoal()).resolves.toBeNull();
});

test('an upgrade applies only the pending migrations and keeps the rows', async () => {
  await applyMigrations(connection, [CREATE_NOTES]);
  await applyMigrations(connection, [CREATE_NOTES, 'ALTER TABLE notes ADD COLUMN title TEXT']);

  expect(await connection.getAllAsync('SELECT * FROM notes')).toEqual([
    { body: 'kept', title: null },
  ]);
  expect(await getPragma('user_version')).toBe(2);
});

test('a failed migration also undoes the ones before it in the same upgrade', async () => {
  await applyMigrations(connection, [CREATE_NOTES]);
  const migrations = [CREATE_NOTES, 'DROP TABLE notes', 'CREATE TABLE a (b); DROP TABLE missing;'];

  await expect(applyMigrations(connection, migrations)).rejects.toThrow('no such table: missing');
  expect(await countRowsByTable(connection)).toEqual({ notes: 1 });
  expect(await getPragma('user_version')).toBe(1);
});

test('a database from a newer version is refused, closed and left untouched', async () => {
  await connection.execAsync(`${CREATE_NOTES} PRAGMA user_version = 99;`);
  const closeAsync = jest.spyOn(connection, 'closeAsync').mockResolvedValue();
  const execAsync = jest.spyOn(connection, 'execAsync');

  await expect(createDatabase(async () => connection).deleteAllData()).rejects.toThrow(
    'schema version 99 is newer',
  );
  expect(closeAsync).toHaveBeenCalledTimes(1);
  expect(execAsync).not.toHaveBeenCalledWith(expect.stringContaining('journal_mode'));
  expect(await countRowsByTable(connection)).toEqual({ notes: 1 });
  expect(await getPragma('user_version')).toBe(99);
});
