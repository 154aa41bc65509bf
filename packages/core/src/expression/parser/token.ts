import type { Span } from '../expressionError';
import type { ComparisonOperator, ConstantName } from '../syntaxTree';

export type TokenValue =
  | { readonly kind: 'number'; readonly value: number }
  | { readonly kind: 'constant'; readonly name: ConstantName }
  | { readonly kind: 'variable'; readonly name: string }
  | { readonly kind: 'function' | 'builtInFunction'; readonly name: string }
  | { readonly kind: 'comparison'; readonly operator: ComparisonOperator }
  | { readonly kind: 'unsupported'; readonly message: string }
  /** `prefix` is a radical or \frac. An absolute-value bar is a `symbol` until `resolveBars` runs. */
  | { readonly kind: 'open' | 'close' | 'prefix' | 'symbol' | 'end' };

export type Token = TokenValue & {
  /** Normalized text. */
  readonly text: string;
  readonly span: Span;
};

export type FunctionToken = Extract<Token, { kind: 'function' | 'builtInFunction' }>;

export function isFunctionToken(token: Token): token is FunctionToken {
  return token.kind === 'function' || token.kind === 'builtInFunction';
}

/** Whether nothing, not even a space, was typed between the tokens. */
export function areAdjacent(left: Token, right: Token): boolean {
  return left.span.end === right.span.start;
}

function isAtom({ kind }: Token): boolean {
  return kind === 'number' || kind === 'constant' || kind === 'variable';
}

export function isOperandStart(token: Token | undefined): boolean {
  if (token === undefined) return false;
  return (
    isAtom(token) || isFunctionToken(token) || token.kind === 'open' || token.kind === 'prefix'
  );
}

export function isOperandEnd(token: Token | undefined): boolean {
  if (token === undefined) return false;
  return isAtom(token) || token.kind === 'close' || token.text === '!' || token.text === '°';
}
