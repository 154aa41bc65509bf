export type Memoize<Key, Value> = (
  key: Key,
  dependencies: readonly unknown[],
  computeValue: () => Value,
) => Value;

/**
 * Like React's `useMemo`, with one entry per `key`: the value is computed again only when one of
 * its `dependencies` changes. An entry is freed with its key.
 */
export function createMemoizer<Key extends object, Value>(): Memoize<Key, Value> {
  const entries = new WeakMap<Key, { dependencies: readonly unknown[]; value: Value }>();

  return (key, dependencies, computeValue) => {
    const entry = entries.get(key);
    const isCurrent =
      entry?.dependencies.length === dependencies.length &&
      entry.dependencies.every((dependency, index) => Object.is(dependency, dependencies[index]));
    if (isCurrent) return entry.value;

    const value = computeValue();
    entries.set(key, { dependencies, value });
    return value;
  };
}
