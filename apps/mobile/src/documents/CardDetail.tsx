import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ThemeColors } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconComponent } from '../ui/Icon';

export interface CardDetailProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly color?: keyof ThemeColors;
}

/** One line in the caption of a `ThumbnailCard`. */
export function CardDetail({
  icon,
  label,
  color = 'secondaryText',
}: CardDetailProps): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon icon={icon} size={14} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
