import { toNumberLiteral, type DecimalSeparator } from '../../../expression/numberLiteral';
import { normalizeSource } from '../../../expression/parser/normalizeSource';

/** An empty cell, a marker for a missing reading, or a Markdown rule or code fence. */
const BLANK_PATTERN = /^(?:[-:]*|#?n\/?a|nan|null|none|```\w*)$/i;
const NON_ASCII_PATTERN = /[^ -~]+/g;
const MAX_QUOTED_LENGTH = 40;

export interface NumberCell {
  readonly kind: 'number';
  readonly text: string;
  /** The value under each decimal separator with which `text` is a number: one or both. */
  readonly values: Readonly<Record<DecimalSeparator, number | undefined>>;
}

export type CsvCell = NumberCell | { readonly kind: 'blank' | 'text'; readonly text: string };

function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | undefined {
  const value = Number(toNumberLiteral(text, decimalSeparator));
  // Adding 0 turns −0 into 0.
  return Number.isFinite(value) ? value + 0 : undefined;
}

/** Unlike a typed cell, a field is never an expression: `2024-01-02` is a date and not 2021. */
export function parseCsvCell(field: string): CsvCell {
  const text = field.trim();
  const normalizedText = text.replace(NON_ASCII_PATTERN, (run) => normalizeSource(run).text);
  if (BLANK_PATTERN.test(normalizedText)) return { kind: 'blank', text };

  const values = { '.': parseNumber(normalizedText, '.'), ',': parseNumber(normalizedText, ',') };
  const isNumber = values['.'] !== undefined || values[','] !== undefined;
  return isNumber ? { kind: 'number', text, values } : { kind: 'text', text };
}

/** Quotes imported `text` for a message. */
export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
