import type { SqlDatabase } from './sqlDatabase';

export interface ObservableDatabase extends SqlDatabase {
  /** Like `runTransaction`, and notifies the subscribers after the commit. */
  readonly commitChange: SqlDatabase['runTransaction'];
  /** Returns the function that unsubscribes. */
  readonly subscribeToChanges: (listener: () => void) => () => void;
}

export function createObservableDatabase(database: SqlDatabase): ObservableDatabase {
  const listeners = new Set<() => void>();
  return {
    ...database,
    commitChange: async (operation) => {
      const value = await database.runTransaction(operation);
      for (const listener of listeners) listener();
      return value;
    },
    subscribeToChanges: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
