import Papa from 'papaparse';
import type { TableRow } from '../dataTable';
import type { ColumnNames } from './csvColumns';

/**
 * Writes every digit of each value. The byte-order mark makes Excel read the names as UTF-8, and a
 * name that a spreadsheet would run as a formula is escaped.
 */
export function formatTableCsv(rows: readonly TableRow[], { xName, yName }: ColumnNames): string {
  const table = { fields: [xName || 'x', yName || 'y'], data: rows.map(({ x, y }) => [x, y]) };
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(table, { escapeFormulae: true })}\r\n`;
}
