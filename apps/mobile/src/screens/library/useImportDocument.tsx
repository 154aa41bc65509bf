import { useState, type ReactNode } from 'react';
import {
  IMPORT_FAILURE_MESSAGES,
  prepareImport,
  type ImportFailure,
} from '../../documents/importDocument';
import { useCreateDocument } from '../../documents/useCreateDocument';
import { useStorageAction } from '../../documents/useStorageAction';
import { useServices } from '../../services/appServices';
import { useStorage } from '../../storage/StorageProvider';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { ProgressOverlay } from '../../ui/ProgressOverlay';

interface DocumentImport {
  /** Opens the system's file picker, then the imported document. */
  readonly startImport: () => void;
  /** The progress or the failure. Render it last in the screen. */
  readonly overlay: ReactNode;
}

export function useImportDocument(): DocumentImport {
  const { filePicker } = useServices();
  const { assets } = useStorage();
  const createDocument = useCreateDocument();
  const runStorageAction = useStorageAction();
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<ImportFailure>();
  const dismissFailure = (): void => setFailure(undefined);

  async function importDocument(): Promise<void> {
    const file = await filePicker.pickFile();
    if (file === undefined) return;

    setIsImporting(true);
    const document = await prepareImport(file, assets);
    if (document.ok) await createDocument(document.value, { shouldOpen: true });
    else setFailure(document.error);
  }

  const failureDialog = failure && (
    <Dialog
      title="Can’t import this file"
      actions={[{ label: 'OK', onPress: dismissFailure }]}
      onClose={dismissFailure}
    >
      <AppText color="secondaryText">{IMPORT_FAILURE_MESSAGES[failure]}</AppText>
    </Dialog>
  );

  return {
    startImport: () =>
      runStorageAction(() => importDocument().finally(() => setIsImporting(false))),
    overlay: isImporting ? <ProgressOverlay label="Importing…" /> : failureDialog,
  };
}
