import { createMemoizer } from '../common/memoize';
import { addNodes, ONE, subtractNodes } from '../expression/arithmetic';
import {
  createBinary,
  createCall,
  createNumber,
  type BinaryCallNode,
  type BinaryNode,
  type CallNode,
  type ExpressionNode,
} from '../expression/syntaxTree';
import { containsNode, hasVariable, visitNodes } from '../expression/traverse';
import { findExpressionRoots, type ScanDomain } from './expressionRoots';
import { getWholeNumber, isSum } from './polynomialForm';

/** Each guard costs a scan. Subdivision still finds the plain jumps and poles of the others. */
const MAX_GUARD_COUNT = 24;
/** From this exponent, sinⁿx is a row of narrow peaks. */
const MIN_PEAK_EXPONENT = 50;

/** The sampler, the markers and the key points all request the same breakpoints in one frame. */
const memoizeBreakpoints = createMemoizer<ExpressionNode, readonly number[]>();

function createHalfTurns(node: ExpressionNode): ExpressionNode {
  return createBinary('*', createNumber(Math.PI), node);
}

/** Returns the trees that are 0 where `node` is 1 or −1. */
function listUnitGuards(node: ExpressionNode): ExpressionNode[] {
  return [subtractNodes(node, ONE), addNodes(node, ONE)];
}

function listCallGuards({ name, operand }: CallNode): ExpressionNode[] {
  switch (name) {
    case 'tan':
    case 'sec':
      return [createCall('cos', operand)];
    case 'cot':
    case 'csc':
      return [createCall('sin', operand)];
    case 'asin':
    case 'acos':
    case 'asec':
    case 'acsc':
    case 'acosh':
    case 'atanh':
      return listUnitGuards(operand);
    case 'floor':
    case 'ceil':
    case 'factorial':
      return [createCall('sin', createHalfTurns(operand))];
    case 'round':
      return [createCall('cos', createHalfTurns(operand))];
    case 'ln':
    case 'log':
    case 'exp':
    case 'sqrt':
    case 'cbrt':
    case 'abs':
    case 'sign':
    case 'cosh':
    case 'sech':
    case 'csch':
    case 'coth':
      return [operand];
    default:
      return [];
  }
}

function listBinaryCallGuards({ name, left, right }: BinaryCallNode): ExpressionNode[] {
  switch (name) {
    case 'logBase':
      return [left, subtractNodes(left, ONE), right];
    case 'mod':
      return [createCall('sin', createHalfTurns(createBinary('/', left, right))), right];
    case 'min':
    case 'max':
      return [subtractNodes(left, right)];
  }
}

function isEvenPower(node: ExpressionNode): boolean {
  return node.kind === 'binary' && node.operator === '^' && getWholeNumber(node.right) % 2 === 0;
}

/** 1/(c + ku²) peaks where ku² is 0. */
function listPeakGuards(denominator: ExpressionNode): ExpressionNode[] {
  if (denominator.kind !== 'binary' || denominator.operator !== '+') return [];

  const terms = [denominator.left, denominator.right];
  const hasConstantTerm = terms.some(({ kind }) => kind === 'number');
  return hasConstantTerm
    ? terms.filter((term) => !isSum(term) && containsNode(term, isEvenPower))
    : [];
}

function listOperatorGuards({ operator, left, right }: BinaryNode): ExpressionNode[] {
  if (operator === '/') return [right, ...listPeakGuards(right)];
  if (operator !== '^') return [];

  const degree = getWholeNumber(right);
  if (Number.isNaN(degree)) return [left, right];
  return degree >= MIN_PEAK_EXPONENT ? listUnitGuards(left) : [];
}

/**
 * A guard is a tree that is 0 where the operation at `node` is not smooth, such as a denominator.
 * A tree that is 0 at a possibly narrow peak is one too, such as the exponent of a bell curve.
 */
function listGuards(node: ExpressionNode): ExpressionNode[] {
  switch (node.kind) {
    case 'binary':
      return listOperatorGuards(node);
    case 'call':
      return listCallGuards(node);
    case 'binaryCall':
      return listBinaryCallGuards(node);
    case 'piecewise':
      return node.branches.flatMap(({ condition }) =>
        condition.map(({ left, right }) => subtractNodes(left, right)),
      );
    default:
      return [];
  }
}

function findGuardRoots(tree: ExpressionNode, domain: ScanDomain): number[] {
  const guards = new Set<ExpressionNode>();
  visitNodes(tree, (node) => {
    for (const guard of listGuards(node)) {
      if (guards.size < MAX_GUARD_COUNT && hasVariable(guard, domain.variableName)) {
        guards.add(guard);
      }
    }
  });
  return findExpressionRoots(Array.from(guards), domain);
}

/**
 * Returns, in ascending order, where the closed `tree` may have a pole, a hole, a jump, a corner
 * or a domain end. Sampling alone misses those that are narrower than its step.
 * Returns none when they are closer together than the samples, and so cannot be told apart.
 */
export function findBreakpoints(tree: ExpressionNode, domain: ScanDomain): readonly number[] {
  const { variableName, range, intervalCount } = domain;
  const dependencies = [variableName, range.min, range.max, intervalCount];
  const breakpoints = memoizeBreakpoints(tree, dependencies, () => findGuardRoots(tree, domain));
  return breakpoints.length <= intervalCount ? breakpoints : [];
}
