import { isOperandEnd, isOperandStart, type Token } from './token';

function findNextBarIndex(tokens: readonly Token[], barIndex: number): number {
  for (let index = barIndex + 1; index < tokens.length; index += 1) {
    if (tokens[index]?.text === '|') return index;
  }
  return tokens.length;
}

/**
 * Whether a bar that could close the enclosing absolute value starts a nested one instead.
 * The second bar of `|2|x|-7|` does; the second bar of `|a|b|c|` does not.
 */
function isNestedOpeningBar(tokens: readonly Token[], barIndex: number): boolean {
  const nextBarIndex = findNextBarIndex(tokens, barIndex);
  return (
    isOperandStart(tokens[barIndex + 1]) &&
    isOperandEnd(tokens[nextBarIndex - 1]) &&
    !isOperandStart(tokens[nextBarIndex + 1]) &&
    findNextBarIndex(tokens, nextBarIndex) < tokens.length
  );
}

/** Marks each `|` as an opening or a closing bracket, so that the parser needs no backtracking. */
export function resolveBars(tokens: readonly Token[]): Token[] {
  const resolvedTokens: Token[] = [];
  const openBrackets: string[] = [];

  function getBarKind(index: number): 'open' | 'close' {
    const canClose = openBrackets[0] === '|' && isOperandEnd(resolvedTokens[index - 1]);
    if (!canClose) return 'open';
    const isAlreadyNested = openBrackets[1] === '|';
    return !isAlreadyNested && isNestedOpeningBar(tokens, index) ? 'open' : 'close';
  }

  tokens.forEach((token, index) => {
    const resolvedToken = token.text === '|' ? { ...token, kind: getBarKind(index) } : token;
    if (resolvedToken.kind === 'open') openBrackets.unshift(token.text);
    if (resolvedToken.kind === 'close') openBrackets.shift();
    resolvedTokens.push(resolvedToken);
  });
  return resolvedTokens;
}
