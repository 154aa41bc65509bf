const MAX_ROOT_DEGREE = 99;
const FRACTION_TOLERANCE = 1e-12;

/**
 * Returns the real value of (−1)^exponent: ±1 when `exponent` is a fraction with an odd
 * denominator, otherwise NaN.
 */
export function getPowerOfMinusOne(exponent: number): number {
  for (let denominator = 1; denominator <= MAX_ROOT_DEGREE; denominator += 2) {
    const numerator = Math.round(exponent * denominator);
    if (Math.abs(exponent - numerator / denominator) < FRACTION_TOLERANCE) {
      return numerator % 2 === 0 ? 1 : -1;
    }
  }
  return NaN;
}

/** Unlike `Math.pow`, odd roots of negative numbers are real, and NaN^0 is NaN. */
export function getRealPower(base: number, exponent: number): number {
  if (Number.isNaN(base)) return NaN;
  return base < 0 ? getPowerOfMinusOne(exponent) * (-base) ** exponent : base ** exponent;
}
