/*
 *   statement = (tuple | sum (comparison sum)*) restriction*
 *   tuple     = (name "="?)? "(" value ("," value)+ ")"
 */
import { joinSpans } from '../expressionError';
import type { Statement, StatementBody, Tuple } from '../syntaxTree';
import { parseComparisons, parseRestrictions, parseSum, parseValueList } from './expressionGrammar';
import { normalizeSource } from './normalizeSource';
import { ParseError } from './parseError';
import { parseBracketed } from './syntaxErrors';
import type { TokenStream } from './tokenStream';
import { RESTRICTION_HINT } from './unsupportedNotation';

const MAX_TUPLE_LENGTH = 3;

function isTupleStart(stream: TokenStream, offset: number): boolean {
  return (
    stream.getToken(offset).text === '(' &&
    stream.listBracketedTokens(offset).some(({ text }) => text === ',')
  );
}

/** Reads the `A=` of `A=(1,2)` or the `A` of `A(1,2)`. A point's label is a capital letter. */
function parseTupleLabel(stream: TokenStream): string | undefined {
  const token = stream.getToken();
  const isCapital = /^[A-Z](?:_|$)/.test(token.text) && token.kind !== 'function';
  const tupleOffset = stream.getToken(1).text === '=' ? 2 : 1;
  if (!isCapital || !isTupleStart(stream, tupleOffset)) return undefined;

  stream.readToken();
  stream.acceptToken('=');
  return token.text.replace(/[{}]/g, '');
}

function parseTuple(stream: TokenStream, label: string | undefined): Tuple {
  const openingSpan = stream.getToken().span;
  const items = parseBracketed(stream, parseValueList);
  if (isTupleStart(stream, 0) || isTupleStart(stream, 1)) {
    const message = 'Give each point its own row, or paste the list into the Table.';
    throw new ParseError('unexpectedToken', stream.getToken().span, message);
  }
  if (items.length <= MAX_TUPLE_LENGTH) return { kind: 'tuple', items, label };

  const span = joinSpans(openingSpan, stream.getToken(-1).span);
  const message = 'This point has too many coordinates. Write decimals with a dot: (1.5, 2).';
  throw new ParseError('argumentCount', span, message);
}

/** Rejects `y=x, x>0` and `x=cos t, y=sin t`, as textbooks write them, with the form to type. */
function checkRelationAfterComma(stream: TokenStream): void {
  const { text, span } = stream.getToken();
  if (text !== ',' && text !== ';') return;

  const remainingText = normalizeSource(stream.source.slice(span.end)).text;
  if (/[<>≤≥≠∈]/.test(remainingText)) {
    throw new ParseError('unexpectedToken', span, RESTRICTION_HINT);
  }
  if (remainingText.includes('=')) {
    const message = 'Give each equation its own row. Type a parametric curve as (cos t, sin t).';
    throw new ParseError('unexpectedToken', span, message);
  }
}

function parseStatementBody(stream: TokenStream): StatementBody {
  const label = parseTupleLabel(stream);
  if (isTupleStart(stream, 0)) return parseTuple(stream, label);

  const expression = parseSum(stream);
  const firstOperatorSpan = stream.getToken().span;
  const comparisons = parseComparisons(stream, expression);
  if (comparisons.length > 1 && comparisons.some(({ operator }) => operator === '=')) {
    const span = joinSpans(firstOperatorSpan, stream.getToken(-1).span);
    const message = `An equation has one “=”. ${RESTRICTION_HINT}`;
    throw new ParseError('unexpectedToken', span, message);
  }
  checkRelationAfterComma(stream);
  return comparisons.length === 0
    ? { kind: 'expression', expression }
    : { kind: 'relation', comparisons };
}

export function parseRestrictedStatement(stream: TokenStream): Statement {
  return { ...parseStatementBody(stream), restriction: parseRestrictions(stream) };
}
