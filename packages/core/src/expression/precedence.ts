import type { BinaryOperator, Condition, ExpressionNode } from './syntaxTree';

/** An operand is printed in brackets when its precedence is below the one its position requires. */
export const PRECEDENCE = { sum: 1, negation: 2, product: 3, power: 4, atom: 5 } as const;

const OPERATOR_PRECEDENCE: Readonly<Record<BinaryOperator, number>> = {
  '+': PRECEDENCE.sum,
  '-': PRECEDENCE.sum,
  '*': PRECEDENCE.product,
  '/': PRECEDENCE.product,
  '^': PRECEDENCE.power,
};

export function getPrecedence(node: ExpressionNode): number {
  switch (node.kind) {
    case 'binary':
      return OPERATOR_PRECEDENCE[node.operator];
    case 'negation':
      return PRECEDENCE.negation;
    case 'number':
      return node.value < 0 ? PRECEDENCE.negation : PRECEDENCE.atom;
    default:
      return PRECEDENCE.atom;
  }
}

/** Prints each run of comparisons that share an operand as one chain: `0<x`, `x<1` as `0<x<1`. */
export function formatChains(
  condition: Condition,
  formatNode: (node: ExpressionNode) => string,
): string[] {
  const chains: string[] = [];
  let previousOperand: string | undefined;
  for (const { operator, left, right } of condition) {
    const leftOperand = formatNode(left);
    const chainStart = leftOperand === previousOperand ? chains.pop() : leftOperand;
    previousOperand = formatNode(right);
    chains.push(`${chainStart}${operator}${previousOperand}`);
  }
  return chains;
}
