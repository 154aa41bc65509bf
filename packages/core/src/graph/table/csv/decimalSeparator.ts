import type { DecimalSeparator } from '../../../expression/numberLiteral';
import type { CsvCell, NumberCell } from './csvCell';
import type { Delimiter } from './csvRecords';

/** Whether `cell` has two different values, as `1,250` and `1.250` do. */
export function isAmbiguousCell(cell: NumberCell): boolean {
  const { '.': pointValue, ',': commaValue } = cell.values;
  return pointValue !== undefined && commaValue !== undefined && pointValue !== commaValue;
}

/** Decides from the cells that have only one reading. Undefined when they are absent or disagree. */
export function inferDecimalSeparator(
  cells: readonly CsvCell[],
  delimiter: Delimiter,
): DecimalSeparator | undefined {
  const numberCells = cells.filter((cell) => cell.kind === 'number');
  const isPointRequired = numberCells.some(({ values }) => values[','] === undefined);
  const isCommaRequired = numberCells.some(({ values }) => values['.'] === undefined);
  if (isCommaRequired) return isPointRequired ? undefined : ',';

  // Spreadsheets use semicolons in the regions where a point separates thousands.
  const isPointDefault = delimiter !== ';' && !numberCells.some(({ text }) => text.includes(','));
  return isPointRequired || isPointDefault ? '.' : undefined;
}
