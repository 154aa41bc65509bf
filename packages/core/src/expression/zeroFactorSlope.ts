import { divideNodes, multiplyNodes, ZERO } from './arithmetic';
import { evaluateExpression } from './compile';
import { isNumber, type BinaryNode, type Condition, type ExpressionNode } from './syntaxTree';
import { containsNode, substituteVariables, visitNodes } from './traverse';

interface Slopes {
  /** By the product or the quotient rule. */
  readonly slope: ExpressionNode;
  readonly leftSlope: ExpressionNode;
  readonly rightSlope: ExpressionNode;
}

/** Whether `node` is continuous where it is 0, but may have no slope there: |u|, a root or uᵖ. */
function isNonSmoothAtZero(node: ExpressionNode): boolean {
  if (node.kind === 'call') return ['abs', 'sqrt', 'cbrt'].includes(node.name);
  return node.kind === 'binary' && node.operator === '^' && evaluateExpression(node.right) % 1 > 0;
}

function isStepFunction(node: ExpressionNode): boolean {
  return node.kind === 'call' && ['floor', 'ceil', 'round', 'sign'].includes(node.name);
}

function canJump(node: ExpressionNode): boolean {
  if (isStepFunction(node)) return true;
  return node.kind === 'piecewise' || (node.kind === 'binaryCall' && node.name === 'mod');
}

function listNonSmoothNodes(root: ExpressionNode): ExpressionNode[] {
  const nodes: ExpressionNode[] = [];
  visitNodes(root, (node) => {
    if (isNonSmoothAtZero(node)) nodes.push(node);
  });
  return nodes;
}

/** False for x and √(4 − x²), which keeps the most common derivatives free of a second case. */
function canShareZero(factor: ExpressionNode, other: ExpressionNode): boolean {
  if (factor.kind !== 'variable') return true;

  const value = evaluateExpression(substituteVariables(other, { [factor.name]: ZERO }));
  return value === 0 || Number.isNaN(value);
}

/** Where u = u′ = 0 and v is a step function, (uv)′ = 0, as for x² sign(x) at 0. */
function defineSlopeAtStep(
  factor: ExpressionNode,
  factorSlope: ExpressionNode,
  slope: ExpressionNode,
): ExpressionNode {
  const condition: Condition = [
    { operator: '=', left: factor, right: ZERO },
    { operator: '=', left: ZERO, right: factorSlope },
  ];
  return { kind: 'piecewise', branches: [{ condition, value: ZERO }], fallback: slope };
}

/**
 * Where u = 0 and v is continuous, (uv)′ = u′v and (u/v)′ = u′/v, even if v has no slope. The
 * general rules leave x|x|, x∛x and x/(1 + |x|) without a slope at 0, so this adds that case.
 */
export function defineSlopeAtZeroFactor(
  { operator, left, right }: BinaryNode,
  { slope, leftSlope, rightSlope }: Slopes,
): ExpressionNode {
  if (isNumber(leftSlope, 0) || isNumber(rightSlope, 0)) return slope;
  if (operator === '*' && isStepFunction(right)) return defineSlopeAtStep(left, leftSlope, slope);
  if (operator === '*' && isStepFunction(left)) return defineSlopeAtStep(right, rightSlope, slope);

  const isSwapped = operator === '*' && containsNode(left, isNonSmoothAtZero);
  const [factor, factorSlope, cofactor] = isSwapped
    ? [right, rightSlope, left]
    : [left, leftSlope, right];
  const nonSmoothNodes = listNonSmoothNodes(cofactor);
  if (nonSmoothNodes.length === 0 || containsNode(cofactor, canJump)) return slope;

  const nonSmoothProduct = nonSmoothNodes.reduce(multiplyNodes);
  if (!canShareZero(factor, nonSmoothProduct)) return slope;

  const condition: Condition = [
    { operator: '=', left: factor, right: ZERO },
    { operator: '=', left: ZERO, right: nonSmoothProduct },
  ];
  const value =
    operator === '*' ? multiplyNodes(factorSlope, cofactor) : divideNodes(factorSlope, cofactor);
  return { kind: 'piecewise', branches: [{ condition, value }], fallback: slope };
}
