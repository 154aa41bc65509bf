import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MARGIN = 12;

/** A column of floating buttons at the top right of a canvas. */
export function CanvasControls({ children }: { readonly children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.column, { right: insets.right + MARGIN }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: MARGIN,
    alignItems: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
