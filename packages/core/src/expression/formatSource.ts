import { formatTree, type Notation } from './formatTree';
import { formatChains, getPrecedence, PRECEDENCE } from './precedence';
import type { BinaryNode, Condition, ExpressionNode, PiecewiseNode, Statement } from './syntaxTree';

function formatName(name: string): string {
  return name.replace(/_(\w{2,})$/, '_{$1}');
}

function formatOperand(node: ExpressionNode, minPrecedence: number): string {
  return getPrecedence(node) < minPrecedence ? `(${formatSource(node)})` : formatSource(node);
}

/** Omits `*` only where the factors cannot merge into one name or number, as `a` and `sin` would. */
function formatProduct({ left, right }: BinaryNode): string {
  const leftText = formatOperand(
    left,
    left.kind === 'number' ? PRECEDENCE.negation : PRECEDENCE.product,
  );
  const rightText = formatOperand(right, PRECEDENCE.power);
  const isQuotient = left.kind === 'binary' && left.operator === '/';
  const isCoefficient = left.kind === 'number' && /^[^\dE]/.test(rightText);
  const isImplicit = isCoefficient || (rightText.startsWith('(') && !isQuotient);
  return isImplicit ? leftText + rightText : `${leftText}*${rightText}`;
}

function formatQuotient({ left, right }: BinaryNode): string {
  return `${formatOperand(left, PRECEDENCE.product)}/${formatOperand(right, PRECEDENCE.power)}`;
}

function formatArguments(nodes: readonly ExpressionNode[]): string {
  return `(${nodes.map(formatSource).join(', ')})`;
}

function formatCondition(condition: Condition): string {
  return formatChains(condition, formatSource).join('');
}

function formatRestriction(condition: Condition): string {
  return formatChains(condition, formatSource)
    .map((chain) => `{${chain}}`)
    .join('');
}

function formatPiecewise({ branches, fallback }: PiecewiseNode): string {
  const [firstBranch] = branches;
  if (firstBranch !== undefined && branches.length === 1 && fallback === undefined) {
    return `(${formatSource(firstBranch.value)}${formatRestriction(firstBranch.condition)})`;
  }
  const parts = branches.map(
    ({ condition, value }) => `${formatCondition(condition)}: ${formatSource(value)}`,
  );
  return `{${parts.concat(fallback === undefined ? [] : formatSource(fallback)).join(', ')}}`;
}

const SOURCE_NOTATION: Notation = {
  constants: { pi: 'π', e: 'e', degree: '(1°)' },
  degreeSuffix: '°',
  formatNumber: (value) => String(value).toUpperCase(),
  formatName,
  formatOperand,
  formatArguments,
  formatProduct,
  formatQuotient,
  formatExponent: (node) => formatOperand(node, PRECEDENCE.atom),
  formatCall: ({ name, operand }) => `${name}(${formatSource(operand)})`,
  formatBinaryCall: ({ name, left, right }) =>
    (name === 'logBase' ? 'log' : name) + formatArguments([left, right]),
  formatPiecewise,
  formatCondition,
  formatRestriction,
};

/** Returns text that parses to an equivalent tree. Every number in `node` must be finite. */
export function formatSource(node: ExpressionNode | Statement): string {
  return formatTree(node, SOURCE_NOTATION);
}
