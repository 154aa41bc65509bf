import type { Result } from '../common/result';
import type { AngleUnit } from '../expression/angleUnit';
import { parseNumberInput } from '../expression/numberInput';
import { formatNumber } from '../math/formatNumber';
import type { Interval } from '../math/interval';
import { findAxisRangeError } from './planeView';

const MAX_DIGIT_COUNT = 14;

/** The text of an axis's min and max fields. */
export type AxisRangeInput = Readonly<Record<keyof Interval, string>>;

/** A message for the user beside each invalid field. */
export type AxisRangeErrors = Partial<AxisRangeInput>;

/** Rounds each end to about a pixel: three significant digits of the range's extent. */
export function formatAxisRange({ min, max }: Interval): AxisRangeInput {
  const precision = 10 ** (Math.floor(Math.log10(max - min)) - 2);
  return {
    min: formatNumber(Math.round(min / precision) * precision, MAX_DIGIT_COUNT),
    max: formatNumber(Math.round(max / precision) * precision, MAX_DIGIT_COUNT),
  };
}

export function parseAxisRange(
  input: AxisRangeInput,
  angleUnit: AngleUnit,
): Result<Interval, AxisRangeErrors> {
  const min = parseNumberInput(input.min, angleUnit);
  if (!min.ok) return { ok: false, error: { min: min.error } };
  const max = parseNumberInput(input.max, angleUnit);
  if (!max.ok) return { ok: false, error: { max: max.error } };

  const range = { min: min.value, max: max.value };
  const rangeError = findAxisRangeError(range);
  return rangeError === undefined
    ? { ok: true, value: range }
    : { ok: false, error: { max: rangeError } };
}
