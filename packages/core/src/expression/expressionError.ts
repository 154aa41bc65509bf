/** Offsets in the text as typed. `end` is exclusive. */
export interface Span {
  readonly start: number;
  readonly end: number;
}

export type ExpressionErrorCode =
  | 'tooLong'
  | 'tooComplex'
  | 'unexpectedCharacter'
  | 'unexpectedToken'
  | 'invalidNumber'
  | 'missingOperand'
  | 'missingOperator'
  | 'unbalancedBracket'
  | 'argumentCount'
  | 'unknownName'
  | 'duplicateDefinition'
  | 'circularDefinition'
  | 'invalidDependency'
  | 'invalidRange'
  | 'unsupportedStatement';

export interface ExpressionError {
  readonly code: ExpressionErrorCode;
  readonly span: Span;
  /** Shown to the user. */
  readonly message: string;
}

/** The failed case of any `Result<…, ExpressionError>`. */
interface ExpressionFailure {
  readonly ok: false;
  readonly error: ExpressionError;
}

export function createFailure(
  code: ExpressionErrorCode,
  span: Span,
  message: string,
): ExpressionFailure {
  return { ok: false, error: { code, span, message } };
}

export function joinSpans(first: Span, last: Span): Span {
  return { start: first.start, end: last.end };
}

export function getFullSpan(source: string): Span {
  return { start: 0, end: source.length };
}
