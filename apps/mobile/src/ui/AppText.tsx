import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, type ThemeColors } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

interface AppTextProps extends TextProps {
  readonly variant?: keyof typeof TYPOGRAPHY;
  readonly color?: keyof ThemeColors;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...textProps} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />;
}
