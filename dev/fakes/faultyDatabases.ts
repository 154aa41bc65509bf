import type { DatabaseName, OpenDatabase } from '@app/mobile/src/services/sqlConnection';

export interface FaultyDatabases {
  readonly openDatabase: OpenDatabase;
  /** Lets `successCount` calls succeed, then fails `failureCount` calls without running them. */
  readonly injectFaults: (successCount: number, failureCount: number) => void;
  readonly clearFaults: () => void;
  readonly getCallCount: () => number;
}

/** Wraps the connections to `faultyName`, so that a test can fail any of their calls. */
export function createFaultyDatabases(
  openDatabase: OpenDatabase,
  faultyName: DatabaseName = 'documents',
): FaultyDatabases {
  let callCount = 0;
  let faultStartIndex = 0;
  let faultEndIndex = 0;

  function runCall<Value>(call: () => Promise<Value>): Promise<Value> {
    const callIndex = callCount;
    callCount += 1;
    const shouldFail = callIndex >= faultStartIndex && callIndex < faultEndIndex;
    return shouldFail ? Promise.reject(new Error(`Injected fault at call ${callIndex}`)) : call();
  }

  function injectFaults(successCount: number, failureCount: number): void {
    faultStartIndex = callCount + successCount;
    faultEndIndex = faultStartIndex + failureCount;
  }

  return {
    injectFaults,
    clearFaults: () => injectFaults(0, 0),
    getCallCount: () => callCount,
    openDatabase: async (name) => {
      const connection = await openDatabase(name);
      if (name !== faultyName) return connection;
      return {
        executeScript: (sql) => runCall(() => connection.executeScript(sql)),
        runStatement: (sql, parameters) => runCall(() => connection.runStatement(sql, parameters)),
        queryRows: (sql, parameters) => runCall(() => connection.queryRows(sql, parameters)),
      };
    },
  };
}
