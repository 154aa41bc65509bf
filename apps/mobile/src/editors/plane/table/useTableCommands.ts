import {
  deleteTableRow,
  getNextCell,
  setTableCell,
  updateTable,
  type CellAddress,
} from '@app/core/graph/table/dataTable';
import { useMemo, useState } from 'react';
import { closeActiveInput, useKeyboardStore } from '../../../expression/keyboard/keyboardStore';
import { usePlaneSession } from '../planeSession';

export interface TableCommands {
  readonly startEditing: (address: CellAddress) => void;
  readonly editNextCell: (address: CellAddress) => void;
  readonly stopEditing: () => void;
  readonly setCell: (address: CellAddress, value: number | null) => void;
  readonly deleteRow: (rowIndex: number) => void;
}

/** `commands` is stable, so it never causes a row to re-render. */
export function useTableCommands(): {
  commands: TableCommands;
  editedCell: CellAddress | undefined;
} {
  const { store } = usePlaneSession();
  const keyboardStore = useKeyboardStore();
  const [editedCell, setEditedCell] = useState<CellAddress>();

  const commands = useMemo<TableCommands>(
    () => ({
      startEditing: (address) => {
        closeActiveInput(keyboardStore);
        setEditedCell(address);
      },
      editNextCell: (address) => setEditedCell(getNextCell(address)),
      stopEditing: () => setEditedCell(undefined),
      setCell: (address, value) => {
        const mergeKey = `table:${address.rowIndex}:${address.column}`;
        store.commitEdit(
          (content) => updateTable(content, setTableCell(content.table, address, value)),
          { mergeKey },
        );
      },
      deleteRow: (rowIndex) => {
        closeActiveInput(keyboardStore);
        store.commitEdit((content) =>
          updateTable(content, deleteTableRow(content.table, rowIndex)),
        );
      },
    }),
    [keyboardStore, store],
  );
  return { commands, editedCell };
}
