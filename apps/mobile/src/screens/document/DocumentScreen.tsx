import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDocumentSummary } from '../../documents/documentQueries';
import { LoadFailure } from '../../documents/LoadFailure';
import type { StackScreenProps } from '../../navigation/routes';
import { DraftLockContext } from '../../ui/draftLock';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ConflictPrompt } from './ConflictPrompt';
import { OpenDocument } from './OpenDocument';
import { UnreadableDocument } from './UnreadableDocument';
import { useDocumentSession } from './useDocumentSession';
import { useEditorRegistration } from './useEditorRegistration';

export function DocumentScreen({ route, navigation }: StackScreenProps<'Document'>): ReactElement {
  const summaryQuery = useDocumentSummary(route.params.documentId);
  const sessionQuery = useDocumentSession(route.params.documentId);
  const document = summaryQuery.data;
  const session = sessionQuery.data;
  const lockDocument = useEditorRegistration(
    route.params.documentId,
    session?.ok ? session.value : undefined,
  );

  if (document && session) {
    return session.ok ? (
      <>
        <DraftLockContext value={lockDocument}>
          <OpenDocument document={document} session={session.value} />
        </DraftLockContext>
        {document.syncState === 'conflict' && <ConflictPrompt documentId={document.id} />}
      </>
    ) : (
      <UnreadableDocument document={document} failure={session.error} />
    );
  }

  function reloadDocument(): void {
    void summaryQuery.refetch();
    void sessionQuery.refetch();
  }

  function renderStatus(): ReactElement {
    if (document === null) {
      return <EmptyState title="This document was deleted" message="Go back to the Library." />;
    }
    if (summaryQuery.isError || sessionQuery.isError) {
      return <LoadFailure title="Can’t load this document" onRetry={reloadDocument} />;
    }
    return <ActivityIndicator aria-label="Opening" style={styles.progress} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={document?.title ?? ''} onBack={() => navigation.goBack()} />}
    >
      {renderStatus()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1 },
});
