import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { useKeyboardHeight } from '../ui/useKeyboardHeight';

interface FormulaEditorFrameProps {
  /** A card over the document, instead of the whole screen. */
  readonly isCard: boolean;
  readonly children: ReactNode;
}

/** Keeps `children` inside the safe area and above the keyboard. */
export function FormulaEditorFrame({ isCard, children }: FormulaEditorFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, useKeyboardHeight()),
  };
  return (
    <View style={[isCard ? styles.scrim : styles.screen, padding]}>
      <View style={[styles.screen, isCard && styles.card]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  card: {
    width: 660,
    maxHeight: 600,
    margin: 12,
    padding: 8,
    borderRadius: RADII.sheet,
    boxShadow: shadow,
  },
}));
