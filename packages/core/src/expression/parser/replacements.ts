type Replacement = readonly [pattern: RegExp, text: string | ((matchedText: string) => string)];

/** Unicode's compatibility form: `𝑥`, `ｘ` and `ˣ` become `x`, and `½` becomes `1/2`. */
function toPlainText(text: string): string {
  return text.normalize('NFKC').replace(/−/g, '-').replace(/[⁄ᐟ]/g, '/');
}

/** `2½` becomes `(2+1/2)`. */
function expandFraction(text: string): string {
  const wholePart = text.length > 1 ? `${text.slice(0, -1)}+` : '';
  return `(${wholePart}${toPlainText(text.slice(-1))})`;
}

const LATEX_REPLACEMENTS: readonly Replacement[] = [
  [/\\(?:left|right|[Bb]igg?[lr]?|displaystyle)(?![a-z])|\\[()[\]]|\\(?=[{}])|\$/, ''],
  [/\\[ ,:;!]|\\q?quad/, ''],
  [/\^\\circ|\^\{\\circ\}/, '°'],
  [/\\cdot|\\times/, '*'],
  [/\\div/, '/'],
  [/\\lt/, '<'],
  [/\\gt/, '>'],
  [/\\leqslant|\\leq?(?!ft)/, '≤'],
  [/\\geqslant|\\geq?/, '≥'],
  [/\\neq?/, '≠'],
  [/\\pm/, '±'],
  [/\\infty/, '∞'],
  [/\\int/, '∫'],
  [/\\[lr]?vert/, '|'],
  [/\\lfloor/, ' floor('],
  [/\\lceil/, ' ceil('],
  [/\\rfloor|\\rceil/, ')'],
  [/\\sqrt\[3\]/, '∛'],
  [/\\var(?=phi|theta|epsilon)/, '\\'],
  [/\\frac ?\{dy?\}\{dx\}/, 'd/dx'],
  // Without braces, each digit is an argument: `\frac12` is a half.
  [/\\[dt]?frac ?\d\d?/, (text) => text.replace(/\d/g, '{$&}')],
  [/\\(?:operatorname|mathrm|text) ?\{[A-Za-z]+\}/, (text) => text.replace(/.*\{(.*)\}/, ' $1')],
];

const TYPOGRAPHIC_REPLACEMENTS: readonly Replacement[] = [
  [/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2064\uFE0F\uFEFF]/, ''],
  [/[º˚]/, '°'],
  [/[−‐‑‒–—﹣]/, '-'],
  [/[×·⋅∙•∗✕]/, '*'],
  [/[÷∕⁄]/, '/'],
  [/[⩽≦]/, '≤'],
  [/[⩾≧]/, '≥'],
  [/[′’‘]/, "'"],
  [/[″”"]/, "''"],
  [/∣/, '|'],
  [/⌊/, ' floor('],
  [/⌈/, ' ceil('],
  [/[⌋⌉]/, ')'],
  [/Θ/, 'θ'],
  // Word's equation editor groups with these brackets.
  [/〖/, '('],
  [/〗/, ')'],
  // After a value, as in `x³√x`, the superscript is an exponent.
  [/³√(?<=(?:^|[-−+=(\s])..)/, '∛'],
  [/⁴√(?<=(?:^|[-−+=(\s])..)/, '∜'],
  [/[⁰¹²³⁴-⁹⁺⁻⁽⁾ᐟᵃᵇᶜᵏᵐⁿʳᵗˣʸ]+/, (text) => `^(${toPlainText(text)})`],
  [/[₀-₉ₐₑᵢₖₘₙₓ]+/, (text) => `_{${toPlainText(text)}}`],
  [/[\d.]{0,15}[¼-¾⅐-⅞]/, expandFraction],
  // Full-width characters, letter variants, and the mathematical bold and italic alphabets.
  [/[！-～µϕϑϵℯⅇℎℓ]|\uD835[\uDC00-\uDFFF]/, toPlainText],
];

const KEYBOARD_REPLACEMENTS: readonly Replacement[] = [
  [/\*\*/, '^'],
  [/[<＜《][=＝]|=</, '≤'],
  [/[>＞》][=＝]|=>/, '≥'],
  [/!=/, '≠'],
  [/[:=]=/, '='],
  // What a Chinese keyboard types for these keys.
  [/……/, '^'],
  [/——/, '_'],
  [/《/, '<'],
  [/》/, '>'],
  [/、/, ','],
  [/。/, '.'],
  [/【/, '['],
  [/】/, ']'],
  // On European keyboards ^ is a dead key, which merges with a vowel: `x^a` arrives as `xâ`.
  [/ˆ|\u0302/, '^'],
  [/[âêîôûŷ]/, (text) => `^${text.normalize('NFD').charAt(0)}`],
  // Cyrillic letters that look like x and y.
  [/[\u0425\u0445]/, 'x'],
  [/[\u0423\u0443]/, 'y'],
];

/** The first matching pattern applies. A pattern must not contain a capturing group. */
export const REPLACEMENTS: readonly Replacement[] = [
  ...LATEX_REPLACEMENTS,
  ...KEYBOARD_REPLACEMENTS,
  ...TYPOGRAPHIC_REPLACEMENTS,
];
