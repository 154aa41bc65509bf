import { compileExpression, type CompiledFunction } from '../expression/compile';
import { differentiateExpression } from '../expression/derivative';
import { createNumber, type ExpressionNode } from '../expression/syntaxTree';
import { isTreeTooLarge } from '../expression/treeSize';
import type { Interval, RealFunction } from '../math/interval';
import { deduplicatePositions, findRoots } from '../math/roots';
import { listFactors } from './factors';
import { getLinearCoefficient } from './linearForm';
import { evaluateExactly } from './markers/exactValue';

/** Where, and how finely, a tree in one variable is examined. */
export interface ScanDomain {
  readonly variableName: string;
  readonly range: Interval;
  readonly intervalCount: number;
}

/** Doubling the distance from a double root multiplies the value by 4, and from a triple by 8. */
const MIN_CUBIC_GROWTH_RATIO = 6;
const MAX_REFINEMENT_ORDER = 3;
const NEARBY_INTERVAL_COUNT = 4;

/** Returns a tree that is undefined everywhere when the derivative is too large to evaluate. */
export function createDerivative(node: ExpressionNode, variableName: string): ExpressionNode {
  const derivative = differentiateExpression(node, variableName);
  return isTreeTooLarge(derivative) ? createNumber(NaN) : derivative;
}

/** Differentiates on the first call, which many searches never make. */
export function compileDerivative(
  node: ExpressionNode,
  variableName: string,
  variableNames: readonly string[] = [variableName],
): CompiledFunction {
  let evaluate: CompiledFunction | undefined;
  return (x, y) => {
    evaluate ??= compileExpression(createDerivative(node, variableName), variableNames);
    return evaluate(x, y);
  };
}

/** Whether the function grows at least like a cube on the right of `root`. */
function isFlatRoot(evaluate: RealFunction, root: number, offset: number): boolean {
  return evaluate(root + 2 * offset) / evaluate(root + offset) > MIN_CUBIC_GROWTH_RATIO;
}

/** `order` is the number of times that the original factor was differentiated to give `factor`. */
function findFactorRoots(factor: ExpressionNode, domain: ScanDomain, order = 0): number[] {
  const { variableName, range, intervalCount } = domain;
  const evaluate = compileExpression(factor, [variableName]);
  const slope = getLinearCoefficient(factor, variableName);
  if (!Number.isNaN(slope)) {
    const root = 0 - evaluate(0) / slope;
    return root >= range.min && root <= range.max ? [root] : [];
  }

  const evaluateDerivative = compileDerivative(factor, variableName);
  const radius = (range.max - range.min) / intervalCount / 4;
  return findRoots({ evaluate, evaluateDerivative, range, intervalCount }).map((root) => {
    if (order >= MAX_REFINEMENT_ORDER || !isFlatRoot(evaluate, root, radius)) return root;

    // Values locate a triple root to 5 digits. It is also a root of the derivative, and less flat.
    const nearbyRange = { min: root - radius, max: root + radius };
    const neighborhood = { variableName, range: nearbyRange, intervalCount: NEARBY_INTERVAL_COUNT };
    const derivative = createDerivative(factor, variableName);
    const [refinedRoot = NaN] = findFactorRoots(derivative, neighborhood, order + 1);
    return evaluateExactly(factor, variableName, refinedRoot) === 0 ? refinedRoot : root;
  });
}

/** Returns the ascending roots of the factors of `nodes`, where a node itself may be undefined. */
export function findExpressionRoots(
  nodes: readonly ExpressionNode[],
  domain: ScanDomain,
): number[] {
  const roots = nodes.flatMap(listFactors).flatMap((factor) => findFactorRoots(factor, domain));
  return deduplicatePositions(roots, domain.range);
}
