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

/** Differentiates on the first call, which many searches never make. NaN if the tree is too large. */
export function compileDerivative(
  node: ExpressionNode,
  variableName: string,
  variableNames: readonly string[] = [variableName],
): CompiledFunction {
  let evaluate: CompiledFunction | undefined;
  return (x, y) => {
    if (evaluate === undefined) {
      const tree = differentiateExpression(node, variableName);
      evaluate = compileExpression(isTreeTooLarge(tree) ? createNumber(NaN) : tree, variableNames);
    }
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
