import type { Result } from '../common/result';
import { createFailure, getFullSpan, type ExpressionError, type Span } from './expressionError';
import { parseValue } from './parser/expressionGrammar';
import { ParseError } from './parser/parseError';
import { parseRestrictedStatement } from './parser/statementGrammar';
import { createUnexpectedTokenError } from './parser/syntaxErrors';
import type { Token } from './parser/token';
import { tokenizeSource } from './parser/tokenize';
import { TokenStream } from './parser/tokenStream';
import type { SymbolTable } from './symbolTable';
import type { ExpressionNode, Statement } from './syntaxTree';
import { getStatementNodes } from './traverse';
import { isTreeTooLarge, TREE_TOO_LARGE_MESSAGE } from './treeSize';

export const MAX_SOURCE_LENGTH = 2000;

/** One occurrence of a variable or of a document function. */
export interface Reference {
  readonly kind: 'variable' | 'function';
  readonly name: string;
  readonly span: Span;
}

export interface Parsed<Tree> {
  readonly tree: Tree;
  /** In text order. */
  readonly references: readonly Reference[];
}

export type ParseResult<Tree> = Result<Parsed<Tree>, ExpressionError>;

function listReferences(tokens: readonly Token[]): Reference[] {
  return tokens.flatMap((token) =>
    token.kind === 'variable' || token.kind === 'function'
      ? [{ kind: token.kind, name: token.name, span: token.span }]
      : [],
  );
}

function parseSource<Tree>(
  source: string,
  symbols: SymbolTable,
  parseTree: (stream: TokenStream) => Tree,
  getRootNodes: (tree: Tree) => readonly ExpressionNode[],
): ParseResult<Tree> {
  if (source.length > MAX_SOURCE_LENGTH) {
    const message = `This is too long. Use at most ${MAX_SOURCE_LENGTH} characters.`;
    return createFailure('tooLong', getFullSpan(source), message);
  }

  const tokens = tokenizeSource(source, symbols);
  const unsupportedToken = tokens.find((token) => token.kind === 'unsupported');
  if (unsupportedToken) {
    return createFailure('unknownName', unsupportedToken.span, unsupportedToken.message);
  }

  const stream = new TokenStream(source, tokens);
  try {
    const tree = parseTree(stream);
    if (stream.getToken().kind !== 'end') throw createUnexpectedTokenError(stream);
    return getRootNodes(tree).some(isTreeTooLarge)
      ? createFailure('tooComplex', getFullSpan(source), TREE_TOO_LARGE_MESSAGE)
      : { ok: true, value: { tree, references: listReferences(tokens) } };
  } catch (error) {
    if (error instanceof ParseError) return createFailure(error.code, error.span, error.message);
    throw error;
  }
}

/** Parses text whose value is one number, such as a radius or the end of a range. */
export function parseExpression(
  source: string,
  symbols: SymbolTable = {},
): ParseResult<ExpressionNode> {
  return parseSource(source, symbols, parseValue, (tree) => [tree]);
}

/** The `A` of `A=(1,2)` is tokenized as a variable, but it only labels the point. */
function removeLabelReference({ tree, references }: Parsed<Statement>): Parsed<Statement> {
  const startsWithLabel = tree.kind === 'tuple' && tree.label === references[0]?.name;
  return { tree, references: startsWithLabel ? references.slice(1) : references };
}

/** Parses a row: an expression, an equation, an inequality or a tuple. */
export function parseStatement(source: string, symbols: SymbolTable = {}): ParseResult<Statement> {
  const parsed = parseSource(source, symbols, parseRestrictedStatement, getStatementNodes);
  return parsed.ok ? { ok: true, value: removeLabelReference(parsed.value) } : parsed;
}
