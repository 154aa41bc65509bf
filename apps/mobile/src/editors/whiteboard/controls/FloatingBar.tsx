import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../../theme/useTheme';
import { FloatingSurface } from './FloatingSurface';

interface FloatingBarProps {
  /** Read by screen readers. */
  readonly label: string;
  readonly children: ReactNode;
}

/** A row of controls over the board. It scrolls when the screen is too narrow for it. */
export function FloatingBar({ label, children }: FloatingBarProps): ReactElement {
  const styles = useStyles();
  return (
    <FloatingSurface role="toolbar" aria-label={label} style={styles.bar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </FloatingSurface>
  );
}

export function BarDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { maxWidth: '100%' },
  row: { alignItems: 'center', padding: 2 },
  divider: { width: 1, height: 24, marginHorizontal: 2, backgroundColor: colors.border },
}));
