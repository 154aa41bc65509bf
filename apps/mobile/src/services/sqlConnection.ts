export type SqlValue = string | number | null;

/** One SQLite connection. `parameters` bind to the `?` placeholders of `sql`, in order. */
export interface SqlConnection {
  /** Runs any number of statements that take no parameters. */
  readonly executeScript: (sql: string) => Promise<void>;
  /** Resolves to the number of changed rows. */
  readonly runStatement: (sql: string, parameters?: readonly SqlValue[]) => Promise<number>;
  readonly queryRows: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
}

/** `documents` is included in device backups. `cache` is not, and the OS may delete it. */
export type DatabaseName = 'documents' | 'cache';

export type OpenDatabase = (name: DatabaseName) => Promise<SqlConnection>;
