import { isUnaryFunctionName } from '../builtInFunctions';
import {
  createBinary,
  createCall,
  createNumber,
  isNumber,
  type ExpressionNode,
} from '../syntaxTree';
import { ParseError } from './parseError';
import type { FunctionToken } from './token';

/** The parts of a call as written: `log_base^exponent(operands)` or `f''(operands)`. */
interface CallSyntax {
  readonly token: FunctionToken;
  readonly derivativeOrder: number;
  readonly base: ExpressionNode | undefined;
  readonly exponent: ExpressionNode | undefined;
  readonly operands: readonly ExpressionNode[];
}

export function buildRoot(radicand: ExpressionNode, index: ExpressionNode): ExpressionNode {
  return createBinary('^', radicand, createBinary('/', createNumber(1), index));
}

function buildTwoArgumentCall(
  name: string,
  left: ExpressionNode,
  right: ExpressionNode,
): ExpressionNode | undefined {
  switch (name) {
    case 'log':
      return { kind: 'binaryCall', name: 'logBase', left, right };
    case 'mod':
      return { kind: 'binaryCall', name, left, right };
    case 'pow':
      return createBinary('^', left, right);
    case 'nthroot':
      return buildRoot(left, right);
    default:
      return undefined;
  }
}

function buildBuiltInCall(
  name: string,
  operands: readonly ExpressionNode[],
): ExpressionNode | undefined {
  const [first, second, third] = operands;
  if (first === undefined) return undefined;
  if (second === undefined) return isUnaryFunctionName(name) ? createCall(name, first) : undefined;
  if (name === 'min' || name === 'max') {
    return operands.reduce((left, right) => ({ kind: 'binaryCall', name, left, right }));
  }
  return third === undefined ? buildTwoArgumentCall(name, first, second) : undefined;
}

function buildPlainCall({ token, derivativeOrder, base, operands }: CallSyntax): ExpressionNode {
  const { kind, name, span } = token;
  if (kind === 'function') return { kind: 'userCall', name, derivativeOrder, operands };

  const call = buildBuiltInCall(name, base === undefined ? operands : [base, ...operands]);
  if (call !== undefined) return call;
  const message = isUnaryFunctionName(name)
    ? `${name} takes one value, as in ${name}(1.5).`
    : `${name} takes two values, as in ${name}(x, 2).`;
  throw new ParseError('argumentCount', span, message);
}

/** An exponent on the name is a power of the result, except that `sin^-1` is the inverse. */
export function buildCall(syntax: CallSyntax): ExpressionNode {
  const { token, exponent } = syntax;
  if (exponent === undefined) return buildPlainCall(syntax);

  const isInverse = exponent.kind === 'negation' && isNumber(exponent.operand, 1);
  if (isInverse && token.kind === 'function') {
    const message = `To draw the inverse of ${token.name}, type x=${token.name}(y).`;
    throw new ParseError('unexpectedToken', token.span, message);
  }
  const inverseName = `a${token.name}`;
  return isInverse && isUnaryFunctionName(inverseName)
    ? buildPlainCall({ ...syntax, token: { ...token, name: inverseName } })
    : createBinary('^', buildPlainCall(syntax), exponent);
}
