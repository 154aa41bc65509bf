import type { DocumentTable } from '@app/core/sync/syncRepository';
import type { SqlConnection, SqlValue } from '../../services/sqlConnection';

/** A table whose primary key is `document_id`. */
export interface DocumentTableDefinition<Row, Columns> {
  readonly name: string;
  /** Returns the values of the other columns, by column name. */
  readonly toColumns: (row: Row) => Columns;
  readonly toRow: (columns: Columns) => Row;
}

export function openDocumentTable<Row, Columns extends Record<string, SqlValue>>(
  { queryRows, runStatement }: SqlConnection,
  { name, toColumns, toRow }: DocumentTableDefinition<Row, Columns>,
): DocumentTable<Row> {
  return {
    findRow: async (documentId) => {
      const [columns] = await queryRows<Columns>(`SELECT * FROM ${name} WHERE document_id = ?`, [
        documentId,
      ]);
      return columns && toRow(columns);
    },
    writeRow: async (documentId, row) => {
      const columns: Record<string, SqlValue> = { document_id: documentId, ...toColumns(row) };
      const columnNames = Object.keys(columns);
      await runStatement(
        `INSERT OR REPLACE INTO ${name} (${columnNames.join(', ')})
         VALUES (${columnNames.map(() => '?').join(', ')})`,
        Object.values(columns),
      );
    },
    deleteRow: async (documentId) => {
      await runStatement(`DELETE FROM ${name} WHERE document_id = ?`, [documentId]);
    },
    listDocumentIds: async () => {
      const rows = await queryRows<{ id: string }>(`SELECT document_id AS id FROM ${name}`);
      return rows.map(({ id }) => id);
    },
  };
}
