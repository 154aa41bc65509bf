import { bindExpression } from './bind';
import { BINARY_FUNCTIONS, UNARY_FUNCTIONS } from './builtInFunctions';
import {
  combineConstantWithX,
  combineOperands,
  combineWithLeftConstant,
  combineWithRightConstant,
  combineXWithConstant,
  compareOperands,
  type CompiledCondition,
  type CompiledFunction,
} from './closures';
import { EMPTY_SCOPE, type Scope } from './scope';
import type { BinaryNode, Condition, ExpressionNode, PiecewiseNode } from './syntaxTree';
import { mapCondition } from './traverse';

export type { CompiledCondition, CompiledFunction };

type VariableNames = readonly string[];

const UNDEFINED_FUNCTION: CompiledFunction = () => NaN;
const VARIABLE_GETTERS: readonly CompiledFunction[] = [
  (x) => x,
  (_x, y) => y ?? NaN,
  (_x, _y, z) => z ?? NaN,
];

function isFirstVariable(node: ExpressionNode, variableNames: VariableNames): boolean {
  return node.kind === 'variable' && node.name === variableNames[0];
}

function compileBinary(
  { operator, left, right }: BinaryNode,
  variableNames: VariableNames,
): CompiledFunction {
  if (left.kind === 'number') {
    return isFirstVariable(right, variableNames)
      ? combineConstantWithX(operator, left.value)
      : combineWithLeftConstant(operator, left.value, compileNode(right, variableNames));
  }
  if (right.kind === 'number') {
    return isFirstVariable(left, variableNames)
      ? combineXWithConstant(operator, right.value)
      : combineWithRightConstant(operator, compileNode(left, variableNames), right.value);
  }
  return combineOperands(
    operator,
    compileNode(left, variableNames),
    compileNode(right, variableNames),
  );
}

function compileComparisons(condition: Condition, variableNames: VariableNames): CompiledCondition {
  if (condition.length === 0) return () => true;
  return condition
    .map(({ operator, left, right }) =>
      compareOperands(
        operator,
        compileNode(left, variableNames),
        compileNode(right, variableNames),
      ),
    )
    .reduce((a, b) => (x, y, z) => a(x, y, z) && b(x, y, z));
}

function compilePiecewise(
  { branches, fallback }: PiecewiseNode,
  variableNames: VariableNames,
): CompiledFunction {
  return branches.reduceRight<CompiledFunction>(
    (getOtherValue, { condition, value }) => {
      const isSatisfied = compileComparisons(condition, variableNames);
      const getValue = compileNode(value, variableNames);
      return (x, y, z) => (isSatisfied(x, y, z) ? getValue(x, y, z) : getOtherValue(x, y, z));
    },
    fallback === undefined ? UNDEFINED_FUNCTION : compileNode(fallback, variableNames),
  );
}

/** `node` is a result of `bindExpression`, so it has no named constant and no `userCall`. */
function compileNode(node: ExpressionNode, variableNames: VariableNames): CompiledFunction {
  switch (node.kind) {
    case 'number': {
      const { value } = node;
      return () => value;
    }
    case 'variable':
      return VARIABLE_GETTERS[variableNames.indexOf(node.name)] ?? UNDEFINED_FUNCTION;
    case 'negation':
      return isFirstVariable(node.operand, variableNames)
        ? combineConstantWithX('*', -1)
        : combineWithLeftConstant('*', -1, compileNode(node.operand, variableNames));
    case 'binary':
      return compileBinary(node, variableNames);
    case 'call': {
      const applyFunction = UNARY_FUNCTIONS[node.name];
      if (isFirstVariable(node.operand, variableNames)) return applyFunction;
      const getOperand = compileNode(node.operand, variableNames);
      return (x, y, z) => applyFunction(getOperand(x, y, z));
    }
    case 'binaryCall': {
      const applyFunction = BINARY_FUNCTIONS[node.name];
      const getLeft = compileNode(node.left, variableNames);
      const getRight = compileNode(node.right, variableNames);
      return (x, y, z) => applyFunction(getLeft(x, y, z), getRight(x, y, z));
    }
    case 'piecewise':
      return compilePiecewise(node, variableNames);
    case 'constant':
    case 'userCall':
      return UNDEFINED_FUNCTION;
  }
}

/**
 * Returns a function of up to three `variableNames`, in that order. The values in `scope` are
 * folded in as constants, so compile again when a parameter changes.
 */
export function compileExpression(
  node: ExpressionNode,
  variableNames: VariableNames,
  scope: Scope = EMPTY_SCOPE,
): CompiledFunction {
  return compileNode(bindExpression(node, variableNames, scope), variableNames);
}

export function compileCondition(
  condition: Condition,
  variableNames: VariableNames,
  scope: Scope = EMPTY_SCOPE,
): CompiledCondition {
  const closedCondition = mapCondition(condition, (node) =>
    bindExpression(node, variableNames, scope),
  );
  return compileComparisons(closedCondition, variableNames);
}

/** Returns NaN or ±Infinity when the value is undefined. */
export function evaluateExpression(node: ExpressionNode, scope: Scope = EMPTY_SCOPE): number {
  const closedNode = bindExpression(node, [], scope);
  return closedNode.kind === 'number' ? closedNode.value : compileNode(closedNode, [])(NaN);
}
