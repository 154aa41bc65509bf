import { DELETED_RETENTION_DAYS, type DeletedDocument } from '@app/core/document/deletedDocument';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeletedDocuments } from '../../documents/documentQueries';
import { LoadFailure } from '../../documents/LoadFailure';
import { useCreateDocument } from '../../documents/useCreateDocument';
import { useStorageAction } from '../../documents/useStorageAction';
import { useAppNavigation } from '../../navigation/routes';
import { useStorage } from '../../storage/StorageProvider';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useCurrentTimeMs } from '../../ui/useCurrentTimeMs';
import { DeletedDocumentRow } from './DeletedDocumentRow';

const RETENTION_MESSAGE = `Documents that you delete stay here, on this device, for ${DELETED_RETENTION_DAYS} days.`;

interface PurgeRequest {
  readonly question: string;
  readonly ids: readonly number[];
}

export function RecentlyDeletedScreen(): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const nowMs = useCurrentTimeMs();
  const { deletedDocuments } = useStorage();
  const { data: documents = [], isPending, isError, refetch } = useDeletedDocuments();
  const createDocument = useCreateDocument();
  const runStorageAction = useStorageAction();
  const [purgeRequest, setPurgeRequest] = useState<PurgeRequest>();

  async function restoreDocument({ id, type, title }: DeletedDocument): Promise<void> {
    const bodyText = await deletedDocuments.readBodyText(id);
    await createDocument({ type, title, bodyText, deletedDocumentId: id });
  }

  function confirmPurge({ id, title }: DeletedDocument): void {
    setPurgeRequest({ question: `Delete “${title}” permanently?`, ids: [id] });
  }

  function confirmPurgeAll(): void {
    const ids = documents.map(({ id }) => id);
    setPurgeRequest({ question: 'Delete everything here permanently?', ids });
  }

  const listHeader = (
    <AppText variant="caption" color="secondaryText">
      {RETENTION_MESSAGE}
    </AppText>
  );
  const emptyState = isError ? (
    <LoadFailure title="Can’t load Recently Deleted" onRetry={() => void refetch()} />
  ) : (
    <EmptyState icon={Trash} title="Nothing to restore" message={RETENTION_MESSAGE} />
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Recently Deleted" onBack={() => navigation.goBack()} />
      <FlatList
        data={documents}
        renderItem={({ item }) => (
          <DeletedDocumentRow
            document={item}
            nowMs={nowMs}
            onRestore={() => runStorageAction(() => restoreDocument(item))}
            onPurge={() => confirmPurge(item)}
          />
        )}
        ListHeaderComponent={documents.length > 0 ? listHeader : null}
        ListFooterComponent={
          documents.length > 0 ? (
            <Button label="Delete all" variant="plain" onPress={confirmPurgeAll} />
          ) : null
        }
        ListEmptyComponent={isPending ? null : emptyState}
        style={{ marginLeft: left, marginRight: right }}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + 16 }]}
      />
      {purgeRequest && (
        <ConfirmDialog
          title={purgeRequest.question}
          message="This can’t be undone."
          confirmLabel="Delete permanently"
          isDestructive
          onConfirm={() =>
            runStorageAction(() => deletedDocuments.purgeDocuments(purgeRequest.ids))
          }
          onClose={() => setPurgeRequest(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  list: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 640, gap: 8, padding: 16 },
}));
