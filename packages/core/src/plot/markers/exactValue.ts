import { subtractNodes, ZERO } from '../../expression/arithmetic';
import { compileExpression, evaluateExpression } from '../../expression/compile';
import {
  createBinary,
  createCall,
  createNumber,
  type ExpressionNode,
} from '../../expression/syntaxTree';
import { mapChildren } from '../../expression/traverse';
import { isNearZero } from '../../math/roots';
import { isSum } from '../polynomialForm';

/** Values that are farther than this from a multiple of ½ are not examined. */
const MAX_ROUNDING_ERROR = 1e-8;
/** The relative error of a breakpoint's position. */
const POSITION_RESOLUTION = 1e-10;
/** The rounding error of a sum, relative to the magnitudes of its terms. */
const CANCELLATION_TOLERANCE = 8 * Number.EPSILON;

/** Rewrites `node` so that each of its discontinuities is where an operand is a multiple of ½. */
function normalizeOperation(node: ExpressionNode): ExpressionNode {
  if (node.kind === 'binaryCall' && node.name === 'mod') {
    const quotient = createCall('floor', createBinary('/', node.left, node.right));
    return subtractNodes(node.left, createBinary('*', node.right, quotient));
  }
  if (node.kind === 'call' && node.name === 'tan') {
    return createBinary('/', createCall('sin', node.operand), createCall('cos', node.operand));
  }
  if (node.kind !== 'piecewise') return node;

  const branches = node.branches.map(({ condition, value }) => ({
    condition: condition.map(({ operator, left, right }) => ({
      operator,
      left: subtractNodes(left, right),
      right: ZERO,
    })),
    value,
  }));
  return { ...node, branches };
}

/**
 * Evaluates the closed `tree` at a breakpoint as exact arithmetic would, or returns NaN.
 * Plain evaluation finds sin(2x)/sin(x) defined at π, because sin(π) rounds to 1.2e-16.
 */
export function evaluateExactly(tree: ExpressionNode, variableName: string, x: number): number {
  function addTermMagnitudes(node: ExpressionNode): number {
    return isSum(node)
      ? addTermMagnitudes(node.left) + addTermMagnitudes(node.right)
      : Math.abs(evaluateNode(node));
  }

  /** The last term is compared first, so that a long sum is not walked at each of its nodes. */
  function hasCancelled(node: ExpressionNode, value: number): boolean {
    return (
      isSum(node) &&
      Math.abs(value) <= MAX_ROUNDING_ERROR * Math.abs(evaluateNode(node.right)) &&
      Math.abs(value) <= CANCELLATION_TOLERANCE * addTermMagnitudes(node)
    );
  }

  function snapValue(node: ExpressionNode, value: number): number {
    if (hasCancelled(node, value)) return 0;

    const nearestHalf = Math.round(2 * value) / 2;
    if (value === nearestHalf || Math.abs(value - nearestHalf) > MAX_ROUNDING_ERROR) return value;

    // A product, a quotient or a power is 0 only if an operand is, and those are already exact.
    if (nearestHalf === 0 && node.kind === 'binary' && !isSum(node)) return value;

    const evaluate = compileExpression(node, [variableName]);
    const getError = (position: number): number => evaluate(position) - nearestHalf;
    return isNearZero(getError, x, POSITION_RESOLUTION * Math.abs(x)) ? nearestHalf : value;
  }

  // Rewriting shares operands, so without the cache nested calls would take exponential time.
  const values = new Map<ExpressionNode, number>();
  function evaluateNode(node: ExpressionNode): number {
    if (node.kind === 'number') return node.value;
    if (node.kind === 'variable') return x;

    let value = values.get(node);
    if (value === undefined) {
      const operation = normalizeOperation(node);
      value = evaluateExpression(
        mapChildren(operation, (child) => createNumber(evaluateNode(child))),
      );
      value = Number.isFinite(value) ? snapValue(node, value) : NaN;
      values.set(node, value);
    }
    return value;
  }
  return evaluateNode(tree);
}
