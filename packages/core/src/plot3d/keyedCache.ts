import { areDependenciesEqual } from '../common/memoize';

/** Reuses values from one frame to the next, as React's `useMemo` does, for a changing set of keys. */
export interface KeyedCache<Value> {
  /** Calls `createValue` unless `dependencies` are identical to those of the last call with `key`. */
  readonly getValue: (
    key: string,
    dependencies: readonly unknown[],
    createValue: () => Value,
  ) => Value;
  /** Ends a frame. Returns the values that were replaced in it or not requested. */
  readonly evictUnusedValues: () => Value[];
}

interface Entry<Value> {
  readonly dependencies: readonly unknown[];
  readonly value: Value;
}

export function createKeyedCache<Value>(): KeyedCache<Value> {
  let previousEntries = new Map<string, Entry<Value>>();
  let entries = new Map<string, Entry<Value>>();

  function getValue(
    key: string,
    dependencies: readonly unknown[],
    createValue: () => Value,
  ): Value {
    const previous = entries.get(key) ?? previousEntries.get(key);
    const isCurrent = previous && areDependenciesEqual(previous.dependencies, dependencies);
    const entry = isCurrent ? previous : { dependencies, value: createValue() };
    entries.set(key, entry);
    return entry.value;
  }

  function evictUnusedValues(): Value[] {
    const unusedEntries = [...previousEntries].filter(([key, entry]) => entries.get(key) !== entry);
    previousEntries = entries;
    entries = new Map();
    return unusedEntries.map(([, { value }]) => value);
  }

  return { getValue, evictUnusedValues };
}
