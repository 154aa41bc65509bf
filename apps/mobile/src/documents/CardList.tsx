import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useCardColumnCount } from './cardGrid';

interface CardListProps<Item> extends Omit<FlatListProps<Item[]>, 'data' | 'renderItem'> {
  readonly items: readonly Item[];
  readonly getKey: (item: Item) => string;
  readonly renderCard: (item: Item) => ReactElement;
}

function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_row, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/**
 * A virtualized grid of cards. It builds its own rows, because changing FlatList's `numColumns`
 * needs a remount, which would reset the scroll position and the focus on each rotation.
 */
export function CardList<Item>({
  items,
  getKey,
  renderCard,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const columnCount = useCardColumnCount();
  const rows = useMemo(() => splitIntoRows(items, columnCount), [items, columnCount]);

  return (
    <FlatList
      {...listProps}
      data={rows}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      // Android would detach a clipped header, which may hold the focused input.
      removeClippedSubviews={false}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((item) => (
            <View key={getKey(item)} style={{ width: `${100 / columnCount}%` }}>
              {renderCard(item)}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
