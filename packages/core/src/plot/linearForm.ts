import { evaluateExpression, type Scope } from '../expression/compile';
import type { BinaryNode, ExpressionNode } from '../expression/syntaxTree';
import { hasVariable } from '../expression/traverse';

function getBinaryCoefficient(node: BinaryNode, variableName: string, scope: Scope): number {
  const left = getLinearCoefficient(node.left, variableName, scope);
  const right = getLinearCoefficient(node.right, variableName, scope);
  switch (node.operator) {
    case '+':
      return left + right;
    case '-':
      return left - right;
    // An operand that holds a coordinate evaluates to NaN, because `scope` has no coordinates.
    case '*':
      return left === 0
        ? evaluateExpression(node.left, scope) * right
        : left * evaluateExpression(node.right, scope);
    case '/':
      return left / evaluateExpression(node.right, scope);
    case '^':
      return NaN;
  }
}

/** Returns the constant k for which `node` is k·variable + terms without the variable, or NaN. */
export function getLinearCoefficient(
  node: ExpressionNode,
  variableName: string,
  scope: Scope,
): number {
  if (!hasVariable(node, variableName)) return 0;

  switch (node.kind) {
    case 'variable':
      return 1;
    case 'negation':
      return -getLinearCoefficient(node.operand, variableName, scope);
    case 'binary':
      return getBinaryCoefficient(node, variableName, scope);
    default:
      return NaN;
  }
}
