import { formatExactNumber } from '../../math/formatExact';
import { formatNumber } from '../../math/formatNumber';
import { clampNumber } from '../../math/scalar';

const DECIMAL_COUNT = 4;
const MAX_DIGIT_COUNT = 6;
const ESTIMATE_DIGIT_COUNT = 3;
/** A longer form, such as 423√3/100, is harder to read than its decimal. */
const MAX_EXACT_LENGTH = 6;

/** Formats a length, an area or a volume: "24", "5.3218", "8π ≈ 25.1327". */
export function formatMeasure(value: number): string {
  const integerDigitCount = Math.floor(Math.log10(value)) + 1;
  const digitCount = clampNumber(integerDigitCount + DECIMAL_COUNT, DECIMAL_COUNT, MAX_DIGIT_COUNT);
  const decimalText = formatNumber(value, digitCount);
  const exactText = formatExactNumber(value);
  const isExactUseful = /[π√/]/.test(exactText) && exactText.length <= MAX_EXACT_LENGTH;
  return isExactUseful ? `${exactText} ≈ ${decimalText}` : decimalText;
}

/** Formats a measure that was taken from a mesh, and so is good to about 1%. */
export function formatEstimate(value: number): string {
  return `≈ ${formatNumber(value, ESTIMATE_DIGIT_COUNT)}`;
}
