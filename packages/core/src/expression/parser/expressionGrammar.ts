/*
 * Recursive descent, with one function per rule. From the lowest precedence to the highest:
 *
 *   value   = sum restriction*
 *   sum     = term (("+" | "-") term)*
 *   term    = sign* power (("*" | "/" | "mod") factor | power)*
 *   factor  = sign* power
 *   power   = primary ("!" | "°")* ("^" factor)?
 *   primary = number | name | call | "√" factor | "(" value ")" | "|" value "|" | piecewise
 */
import {
  applyRestriction,
  createBinary,
  createCall,
  createNegation,
  createNumber,
  createVariable,
  type Comparison,
  type Condition,
  type ExpressionNode,
  type PiecewiseBranch,
} from '../syntaxTree';
import { buildCall, buildRoot } from './buildCall';
import { checkImplicitProduct } from './implicitProduct';
import { ParseError } from './parseError';
import { createMissingOperandError, parseBracketed } from './syntaxErrors';
import {
  areAdjacent,
  isFunctionToken,
  isOperandStart,
  type FunctionToken,
  type Token,
} from './token';
import type { TokenStream } from './tokenStream';

type Rule = (stream: TokenStream) => ExpressionNode;

export function parseValue(stream: TokenStream): ExpressionNode {
  return applyRestriction(parseSum(stream), parseRestrictions(stream));
}

export function parseValueList(stream: TokenStream): ExpressionNode[] {
  const values = [parseValue(stream)];
  while (stream.acceptToken(',')) values.push(parseValue(stream));
  return values;
}

export function parseSum(stream: TokenStream): ExpressionNode {
  let sum = parseTerm(stream);
  for (;;) {
    if (stream.acceptToken('+')) sum = createBinary('+', sum, parseTerm(stream));
    else if (stream.acceptToken('-')) sum = createBinary('-', sum, parseTerm(stream));
    else return sum;
  }
}

/** Parses the comparisons, if any, that follow `firstOperand`. */
export function parseComparisons(stream: TokenStream, firstOperand: ExpressionNode): Condition {
  const comparisons: Comparison[] = [];
  let left = firstOperand;
  for (let token = stream.getToken(); token.kind === 'comparison'; token = stream.getToken()) {
    stream.readToken();
    const right = parseSum(stream);
    comparisons.push({ operator: token.operator, left, right });
    left = right;
  }
  return comparisons;
}

export function parseRestrictions(stream: TokenStream): Condition {
  const comparisons: Comparison[] = [];
  while (classifyBraces(stream) === 'restriction') {
    comparisons.push(...parseBracketed(stream, () => parseComparisons(stream, parseSum(stream))));
  }
  return comparisons;
}

/** Returns undefined unless the next token opens braces around a condition: `x^{2}` is a group. */
function classifyBraces(stream: TokenStream): 'restriction' | 'piecewise' | undefined {
  if (stream.getToken().text !== '{') return undefined;
  const tokens = stream.listBracketedTokens();
  if (!tokens.some(({ kind }) => kind === 'comparison')) return undefined;
  return tokens.some(({ text }) => text === ':' || text === ',') ? 'piecewise' : 'restriction';
}

function parseSigned(stream: TokenStream, parseOperand: Rule): ExpressionNode {
  let isNegative = false;
  for (;;) {
    if (stream.acceptToken('-')) isNegative = !isNegative;
    else if (!stream.acceptToken('+')) break;
  }
  const operand = stream.parseNested(parseOperand);
  return isNegative ? createNegation(operand) : operand;
}

function parseTerm(stream: TokenStream): ExpressionNode {
  return parseSigned(stream, parseProduct);
}

function parseFactor(stream: TokenStream): ExpressionNode {
  return parseSigned(stream, parsePower);
}

function hasImplicitFactor(stream: TokenStream): boolean {
  return isOperandStart(stream.getToken()) && classifyBraces(stream) !== 'restriction';
}

function parseImplicitProduct(stream: TokenStream, left: ExpressionNode): ExpressionNode {
  checkImplicitProduct(stream);
  return createBinary('*', left, parsePower(stream));
}

/** Accepts the `mod` of `7 mod 3`, but not that of `2mod(x, 3)`. */
function acceptInfixModulo(stream: TokenStream): boolean {
  if (stream.getToken().text !== 'mod') return false;
  const isCall = stream.listBracketedTokens(1).some(({ text }) => text === ',');
  return !isCall && stream.acceptToken('mod');
}

function parseProduct(stream: TokenStream): ExpressionNode {
  let left = parsePower(stream);
  for (;;) {
    if (stream.acceptToken('*')) {
      left = createBinary('*', left, parseFactor(stream));
    } else if (stream.acceptToken('/')) {
      left = createBinary('/', left, parseFactor(stream));
    } else if (acceptInfixModulo(stream)) {
      left = { kind: 'binaryCall', name: 'mod', left, right: parseFactor(stream) };
    } else if (hasImplicitFactor(stream)) {
      left = parseImplicitProduct(stream, left);
    } else {
      return left;
    }
  }
}

function parsePower(stream: TokenStream): ExpressionNode {
  let base = parsePrimary(stream);
  while (stream.acceptToken('!')) base = createCall('factorial', base);
  if (stream.acceptToken('°')) base = createBinary('*', base, { kind: 'constant', name: 'degree' });
  return stream.acceptToken('^') ? createBinary('^', base, parseFactor(stream)) : base;
}

function parsePrimary(stream: TokenStream): ExpressionNode {
  const token = stream.getToken();
  switch (token.kind) {
    case 'number':
      stream.readToken();
      if (Number.isFinite(token.value)) return createNumber(token.value);
      throw new ParseError('invalidNumber', token.span, 'This number is too large.');
    case 'constant':
      stream.readToken();
      return { kind: 'constant', name: token.name };
    case 'variable':
      stream.readToken();
      return createVariable(token.name);
    case 'function':
    case 'builtInFunction':
      stream.readToken();
      return parseCall(stream, token);
    case 'prefix':
      return stream.parseNested(parsePrefixed);
    case 'open':
      return parseGroup(stream);
    default:
      throw createMissingOperandError(stream);
  }
}

function parseGroup(stream: TokenStream): ExpressionNode {
  if (stream.getToken().text === '|') return createCall('abs', parseBracketed(stream, parseValue));
  return parseBracketed(stream, classifyBraces(stream) === undefined ? parseValue : parsePiecewise);
}

/** A branch without a value is 1, so the factor `{x<0, x>1}` restricts to either interval. */
function parsePiecewise(stream: TokenStream): ExpressionNode {
  const branches: PiecewiseBranch[] = [];
  do {
    const firstOperand = parseSum(stream);
    const condition = parseComparisons(stream, firstOperand);
    if (condition.length === 0) return { kind: 'piecewise', branches, fallback: firstOperand };
    const value = stream.acceptToken(':') ? parseValue(stream) : createNumber(1);
    branches.push({ condition, value });
  } while (stream.acceptToken(','));
  return { kind: 'piecewise', branches };
}

function isArgumentBracket({ kind, text }: Token): boolean {
  return kind === 'open' && text !== '|';
}

/** A radical sign covers one factor: `√2x` is √2·x. */
function parsePrefixed(stream: TokenStream): ExpressionNode {
  const { text } = stream.readToken();
  if (text.endsWith('frac')) return createBinary('/', parsePrimary(stream), parsePrimary(stream));
  if (text === '\\sqrt') {
    const index = parseGroup(stream);
    return buildRoot(parsePrimary(stream), index);
  }

  const operand = isArgumentBracket(stream.getToken()) ? parseGroup(stream) : parseFactor(stream);
  if (text === '∜') return createCall('sqrt', createCall('sqrt', operand));
  return createCall(text === '√' ? 'sqrt' : 'cbrt', operand);
}

function parseCall(stream: TokenStream, token: FunctionToken): ExpressionNode {
  let derivativeOrder = 0;
  while (token.kind === 'function' && stream.acceptToken("'")) derivativeOrder += 1;
  const base = token.name === 'log' ? parseLogarithmBase(stream) : undefined;
  const exponent = stream.acceptToken('^') ? parseSigned(stream, parsePrimary) : undefined;

  if (['end', 'close', 'comparison'].includes(stream.getToken().kind)) {
    const message = `Add a value after ${token.text}, as in ${token.text}(x).`;
    throw new ParseError('missingOperand', token.span, message);
  }
  const operands = isArgumentBracket(stream.getToken())
    ? parseArguments(stream)
    : [parseSigned(stream, parseBareArgument)];
  return buildCall({ token, derivativeOrder, base, exponent, operands });
}

function parseArguments(stream: TokenStream): ExpressionNode[] {
  return stream.getToken().text === '{'
    ? [parseGroup(stream)]
    : parseBracketed(stream, parseValueList);
}

/** Reads the base of `log_2 x` or `log2(x)`. In `log2x` and `log 2(x)`, the 2 is a factor. */
function parseLogarithmBase(stream: TokenStream): ExpressionNode | undefined {
  const token = stream.getToken();
  const isAttachedNumber = token.kind === 'number' && areAdjacent(stream.getToken(-1), token);
  const hasBase = stream.acceptToken('_') || (isAttachedNumber && stream.getToken(1).text === '(');
  return hasBase ? stream.parseNested(parsePrimary) : undefined;
}

/** An argument without brackets ends at an operator or a function: `sin 2x cos x`, `sin x/x`. */
function parseBareArgument(stream: TokenStream): ExpressionNode {
  let product = parsePower(stream);
  while (hasImplicitFactor(stream) && !isFunctionToken(stream.getToken())) {
    product = parseImplicitProduct(stream, product);
  }
  return product;
}
