import { addNodes, multiplyNodes, negateNode, ONE, subtractNodes, ZERO } from './arithmetic';
import {
  createBinary,
  createCall,
  createNumber,
  createVariable,
  type ComparisonOperator,
  type Condition,
  type ExpressionNode,
  type PiecewiseBranch,
} from './syntaxTree';
import { getChildren, mapChildren, substituteVariables } from './traverse';

/** The two sides of a join are compared at this distance from it: more than rounding error. */
const SIDE_OFFSET = 2e-8;
const MIN_JUMP_CHANGE_RATIO = createNumber(0.9);
const MAX_ROUNDING_ERROR = createNumber(1e-9);
/** Not a NaN literal, which the formatters cannot print. */
const UNDEFINED_VALUE = createBinary('/', ZERO, ZERO);

/**
 * Writes |u| and sign(u) as pieces, so that `excludeCorners` decides whether there is a slope at
 * u = 0. The chain rule never finds one, although x|x| has one.
 */
export function convertToPieces(root: ExpressionNode): ExpressionNode {
  const node = mapChildren(root, convertToPieces);
  if (node.kind !== 'call' || (node.name !== 'abs' && node.name !== 'sign')) return node;

  const { name, operand } = node;
  const createBranch = (operator: ComparisonOperator, value: ExpressionNode): PiecewiseBranch => ({
    condition: [{ operator, left: operand, right: ZERO }],
    value,
  });
  if (name === 'abs') {
    return {
      kind: 'piecewise',
      branches: [createBranch('<', negateNode(operand))],
      fallback: operand,
    };
  }
  return {
    kind: 'piecewise',
    branches: [createBranch('<', negateNode(ONE)), createBranch('>', ONE), createBranch('=', ZERO)],
  };
}

/** Each returned tree is 0 where `node` itself can switch from one piece to another. */
function listJoinFactors(node: ExpressionNode): ExpressionNode[] {
  if (node.kind === 'binaryCall' && (node.name === 'min' || node.name === 'max')) {
    return [subtractNodes(node.left, node.right)];
  }
  if (node.kind !== 'piecewise') return [];
  return node.branches
    .flatMap(({ condition }) => condition)
    .map(({ left, right }) => subtractNodes(left, right));
}

function collectJoinFactors(root: ExpressionNode): ExpressionNode[] {
  let factors: ExpressionNode[] = [];
  for (let level = [root]; level.length > 0; level = level.flatMap(getChildren)) {
    factors = factors.concat(level.flatMap(listJoinFactors));
  }
  return factors;
}

/** Returns the absolute change in `node` between two offsets from the variable's value. */
function createChange(
  node: ExpressionNode,
  variableName: string,
  startOffset: number,
  endOffset: number,
): ExpressionNode {
  const shiftNode = (offset: number): ExpressionNode =>
    substituteVariables(node, {
      [variableName]: addNodes(createVariable(variableName), createNumber(offset)),
    });
  return createCall('abs', subtractNodes(shiftNode(endOffset), shiftNode(startOffset)));
}

/**
 * Positive when `node` jumps between `startOffset` and `SIDE_OFFSET`. Unlike a continuous change,
 * a jump does not grow when the offsets double.
 */
function createJumpMeasure(
  node: ExpressionNode,
  variableName: string,
  startOffset: number,
): ExpressionNode {
  const nearChange = createChange(node, variableName, startOffset, SIDE_OFFSET);
  const farChange = createChange(node, variableName, 2 * startOffset, 2 * SIDE_OFFSET);
  return subtractNodes(nearChange, multiplyNodes(MIN_JUMP_CHANGE_RATIO, farChange));
}

/**
 * Differentiating piece by piece gives a slope at a corner, where there is none. Returns the last
 * of `derivatives`, made undefined at each join where `body` or one of `derivatives` jumps.
 */
export function excludeCorners(
  body: ExpressionNode,
  derivatives: readonly ExpressionNode[],
  variableName: string,
): ExpressionNode {
  const lastDerivative = derivatives[derivatives.length - 1];
  if (lastDerivative === undefined) return body;
  const joinFactors = collectJoinFactors(body);
  if (joinFactors.length === 0) return lastDerivative;

  // Only a comparison with the value at the join reveals the isolated point of {x=1: 3, x}.
  const jumpMeasure = [body, ...derivatives]
    .map((node) => createJumpMeasure(node, variableName, -SIDE_OFFSET))
    .concat(createJumpMeasure(body, variableName, 0))
    .reduce((left, right) => ({ kind: 'binaryCall', name: 'max', left, right }));
  const condition: Condition = [
    { operator: '=', left: joinFactors.reduce(multiplyNodes), right: ZERO },
    { operator: '>', left: jumpMeasure, right: MAX_ROUNDING_ERROR },
  ];
  return {
    kind: 'piecewise',
    branches: [{ condition, value: UNDEFINED_VALUE }],
    fallback: lastDerivative,
  };
}
