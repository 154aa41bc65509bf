export type BinaryOperator = '+' | '-' | '*' | '/' | '^';
export type ComparisonOperator = '=' | '≠' | '<' | '≤' | '>' | '≥';

/** `degree` is the factor that the suffix in `30°` stands for. */
export type ConstantName = 'pi' | 'e' | 'degree';

/** `log` is base 10. */
export type UnaryFunctionName =
  | `${'' | 'a'}${'sin' | 'cos' | 'tan'}${'' | 'h'}`
  | `${'sec' | 'csc' | 'cot'}${'' | 'h'}`
  | `a${'sec' | 'csc' | 'cot'}`
  | 'ln'
  | 'log'
  | 'exp'
  | 'sqrt'
  | 'cbrt'
  | 'abs'
  | 'floor'
  | 'ceil'
  | 'round'
  | 'sign'
  | 'factorial';

/** `logBase` takes the base as its `left` operand. */
export type BinaryFunctionName = 'logBase' | 'mod' | 'min' | 'max';

interface NumberNode {
  readonly kind: 'number';
  readonly value: number;
}

interface ConstantNode {
  readonly kind: 'constant';
  readonly name: ConstantName;
}

/** A coordinate, a parameter or a caller's symbol: `x`, `θ`, `v_0`, `∠ABC`. */
interface VariableNode {
  readonly kind: 'variable';
  readonly name: string;
}

interface NegationNode {
  readonly kind: 'negation';
  readonly operand: ExpressionNode;
}

export interface BinaryNode {
  readonly kind: 'binary';
  readonly operator: BinaryOperator;
  readonly left: ExpressionNode;
  readonly right: ExpressionNode;
}

export interface CallNode {
  readonly kind: 'call';
  readonly name: UnaryFunctionName;
  readonly operand: ExpressionNode;
}

export interface BinaryCallNode {
  readonly kind: 'binaryCall';
  readonly name: BinaryFunctionName;
  readonly left: ExpressionNode;
  readonly right: ExpressionNode;
}

/** A call of a function that the document defines. `expandFunctionCalls` removes these. */
export interface UserCallNode {
  readonly kind: 'userCall';
  readonly name: string;
  readonly derivativeOrder: number;
  readonly operands: readonly ExpressionNode[];
}

/** `{x<0: -x, x^2}`. A restriction, `x^2 {x>0}`, is one branch without a `fallback`. */
export interface PiecewiseNode {
  readonly kind: 'piecewise';
  readonly branches: readonly PiecewiseBranch[];
  readonly fallback?: ExpressionNode;
}

export interface PiecewiseBranch {
  readonly condition: Condition;
  readonly value: ExpressionNode;
}

/** A tree whose value is one number. */
export type ExpressionNode =
  | NumberNode
  | ConstantNode
  | VariableNode
  | NegationNode
  | BinaryNode
  | CallNode
  | BinaryCallNode
  | UserCallNode
  | PiecewiseNode;

export interface Comparison {
  readonly operator: ComparisonOperator;
  readonly left: ExpressionNode;
  readonly right: ExpressionNode;
}

/** Holds when every comparison does. The chain `0<x<1` is `[0<x, x<1]`. */
export type Condition = readonly Comparison[];

export interface Tuple {
  readonly kind: 'tuple';
  /** Two or three coordinates. */
  readonly items: readonly ExpressionNode[];
  /** The `A` of `A=(1,2)`. */
  readonly label?: string;
}

export type StatementBody =
  | { readonly kind: 'expression'; readonly expression: ExpressionNode }
  | { readonly kind: 'relation'; readonly comparisons: Condition }
  | Tuple;

/** One line of input. `restriction` holds the trailing `{…}` conditions, and is often empty. */
export type Statement = StatementBody & { readonly restriction: Condition };

export function createNumber(value: number): NumberNode {
  return { kind: 'number', value };
}

export function createVariable(name: string): VariableNode {
  return { kind: 'variable', name };
}

export function createNegation(operand: ExpressionNode): NegationNode {
  return { kind: 'negation', operand };
}

export function createBinary(
  operator: BinaryOperator,
  left: ExpressionNode,
  right: ExpressionNode,
): BinaryNode {
  return { kind: 'binary', operator, left, right };
}

export function createCall(name: UnaryFunctionName, operand: ExpressionNode): CallNode {
  return { kind: 'call', name, operand };
}

/** Returns a tree that equals `value` where `condition` holds and is undefined elsewhere. */
export function applyRestriction(value: ExpressionNode, condition: Condition): ExpressionNode {
  return condition.length === 0 ? value : { kind: 'piecewise', branches: [{ condition, value }] };
}

export function isNumber(node: ExpressionNode, value: number): boolean {
  return node.kind === 'number' && node.value === value;
}

export function isVariable(node: ExpressionNode, name: string): boolean {
  return node.kind === 'variable' && node.name === name;
}
