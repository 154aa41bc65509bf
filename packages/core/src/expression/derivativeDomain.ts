import { addNodes, multiplyNodes, subtractNodes, ZERO } from './arithmetic';
import {
  createBinary,
  createCall,
  createNumber,
  createVariable,
  type Condition,
  type ExpressionNode,
} from './syntaxTree';
import { getChildren, substituteVariables } from './traverse';

/** The two sides of a join are compared at this distance from it: more than rounding error. */
const SIDE_OFFSET = createNumber(2e-8);
const MIN_JUMP_SIZE = createNumber(1e-4);
/** Not a NaN literal, which the formatters cannot print. */
const UNDEFINED_VALUE = createBinary('/', ZERO, ZERO);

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

function createJumpSize(
  node: ExpressionNode,
  variableName: string,
  leftOffset: ExpressionNode,
): ExpressionNode {
  const variable = createVariable(variableName);
  const left = substituteVariables(node, { [variableName]: subtractNodes(variable, leftOffset) });
  const right = substituteVariables(node, { [variableName]: addNodes(variable, SIDE_OFFSET) });
  return createCall('abs', subtractNodes(right, left));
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
  const jumpSizes = [body, ...derivatives]
    .map((node) => createJumpSize(node, variableName, SIDE_OFFSET))
    .concat(createJumpSize(body, variableName, ZERO));
  const condition: Condition = [
    { operator: '=', left: joinFactors.reduce(multiplyNodes), right: ZERO },
    { operator: '>', left: jumpSizes.reduce(addNodes), right: MIN_JUMP_SIZE },
  ];
  return {
    kind: 'piecewise',
    branches: [{ condition, value: UNDEFINED_VALUE }],
    fallback: lastDerivative,
  };
}
