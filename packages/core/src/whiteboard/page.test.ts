import { rgb } from 'd3-color';
import { DARK_SCENE_THEME, LIGHT_SCENE_THEME, resolveContentColor } from '../scene/sceneTheme';
import { getPageTheme, pageSchema } from './page';
import { BRUSH_COLORS } from './tools/toolSettings';

/** WCAG's relative luminance. */
function getLuminance(color) {
  const { r, g, b } = rgb(color);
  const [red, green, blue] = [r, g, b].map((channel) => ((channel / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(a, b) {
  const luminances = [a, b].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(pageSchema.shape.color.options)(
  'every pen has a contrast of 4.5 on a %s page',
  (pageColor) => {
    const pageThemes = [LIGHT_SCENE_THEME, DARK_SCENE_THEME].map((theme) =>
      getPageTheme(pageColor, theme),
    );

    const ratios = pageThemes.flatMap((theme) =>
      BRUSH_COLORS.pen.map(({ color }) =>
        getContrastRatio(resolveContentColor(color, theme), theme.background),
      ),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
