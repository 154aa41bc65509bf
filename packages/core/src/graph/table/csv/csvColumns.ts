import { ascending } from 'd3-array';
import type { Result } from '../../../common/result';
import { quoteText } from './csvCell';
import {
  listFilledCells,
  listNumberIndices,
  type CsvDocument,
  type CsvRecord,
  type Delimiter,
} from './csvRecords';

export interface ColumnIndices {
  readonly xIndex: number;
  readonly yIndex: number;
}

/** Empty for an unnamed column. */
export interface ColumnNames {
  readonly xName: string;
  readonly yName: string;
}

/** What a decoder leaves of a character that was not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/** One column of `0,021` or `1 000` splits into two columns of integers, some with leading zeros. */
function findSplitNumber(
  records: readonly CsvRecord[],
  delimiter: Delimiter,
): CsvRecord | undefined {
  const canBeSplit =
    (delimiter === ',' || delimiter === ' ') &&
    records.every(({ cells }) => !/[.,]/.test(cells[0]?.text ?? ''));
  const fractionPattern = delimiter === ',' ? /^0\d+$/ : /^0\d\d/;
  return canBeSplit
    ? records.find(({ cells }) => fractionPattern.test(cells[1]?.text ?? ''))
    : undefined;
}

/** Finds the two columns that have numbers. The first is x, unless it is headed y and the second x. */
export function findColumnIndices({
  header,
  dataRecords,
  delimiter,
}: CsvDocument): Result<ColumnIndices> {
  const splitRecord = findSplitNumber(dataRecords, delimiter);
  if (splitRecord) {
    const text = quoteText(splitRecord.cells.map((cell) => cell.text).join(delimiter));
    const error = `${text} in row ${splitRecord.rowNumber} could be one number or two. The table needs two columns, with a tab or a semicolon between them.`;
    return { ok: false, error };
  }

  const indices = new Set<number>();
  for (const record of dataRecords) {
    const { rowNumber, cells } = record;
    listNumberIndices(record).forEach((index) => indices.add(index));
    if (indices.size > 2) {
      const commaHint =
        delimiter === ','
          ? ' If the numbers contain commas, put semicolons between the columns.'
          : '';
      return {
        ok: false,
        error: `Row ${rowNumber} has a third column. Keep only the two columns for x and y.${commaHint}`,
      };
    }
    if (delimiter === ' ' && cells.length === 1) {
      return {
        ok: false,
        error: `Row ${rowNumber} has one number, which could be x or y. Complete the row or remove it.`,
      };
    }
  }
  const [leftIndex = 0, rightIndex = 1] = [...indices].sort(ascending);
  const hasHeading = (index: number, pattern: RegExp): boolean =>
    pattern.test(header?.cells[index]?.text ?? '');
  const isReversed = hasHeading(leftIndex, /^y$/i) && hasHeading(rightIndex, /^x$/i);
  const [xIndex, yIndex] = isReversed ? [rightIndex, leftIndex] : [leftIndex, rightIndex];
  return { ok: true, value: { xIndex, yIndex } };
}

function parseColumnName(heading: string, defaultName: string): string {
  if (heading.toLowerCase() === defaultName || heading.includes(REPLACEMENT_CHARACTER)) return '';
  // The apostrophe is the one that `formatTableCsv` adds before a name that resembles a formula.
  return heading.replace(/^'(?=[=+@-])/, '').replace(/\s+/g, ' ');
}

/** Returns undefined unless `header` has text above exactly the two columns; a title does not. */
export function getColumnNames(
  header: CsvRecord,
  { xIndex, yIndex }: ColumnIndices,
): ColumnNames | undefined {
  const { [xIndex]: xCell, [yIndex]: yCell } = header.cells;
  if (xCell?.kind !== 'text' || yCell?.kind !== 'text' || listFilledCells(header).length > 2) {
    return undefined;
  }
  return { xName: parseColumnName(xCell.text, 'x'), yName: parseColumnName(yCell.text, 'y') };
}
