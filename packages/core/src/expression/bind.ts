import { RADIANS_PER_UNIT, type AngleUnit } from './angleUnit';
import {
  BINARY_FUNCTIONS,
  isInverseTrigonometric,
  isTrigonometric,
  UNARY_FUNCTIONS,
} from './builtInFunctions';
import { getRealPower } from './power';
import type { Scope } from './scope';
import {
  createBinary,
  createCall,
  createNegation,
  createNumber,
  type BinaryFunctionName,
  type BinaryOperator,
  type ConstantName,
  type ExpressionNode,
  type UnaryFunctionName,
} from './syntaxTree';
import { mapChildren } from './traverse';

/** tan(π/2) is about 1.6e16 in floating point, because π is rounded. */
const MIN_POLE_MAGNITUDE = 1e14;

const OPERATIONS: Readonly<Record<BinaryOperator, (a: number, b: number) => number>> = {
  '+': (a, b) => a + b,
  '-': (a, b) => a - b,
  '*': (a, b) => a * b,
  '/': (a, b) => (b === 0 ? NaN : a / b),
  '^': getRealPower,
};

function getConstantValue(name: ConstantName, angleUnit: AngleUnit): number {
  switch (name) {
    case 'pi':
      return Math.PI;
    case 'e':
      return Math.E;
    case 'degree':
      return RADIANS_PER_UNIT.degrees / RADIANS_PER_UNIT[angleUnit];
  }
}

function foldNegation(operand: ExpressionNode): ExpressionNode {
  return operand.kind === 'number' ? createNumber(-operand.value) : createNegation(operand);
}

function foldBinary(
  operator: BinaryOperator,
  left: ExpressionNode,
  right: ExpressionNode,
): ExpressionNode {
  return left.kind === 'number' && right.kind === 'number'
    ? createNumber(OPERATIONS[operator](left.value, right.value))
    : createBinary(operator, left, right);
}

function foldBinaryCall(
  name: BinaryFunctionName,
  left: ExpressionNode,
  right: ExpressionNode,
): ExpressionNode {
  return left.kind === 'number' && right.kind === 'number'
    ? createNumber(BINARY_FUNCTIONS[name](left.value, right.value))
    : { kind: 'binaryCall', name, left, right };
}

function foldCall(name: UnaryFunctionName, operand: ExpressionNode): ExpressionNode {
  if (operand.kind !== 'number') return createCall(name, operand);

  const value = UNARY_FUNCTIONS[name](operand.value);
  const isRoundedPole =
    Math.abs(value) > MIN_POLE_MAGNITUDE && Math.abs(operand.value) > 1 && isTrigonometric(name);
  return createNumber(isRoundedPole ? NaN : value);
}

function foldCallInDegrees(name: UnaryFunctionName, operand: ExpressionNode): ExpressionNode {
  const radiansPerDegree = createNumber(RADIANS_PER_UNIT.degrees);
  if (isTrigonometric(name)) return foldCall(name, foldBinary('*', radiansPerDegree, operand));
  const call = foldCall(name, operand);
  return isInverseTrigonometric(name) ? foldBinary('/', call, radiansPerDegree) : call;
}

/**
 * Returns a closed tree: one in radians that depends only on `variableNames`. Other names take
 * their value from `scope`, or NaN, and constant subtrees are folded. Inline functions first.
 */
export function bindExpression(
  root: ExpressionNode,
  variableNames: readonly string[],
  { values, angleUnit }: Scope,
): ExpressionNode {
  function bindNode(node: ExpressionNode): ExpressionNode {
    switch (node.kind) {
      case 'number':
        return node;
      case 'constant':
        return createNumber(getConstantValue(node.name, angleUnit));
      case 'variable':
        return variableNames.includes(node.name) ? node : createNumber(values[node.name] ?? NaN);
      case 'negation':
        return foldNegation(bindNode(node.operand));
      case 'binary':
        return foldBinary(node.operator, bindNode(node.left), bindNode(node.right));
      case 'call':
        return angleUnit === 'degrees'
          ? foldCallInDegrees(node.name, bindNode(node.operand))
          : foldCall(node.name, bindNode(node.operand));
      case 'binaryCall':
        return foldBinaryCall(node.name, bindNode(node.left), bindNode(node.right));
      case 'userCall':
        return createNumber(NaN);
      case 'piecewise':
        return mapChildren(node, bindNode);
    }
  }
  return bindNode(root);
}
