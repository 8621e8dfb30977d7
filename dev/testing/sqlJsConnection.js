import initSqlJs from 'sql.js';

/** Opens an empty in-memory SQLite database behind the subset of expo-sqlite that the app uses. */
export async function openSqlJsConnection() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();

  function executeStatement(sql, parameters = []) {
    const statement = sqlite.prepare(sql);
    try {
      // expo-sqlite binds undefined as NULL; sql.js throws.
      statement.bind(parameters.map((value) => value ?? null));
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const connection = {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      executeStatement(sql, parameters);
      return { changes: sqlite.getRowsModified() };
    },
    async getFirstAsync(sql, parameters) {
      return executeStatement(sql, parameters)[0] ?? null;
    },
    async getAllAsync(sql, parameters) {
      return executeStatement(sql, parameters);
    },
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {
      sqlite.close();
    },
  };
  return connection;
}

/** Resolves to the names of the tables that contain at least one row. */
export async function listNonEmptyTables(connection) {
  const rowCounts = await countRowsByTable(connection);
  return Object.keys(rowCounts).filter((table) => rowCounts[table] > 0);
}

/** Returns the number of rows in every table, keyed by table name. */
export async function countRowsByTable(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowCounts = {};
  for (const { name } of tables) {
    const row = await connection.getFirstAsync(`SELECT count(*) AS rowCount FROM ${name}`);
    rowCounts[name] = row.rowCount;
  }
  return rowCounts;
}
