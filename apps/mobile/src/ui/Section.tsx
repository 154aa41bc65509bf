import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';

interface SectionProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** A titled card on a screen's background. */
export function Section({ title, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: 8 },
  title: { paddingHorizontal: 4 },
  card: {
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
