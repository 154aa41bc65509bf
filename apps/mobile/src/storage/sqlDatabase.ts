import { createTaskQueue } from '@app/core/common/taskQueue';
import type { SqlConnection } from '../services/sqlConnection';

/** Runs one call at a time, so that no statement interleaves with another caller's transaction. */
export interface SqlDatabase extends SqlConnection {
  /**
   * Commits when `operation` resolves and rolls back when it rejects. `operation` must use only
   * `transaction`: a call on the database would wait for the transaction and deadlock.
   */
  readonly runTransaction: <Value>(
    operation: (transaction: SqlConnection) => Promise<Value>,
  ) => Promise<Value>;
}

export function createSqlDatabase(connection: SqlConnection): SqlDatabase {
  const enqueueTask = createTaskQueue();

  async function runTransaction<Value>(
    operation: (transaction: SqlConnection) => Promise<Value>,
  ): Promise<Value> {
    try {
      await connection.executeScript('BEGIN IMMEDIATE');
      const value = await operation(connection);
      await connection.executeScript('COMMIT');
      return value;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueueTask(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => enqueueTask(() => connection.queryRows(sql, parameters)),
    runTransaction: (operation) => enqueueTask(() => runTransaction(operation)),
  };
}
