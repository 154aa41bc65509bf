import { useCallback, useRef, type ReactElement } from 'react';
import { FlatList, View, type FlatListProps, type ListRenderItemInfo } from 'react-native';
import { useKeyboardStore } from './keyboard/keyboardStore';

interface InputListProps<Item> extends FlatListProps<Item> {
  readonly renderItem: (info: ListRenderItemInfo<Item>) => ReactElement;
}

/** A virtualized list that keeps the item being typed in visible when a keyboard shrinks the panel. */
export function InputList<Item>({ renderItem, ...listProps }: InputListProps<Item>): ReactElement {
  const keyboardStore = useKeyboardStore();
  const listRef = useRef<FlatList<Item>>(null);
  const focusedIndexRef = useRef<number>(undefined);

  const scrollToFocusedItem = useCallback(() => {
    const index = focusedIndexRef.current;
    const itemCount = listRef.current?.props.data?.length ?? 0;
    if (keyboardStore.getState().target === undefined || index === undefined || index >= itemCount)
      return;
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [keyboardStore]);

  const renderFocusableItem = useCallback(
    (info: ListRenderItemInfo<Item>) => (
      <View
        onFocus={() => {
          focusedIndexRef.current = info.index;
          scrollToFocusedItem();
        }}
      >
        {renderItem(info)}
      </View>
    ),
    [renderItem, scrollToFocusedItem],
  );

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      renderItem={renderFocusableItem}
      windowSize={7}
      keyboardShouldPersistTaps="always"
      // Android blurs an input whose view is clipped while the panel shrinks.
      removeClippedSubviews={false}
      onLayout={scrollToFocusedItem}
      // The item's own layout event, which `scrollToIndex` relies on, can follow this one.
      onContentSizeChange={() => requestAnimationFrame(scrollToFocusedItem)}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
    />
  );
}
