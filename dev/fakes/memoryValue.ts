import type { StoredValue } from '@app/core/common/storedValue';

/** Pass the same object to a second service to simulate a restart. */
export function createMemoryValue<Value>(initialValue: Value): StoredValue<Value> {
  const storedValue = {
    initialValue,
    saveValue: (value: Value): Promise<void> => {
      storedValue.initialValue = value;
      return Promise.resolve();
    },
  };
  return storedValue;
}
