/** Every decimal with this many significant digits survives conversion to a double and back. */
const EXACT_DIGIT_COUNT = 15;

export function roundToSignificantDigits(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/** Returns the nearest multiple of `step`, as 0.3 and not 0.30000000000000004. */
export function roundToStep(value: number, step: number): number {
  return roundToSignificantDigits(Math.round(value / step) * step, EXACT_DIGIT_COUNT);
}
