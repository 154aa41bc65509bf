import { getRandomValues } from 'expo-crypto';

/** Not expo-crypto's `getRandomBytes`, which can use `Math.random` in a development build. */
export function createRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}
