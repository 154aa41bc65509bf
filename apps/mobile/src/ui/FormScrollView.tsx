import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

/** Keeps a field's error message in view with it. */
const FIELD_CLEARANCE = 28;

type FormScrollViewProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>;

/**
 * A scroll view for text fields, in a container that shrinks when a keyboard opens. It then scrolls
 * the focused field back into view, which iOS does not do.
 */
export function FormScrollView({
  contentContainerStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<FocusEvent['target']>(undefined);
  const scrollOffset = useRef(0);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedField.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + FIELD_CLEARANCE - layout.height;
      if (minOffset > scrollOffset.current) {
        scrollViewRef.current?.scrollTo({ y: Math.min(minOffset, top) });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={scrollToFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={contentRef}
        onFocus={({ target }) => {
          focusedField.current = target;
        }}
        onBlur={() => {
          focusedField.current = undefined;
        }}
        style={contentContainerStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}
