import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface ThumbnailCardProps extends Omit<ComponentProps<typeof Touchable>, 'style'> {
  readonly thumbnail: ReactElement;
  readonly title: string;
  /** Shown below the title. */
  readonly children: ReactNode;
}

export function ThumbnailCard({
  thumbnail,
  title,
  children,
  ...touchableProps
}: ThumbnailCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.card}>
      {thumbnail}
      <View style={styles.caption}>
        <AppText numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  caption: { flexGrow: 1, gap: 4, padding: 12, borderTopWidth: 1, borderColor: colors.border },
  title: { fontSize: 15, fontWeight: '600' },
}));
