import type { DocumentSummary } from '@app/core/document/documentSummary';
import type { DocumentFailure } from '@app/core/document/migrateBody';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useShareDocument } from '../../documents/useShareDocument';
import { useStorageAction } from '../../documents/useStorageAction';
import { useAppNavigation } from '../../navigation/routes';
import { useStorage } from '../../storage/StorageProvider';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

const FAILURE_TEXTS: Readonly<Record<DocumentFailure, { title: string; message: string }>> = {
  damaged: {
    title: 'This document is damaged',
    message: 'It can’t be opened, but it has been kept as it is. You can share it as a file.',
  },
  newerVersion: {
    title: 'Update the app to open this',
    message: 'This document was saved by a newer version of the app. It has been kept as it is.',
  },
};

interface UnreadableDocumentProps {
  readonly document: DocumentSummary;
  readonly failure: DocumentFailure;
}

export function UnreadableDocument({ document, failure }: UnreadableDocumentProps): ReactElement {
  const navigation = useAppNavigation();
  const { documents } = useStorage();
  const runStorageAction = useStorageAction();
  const { shareDocument, isPreparing } = useShareDocument();
  const source = { title: document.title, readBodyText: () => documents.readBodyText(document.id) };

  async function deleteDocument(): Promise<void> {
    await documents.deleteDocument(document.id);
    navigation.goBack();
  }

  return (
    <Screen header={<ScreenHeader title={document.title} onBack={() => navigation.goBack()} />}>
      <EmptyState icon={FileX} {...FAILURE_TEXTS[failure]}>
        <Button
          label="Share as file"
          isBusy={isPreparing}
          onPress={() => shareDocument(source, 'json')}
        />
        <Button
          label="Move to Recently Deleted"
          variant="secondary"
          onPress={() => runStorageAction(deleteDocument)}
        />
      </EmptyState>
    </Screen>
  );
}
