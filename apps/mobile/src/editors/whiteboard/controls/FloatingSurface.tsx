import { getPageTheme } from '@app/core/whiteboard/page';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { DARK_THEME, LIGHT_THEME, RADII } from '../../../theme/theme';
import { ThemeContext, useTheme } from '../../../theme/useTheme';
import { useWhiteboard } from '../whiteboardContext';

/** A card over the board. It is dark on a dark page, so that its colour swatches match the ink. */
export function FloatingSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const pageColor = useStore(useWhiteboard().store, ({ content }) => content.page.color);
  const theme = getPageTheme(pageColor, useTheme().scene).isDark ? DARK_THEME : LIGHT_THEME;
  const surfaceStyle = {
    borderRadius: RADII.card,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  };
  return (
    <ThemeContext value={theme}>
      <View {...viewProps} style={[surfaceStyle, style]} />
    </ThemeContext>
  );
}
