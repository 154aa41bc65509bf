import * as z from 'zod';
import { DARK_SCENE_THEME, LIGHT_SCENE_THEME, type SceneTheme } from '../scene/sceneTheme';

export const pageSchema = z.strictObject({
  /** `automatic` follows the app's theme. */
  color: z.enum(['automatic', 'white', 'cream', 'blue', 'green', 'black']),
  paper: z.enum(['plain', 'dotted', 'squared', 'ruled']),
});

export type Page = Readonly<z.infer<typeof pageSchema>>;
export type PageColor = Page['color'];
export type Paper = Page['paper'];

const PAGE_THEMES: Readonly<Record<Exclude<PageColor, 'automatic'>, SceneTheme>> = {
  white: LIGHT_SCENE_THEME,
  cream: { ...LIGHT_SCENE_THEME, background: '#FFFBEE' },
  blue: { ...LIGHT_SCENE_THEME, background: '#F2F8FF' },
  green: { ...DARK_SCENE_THEME, background: '#16352B' },
  black: DARK_SCENE_THEME,
};

/** Content colours resolve against the page, not the app, so that ink is legible on any page. */
export function getPageTheme(pageColor: PageColor, appTheme: SceneTheme): SceneTheme {
  if (pageColor !== 'automatic') return PAGE_THEMES[pageColor];
  return appTheme.isDark ? PAGE_THEMES.black : PAGE_THEMES.white;
}
