import type { SymbolTable } from '../symbolTable';
import type { ComparisonOperator } from '../syntaxTree';
import { BUILT_IN_NAMES } from './builtInNames';
import { normalizeSource } from './normalizeSource';
import { resolveBars } from './resolveBars';
import type { Token, TokenValue } from './token';
import { findUnsupportedNotation } from './unsupportedNotation';

/** A token that is not yet located in the typed text. */
type Lexeme = TokenValue & { readonly text: string };

const COMPARISON_OPERATORS: readonly ComparisonOperator[] = ['=', '≠', '<', '≤', '>', '≥'];
const NUMBER_PATTERN = /^(?:\d+\.?\d*|\.\d+)(?:E[+-]?\d+)?/;
const PREFIX_PATTERN = /^(?:[√∛∜]|\\[dt]?frac|\\sqrt(?=\[))/;
const LATEX_COMMAND_PATTERN = /^\\[A-Za-z]*/;
const SUBSCRIPT_PATTERN = /^_(?:\{[A-Za-z\d]{1,16}\}|\d{1,16}|[A-Za-z])/;
const WORDS_LONGEST_FIRST = [...BUILT_IN_NAMES.keys()]
  .filter((spelling) => spelling.length > 1)
  .sort((a, b) => b.length - a.length);

/** The capital of `Asin(ωx)` is an amplitude. `asin` and `ASIN` are the inverse sine. */
const AMPLITUDE_PATTERN = /^A(?=sin|cos|tan|sec|csc|cot)/;
const CAPITAL_GREEK_PATTERN = /^\\?(?:Gamma|Delta|Lambda|Sigma|Phi|Psi|Omega)$/;

/** A built-in word, with LaTeX's optional backslash, or one letter. */
const NAME_PATTERN = new RegExp(`^(?:\\\\?(?:${WORDS_LONGEST_FIRST.join('|')})|[a-zα-ω])`, 'i');

function listSymbols({ functionNames = [], variableNames = [] }: SymbolTable): Lexeme[] {
  const createLexeme = (kind: 'function' | 'variable', name: string): Lexeme => ({
    kind,
    name,
    text: /^\w+$/.test(name) ? name : normalizeSource(name).text,
  });
  return [
    ...functionNames.map((name) => createLexeme('function', name)),
    ...variableNames.map((name) => createLexeme('variable', name)),
  ]
    .filter(({ text }) => text !== '')
    .sort((a, b) => b.text.length - a.text.length);
}

function resolveSpelling(spelling: string): TokenValue {
  const builtIn = BUILT_IN_NAMES.get(spelling.replace('\\', '').toLowerCase());
  if (builtIn?.kind === 'variable' && CAPITAL_GREEK_PATTERN.test(spelling)) {
    return { kind: 'variable', name: builtIn.name.toUpperCase() };
  }
  return builtIn ?? { kind: 'variable', name: spelling };
}

function readName(text: string, symbols: readonly Lexeme[]): Lexeme | undefined {
  const spelling = (AMPLITUDE_PATTERN.exec(text) ?? NAME_PATTERN.exec(text))?.[0];
  if (spelling === undefined) return undefined;

  const unsupportedNotation = findUnsupportedNotation(text);
  if (unsupportedNotation) return { kind: 'unsupported', ...unsupportedNotation };

  const value = resolveSpelling(spelling);
  const subscript = SUBSCRIPT_PATTERN.exec(text.slice(spelling.length))?.[0];
  if (subscript === undefined || value.kind === 'builtInFunction') {
    return { ...value, text: spelling };
  }

  const letter = value.kind === 'variable' ? value.name : spelling;
  const name = letter + subscript.replace(/[{}]/g, '');
  const symbol = symbols.find((candidate) => candidate.text === name);
  return { ...(symbol ?? { kind: 'variable', name }), text: spelling + subscript };
}

function readLongestName(text: string, symbols: readonly Lexeme[]): Lexeme | undefined {
  const symbol = symbols.find((candidate) => text.startsWith(candidate.text));
  const name = readName(text, symbols);
  if (symbol === undefined || name === undefined) return symbol ?? name;
  return name.text.length > symbol.text.length ? name : symbol;
}

function readUnknownCommand(text: string): Lexeme | undefined {
  const command = LATEX_COMMAND_PATTERN.exec(text)?.[0];
  if (command === undefined) return undefined;
  const message =
    command === '\\' ? 'Use “/” to divide.' : `The LaTeX command ${command} can’t be used here.`;
  return { kind: 'unsupported', text: command, message };
}

function readPunctuation(character: string): Lexeme {
  const operator = COMPARISON_OPERATORS.find((candidate) => candidate === character);
  if (operator !== undefined) return { kind: 'comparison', operator, text: character };
  if ('([{'.includes(character)) return { kind: 'open', text: character };
  return { kind: ')]}'.includes(character) ? 'close' : 'symbol', text: character };
}

function readLexeme(text: string, symbols: readonly Lexeme[]): Lexeme {
  const digits = NUMBER_PATTERN.exec(text)?.[0];
  if (digits !== undefined) return { kind: 'number', value: Number(digits), text: digits };
  const prefix = PREFIX_PATTERN.exec(text)?.[0];
  if (prefix !== undefined) return { kind: 'prefix', text: prefix };
  return (
    readLongestName(text, symbols) ?? readUnknownCommand(text) ?? readPunctuation(text.charAt(0))
  );
}

/** Never fails: an unknown character becomes a `symbol`, which the parser rejects. */
export function tokenizeSource(source: string, symbolTable: SymbolTable): Token[] {
  const { text, spans } = normalizeSource(source);
  const symbols = listSymbols(symbolTable);
  const tokens: Token[] = [];
  let remainingText = text.trimStart();
  while (remainingText !== '') {
    const lexeme = readLexeme(remainingText, symbols);
    const offset = text.length - remainingText.length;
    const start = spans[offset]?.start ?? 0;
    const end = spans[offset + lexeme.text.length - 1]?.end ?? source.length;
    tokens.push({ ...lexeme, span: { start, end } });
    remainingText = remainingText.slice(lexeme.text.length).trimStart();
  }
  return resolveBars(tokens);
}
