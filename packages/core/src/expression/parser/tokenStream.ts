import { ParseError } from './parseError';
import type { Token } from './token';

const MAX_NESTING_DEPTH = 64;

/** The parser's position in a list of tokens. Reading past either end gives an `end` token. */
export class TokenStream {
  readonly source: string;
  private readonly tokens: readonly Token[];
  private readonly endToken: Token;
  private index = 0;
  private nestingDepth = 0;

  constructor(source: string, tokens: readonly Token[]) {
    this.source = source;
    this.tokens = tokens;
    this.endToken = { kind: 'end', text: '', span: { start: 0, end: source.length } };
  }

  /** Offset 0 is the next unread token, and -1 is the last one read. */
  getToken(offset = 0): Token {
    return this.tokens[this.index + offset] ?? this.endToken;
  }

  readToken(): Token {
    this.index += 1;
    return this.getToken(-1);
  }

  /** Reads the next token if its text is `text`, and returns whether it did. */
  acceptToken(text: string): boolean {
    const isMatch = this.getToken().text === text;
    if (isMatch) this.index += 1;
    return isMatch;
  }

  /** Lists the tokens directly inside the bracket that opens at `offset`, without reading them. */
  listBracketedTokens(offset = 0): Token[] {
    const bracketedTokens: Token[] = [];
    let depth = 0;
    for (const token of this.tokens.slice(this.index + offset)) {
      if (token.kind === 'open') depth += 1;
      else if (token.kind === 'close') depth -= 1;
      else if (depth === 1) bracketedTokens.push(token);
      if (depth <= 0) break;
    }
    return bracketedTokens;
  }

  hasBalancedBrackets(): boolean {
    const countTokens = (kind: Token['kind']): number =>
      this.tokens.filter((token) => token.kind === kind).length;
    return countTokens('open') === countTokens('close');
  }

  /** Runs `parse` one level deeper. Every recursive rule passes through here. */
  parseNested<Tree>(parse: (stream: TokenStream) => Tree): Tree {
    if (this.nestingDepth >= MAX_NESTING_DEPTH) {
      const message = 'This is nested too deeply. Move a part into a function of its own.';
      throw new ParseError('tooComplex', this.getToken().span, message);
    }
    this.nestingDepth += 1;
    const tree = parse(this);
    this.nestingDepth -= 1;
    return tree;
  }
}
