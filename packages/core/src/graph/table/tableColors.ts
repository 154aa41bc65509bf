import { CONTENT_COLORS, resolveContentColor, type SceneTheme } from '../../scene/sceneTheme';

export function getTableColors(theme: SceneTheme): Record<'points' | 'fit' | 'residuals', string> {
  return {
    points: resolveContentColor(CONTENT_COLORS.purple.color, theme),
    fit: resolveContentColor(CONTENT_COLORS.orange.color, theme),
    residuals: resolveContentColor(CONTENT_COLORS.gray.color, theme),
  };
}
