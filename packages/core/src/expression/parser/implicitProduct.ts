import { joinSpans } from '../expressionError';
import { ParseError } from './parseError';
import { areAdjacent } from './token';
import type { TokenStream } from './tokenStream';

/** `2 3` and `1.2.3`. */
function checkConsecutiveNumbers(stream: TokenStream): void {
  const [left, right] = [stream.getToken(-1), stream.getToken()];
  if (left.kind !== 'number') return;

  const span = joinSpans(left.span, right.span);
  if (areAdjacent(left, right)) {
    throw new ParseError('invalidNumber', span, 'A number can have only one decimal point.');
  }
  const message = `Add an operator between ${left.text} and ${right.text}, or delete the space.`;
  throw new ParseError('missingOperator', span, message);
}

/** `2e3` and `3x10^8`. */
function checkScientificNotation(stream: TokenStream): void {
  const [mantissa, letter, digits] = [stream.getToken(-2), stream.getToken(-1), stream.getToken()];
  if (mantissa.kind !== 'number') return;

  if (letter.text === 'e' && areAdjacent(mantissa, letter) && areAdjacent(letter, digits)) {
    const message = `Write ${mantissa.text}E${digits.text} for ${mantissa.text}×10^${digits.text}, or ${mantissa.text}e*${digits.text} to multiply by the number e.`;
    throw new ParseError('invalidNumber', joinSpans(mantissa.span, digits.span), message);
  }
  const isPowerOfTen = digits.text === '10' && stream.getToken(1).text === '^';
  if (letter.text.toLowerCase() === 'x' && isPowerOfTen) {
    const message = 'This is the letter x. Replace it with “*” for times, or add “*” after it.';
    throw new ParseError('missingOperator', letter.span, message);
  }
}

/** `x2` and `v0`, which is how copying flattens x² and v₀. `a2^x` is a product. */
function checkDigitsAfterLetter(stream: TokenStream): void {
  const [letter, digits] = [stream.getToken(-1), stream.getToken()];
  const isLetter =
    (letter.kind === 'variable' && !letter.name.includes('_')) || letter.text === 'e';
  if (!isLetter || !areAdjacent(letter, digits) || stream.getToken(1).text === '^') return;

  const joinWith = (operator: string): string => letter.text + operator + digits.text;
  const message = `Write ${joinWith('^')} for a power, ${joinWith('_')} for a subscript or ${joinWith('*')} to multiply.`;
  throw new ParseError('unknownName', joinSpans(letter.span, digits.span), message);
}

/** Rejects a product of the last token and the next one that is more probably a typing mistake. */
export function checkImplicitProduct(stream: TokenStream): void {
  if (stream.getToken().kind !== 'number') return;
  checkConsecutiveNumbers(stream);
  checkScientificNotation(stream);
  checkDigitsAfterLetter(stream);
}
