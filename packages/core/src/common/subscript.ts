const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

/** Converts `A12` to `A₁₂`. */
export function toSubscriptDigits(text: string): string {
  return text.replace(/\d/g, (digit) => SUBSCRIPT_DIGITS.charAt(Number(digit)));
}

/** Converts `A₁₂` to `A12`. */
export function toPlainDigits(text: string): string {
  return text.replace(/[₀-₉]/g, (digit) => String(SUBSCRIPT_DIGITS.indexOf(digit)));
}
