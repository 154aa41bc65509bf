import type { EditorStore } from '@app/core/editor/editorStore';
import {
  addRow,
  canAddRow,
  convertRowToSlider,
  deleteRow,
  duplicateRow,
  setRowSource,
  type ListContent,
  type ListRules,
  type RowOf,
} from '@app/core/expression/rows/rowEdits';
import { MAX_ROW_COUNT } from '@app/core/expression/rows/sourceRow';
import { useMemo, useState } from 'react';
import { useServices } from '../../services/appServices';
import { useToast } from '../../ui/Toast';
import { closeActiveInput, useKeyboardStore } from '../keyboard/keyboardStore';

export interface RowCommands {
  readonly startNewRow: () => void;
  readonly addExample: (source: string) => void;
  readonly startEditing: (rowId: string) => void;
  readonly setSource: (rowId: string, source: string) => void;
  readonly finishEditing: (rowId: string) => void;
  readonly duplicateRow: (rowId: string) => void;
  readonly deleteRow: (rowId: string) => void;
}

export interface RowCommandOptions<Content extends ListContent, View> {
  readonly store: EditorStore<Content, View>;
  readonly rules: ListRules<Content>;
  /** Must be stable, as must `rules`. */
  readonly createRow: (
    id: string,
    source: string,
    existingRows: Content['expressions'],
  ) => RowOf<Content>;
}

/** `commands` is stable, so it never causes a row to re-render. */
export function useRowCommands<Content extends ListContent, View>({
  store,
  rules,
  createRow,
}: RowCommandOptions<Content, View>): { commands: RowCommands; editedRowId: string | undefined } {
  const { createId } = useServices();
  const showToast = useToast();
  const keyboardStore = useKeyboardStore();
  const [editedRowId, setEditedRowId] = useState<string>();

  const commands = useMemo<RowCommands>(() => {
    function checkRowLimit(): boolean {
      const isAllowed = canAddRow(store.getState().content);
      if (!isAllowed) showToast(`A document holds up to ${MAX_ROW_COUNT} rows. Delete one first.`);
      return isAllowed;
    }

    function setSource(rowId: string, source: string): void {
      store.commitEdit((content) => setRowSource(content, rowId, source, rules), {
        mergeKey: rowId,
      });
    }

    /** Reuses a blank last row. Returns the row's id, or undefined when the list is full. */
    function appendRow(source: string): string | undefined {
      closeActiveInput(keyboardStore);
      const { expressions } = store.getState().content;
      const lastRow = expressions[expressions.length - 1];
      if (lastRow?.source === '') {
        setSource(lastRow.id, source);
        return lastRow.id;
      }
      if (!checkRowLimit()) return undefined;

      const row = createRow(createId(), source, expressions);
      store.commitEdit((content) => addRow(content, row, rules), { mergeKey: row.id });
      return row.id;
    }

    return {
      setSource,
      addExample: appendRow,
      startNewRow: () => setEditedRowId(appendRow('')),
      startEditing: (rowId) => {
        closeActiveInput(keyboardStore);
        setEditedRowId(rowId);
      },
      finishEditing: (rowId) => {
        setEditedRowId(undefined);
        store.commitEdit((content) => convertRowToSlider(content, rowId, rules), {
          mergeKey: rowId,
        });
      },
      duplicateRow: (rowId) => {
        const copyId = createId();
        if (checkRowLimit()) {
          store.commitEdit((content) => duplicateRow(content, rowId, copyId, rules));
        }
      },
      deleteRow: (rowId) => store.commitEdit((content) => deleteRow(content, rowId, rules)),
    };
  }, [createId, createRow, keyboardStore, rules, showToast, store]);

  return { commands, editedRowId };
}
