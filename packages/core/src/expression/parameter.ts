import * as z from 'zod';
import { formatExactNumber } from '../math/formatExact';
import { formatFixed, formatNumber } from '../math/formatNumber';
import { roundToSignificantDigits } from '../math/rounding';
import { clampNumber } from '../math/scalar';
import type { ParameterValues } from './scope';

export const MAX_PARAMETER_COUNT = 100;
const MAX_DISPLAYED_DECIMAL_COUNT = 4;
const MAX_DISPLAYED_DIGIT_COUNT = 4;

export interface ParameterRange {
  readonly min: number;
  readonly max: number;
  readonly step: number;
}

/** Returns a message for the user, or undefined when the range is valid. */
export function validateParameterRange({ min, max, step }: ParameterRange): string | undefined {
  if (!(min < max)) return 'Min must be less than max.';
  if (!(step > 0 && Number.isFinite(step))) return 'Step must be greater than 0.';
  if (!Number.isFinite((max - min) / step)) return 'Use a smaller range or a larger step.';
  return undefined;
}

export const parameterNameSchema = z.string().min(1).max(32);

const parameterSchema = z
  .strictObject({
    name: parameterNameSchema,
    value: z.number(),
    min: z.number(),
    max: z.number(),
    step: z.number(),
    playback: z.enum(['alternate', 'loop']),
    /** Set until the user adjusts the slider. Only such a slider is removed when it is unused. */
    isAutomatic: z.literal(true).optional(),
  })
  .refine(
    (range) => validateParameterRange(range) === undefined,
    'expected min < max and step > 0',
  );

export const parametersSchema = z.array(parameterSchema).max(MAX_PARAMETER_COUNT).readonly();

/** A slider. */
export type Parameter = Readonly<z.infer<typeof parameterSchema>>;

export function createParameter(name: string, settings: Partial<Parameter> = {}): Parameter {
  return { name, value: 1, min: -5, max: 5, step: 0.1, playback: 'alternate', ...settings };
}

/** `overrides` holds the values of the sliders that are playing. */
export function getParameterValues(
  parameters: readonly Parameter[],
  overrides: ParameterValues = {},
): ParameterValues {
  const values: Record<string, number> = {};
  for (const { name, value } of parameters) values[name] = overrides[name] ?? value;
  return values;
}

/** Turns 0.30000000000000004 into 0.3, but keeps every digit of π/4. */
function removeRoundingError(value: number, step: number): number {
  const tolerance = step * 1e-10;
  if (Math.abs(value) < tolerance) return 0;
  const roundedValue = roundToSignificantDigits(value, 7);
  return Math.abs(roundedValue - value) < tolerance ? roundedValue : value;
}

/** Returns the nearest of min, min + step, min + 2·step, … and max. */
export function snapToStep({ min, max, step }: ParameterRange, value: number): number {
  const steppedValue = min + Math.round((value - min) / step) * step;
  if (max - value <= Math.abs(steppedValue - value)) return max;
  return clampNumber(removeRoundingError(steppedValue, step), min, max);
}

/** A multiple of π, such as the bound or the value of an angle, reads as π/4 and not as 0.7854. */
export function formatSliderNumber(value: number): string {
  const exactText = formatExactNumber(value);
  return exactText.includes('π') ? exactText : formatNumber(value, MAX_DISPLAYED_DIGIT_COUNT);
}

/** Shows as many decimals as `step` has, so that the text keeps its width while the value moves. */
export function formatParameterValue(value: number, step: number): string {
  const decimalCount = String(step).split('.')[1]?.length ?? 0;
  const isShortDecimal =
    decimalCount <= MAX_DISPLAYED_DECIMAL_COUNT && Number(value.toFixed(decimalCount)) === value;
  return isShortDecimal ? formatFixed(value, decimalCount) : formatSliderNumber(value);
}
