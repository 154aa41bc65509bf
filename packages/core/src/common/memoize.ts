export type Memoize<Key, Value> = (
  key: Key,
  dependencies: readonly unknown[],
  computeValue: () => Value,
) => Value;

export function areDependenciesEqual(a: readonly unknown[], b: readonly unknown[]): boolean {
  if (a.length !== b.length) return false;

  // Scene builders call this for every object on every frame, where a loop is faster than `every`.
  for (let index = 0; index < a.length; index++) {
    if (!Object.is(a[index], b[index])) return false;
  }
  return true;
}

/**
 * Like React's `useMemo`, with one entry per `key`: the value is computed again only when one of
 * its `dependencies` changes. An entry is freed with its key.
 */
export function createMemoizer<Key extends object, Value>(): Memoize<Key, Value> {
  const entries = new WeakMap<Key, { dependencies: readonly unknown[]; value: Value }>();

  return (key, dependencies, computeValue) => {
    const entry = entries.get(key);
    if (entry && areDependenciesEqual(entry.dependencies, dependencies)) return entry.value;

    const value = computeValue();
    entries.set(key, { dependencies, value });
    return value;
  };
}
