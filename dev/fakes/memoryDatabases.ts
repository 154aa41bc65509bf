import type {
  DatabaseName,
  OpenDatabase,
  SqlConnection,
  SqlValue,
} from '@app/mobile/src/services/sqlConnection';
import initSqlJs, { type Database } from 'sql.js';

function readRows<Row>(database: Database, sql: string, parameters: readonly SqlValue[]): Row[] {
  const statement = database.prepare(sql, [...parameters]);
  const rows: Row[] = [];
  try {
    while (statement.step()) rows.push(statement.getAsObject() as Row);
  } finally {
    statement.free();
  }
  return rows;
}

/** Turns an exception of synchronous sql.js into a rejection, as expo-sqlite reports it. */
function runAsynchronously<Value>(operation: () => Value): Promise<Value> {
  return Promise.resolve().then(operation);
}

async function openMemoryConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    executeScript: (sql) => runAsynchronously(() => void database.exec(sql)),
    runStatement: (sql, parameters = []) =>
      runAsynchronously(() => database.run(sql, [...parameters]).getRowsModified()),
    queryRows: (sql, parameters = []) =>
      runAsynchronously(() => readRows(database, sql, parameters)),
  };
}

/** The SQLite files of one device, in memory. Opening a name again finds the same data. */
export function createMemoryDatabases(): OpenDatabase {
  const connections: Partial<Record<DatabaseName, Promise<SqlConnection>>> = {};
  return (name) => (connections[name] ??= openMemoryConnection());
}
