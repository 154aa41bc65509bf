import type { ExpressionNode } from '../expression/syntaxTree';
import { containsNode } from '../expression/traverse';
import { formatComputedNumber, formatNumber, UNDEFINED_TEXT } from '../math/formatNumber';
import type { EvaluatedRow } from './evaluateGraph';

const VALUE_DIGIT_COUNT = 10;
const COORDINATE_DIGIT_COUNT = 5;

function isLiteral(node: ExpressionNode): boolean {
  return node.kind === 'number' || (node.kind === 'negation' && isLiteral(node.operand));
}

/** A tiny sum or sine is rounding error, as in sin(π). A tiny product, such as 6.6*10^-34, is not. */
function canCancelToZero(node: ExpressionNode): boolean {
  if (node.kind === 'call') return node.name !== 'sqrt' && node.name !== 'exp';
  return node.kind === 'binary' && (node.operator === '+' || node.operator === '-');
}

function formatValue(value: number, node: ExpressionNode, digitCount: number): string {
  return containsNode(node, canCancelToZero)
    ? formatComputedNumber(value, digitCount)
    : formatNumber(value, digitCount);
}

/** Returns the text below a constant, or below a point whose coordinates are formulas. */
export function formatRowValue({ form, result }: EvaluatedRow): string | undefined {
  if (result.kind === 'value' && !Number.isFinite(result.value)) return UNDEFINED_TEXT;
  if (result.kind === 'value' && form.kind === 'value') {
    return `= ${formatValue(result.value, form.expression, VALUE_DIGIT_COUNT)}`;
  }
  if (result.kind !== 'point' || form.kind !== 'point') return undefined;
  if (isLiteral(form.x) && isLiteral(form.y)) return undefined;

  const x = formatValue(result.point.x, form.x, COORDINATE_DIGIT_COUNT);
  const y = formatValue(result.point.y, form.y, COORDINATE_DIGIT_COUNT);
  return `= (${x}, ${y})`;
}
