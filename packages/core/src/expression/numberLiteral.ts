export const DECIMAL_SEPARATORS = ['.', ','] as const;

export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** `groupSeparators` is the content of a character class. Indian grouping, 12,34,567, matches. */
function createNumberPattern(decimalSeparator: DecimalSeparator, groupSeparators: string): RegExp {
  const groupedInteger = `[1-9]\\d{0,2}(?:[${groupSeparators}]\\d{3})+`;
  const indianInteger = decimalSeparator === '.' ? '|[1-9]\\d?(?:,\\d\\d)+,\\d{3}' : '';
  const integer = `(\\d*|${groupedInteger}${indianInteger})`;
  return new RegExp(`^([+-]?)${integer}(?:[${decimalSeparator}](\\d*))?(E[+-]?\\d+)?$`);
}

const NUMBER_PATTERNS: Readonly<Record<DecimalSeparator, RegExp>> = {
  '.': createNumberPattern('.', ",'\\s"),
  ',': createNumberPattern(',', ".'\\s"),
};

/**
 * Rewrites one number as spreadsheets write it (`-2,5`, `1 234.5`, `1e-3`) in the form that both
 * the expression parser and `Number` read. Returns undefined when `text` is not such a number.
 */
export function toNumberLiteral(
  text: string,
  decimalSeparator: DecimalSeparator,
): string | undefined {
  const match = NUMBER_PATTERNS[decimalSeparator].exec(text.toUpperCase());
  const [, sign = '', integer = '', fraction = '', exponent = ''] = match ?? [];
  if (integer === '' && fraction === '') return undefined;
  return `${sign}${integer.replace(/\D/g, '')}${fraction && `.${fraction}`}${exponent}`;
}
