export const MINUS_SIGN = '−';
export const UNDEFINED_TEXT = 'undefined';

/** A smaller magnitude is floating-point error, as in sin(π), and is shown as 0. */
const ZERO_TOLERANCE = 1e-13;
const MIN_POSITIONAL_EXPONENT = -5;
const MAX_POSITIONAL_EXPONENT = 9;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function formatSuperscript(integer: number): string {
  return String(integer)
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

/** Formats with exactly `decimalCount` decimals, so that a changing value keeps its width. */
export function formatFixed(value: number, decimalCount: number): string {
  if (!Number.isFinite(value)) return UNDEFINED_TEXT;
  if (Math.abs(value) >= 1e15) return formatNumber(value);

  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) !== 0 ? MINUS_SIGN + digits : digits;
}

/**
 * Formats with at most `significantDigitCount` digits and no trailing zeros: "−2.5", "6.626×10⁻³⁴".
 * Use `formatComputedNumber` for a value that may be rounding error around zero.
 */
export function formatNumber(value: number, significantDigitCount = 10): string {
  if (!Number.isFinite(value)) return UNDEFINED_TEXT;

  const sign = value < 0 ? MINUS_SIGN : '';
  const exponentialText = Math.abs(value).toExponential(significantDigitCount - 1);
  const [mantissa = 0, exponent = 0] = exponentialText.split('e').map(Number);
  const isPositional = exponent >= MIN_POSITIONAL_EXPONENT && exponent <= MAX_POSITIONAL_EXPONENT;
  return isPositional
    ? `${sign}${Number(exponentialText)}`
    : `${sign}${mantissa}×10${formatSuperscript(exponent)}`;
}

export function formatComputedNumber(value: number, significantDigitCount?: number): string {
  return formatNumber(Math.abs(value) < ZERO_TOLERANCE ? 0 : value, significantDigitCount);
}
