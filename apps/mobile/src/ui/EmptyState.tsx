import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface EmptyStateProps {
  readonly icon?: IconComponent;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** Buttons. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.iconBackground}>
          <Icon icon={icon} size={32} color="accent" />
        </View>
      )}
      <AppText role="heading" variant="headline" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  iconBackground: {
    marginBottom: 8,
    padding: 16,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentBackground,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { gap: 8, marginTop: 8 },
}));
