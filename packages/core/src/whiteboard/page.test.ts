import { DARK_SCENE_THEME, LIGHT_SCENE_THEME, resolveContentColor } from '../scene/sceneTheme';
import { getContrastRatio } from '../scene/test/contrastRatio';
import { getPageTheme, pageSchema } from './page';
import { BRUSH_COLORS } from './tools/toolSettings';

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
