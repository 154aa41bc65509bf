import type { ExpressionNode } from './syntaxTree';
import { getChildren } from './traverse';

/** Bounds the cost of one evaluation. */
const MAX_NODE_COUNT = 5000;

/** Keeps every recursive walk of a tree far from the call stack's limit. */
const MAX_TREE_DEPTH = 500;

export const TREE_TOO_LARGE_MESSAGE = 'This is too complex to work out. Try a shorter expression.';

/** Stops at the limits, so it is fast even when shared subtrees make `root` exponentially large. */
export function isTreeTooLarge(root: ExpressionNode): boolean {
  let level: readonly ExpressionNode[] = [root];
  let nodeCount = 0;
  for (let depth = 0; level.length > 0; depth += 1) {
    nodeCount += level.length;
    if (nodeCount > MAX_NODE_COUNT || depth > MAX_TREE_DEPTH) return true;
    level = level.flatMap(getChildren);
  }
  return false;
}
