import type { ExpressionNode } from './syntaxTree';
import { getChildren } from './traverse';

/** Bounds the cost of one evaluation. */
const MAX_NODE_COUNT = 5000;

/** Keeps every recursive walk of a tree far from the call stack's limit. */
const MAX_TREE_DEPTH = 500;

/** Walks of a piecewise node recurse through array methods, which have a lower limit on Hermes. */
const MAX_PIECEWISE_DEPTH = 50;

export const TREE_TOO_LARGE_MESSAGE = 'This is too complex to work out. Try a shorter expression.';

/** Stops at the limits, so it is fast even when shared subtrees make `root` exponentially large. */
export function isTreeTooLarge(root: ExpressionNode): boolean {
  let level: readonly ExpressionNode[] = [root];
  let nodeCount = 0;
  let piecewiseDepth = 0;
  for (let depth = 0; level.length > 0; depth += 1) {
    nodeCount += level.length;
    if (level.some(({ kind }) => kind === 'piecewise')) piecewiseDepth += 1;
    const isTooDeep = depth > MAX_TREE_DEPTH || piecewiseDepth > MAX_PIECEWISE_DEPTH;
    if (isTooDeep || nodeCount > MAX_NODE_COUNT) return true;
    level = level.flatMap(getChildren);
  }
  return false;
}
