import { DARK_SCENE_THEME, LIGHT_SCENE_THEME, type SceneTheme } from '@app/core/scene/sceneTheme';
import { Platform, type TextStyle } from 'react-native';

export const MIN_TARGET_SIZE = 44;
export const RADII = { control: 12, card: 16, sheet: 20, pill: 999 } as const;
export const SANS_FONT_FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });
export const SERIF_FONT_FAMILY = Platform.select({ ios: 'Times New Roman', default: 'serif' });

/** For labels in fixed-size controls. Other text follows the system size without a limit. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  largeTitle: { fontSize: 30, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13 },
  number: { fontSize: 16, fontVariant: ['tabular-nums'] },
  math: { fontSize: 19, fontFamily: SERIF_FONT_FAMILY, fontStyle: 'italic' },
} satisfies Record<string, TextStyle>;

export interface ThemeColors {
  readonly background: string;
  readonly surface: string;
  /** Fields, tracks and other recessed controls. */
  readonly fill: string;
  /** A control raised above `fill`, such as a key or the selected segment. */
  readonly raisedFill: string;
  readonly border: string;
  readonly text: string;
  readonly secondaryText: string;
  readonly accent: string;
  readonly accentBackground: string;
  /** Text on `accent`, `error` or `text`. */
  readonly inverseText: string;
  readonly error: string;
  readonly errorBackground: string;
  readonly warning: string;
  readonly success: string;
  readonly successBackground: string;
  readonly scrim: string;
}

export interface Theme {
  readonly colors: ThemeColors;
  readonly scene: SceneTheme;
  /** A `boxShadow` for sheets and floating controls. */
  readonly shadow: string;
}

export const LIGHT_THEME: Theme = {
  scene: LIGHT_SCENE_THEME,
  shadow: '0 2px 10px rgba(17, 24, 39, 0.14)',
  colors: {
    background: '#F5F6F8',
    surface: '#FFFFFF',
    fill: '#ECEEF2',
    raisedFill: '#FFFFFF',
    border: '#E3E6EB',
    text: LIGHT_SCENE_THEME.text,
    secondaryText: LIGHT_SCENE_THEME.secondaryText,
    accent: LIGHT_SCENE_THEME.accent,
    accentBackground: '#EBF0FE',
    inverseText: '#FFFFFF',
    error: LIGHT_SCENE_THEME.error,
    errorBackground: '#FEF2F2',
    warning: '#C2410C',
    success: '#15803D',
    successBackground: '#ECFDF3',
    scrim: 'rgba(17, 24, 39, 0.4)',
  },
};

export const DARK_THEME: Theme = {
  scene: DARK_SCENE_THEME,
  shadow: '0 2px 10px rgba(0, 0, 0, 0.6)',
  colors: {
    background: '#0F1115',
    surface: '#1A1D24',
    fill: '#252932',
    raisedFill: '#3A404D',
    border: '#2A2F3A',
    text: DARK_SCENE_THEME.text,
    secondaryText: DARK_SCENE_THEME.secondaryText,
    accent: DARK_SCENE_THEME.accent,
    accentBackground: '#1E2A44',
    inverseText: '#0F1115',
    error: DARK_SCENE_THEME.error,
    errorBackground: '#3A1D20',
    warning: '#FB923C',
    success: '#4ADE80',
    successBackground: '#14301F',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
};
