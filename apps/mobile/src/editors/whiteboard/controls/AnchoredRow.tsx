import { clampNumber } from '@app/core/math/scalar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MenuAnchor } from './selectionMenuAnchor';

interface AnchoredRowProps extends MenuAnchor {
  readonly children: ReactNode;
}

/** Positions `children` over an anchor. Flexible spacers keep them on screen without measuring. */
export function AnchoredRow({ top, xFraction, children }: AnchoredRowProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const leadingFlex = clampNumber(xFraction, 0, 1);
  return (
    <View style={[styles.row, { top, left, right }]}>
      <View style={{ flex: leadingFlex }} />
      {children}
      <View style={{ flex: 1 - leadingFlex }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: 4,
    pointerEvents: 'box-none',
  },
});
