import { DELETED_RETENTION_DAYS } from '@app/core/document/deletedDocument';
import type { DocumentSummary } from '@app/core/document/documentSummary';
import Copy from 'lucide-react-native/icons/copy';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStorage } from '../storage/StorageProvider';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { MenuItem } from '../ui/Menu';
import { ProgressOverlay } from '../ui/ProgressOverlay';
import { RenameDialog } from './RenameDialog';
import { ShareFormatMenu } from './ShareFormatMenu';
import { deleteThumbnails } from './thumbnailCache';
import { useCreateDocument } from './useCreateDocument';
import { useShareDocument, type BodySource, type ShareSource } from './useShareDocument';
import { useStorageAction } from './useStorageAction';

type ActionName = 'rename' | 'duplicate' | 'shareImage' | 'shareFile' | 'delete';

interface DocumentActions {
  /** `bodySource` defaults to storage. */
  readonly getMenuItems: (
    document: DocumentSummary,
    bodySource?: BodySource,
  ) => Readonly<Record<ActionName, MenuItem>>;
  /** The dialog or progress of the current action. Render it last in the screen. */
  readonly overlay: ReactNode;
}

/** What the menus of the Library and of the editors can do with a document. */
export function useDocumentActions(): DocumentActions {
  const { documents, cache } = useStorage();
  const createDocument = useCreateDocument();
  const runStorageAction = useStorageAction();
  const { shareDocument, isPreparing } = useShareDocument();
  const [dialog, setDialog] = useState<ReactElement>();
  const closeDialog = (): void => setDialog(undefined);

  function duplicateDocument({ type, title }: DocumentSummary, source: ShareSource): void {
    runStorageAction(async () => {
      const bodyText = await source.readBodyText();
      await createDocument({ type, title, bodyText }, { titleSuffix: ' copy' });
    });
  }

  function showFormatMenu({ type }: DocumentSummary, source: ShareSource): void {
    setDialog(
      <ShareFormatMenu
        documentType={type}
        onSelect={(format) => shareDocument(source, format)}
        onClose={closeDialog}
      />,
    );
  }

  async function deleteDocument(documentId: string): Promise<void> {
    await documents.deleteDocument(documentId);
    await deleteThumbnails(cache, documentId);
  }

  function confirmDeletion({ id, title }: DocumentSummary): void {
    setDialog(
      <ConfirmDialog
        title={`Delete “${title}”?`}
        message={`It will stay in Recently Deleted on this device for ${DELETED_RETENTION_DAYS} days.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => runStorageAction(() => deleteDocument(id))}
        onClose={closeDialog}
      />,
    );
  }

  return {
    overlay: isPreparing ? <ProgressOverlay label="Preparing to share…" /> : dialog,
    getMenuItems: (
      document,
      bodySource = { readBodyText: () => documents.readBodyText(document.id) },
    ) => {
      const source = { ...bodySource, title: document.title };
      return {
        rename: {
          label: 'Rename',
          icon: Pencil,
          onPress: () => setDialog(<RenameDialog document={document} onClose={closeDialog} />),
        },
        duplicate: {
          label: 'Duplicate',
          icon: Copy,
          onPress: () => duplicateDocument(document, source),
        },
        shareImage: {
          label: 'Share as image',
          icon: ImageIcon,
          onPress: () => shareDocument(source, 'png'),
        },
        shareFile: {
          label: 'Share as file',
          icon: Share,
          onPress: () => showFormatMenu(document, source),
        },
        delete: {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDeletion(document),
        },
      };
    },
  };
}
