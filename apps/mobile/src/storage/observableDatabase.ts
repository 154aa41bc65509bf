import type { SqlDatabase } from './sqlDatabase';

export interface ObservableDatabase extends SqlDatabase {
  /** Like `runTransaction`, and notifies the subscribers after the commit. */
  readonly commitChange: SqlDatabase['runTransaction'];
  readonly notifySubscribers: () => void;
  /** Returns the function that unsubscribes. */
  readonly subscribeToChanges: (listener: () => void) => () => void;
}

export function createObservableDatabase(database: SqlDatabase): ObservableDatabase {
  const listeners = new Set<() => void>();
  const notifySubscribers = (): void => listeners.forEach((listener) => listener());
  return {
    ...database,
    notifySubscribers,
    commitChange: async (operation) => {
      const value = await database.runTransaction(operation);
      notifySubscribers();
      return value;
    },
    subscribeToChanges: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
