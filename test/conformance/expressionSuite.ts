import { evaluateExpression } from '@app/core/expression/compile';
import { parseExpression } from '@app/core/expression/parse';
import { parseRowSource } from '@app/core/expression/rows/parseRow';
import type { ParameterValues } from '@app/core/expression/scope';
import {
  applyRestriction,
  type ExpressionNode,
  type Statement,
} from '@app/core/expression/syntaxTree';

const RELATIVE_TOLERANCE = 1e-12;

interface ExpressionCase {
  readonly expression: string;
  readonly scope?: ParameterValues;
  /** null means that the value is not finite. */
  readonly expected: number | null | 'error';
}

function getRightSide(statement: Statement): ExpressionNode | undefined {
  if (statement.kind === 'tuple') return undefined;
  return statement.kind === 'expression'
    ? statement.expression
    : statement.comparisons.at(-1)?.right;
}

/** A case spells its variables as a user types them, so `theta` names the variable θ. */
function normalizeScope(scope: ParameterValues): ParameterValues {
  const entries = Object.entries(scope).map(([spelling, value]) => {
    const parsed = parseExpression(spelling);
    return [
      parsed.ok && parsed.value.tree.kind === 'variable' ? parsed.value.tree.name : spelling,
      value,
    ];
  });
  return Object.fromEntries(entries);
}

function isExpectedValue(actual: number, expected: number | null): boolean {
  if (expected === null) return !Number.isFinite(actual);
  return Math.abs(actual - expected) <= RELATIVE_TOLERANCE * Math.max(1, Math.abs(expected));
}

export function checkExpressionCase({
  expression,
  scope = {},
  expected,
}: ExpressionCase): string | undefined {
  const parsed = parseRowSource(expression, []);
  if (!parsed.ok) return expected === 'error' ? undefined : `rejected: ${parsed.error.message}`;
  if (expected === 'error') return 'expected an error, but the input was accepted';

  const statement = parsed.value.tree;
  const rightSide = getRightSide(statement);
  if (rightSide === undefined) return 'expected a number, but the input is a tuple';

  const tree = applyRestriction(rightSide, statement.restriction);
  const actual = evaluateExpression(tree, { values: normalizeScope(scope), angleUnit: 'radians' });
  return isExpectedValue(actual, expected) ? undefined : `expected ${expected}, got ${actual}`;
}
