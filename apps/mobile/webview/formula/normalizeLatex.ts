/** Each matches a source that consists of one delimited formula, and captures the formula. */
const DELIMITED_FORMULA_PATTERNS = [
  /^\$\$(.*)\$\$$/s,
  /^\\\[(.*)\\\]$/s,
  /^\$(.*)\$$/s,
  /^\\\((.*)\\\)$/s,
];

const TEXT_COMMAND_PATTERN = /(\\(?:text[a-z]{0,2}|mbox)\s*\{[^{}]*\})/;

function removeBraceGroups(latex: string): string {
  const remainder = latex.replace(/\{[^{}]*\}/g, '');
  return remainder === latex ? latex : removeBraceGroups(remainder);
}

/** Counts `$`, `\(` and `\)` outside braces. Those inside belong to a `\text` argument. */
function countInlineDelimiters(latex: string): number {
  const unescapedLatex = latex.replace(/\\[\\${}]/g, '');
  return removeBraceGroups(unescapedLatex).match(/\$|\\[()]/g)?.length ?? 0;
}

function stripDelimiters(latex: string): string {
  for (const pattern of DELIMITED_FORMULA_PATTERNS) {
    const formula = pattern.exec(latex)?.[1];
    if (formula !== undefined && countInlineDelimiters(formula) === 0) return formula;
  }
  return latex;
}

function normalizeMathCharacters(latex: string): string {
  return (
    latex
      .replace(/[\uFF01-\uFF5E]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
      .replace(/[⁰¹²³⁴-⁹⁺⁻ⁿ]+/g, (superscript) => `^{${superscript.normalize('NFKC')}}`)
      .replace(/[₀-₉₊₋]+/g, (subscript) => `_{${subscript.normalize('NFKC')}}`)
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, "''")
      .replace(/[–—−]/g, '-')
      .replace(/\p{Space_Separator}/gu, ' ')
      .replace(/\p{Format}/gu, '')
      // TeX would read the sign in "50%" as the start of a comment and drop the rest of the line.
      .replace(/(\d)%/g, '$1\\%')
  );
}

/** MathJax prints a `\text` argument verbatim, so it would show these commands' backslashes. */
function normalizeTextCommand(latex: string): string {
  return latex.replace(/\\([%&_#])/g, '$1').replace(/\\[ ,;]/g, ' ');
}

/** Converts LaTeX as phone keyboards type it, or as it is pasted, to input for TeX's math mode. */
export function normalizeLatex(source: string): string {
  const latex = stripDelimiters(source.trim());
  const delimiterCount = countInlineDelimiters(latex);
  const isProseWithFormulas = delimiterCount > 0 && delimiterCount % 2 === 0;
  if (isProseWithFormulas) return `\\text{${latex}}`;

  // The pattern has one capture group, so text commands are at the odd indices.
  return latex
    .split(TEXT_COMMAND_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? normalizeMathCharacters(part) : normalizeTextCommand(part),
    )
    .join('');
}
