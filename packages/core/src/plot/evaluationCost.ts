import type { ExpressionNode } from '../expression/syntaxTree';
import { visitNodes } from '../expression/traverse';

/** A search does about as much work for each value as evaluating this many nodes. */
const OVERHEAD_NODE_COUNT = 10;

/** Returns the cost of one value of `tree`, in nodes. Work is limited by cost, never by time. */
export function getEvaluationCost(tree: ExpressionNode): number {
  let nodeCount = 0;
  visitNodes(tree, () => nodeCount++);
  return nodeCount + OVERHEAD_NODE_COUNT;
}
