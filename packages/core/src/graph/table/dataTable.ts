import * as z from 'zod';
import type { Result } from '../../common/result';
import { parseNumberInput } from '../../expression/numberInput';
import type { Point } from '../../math/vector';
import { fitSettingsSchema } from '../regression/fitSettings';

export const MAX_TABLE_ROW_COUNT = 500;

/** null is a blank cell. */
const tableRowSchema = z.strictObject({ x: z.number().nullable(), y: z.number().nullable() });

export const dataTableSchema = z.strictObject({
  rows: z.array(tableRowSchema).max(MAX_TABLE_ROW_COUNT).readonly(),
  isPlotted: z.boolean(),
  isConnected: z.boolean(),
  /** Only the choice of model is stored. Its coefficients are computed from `rows`. */
  fit: fitSettingsSchema.optional(),
});

export type TableRow = Readonly<z.infer<typeof tableRowSchema>>;
export type DataTable = Readonly<z.infer<typeof dataTableSchema>>;

export interface CellAddress {
  readonly rowIndex: number;
  readonly column: keyof TableRow;
}

export const TABLE_COLUMNS = ['x', 'y'] as const;
export const EMPTY_TABLE: DataTable = { rows: [], isPlotted: false, isConnected: false };
export const BLANK_TABLE_ROW: TableRow = { x: null, y: null };

/** Blank text clears the cell. The error is for the user. */
export function parseCellInput(text: string): Result<number | null> {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: true, value: null };
  // As an expression, the two pasted cells `5` and `-2` would evaluate to 3. A single-line
  // input replaces the line break between them with a space.
  if (/[\t\n]|\d -\d/.test(trimmedText)) {
    return { ok: false, error: 'To paste several cells, use Paste in the table’s menu.' };
  }
  return parseNumberInput(text);
}

export function isBlankRow(row: TableRow | undefined): boolean {
  return row?.x === null && row.y === null;
}

export function isCompleteRow(row: TableRow): row is Point {
  return row.x !== null && row.y !== null;
}

function trimTrailingBlankRows(rows: readonly TableRow[]): TableRow[] {
  let rowCount = rows.length;
  while (isBlankRow(rows[rowCount - 1])) rowCount -= 1;
  return rows.slice(0, rowCount);
}

/** Adds blank rows up to `rowIndex`. Ignores a cell past the last allowed row, or a non-finite value. */
export function setTableCell(
  table: DataTable,
  { rowIndex, column }: CellAddress,
  value: number | null,
): DataTable {
  const row = table.rows[rowIndex] ?? BLANK_TABLE_ROW;
  const isAllowed = rowIndex < MAX_TABLE_ROW_COUNT && (value === null || Number.isFinite(value));
  if (!isAllowed || row[column] === value) return table;

  const rows = [...table.rows];
  while (rows.length < rowIndex) rows.push(BLANK_TABLE_ROW);
  rows[rowIndex] = { ...row, [column]: value };
  return { ...table, rows: trimTrailingBlankRows(rows) };
}

export function deleteTableRow(table: DataTable, rowIndex: number): DataTable {
  return {
    ...table,
    rows: trimTrailingBlankRows(table.rows.filter((_row, index) => index !== rowIndex)),
  };
}

/** Skips each row that has a blank cell. */
export function getTablePoints(table: DataTable): Point[] {
  return table.rows.filter(isCompleteRow);
}

/** Cells are typed in reading order. Returns undefined after the last one. */
export function getNextCell({ rowIndex, column }: CellAddress): CellAddress | undefined {
  if (column === 'x') return { rowIndex, column: 'y' };
  return rowIndex + 1 < MAX_TABLE_ROW_COUNT ? { rowIndex: rowIndex + 1, column: 'x' } : undefined;
}

/** Returns `content` itself when `table` is unchanged, so that the edit adds no undo entry. */
export function updateTable<Content extends { readonly table: DataTable }>(
  content: Content,
  table: DataTable,
): Content {
  return table === content.table ? content : { ...content, table };
}
