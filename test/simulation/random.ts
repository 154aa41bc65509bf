export type Random = ReturnType<typeof createRandom>;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
/** The first values of consecutive seeds are nearly equal. */
const DISCARDED_VALUE_COUNT = 3;

/** A Lehmer generator. Equal seeds give equal sequences. `seed` is a positive integer. */
export function createRandom(seed: number) {
  let state = seed;
  let idCount = 0;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const getInteger = (limit: number) => Math.floor(getFraction() * limit);

  for (let index = 0; index < DISCARDED_VALUE_COUNT; index += 1) getFraction();
  return {
    /** From 0 up to, and without, `limit`. */
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]): Item | undefined => items[getInteger(items.length)],
    createId() {
      idCount += 1;
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
    },
  };
}
