import { joinSpans } from '../expressionError';
import { ParseError } from './parseError';
import { isFunctionToken, type Token } from './token';
import type { TokenStream } from './tokenStream';
import { RESTRICTION_HINT } from './unsupportedNotation';

const CLOSING_BRACKETS: Readonly<Record<string, string>> = {
  '(': ')',
  '[': ']',
  '{': '}',
  '|': '|',
};
const OPERATORS = '+-*/^!°';

const MISPLACED_SYMBOL_MESSAGES: Readonly<Record<string, string>> = {
  ',': 'Write a decimal as 1.5, or a point as (1, 5).',
  ';': 'Separate values with a comma, as in (1.5, 2).',
  '.': 'Add a digit after the decimal point, or use “*” to multiply.',
  ':': 'Use “/” to divide. A colon goes inside braces: {x<0: -x, x}.',
  _: 'Write a subscript after a letter, as in v_0.',
  "'": 'A prime goes after a function that you have defined, as in f′(x).',
  '%': 'Write a percentage as a decimal, or a remainder as mod(a, b).',
  '±': 'Write one row with “+” and another with “−”.',
  '∞': 'Leave out a bound that is infinite, as in {x>0}.',
  '∫': 'For an integral, choose Area in the menu of the curve’s row.',
};

/** Describes the next token, which no rule of the grammar accepts. */
export function createUnexpectedTokenError(stream: TokenStream): ParseError {
  const { kind, text, span } = stream.getToken();
  const typedText = stream.source.slice(span.start, span.end);
  if (kind === 'close') {
    return new ParseError('unbalancedBracket', span, `This “${typedText}” has no opening bracket.`);
  }
  if (kind === 'comparison') {
    return new ParseError('unexpectedToken', span, `Type a value here, without “${typedText}”.`);
  }
  if (kind === 'symbol' && !OPERATORS.includes(text)) {
    const message =
      MISPLACED_SYMBOL_MESSAGES[text] ?? `“${typedText}” can’t be used here. Delete it.`;
    return new ParseError('unexpectedCharacter', span, message);
  }
  const message =
    stream.getToken(-1).text === '}'
      ? 'Move the condition in braces to the end.'
      : `“${typedText}” can’t come here.`;
  return new ParseError('unexpectedToken', span, message);
}

export function createMissingOperandError(stream: TokenStream): ParseError {
  const token = stream.getToken();
  const previous = stream.getToken(-1);
  if (token.kind === 'symbol' && !`${OPERATORS},`.includes(token.text)) {
    return createUnexpectedTokenError(stream);
  }
  if (previous.kind === 'end' && token.kind === 'end') {
    return new ParseError('missingOperand', token.span, 'Type a number or an expression.');
  }
  if (previous.kind === 'open' && token.kind === 'close') {
    const span = joinSpans(previous.span, token.span);
    return new ParseError('missingOperand', span, 'Add a value between the brackets.');
  }
  return token.kind === 'symbol' || previous.kind === 'end'
    ? new ParseError('missingOperand', token.span, `Add a value before “${token.text}”.`)
    : new ParseError('missingOperand', previous.span, `Add a value after “${previous.text}”.`);
}

/** Reads an opening bracket, the content that `parseContent` accepts, and the closing bracket. */
export function parseBracketed<Content>(
  stream: TokenStream,
  parseContent: (stream: TokenStream) => Content,
): Content {
  const precedingToken = stream.getToken(-1);
  const openingToken = stream.readToken();
  const content = parseContent(stream);
  if (stream.acceptToken(getClosingBracket(openingToken))) return content;
  throw createUnclosedBracketError(stream, openingToken, precedingToken);
}

function getClosingBracket(openingToken: Token): string {
  return CLOSING_BRACKETS[openingToken.text] ?? ')';
}

function createUnclosedBracketError(
  stream: TokenStream,
  openingToken: Token,
  precedingToken: Token,
): ParseError {
  const token = stream.getToken();
  const closingBracket = getClosingBracket(openingToken);
  if (token.kind === 'close') {
    const message = `Close “${openingToken.text}” with “${closingBracket}”, not “${token.text}”.`;
    return new ParseError('unbalancedBracket', token.span, message);
  }
  if (token.kind !== 'end' && token.kind !== 'comparison') {
    return createUnexpectedTokenError(stream);
  }

  const isBracketedCondition =
    token.kind === 'comparison' && token.operator !== '=' && stream.hasBalancedBrackets();
  if (isBracketedCondition) return new ParseError('unexpectedToken', token.span, RESTRICTION_HINT);

  const location = isFunctionToken(precedingToken) ? ` after ${precedingToken.text}` : '';
  return new ParseError(
    'unbalancedBracket',
    joinSpans(openingToken.span, stream.getToken(-1).span),
    `Add “${closingBracket}” to close the bracket${location}.`,
  );
}
