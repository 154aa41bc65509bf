import Papa from 'papaparse';
import type { Result } from '../../../common/result';
import { parseCsvCell, quoteText, type CsvCell } from './csvCell';
import { convertHorizontalTable } from './horizontalTable';

/** In the order in which they are tried. The last two also occur inside numbers. */
const DELIMITERS = ['\t', ';', '|', ' ', ','] as const;

/** Such a label stays in its row, which is then rejected instead of being plotted as a reading. */
const SUMMARY_LABEL_PATTERN =
  /^(?:totals?|sum|mean|average|avg|median|min|max|std?\.? ?dev|sd)[.:]?$/i;

/** The middle field of `0,5 m;1,5` split at commas. It must not pass for a note between 0 and 5. */
const SPLIT_DECIMALS_PATTERN = /^\d[^\s;|]*[\s;|].*\d$/;

/** A number with a unit, or a spreadsheet error such as `#DIV/0!`, but not the heading `1/u`. */
const FAULTY_READING_PATTERN = /^-?[\d.,]+\s*[^\s\d.,/]|^#\S+[!?]$/;

export type Delimiter = (typeof DELIMITERS)[number];

export interface CsvRecord {
  /** From 1, counting blank rows, as in the spreadsheet. */
  readonly rowNumber: number;
  readonly cells: readonly CsvCell[];
}

export interface CsvDocument {
  readonly delimiter: Delimiter;
  /** The last row of text above the data. */
  readonly header?: CsvRecord;
  /** Without blank rows. */
  readonly dataRecords: readonly CsvRecord[];
}

export function listNumberIndices({ cells }: CsvRecord): number[] {
  return cells.map((_cell, index) => index).filter((index) => cells[index]?.kind === 'number');
}

export function listFilledCells({ cells }: CsvRecord): CsvCell[] {
  return cells.filter(({ kind }) => kind !== 'blank');
}

/** With spaces as the delimiter the row must have no text, or the title `Lab 3 2027` would match. */
function isNumericRow(fields: readonly string[], delimiter: Delimiter): boolean {
  if (fields.length < 2) return false;
  const hasSplitDecimals = fields.slice(1, -1).some((field) => SPLIT_DECIMALS_PATTERN.test(field));
  if (delimiter === ',' && hasSplitDecimals) return false;

  const numberCount = fields.filter((field) => parseCsvCell(field).kind === 'number').length;
  return numberCount >= (delimiter === ' ' ? fields.length : 2);
}

/** Blanks the columns that have no number from `firstNumericIndex` on: labels, notes and dates. */
function clearTextColumns(records: readonly CsvRecord[], firstNumericIndex: number): CsvRecord[] {
  const numericIndices = new Set(records.slice(firstNumericIndex).flatMap(listNumberIndices));
  const clearCell = (cell: CsvCell, index: number): CsvCell =>
    cell.kind === 'text' && !numericIndices.has(index) && !SUMMARY_LABEL_PATTERN.test(cell.text)
      ? { kind: 'blank', text: '' }
      : cell;
  return records.map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(clearCell) }));
}

/** Whether a row that has text is a mistyped reading, which must not be dropped as a title. */
function isFaultyDataRecord(record: CsvRecord): boolean {
  const cells = listFilledCells(record);
  const hasNumber = cells.some(({ kind }) => kind === 'number');
  const isAllFaulty = cells.every(({ text }) => FAULTY_READING_PATTERN.test(text));
  return cells.length === 2 ? hasNumber || isAllFaulty : cells[0]?.kind === 'number';
}

/** Aligned columns have runs of spaces, and the space in `1, 2` is not a delimiter. */
function collapseSpaces(text: string): string {
  return text.replace(/ +/g, ' ').replace(/^ | $/gm, '').replace(/ ?, ?/g, ',');
}

/** Splits `rows` at the header, and drops the titles above it. */
function createCsvDocument(
  rows: readonly string[][],
  firstNumericIndex: number,
  delimiter: Delimiter,
): CsvDocument {
  const allRecords = rows.map((fields, index) => ({
    rowNumber: index + 1,
    cells: fields.map(parseCsvCell),
  }));
  const records = delimiter === ' ' ? allRecords : clearTextColumns(allRecords, firstNumericIndex);
  const header = records
    .slice(0, firstNumericIndex)
    .reverse()
    .find(
      (record) => record.cells.some(({ kind }) => kind === 'text') && !isFaultyDataRecord(record),
    );
  const dataRecords = records
    .slice(header?.rowNumber)
    .filter((record) => listFilledCells(record).length > 0);
  return { delimiter, header, dataRecords };
}

function describeMissingData(text: string): string {
  const lastLine = text.trim().split('\n').pop() ?? '';
  return `No row has two numbers: the last one is ${quoteText(lastLine)}. The table needs two columns of numbers, x then y, without units.`;
}

/**
 * Uses the first delimiter that gives a row of numbers. Papa Parse's own guess counts fields, so it
 * takes the decimal commas in `0,5;1,5` for delimiters.
 */
export function parseCsvDocument(sourceText: string): Result<CsvDocument> {
  const text = sourceText.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const delimitedText = delimiter === ' ' ? collapseSpaces(text) : text;
    const { data, errors } = Papa.parse<string[]>(delimitedText, { delimiter, newline: '\n' });
    const rows = convertHorizontalTable(data);
    const firstNumericIndex = rows.findIndex((fields) => isNumericRow(fields, delimiter));
    if (firstNumericIndex === -1) continue;

    // An unmatched quotation mark merges the rows after it into one field.
    const faultyIndex = errors[0]?.row;
    return faultyIndex === undefined
      ? { ok: true, value: createCsvDocument(rows, firstNumericIndex, delimiter) }
      : {
          ok: false,
          error: `Row ${faultyIndex + 1} has a stray quotation mark. Remove it and try again.`,
        };
  }
  return { ok: false, error: describeMissingData(text) };
}
