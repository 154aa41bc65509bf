import type { DocumentSummary } from '@app/core/document/documentSummary';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCurrentTimeMs } from '../../ui/useCurrentTimeMs';
import { CARD_MARGIN, DocumentCard } from './DocumentCard';

const PREFERRED_COLUMN_WIDTH = 208;
const GRID_PADDING = 16 - CARD_MARGIN;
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
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = PREFERRED_COLUMN_WIDTH * Math.sqrt(Math.max(1, fontScale));

  return (
    <FlashList
      data={documents}
      numColumns={Math.max(1, Math.round(width / columnWidth))}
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
