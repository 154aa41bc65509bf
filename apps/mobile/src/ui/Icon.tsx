import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { ThemeColors } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

/** A lucide icon, or one of the app's own with the same props. */
export type IconComponent = ComponentType<{ size: number; color: string }>;

interface IconProps {
  readonly icon: IconComponent;
  readonly size?: number;
  readonly color?: keyof ThemeColors;
}

export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
