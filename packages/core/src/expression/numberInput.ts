import type { Result } from '../common/result';
import type { AngleUnit } from './angleUnit';
import { evaluateExpression } from './compile';
import { createFailure, getFullSpan } from './expressionError';
import { toNumberLiteral } from './numberLiteral';
import { MAX_SOURCE_LENGTH, parseExpression, type ParseResult } from './parse';
import { normalizeSource } from './parser/normalizeSource';
import type { SymbolTable } from './symbolTable';
import type { ExpressionNode } from './syntaxTree';

const NOT_A_NUMBER_MESSAGE = 'Type a number, such as 2.5 or pi/4.';

/**
 * In a field, unlike in a row, `2,5` is 2.5 and `1e-3` is 0.001. `1,000` is rejected, because its
 * comma is a decimal separator in some regions and a thousands separator in others.
 */
export function parseFieldExpression(
  text: string,
  symbols?: SymbolTable,
): ParseResult<ExpressionNode> {
  const normalizedText = text.length > MAX_SOURCE_LENGTH ? '' : normalizeSource(text).text.trim();
  const pointLiteral = toNumberLiteral(normalizedText, '.');
  const commaLiteral = toNumberLiteral(normalizedText, ',');
  if (normalizedText.includes(',') && pointLiteral !== undefined && commaLiteral !== undefined) {
    const message = `The comma could mark thousands or decimals. Type ${pointLiteral} or ${commaLiteral}.`;
    return createFailure('invalidNumber', getFullSpan(text), message);
  }
  return parseExpression(pointLiteral ?? commaLiteral ?? text, symbols);
}

/** Reads a numeric field: a number or a constant expression. A returned value is finite. */
export function parseNumberInput(text: string, angleUnit: AngleUnit = 'radians'): Result<number> {
  if (text.trim() === '') return { ok: false, error: NOT_A_NUMBER_MESSAGE };

  const parsed = parseFieldExpression(text);
  if (!parsed.ok) {
    const { code, message } = parsed.error;
    const isText = code === 'unexpectedCharacter' || code === 'unknownName';
    return { ok: false, error: isText ? NOT_A_NUMBER_MESSAGE : message };
  }
  if (parsed.value.references.length > 0) return { ok: false, error: NOT_A_NUMBER_MESSAGE };

  const value = evaluateExpression(parsed.value.tree, { values: {}, angleUnit });
  if (!Number.isFinite(value)) return { ok: false, error: 'This value is undefined or too large.' };
  return { ok: true, value: value === 0 ? 0 : value };
}
