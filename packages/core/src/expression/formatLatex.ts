import { formatTree, type Notation } from './formatTree';
import { formatChains, getPrecedence, PRECEDENCE } from './precedence';
import type {
  BinaryCallNode,
  BinaryNode,
  CallNode,
  Condition,
  ExpressionNode,
  PiecewiseNode,
  Statement,
} from './syntaxTree';

/** MathJax typesets Greek letters as they are, so only a subscript needs markup. */
function formatName(name: string): string {
  return name.replace(/_(\w+)$/, '_{$1}');
}

function formatNumberLatex(value: number): string {
  return String(value).replace(/e\+?(-?\d+)$/, '\\times 10^{$1}');
}

/** The outer braces remove the space that TeX puts around `\left…\right`. */
function wrapInBrackets(latex: string): string {
  return `{\\left(${latex}\\right)}`;
}

function formatArguments(nodes: readonly ExpressionNode[]): string {
  return wrapInBrackets(nodes.map(formatLatex).join(', '));
}

function formatOperand(node: ExpressionNode, minPrecedence: number): string {
  const latex = formatLatex(node);
  const isScientific = node.kind === 'number' && node.value > 0 && latex.includes('^');
  const precedence = isScientific ? PRECEDENCE.product : getPrecedence(node);
  return precedence < minPrecedence ? wrapInBrackets(latex) : latex;
}

function formatProduct({ left, right }: BinaryNode): string {
  const leftLatex =
    left.kind === 'number' ? formatLatex(left) : formatOperand(left, PRECEDENCE.product);
  const rightLatex = formatOperand(right, PRECEDENCE.product);
  const isDotNeeded = /^(?:\d|\\frac)/.test(rightLatex);
  return `${leftLatex}${isDotNeeded ? ' \\cdot ' : ' '}${rightLatex}`;
}

function formatCall({ name, operand }: CallNode): string {
  switch (name) {
    case 'sqrt':
      return `\\sqrt{${formatLatex(operand)}}`;
    case 'cbrt':
      return `\\sqrt[3]{${formatLatex(operand)}}`;
    case 'abs':
      return `\\left|${formatLatex(operand)}\\right|`;
    case 'floor':
    case 'ceil':
      return `\\left\\l${name} ${formatLatex(operand)}\\right\\r${name}`;
    default:
      // "arcsin" shows that `asin` was not read as a·sin.
      return `\\operatorname{${name.replace(/^a/, 'arc')}}\\!${formatArguments([operand])}`;
  }
}

function formatBinaryCall({ name, left, right }: BinaryCallNode): string {
  return name === 'logBase'
    ? `\\log_{${formatLatex(left)}}\\!${formatArguments([right])}`
    : `\\operatorname{${name}}\\!${formatArguments([left, right])}`;
}

function formatCondition(condition: Condition): string {
  return formatChains(condition, formatLatex).join(',\\ ');
}

function formatRestriction(condition: Condition): string {
  return condition.length === 0 ? '' : `\\ \\left\\{${formatCondition(condition)}\\right\\}`;
}

function formatPiecewise({ branches, fallback }: PiecewiseNode): string {
  const lines = branches
    .map(({ condition, value }) => `${formatLatex(value)} & ${formatCondition(condition)}`)
    .concat(fallback === undefined ? [] : `${formatLatex(fallback)} & \\text{otherwise}`);
  return `\\begin{cases}${lines.join(' \\\\ ')}\\end{cases}`;
}

const LATEX_NOTATION: Notation = {
  constants: { pi: '\\pi', e: 'e', degree: '1^{\\circ}' },
  degreeSuffix: '^{\\circ}',
  formatNumber: formatNumberLatex,
  formatName,
  formatOperand,
  formatArguments,
  formatProduct,
  formatQuotient: ({ left, right }) => `\\frac{${formatLatex(left)}}{${formatLatex(right)}}`,
  formatExponent: (node) => `{${formatLatex(node)}}`,
  formatCall,
  formatBinaryCall,
  formatPiecewise,
  formatCondition,
  formatRestriction,
};

/** Prints the tree, not the typed text, so the result shows which reading the parser took. */
export function formatLatex(node: ExpressionNode | Statement): string {
  return formatTree(node, LATEX_NOTATION);
}
