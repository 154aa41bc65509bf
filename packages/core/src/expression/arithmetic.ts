/* Tree builders that drop identities such as `0+u` and `1*u`, to keep generated trees small. */
import {
  createBinary,
  createNegation,
  createNumber,
  isNumber,
  type ExpressionNode,
} from './syntaxTree';

export const ZERO = createNumber(0);
export const ONE = createNumber(1);

export function negateNode(node: ExpressionNode): ExpressionNode {
  if (node.kind === 'number') return createNumber(0 - node.value);
  return node.kind === 'negation' ? node.operand : createNegation(node);
}

export function addNodes(a: ExpressionNode, b: ExpressionNode): ExpressionNode {
  if (a.kind === 'number' && b.kind === 'number') return createNumber(a.value + b.value);
  if (isNumber(a, 0)) return b;
  return isNumber(b, 0) ? a : createBinary('+', a, b);
}

export function subtractNodes(a: ExpressionNode, b: ExpressionNode): ExpressionNode {
  if (a.kind === 'number' && b.kind === 'number') return createNumber(a.value - b.value);
  if (isNumber(a, 0)) return negateNode(b);
  return isNumber(b, 0) ? a : createBinary('-', a, b);
}

export function multiplyNodes(a: ExpressionNode, b: ExpressionNode): ExpressionNode {
  if (isNumber(a, 0) || isNumber(b, 0)) return ZERO;
  if (a.kind === 'number' && b.kind === 'number') return createNumber(a.value * b.value);
  if (isNumber(a, 1)) return b;
  return isNumber(b, 1) ? a : createBinary('*', a, b);
}

export function divideNodes(a: ExpressionNode, b: ExpressionNode): ExpressionNode {
  return isNumber(a, 0) || isNumber(b, 1) ? a : createBinary('/', a, b);
}

export function createPower(base: ExpressionNode, exponent: ExpressionNode): ExpressionNode {
  if (isNumber(exponent, 0)) return ONE;
  return isNumber(exponent, 1) ? base : createBinary('^', base, exponent);
}
