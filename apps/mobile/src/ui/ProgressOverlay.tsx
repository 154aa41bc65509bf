import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADII } from '../theme/theme';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

/** Covers its parent and blocks touches during a short task that cannot be cancelled. */
export function ProgressOverlay({ label }: { readonly label: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <View accessible role="progressbar" aria-label={label} style={styles.card}>
        <ActivityIndicator color={colors.accent} />
        <AppText>{label}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-only' },
  card: {
    flexDirection: 'row',
    gap: 12,
    padding: 20,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
