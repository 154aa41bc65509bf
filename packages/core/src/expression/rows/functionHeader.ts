import { joinSpans, type Span } from '../expressionError';
import { MAX_SOURCE_LENGTH } from '../parse';
import { areAdjacent, type Token } from '../parser/token';
import { tokenizeSource } from '../parser/tokenize';
import { TokenStream } from '../parser/tokenStream';

/** The `f(x, y)=` that starts a function definition. */
export interface FunctionHeader {
  readonly name: string;
  readonly parameterNames: readonly string[];
  readonly span: Span;
}

function isLetter({ kind }: Token): boolean {
  return kind === 'variable' || kind === 'constant';
}

function isNamePart(token: Token): boolean {
  return isLetter(token) || ['number', 'builtInFunction', 'unsupported'].includes(token.kind);
}

/** Without a symbol table, `area`, `f1` and `cost` are runs of adjacent tokens. */
function readFunctionName(stream: TokenStream): string | undefined {
  const firstToken = stream.readToken();
  if (!isNamePart(firstToken) || firstToken.kind === 'number') return undefined;

  const tokens: Token[] = [firstToken];
  while (isNamePart(stream.getToken()) && areAdjacent(stream.getToken(-1), stream.getToken())) {
    tokens.push(stream.readToken());
  }
  if (tokens.length === 1 && firstToken.kind === 'variable') return firstToken.name;

  // `xsin(x)=1` and `log2(x)=y` are equations.
  const isBuiltInCall =
    tokens.some(({ kind }) => kind === 'builtInFunction') && !isLetter(stream.getToken(-1));
  return isBuiltInCall ? undefined : tokens.map(({ text }) => text).join('');
}

/** Runs before parsing, because the parser must know every function's name. */
export function findFunctionHeader(source: string): FunctionHeader | undefined {
  if (source.length > MAX_SOURCE_LENGTH) return undefined;

  const headerText = source.slice(0, source.search(/[=＝]/) + 1);
  const stream = new TokenStream(headerText, tokenizeSource(headerText, {}));
  const firstSpan = stream.getToken().span;
  const name = readFunctionName(stream);
  if (name === undefined || !stream.acceptToken('(')) return undefined;

  const parameterNames: string[] = [];
  do {
    const token = stream.readToken();
    if (token.kind !== 'variable' || parameterNames.includes(token.name)) return undefined;
    parameterNames.push(token.name);
  } while (stream.acceptToken(','));

  if (!stream.acceptToken(')') || !stream.acceptToken('=')) return undefined;
  return { name, parameterNames, span: joinSpans(firstSpan, stream.getToken(-1).span) };
}
