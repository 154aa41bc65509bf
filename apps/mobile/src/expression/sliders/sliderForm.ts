import type { Result } from '@app/core/common/result';
import { parseNumberInput } from '@app/core/expression/numberInput';
import { validateParameterRange } from '@app/core/expression/parameter';

const SLIDER_FIELD_NAMES = ['value', 'min', 'max', 'step'] as const;

export type SliderFieldName = (typeof SLIDER_FIELD_NAMES)[number];
export type SliderFieldTexts = Partial<Record<SliderFieldName, string>>;
type SliderNumbers = Record<SliderFieldName, number>;

/**
 * Applies the fields that the user changed; the others keep their exact values. A typed value
 * outside the range widens it, unless that bound was typed too. A failure has a message per field.
 */
export function parseSliderForm(
  current: SliderNumbers,
  texts: SliderFieldTexts,
): Result<SliderNumbers, SliderFieldTexts> {
  const numbers = { value: current.value, min: current.min, max: current.max, step: current.step };
  const errors: SliderFieldTexts = {};
  for (const fieldName of SLIDER_FIELD_NAMES) {
    const text = texts[fieldName];
    if (text === undefined) continue;
    const parsed = parseNumberInput(text);
    if (parsed.ok) numbers[fieldName] = parsed.value;
    else errors[fieldName] = parsed.error;
  }
  if (Object.keys(errors).length > 0) return { ok: false, error: errors };

  if (texts.value !== undefined) {
    if (texts.min === undefined) numbers.min = Math.min(numbers.min, numbers.value);
    if (texts.max === undefined) numbers.max = Math.max(numbers.max, numbers.value);
  }
  const { value, min, max } = numbers;
  const rangeError = validateParameterRange(numbers);
  if (rangeError !== undefined) {
    return { ok: false, error: { [min < max ? 'step' : 'min']: rangeError } };
  }
  if (texts.value !== undefined && (value < min || value > max)) {
    return { ok: false, error: { value: 'Value must be between min and max.' } };
  }
  return { ok: true, value: numbers };
}
