import { useRef, type ReactElement } from 'react';
import {
  FlatList,
  View,
  type FlatListProps,
  type FocusEvent,
  type ListRenderItemInfo,
} from 'react-native';
import { useKeyboardStore } from './keyboard/keyboardStore';

/** An input and the preview or three-line error message below it. */
const INPUT_AREA_HEIGHT = 110;

interface InputListProps<Item> extends FlatListProps<Item> {
  readonly renderItem: (info: ListRenderItemInfo<Item>) => ReactElement;
}

interface InputPosition {
  readonly itemIndex: number;
  readonly offsetInItem: number;
}

/** A virtualized list that keeps the focused input visible when a keyboard shrinks the panel. */
export function InputList<Item>({ renderItem, ...listProps }: InputListProps<Item>): ReactElement {
  const keyboardStore = useKeyboardStore();
  const listRef = useRef<FlatList<Item>>(null);
  const listHeightRef = useRef(0);
  const inputPositionRef = useRef<InputPosition>(undefined);

  function centerFocusedInput(): void {
    const position = inputPositionRef.current;
    const itemCount = listRef.current?.props.data?.length ?? 0;
    const isTyping = keyboardStore.getState().target !== undefined;
    if (!isTyping || position === undefined || position.itemIndex >= itemCount) return;

    const spaceAboveInput = Math.max(listHeightRef.current - INPUT_AREA_HEIGHT, 0) / 2;
    const viewOffset = spaceAboveInput - position.offsetInItem;
    listRef.current?.scrollToIndex({ index: position.itemIndex, viewOffset, animated: false });
  }

  function handleFocus({ target, currentTarget }: FocusEvent, itemIndex: number): void {
    // Focus events also bubble up from the dialogs that an item renders.
    if (!currentTarget.contains(target)) return;

    target.measureLayout(currentTarget, (_x, offsetInItem) => {
      inputPositionRef.current = { itemIndex, offsetInItem };
      centerFocusedInput();
    });
  }

  return (
    <FlatList
      {...listProps}
      ref={listRef}
      renderItem={(info) => (
        <View onFocus={(event) => handleFocus(event, info.index)}>{renderItem(info)}</View>
      )}
      windowSize={7}
      keyboardShouldPersistTaps="always"
      // A clipped view is detached on Android, which would take the focus from its input.
      removeClippedSubviews={false}
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
        centerFocusedInput();
      }}
      // The item's own layout event, which `scrollToIndex` relies on, can follow this one.
      onContentSizeChange={() => requestAnimationFrame(centerFocusedInput)}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
    />
  );
}
