import { formatCount } from '@app/core/common/formatCount';
import type { DecimalSeparator } from '@app/core/expression/numberLiteral';
import {
  MAX_TABLE_TEXT_LENGTH,
  parseTableText,
  TEXT_TOO_LONG_MESSAGE,
  UNREADABLE_FILE_MESSAGE,
  type TableTextError,
} from '@app/core/graph/table/csv/parseTableText';
import { importTable } from '@app/core/plane/tableEdits';
import { useState, type ReactNode } from 'react';
import { closeActiveInput, useKeyboardStore } from '../../../expression/keyboard/keyboardStore';
import { useServices } from '../../../services/appServices';
import { useToast } from '../../../ui/Toast';
import { fitPlaneView, usePlaneSession } from '../planeSession';
import { ImportErrorDialog } from './ImportErrorDialog';

/** iOS gives an empty text when the user declines its paste prompt. */
const EMPTY_CLIPBOARD_MESSAGE =
  'There is nothing to paste. Copy two columns in a spreadsheet, and allow pasting if you are asked.';

interface TableImport {
  readonly pasteTable: () => void;
  readonly importFile: () => void;
  readonly errorDialog: ReactNode;
}

interface ImportFailure {
  readonly error: TableTextError;
  /** Kept so that it can be parsed again with a chosen decimal separator. */
  readonly text: string;
}

function describeImport(rowCount: number, hasReplacedRows: boolean): string {
  const rowsText = formatCount(rowCount, 'row');
  return hasReplacedRows
    ? `Replaced the table with ${rowsText}. Undo brings it back.`
    : `Added ${rowsText}.`;
}

export function useTableImport(): TableImport {
  const session = usePlaneSession();
  const { filePicker, readClipboardText } = useServices();
  const keyboardStore = useKeyboardStore();
  const showToast = useToast();
  const [failure, setFailure] = useState<ImportFailure>();
  const showError = (message: string): void => setFailure({ error: { message }, text: '' });

  function importText(text: string, decimalSeparator?: DecimalSeparator): void {
    const table = parseTableText(text, decimalSeparator);
    if (!table.ok) {
      setFailure({ error: table.error, text });
      return;
    }
    const hasReplacedRows = session.store.getState().content.table.rows.length > 0;
    session.store.commitEdit((content) => importTable(content, table.value));
    fitPlaneView(session);
    showToast(describeImport(table.value.rows.length, hasReplacedRows));
  }

  async function importClipboard(): Promise<void> {
    const text = await readClipboardText();
    if (text === '') showError(EMPTY_CLIPBOARD_MESSAGE);
    else importText(text);
  }

  async function importPickedFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (file === undefined) return;
    if (file.sizeBytes > MAX_TABLE_TEXT_LENGTH) showError(TEXT_TOO_LONG_MESSAGE);
    else importText(await file.readText());
  }

  function startImport(runImport: () => Promise<void>, rejectionMessage: string): void {
    closeActiveInput(keyboardStore);
    runImport().catch(() => showError(rejectionMessage));
  }

  return {
    pasteTable: () => startImport(importClipboard, EMPTY_CLIPBOARD_MESSAGE),
    importFile: () => startImport(importPickedFile, UNREADABLE_FILE_MESSAGE),
    errorDialog: failure && (
      <ImportErrorDialog
        error={failure.error}
        onChooseSeparator={(separator) => importText(failure.text, separator)}
        onClose={() => setFailure(undefined)}
      />
    ),
  };
}
