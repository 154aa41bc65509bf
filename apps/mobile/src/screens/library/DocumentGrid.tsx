import type { DocumentSummary } from '@app/core/document/documentSummary';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GRID_PADDING, useCardColumnCount } from '../../documents/cardGrid';
import { useCurrentTimeMs } from '../../ui/useCurrentTimeMs';
import { DocumentCard } from './DocumentCard';

/** Lets the last row scroll clear of the New button. */
const BOTTOM_PADDING = 88;
/** FlashList would otherwise keep a newly added first row above the visible area. */
const SCROLL_ANCHORING = { disabled: true };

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
  const columnCount = useCardColumnCount();

  return (
    <FlashList
      data={documents}
      numColumns={columnCount}
      keyExtractor={(document) => document.id}
      renderItem={({ item }) => (
        <DocumentCard document={item} nowMs={nowMs} onOpen={onOpen} onShowMenu={onShowMenu} />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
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
