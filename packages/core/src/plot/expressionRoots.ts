import { compileExpression, type CompiledFunction } from '../expression/compile';
import { differentiateExpression } from '../expression/derivative';
import { createNumber, type ExpressionNode } from '../expression/syntaxTree';
import { isTreeTooLarge } from '../expression/treeSize';
import type { Interval } from '../math/interval';
import { deduplicatePositions, findRoots } from '../math/roots';
import { listFactors } from './factors';
import { getLinearCoefficient } from './linearForm';

/** Where, and how finely, a tree in one variable is examined. */
export interface ScanDomain {
  readonly variableName: string;
  readonly range: Interval;
  readonly intervalCount: number;
}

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

function findFactorRoots(factor: ExpressionNode, domain: ScanDomain): number[] {
  const { variableName, range, intervalCount } = domain;
  const evaluate = compileExpression(factor, [variableName]);
  const slope = getLinearCoefficient(factor, variableName);
  if (Number.isNaN(slope)) {
    const evaluateDerivative = compileDerivative(factor, variableName);
    return findRoots({ evaluate, evaluateDerivative, range, intervalCount });
  }
  const root = 0 - evaluate(0) / slope;
  return root >= range.min && root <= range.max ? [root] : [];
}

/** Returns the ascending roots of the factors of `nodes`, where a node itself may be undefined. */
export function findExpressionRoots(
  nodes: readonly ExpressionNode[],
  domain: ScanDomain,
): number[] {
  const roots = nodes.flatMap(listFactors).flatMap((factor) => findFactorRoots(factor, domain));
  return deduplicatePositions(roots, domain.range);
}
