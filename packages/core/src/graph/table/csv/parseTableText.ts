import type { Result } from '../../../common/result';
import type { DecimalSeparator } from '../../../expression/numberLiteral';
import { MAX_TABLE_ROW_COUNT, type TableRow } from '../dataTable';
import { quoteText, type CsvCell, type NumberCell } from './csvCell';
import { findColumnIndices, getColumnNames, type ColumnNames } from './csvColumns';
import { parseCsvDocument, type CsvRecord } from './csvRecords';
import { inferDecimalSeparator, isAmbiguousCell } from './decimalSeparator';

/** In characters, or bytes of a file: 200 for each row of a full table. */
export const MAX_TABLE_TEXT_LENGTH = 100_000;

export interface ImportedTable {
  readonly rows: readonly TableRow[];
  readonly columnNames?: ColumnNames;
}

export interface TableTextError {
  /** For the user. */
  readonly message: string;
  /** Set when the text can be parsed once the user has chosen between this cell's values. */
  readonly ambiguousCell?: NumberCell;
}

export const TEXT_TOO_LONG_MESSAGE = `This is too much data. A table holds 2 columns and up to ${MAX_TABLE_ROW_COUNT} rows.`;
export const UNREADABLE_FILE_MESSAGE =
  'This isn’t a CSV file that the app can read. In your spreadsheet, save it as “CSV UTF-8”.';

function createFailure(message: string): Result<never, TableTextError> {
  return { ok: false, error: { message } };
}

function findTextError(text: string): string | undefined {
  if (text.length > MAX_TABLE_TEXT_LENGTH) return TEXT_TOO_LONG_MESSAGE;
  if (text.trim() === '') {
    return 'There is no data. The table needs two columns of numbers, x then y.';
  }
  // Workbooks and UTF-16 text contain null bytes.
  return text.includes('\0') ? UNREADABLE_FILE_MESSAGE : undefined;
}

function findRecordError(records: readonly CsvRecord[]): string | undefined {
  for (const { rowNumber, cells } of records) {
    const textCell = cells.find(({ kind }) => kind === 'text');
    if (textCell) {
      return `${quoteText(textCell.text)} in row ${rowNumber} isn’t a number. Correct it or remove it.`;
    }
  }
  return records.length > MAX_TABLE_ROW_COUNT
    ? `This data has ${records.length} rows, and a table holds up to ${MAX_TABLE_ROW_COUNT}.`
    : undefined;
}

function findAmbiguityError(records: readonly CsvRecord[]): TableTextError | undefined {
  for (const { rowNumber, cells } of records) {
    const ambiguousCell = cells.filter((cell) => cell.kind === 'number').find(isAmbiguousCell);
    if (ambiguousCell === undefined) continue;

    const separatorName = ambiguousCell.text.includes(',') ? 'comma' : 'point';
    const message = `In row ${rowNumber}, the ${separatorName} in ${quoteText(ambiguousCell.text)} could mark thousands or decimals.`;
    return { message, ambiguousCell };
  }
  return undefined;
}

function getCellValue(
  cell: CsvCell | undefined,
  decimalSeparator: DecimalSeparator = '.',
): number | null {
  if (cell?.kind !== 'number') return null;
  return cell.values[decimalSeparator] ?? cell.values['.'] ?? cell.values[','] ?? null;
}

/** A Chinese or Japanese keyboard types full-width commas, semicolons, brackets and spaces. */
function normalizePunctuation(text: string): string {
  return text.replace(/[，；（）\u3000]/g, (character) => character.normalize('NFKC'));
}

/** Puts each pair of `(1, 2), (3, 4)`, as exercises list points, on a line of its own. */
function unwrapCoordinatePairs(text: string): string {
  const pairsText = /^\(([^A-Za-z]*)\)$/.exec(text.trim())?.[1];
  return pairsText?.replace(/\)[\s,;]*\(/g, '\n') ?? text;
}

/**
 * Reads a CSV file or cells copied from a spreadsheet. `chosenSeparator` is the user's answer to
 * an earlier error that had an `ambiguousCell`.
 */
export function parseTableText(
  text: string,
  chosenSeparator?: DecimalSeparator,
): Result<ImportedTable, TableTextError> {
  const textError = findTextError(text);
  if (textError !== undefined) return createFailure(textError);

  const document = parseCsvDocument(unwrapCoordinatePairs(normalizePunctuation(text)));
  if (!document.ok) return createFailure(document.error);

  const { delimiter, header, dataRecords } = document.value;
  const recordError = findRecordError(dataRecords);
  if (recordError !== undefined) return createFailure(recordError);

  const columns = findColumnIndices(document.value);
  if (!columns.ok) return createFailure(columns.error);

  const dataCells = dataRecords.flatMap(({ cells }) => cells);
  const decimalSeparator = chosenSeparator ?? inferDecimalSeparator(dataCells, delimiter);
  const ambiguityError = decimalSeparator === undefined && findAmbiguityError(dataRecords);
  if (ambiguityError) return { ok: false, error: ambiguityError };

  const rows = dataRecords.map(({ cells }) => ({
    x: getCellValue(cells[columns.value.xIndex], decimalSeparator),
    y: getCellValue(cells[columns.value.yIndex], decimalSeparator),
  }));
  return {
    ok: true,
    value: { rows, columnNames: header && getColumnNames(header, columns.value) },
  };
}
