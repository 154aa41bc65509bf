import type {
  DatabaseName,
  OpenDatabase,
  SqlConnection,
  SqlValue,
} from '@app/mobile/src/services/sqlConnection';
import initSqlJs, { type Statement } from 'sql.js';

function readRows<Row>(statement: Statement, parameters: readonly SqlValue[]): Row[] {
  const rows: Row[] = [];
  try {
    statement.bind([...parameters]);
    while (statement.step()) rows.push(statement.getAsObject() as Row);
  } finally {
    statement.reset();
  }
  return rows;
}

/** Turns an exception of synchronous sql.js into a rejection, as expo-sqlite reports it. */
function runAsynchronously<Value>(operation: () => Value): Promise<Value> {
  return Promise.resolve().then(operation);
}

async function openMemoryConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  // Avoids the emulated file system's cost of a journal file for each transaction.
  database.exec('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  // Preparing a statement costs more than running it, and the sync simulation runs millions.
  const statements: Record<string, Statement> = {};
  const getStatement = (sql: string): Statement => (statements[sql] ??= database.prepare(sql));
  return {
    executeScript: (sql) => runAsynchronously(() => void database.exec(sql)),
    runStatement: (sql, parameters = []) =>
      runAsynchronously(() => {
        readRows(getStatement(sql), parameters);
        return database.getRowsModified();
      }),
    queryRows: (sql, parameters = []) =>
      runAsynchronously(() => readRows(getStatement(sql), parameters)),
  };
}

/** The SQLite files of one device, in memory. Opening a name again finds the same data. */
export function createMemoryDatabases(): OpenDatabase {
  const connections: Partial<Record<DatabaseName, Promise<SqlConnection>>> = {};
  return (name) => (connections[name] ??= openMemoryConnection());
}
