import type { DocumentSummary } from '@app/core/document/documentSummary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GRID_PADDING } from '../../documents/cardGrid';
import { CardList } from '../../documents/CardList';
import { useCurrentTimeMs } from '../../ui/useCurrentTimeMs';
import { DocumentCard } from './DocumentCard';

/** Lets the last row scroll clear of the New button. */
const BOTTOM_PADDING = 88;

interface DocumentGridProps {
  readonly documents: readonly DocumentSummary[];
  readonly header: ReactElement;
  readonly emptyState: ReactElement | null;
  readonly onOpen: (document: DocumentSummary) => void;
  readonly onShowMenu: (document: DocumentSummary) => void;
}

export function DocumentGrid({
  documents,
  header,
  emptyState,
  onOpen,
  onShowMenu,
}: DocumentGridProps): ReactElement {
  const nowMs = useCurrentTimeMs();

  return (
    <CardList
      items={documents}
      getKey={(document) => document.id}
      renderCard={(document) => (
        <DocumentCard document={document} nowMs={nowMs} onOpen={onOpen} onShowMenu={onShowMenu} />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GRID_PADDING, paddingBottom: BOTTOM_PADDING },
  header: { marginHorizontal: -GRID_PADDING },
});
