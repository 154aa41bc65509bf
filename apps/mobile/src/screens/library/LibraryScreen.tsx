import type { DocumentSummary } from '@app/core/document/documentSummary';
import { filterDocuments, type DocumentFilter } from '@app/core/document/filterDocuments';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SearchX from 'lucide-react-native/icons/search-x';
import Shapes from 'lucide-react-native/icons/shapes';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDocumentSummaries } from '../../documents/documentQueries';
import { LoadFailure } from '../../documents/LoadFailure';
import { useDocumentActions } from '../../documents/useDocumentActions';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Menu } from '../../ui/Menu';
import { DocumentGrid } from './DocumentGrid';
import { LibraryHeader } from './LibraryHeader';
import { NewDocumentButton } from './NewDocumentButton';
import { SyncNotices } from './SyncNotices';
import { useConflictPrompt } from './useConflictPrompt';
import { useImportDocument } from './useImportDocument';

const NO_FILTER: DocumentFilter = { searchText: '', type: 'all' };

export function LibraryScreen(): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { data: documents, isError, refetch } = useDocumentSummaries();
  const actions = useDocumentActions();
  const documentImport = useImportDocument();
  const conflictPrompt = useConflictPrompt(documents ?? []);
  const [filter, setFilter] = useState(NO_FILTER);
  const [menuDocument, setMenuDocument] = useState<DocumentSummary>();

  const hasDocuments = documents !== undefined && documents.length > 0;
  const deferredFilter = useDeferredValue(filter);
  const visibleDocuments = useMemo(
    () => filterDocuments(documents ?? [], deferredFilter),
    [deferredFilter, documents],
  );

  const openDocument = useCallback(
    ({ id }: DocumentSummary) => {
      Keyboard.dismiss();
      navigation.navigate('Document', { documentId: id });
    },
    [navigation],
  );

  function renderEmptyState(): ReactElement | null {
    if (isError) {
      return <LoadFailure title="Can’t load your documents" onRetry={() => void refetch()} />;
    }
    if (documents === undefined) return null;
    if (hasDocuments) {
      return (
        <EmptyState icon={SearchX} title="No matches" message="Try another search or type.">
          <Button label="Show all" variant="secondary" onPress={() => setFilter(NO_FILTER)} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={Shapes}
        title="No documents yet"
        message="Tap New to start a graph, a construction, a 3D plot or a whiteboard."
      >
        <Button
          label="Explore examples"
          icon={Lightbulb}
          variant="secondary"
          onPress={() => navigation.navigate('ExampleGallery')}
        />
      </EmptyState>
    );
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.screen, { marginTop: top, marginLeft: left, marginRight: right }]}>
        <DocumentGrid
          documents={visibleDocuments}
          header={
            <>
              <LibraryHeader
                filter={hasDocuments ? filter : undefined}
                onFilterChange={setFilter}
                onImport={documentImport.startImport}
              />
              <SyncNotices>{conflictPrompt.notice}</SyncNotices>
            </>
          }
          emptyState={renderEmptyState()}
          onOpen={openDocument}
          onShowMenu={setMenuDocument}
        />
      </View>
      <NewDocumentButton
        documentCount={documents?.length ?? 0}
        onImport={documentImport.startImport}
      />
      {menuDocument && (
        <Menu
          title={menuDocument.title}
          items={Object.values(actions.getMenuItems(menuDocument))}
          onClose={() => setMenuDocument(undefined)}
        />
      )}
      {actions.overlay}
      {documentImport.overlay}
      {conflictPrompt.dialog}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
