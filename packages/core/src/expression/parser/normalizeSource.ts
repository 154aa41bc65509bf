import type { Span } from '../expressionError';

interface NormalizedSource {
  readonly text: string;
  /** For each character of `text`, the part of the typed text that produced it. */
  readonly spans: readonly Span[];
}

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿˣʸᵗ';
const SUPERSCRIPT_VALUES = '0123456789+-()nxyt';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉ₐₑₖₘₙₓ';
const SUBSCRIPT_VALUES = '0123456789aekmnx';
const FRACTIONS = '½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞';
const FRACTION_NUMERATORS = '112131234151357';
const FRACTION_DENOMINATORS = '233445555668888';
const FULL_WIDTH_OFFSET = 0xfee0;

function translateCharacters(text: string, alphabet: string, replacements: string): string {
  return Array.from(text, (character) => replacements.charAt(alphabet.indexOf(character))).join('');
}

/** `2½` becomes `(2+1/2)`. */
function expandFraction(text: string): string {
  const wholePart = text.length > 1 ? `${text.slice(0, -1)}+` : '';
  const numerator = translateCharacters(text.slice(-1), FRACTIONS, FRACTION_NUMERATORS);
  const denominator = translateCharacters(text.slice(-1), FRACTIONS, FRACTION_DENOMINATORS);
  return `(${wholePart}${numerator}/${denominator})`;
}

type Replacement = string | ((matchedText: string) => string);

/** The first matching pattern applies. A pattern must not contain a capturing group. */
const REPLACEMENTS: readonly (readonly [RegExp, Replacement])[] = [
  [/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2064\uFE0F\uFEFF$]/, ''],
  [/\\(?:left|right)|\\[ ,;!]|\\(?=[{}])/, ''],
  [/\^\\circ|\^\{\\circ\}|[º˚]/, '°'],
  [/\*\*|ˆ/, '^'],
  [/[−‐‑‒–—﹣]/, '-'],
  [/[×·⋅∙•∗✕]|\\cdot|\\times/, '*'],
  [/[÷∕⁄]|\\div/, '/'],
  [/[<＜][=＝]|[⩽≦]|\\leq?/, '≤'],
  [/[>＞][=＝]|[⩾≧]|\\geq?/, '≥'],
  [/!=|\\neq?/, '≠'],
  [/[′’‘]/, "'"],
  [/[″”"]/, "''"],
  [/、/, ','],
  [/。/, '.'],
  [/【/, '['],
  [/】/, ']'],
  [/∣/, '|'],
  [/µ/, 'μ'],
  [/ϕ/, 'φ'],
  [/ϑ/, 'θ'],
  [/ℯ/, 'e'],
  [/ℎ/, 'h'],
  [/𝜋/, 'π'],
  [/𝜃/, 'θ'],
  [/\\sqrt\[3\]/, '∛'],
  [/\\operatorname\{[a-z]+\}/, (text) => ` ${text.slice(text.indexOf('{') + 1, -1)}`],
  [/[！-～]/, (text) => String.fromCharCode(text.charCodeAt(0) - FULL_WIDTH_OFFSET)],
  [
    // Mathematical italic letters, which word processors put on the clipboard.
    /\uD835[\uDC4E-\uDC67]/,
    (text) => String.fromCharCode(text.charCodeAt(1) - '𝑎'.charCodeAt(1) + 'a'.charCodeAt(0)),
  ],
  [
    new RegExp(`[${SUPERSCRIPTS}]+`),
    (text) => `^(${translateCharacters(text, SUPERSCRIPTS, SUPERSCRIPT_VALUES)})`,
  ],
  [
    new RegExp(`[${SUBSCRIPTS}]+`),
    (text) => `_{${translateCharacters(text, SUBSCRIPTS, SUBSCRIPT_VALUES)}}`,
  ],
  [new RegExp(`\\d{0,15}[${FRACTIONS}]`), expandFraction],
];

/** Group `n + 1` captures the pattern of `REPLACEMENTS[n]`; any other character matches alone. */
const CHUNK_PATTERN = new RegExp(
  `${REPLACEMENTS.map(([pattern]) => `(${pattern.source})`).join('|')}|[\\uD800-\\uDBFF]?[^]`,
  'g',
);

function replaceChunk(match: RegExpMatchArray): string {
  const chunk = match[0];
  const replacement = REPLACEMENTS[match.indexOf(chunk, 1) - 1]?.[1] ?? chunk;
  return typeof replacement === 'string' ? replacement : replacement(chunk);
}

/** Rewrites typographic, full-width and pasted LaTeX input in the tokenizer's alphabet. */
export function normalizeSource(source: string): NormalizedSource {
  let text = '';
  const spans: Span[] = [];
  for (const match of source.matchAll(CHUNK_PATTERN)) {
    const span = { start: match.index, end: match.index + match[0].length };
    text += replaceChunk(match);
    while (spans.length < text.length) spans.push(span);
  }
  return { text, spans };
}
