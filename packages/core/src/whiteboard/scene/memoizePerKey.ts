/**
 * Caches the latest result for each `key` object, for as long as that object lives. The other
 * arguments are compared by identity.
 */
export function memoizePerKey<Key extends object, Arguments extends unknown[], Value>(
  computeValue: (key: Key, ...args: Arguments) => Value,
): (key: Key, ...args: Arguments) => Value {
  const entries = new WeakMap<Key, { readonly args: Arguments; readonly value: Value }>();

  return (key, ...args) => {
    const entry = entries.get(key);
    if (
      entry?.args.length === args.length &&
      entry.args.every((value, index) => value === args[index])
    ) {
      return entry.value;
    }

    const value = computeValue(key, ...args);
    entries.set(key, { args, value });
    return value;
  };
}
