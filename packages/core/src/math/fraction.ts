export interface Fraction {
  readonly numerator: number;
  readonly denominator: number;
}

const MAX_NUMERATOR = 10_000;
const MAX_DENOMINATOR = 100;

/** Returns the simple fraction, in lowest terms, that is within `tolerance` of `value`. */
export function findFraction(value: number, tolerance: number): Fraction | undefined {
  for (let denominator = 1; denominator <= MAX_DENOMINATOR; denominator++) {
    const numerator = Math.round(value * denominator);
    if (Math.abs(numerator) > MAX_NUMERATOR) break;
    if (Math.abs(value - numerator / denominator) <= tolerance) return { numerator, denominator };
  }
  return undefined;
}
