import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPresenting } from '../presentation/presentationContext';

const MARGIN = 12;

/** A column of floating buttons at the top right of a canvas, hidden while presenting. */
export function CanvasControls({ children }: { readonly children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  if (useIsPresenting()) return null;
  return <View style={[styles.column, { right: insets.right + MARGIN }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: MARGIN,
    bottom: 0,
    left: MARGIN,
    // Buttons that exceed the canvas height wrap into a column to the left. With `wrap-reverse`,
    // `flex-start` is the right edge.
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
