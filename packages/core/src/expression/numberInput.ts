import type { Result } from '../common/result';
import type { AngleUnit } from './angleUnit';
import { evaluateExpression } from './compile';
import { MAX_SOURCE_LENGTH, parseExpression } from './parse';
import { normalizeSource } from './parser/normalizeSource';

/** One number as spreadsheets and calculators write it: `-2,5`, `1e-3`, `6.02E+23`. */
const PLAIN_NUMBER_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const NOT_A_NUMBER_MESSAGE = 'Type a number, such as 2.5 or pi/4.';

/** In a numeric field, unlike in a row, a comma is a decimal separator and `1e-3` is 0.001. */
function toExpressionSource(text: string): string {
  if (text.length > MAX_SOURCE_LENGTH) return text;
  const normalizedText = normalizeSource(text).text.trim();
  return PLAIN_NUMBER_PATTERN.test(normalizedText)
    ? normalizedText.replace(',', '.').toUpperCase()
    : text;
}

/** Reads a numeric field: a number or a constant expression. A returned value is finite. */
export function parseNumberInput(text: string, angleUnit: AngleUnit = 'radians'): Result<number> {
  if (text.trim() === '') return { ok: false, error: NOT_A_NUMBER_MESSAGE };

  const parsed = parseExpression(toExpressionSource(text));
  if (!parsed.ok) {
    const { code, message } = parsed.error;
    return { ok: false, error: code === 'unexpectedCharacter' ? NOT_A_NUMBER_MESSAGE : message };
  }
  if (parsed.value.references.length > 0) return { ok: false, error: NOT_A_NUMBER_MESSAGE };

  const value = evaluateExpression(parsed.value.tree, { values: {}, angleUnit });
  if (!Number.isFinite(value)) return { ok: false, error: 'This value is undefined or too large.' };
  return { ok: true, value: value === 0 ? 0 : value };
}
