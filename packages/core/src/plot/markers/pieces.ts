import { pairs } from 'd3-array';
import { ZERO } from '../../expression/arithmetic';
import { compileCondition } from '../../expression/compile';
import {
  applyRestriction,
  createNumber,
  type Comparison,
  type ExpressionNode,
} from '../../expression/syntaxTree';
import { containsNode, mapChildren, visitNodes } from '../../expression/traverse';
import { deduplicatePositions } from '../../math/roots';
import { findBreakpoints } from '../breakpoints';
import type { ScanDomain } from '../expressionRoots';

/** Resolves the steps of a piece that is only a few pixels wide. */
const MIN_PIECE_INTERVAL_COUNT = 40;

export function hasPieces(tree: ExpressionNode): boolean {
  return containsNode(tree, ({ kind }) => kind === 'piecewise');
}

/** Returns where a condition of `tree` may change between true and false. */
function findJoins(tree: ExpressionNode, domain: ScanDomain): readonly number[] {
  const comparisons: Comparison[] = [];
  visitNodes(tree, (node) => {
    if (node.kind !== 'piecewise') return;
    for (const { condition } of node.branches) comparisons.push(...condition);
  });
  return findBreakpoints(applyRestriction(ZERO, comparisons), domain);
}

/** Replaces each piecewise node by the branch that applies at `position`. */
function selectPiece(tree: ExpressionNode, variableName: string, position: number): ExpressionNode {
  function selectBranch(node: ExpressionNode): ExpressionNode {
    if (node.kind !== 'piecewise') return mapChildren(node, selectBranch);

    const branch = node.branches.find(({ condition }) =>
      compileCondition(condition, [variableName])(position),
    );
    return selectBranch(branch?.value ?? node.fallback ?? createNumber(NaN));
  }
  return selectBranch(tree);
}

/**
 * Like `findBreakpoints`, but searches each piece only where it applies: floor(x){0<x<3} has four
 * breakpoints in any view. Returns none when there are more than `maxJoinCount` joins.
 */
export function findPieceBreakpoints(
  tree: ExpressionNode,
  domain: ScanDomain,
  maxJoinCount: number,
): readonly number[] {
  const { variableName, range } = domain;
  const joins = findJoins(tree, domain);
  if (joins.length > maxJoinCount) return [];

  const step = (range.max - range.min) / domain.intervalCount;
  const innerBreakpoints = pairs([range.min, ...joins, range.max]).flatMap(([min, max]) =>
    findBreakpoints(selectPiece(tree, variableName, (min + max) / 2), {
      variableName,
      range: { min, max },
      intervalCount: Math.max(MIN_PIECE_INTERVAL_COUNT, Math.ceil((max - min) / step)),
    }),
  );
  return deduplicatePositions(joins.concat(innerBreakpoints), range);
}
