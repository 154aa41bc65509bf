import type { ExpressionErrorCode, Span } from '../expressionError';

/** Unwinds the parser's recursion. `parse.ts` converts it to a `Result`, so no caller sees it. */
export class ParseError extends Error {
  readonly code: ExpressionErrorCode;
  readonly span: Span;

  constructor(code: ExpressionErrorCode, span: Span, message: string) {
    super(message);
    this.code = code;
    this.span = span;
  }
}
