import * as z from 'zod';

export const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

/** The colours that users pick from. Documents store `color`; a dark background shows `darkTint`. */
export const CONTENT_COLORS = {
  blue: { name: 'Blue', color: '#2563EB', darkTint: '#7AA7FF' },
  red: { name: 'Red', color: '#DC2626', darkTint: '#F87171' },
  green: { name: 'Green', color: '#15803D', darkTint: '#4ADE80' },
  orange: { name: 'Orange', color: '#C2410C', darkTint: '#FB923C' },
  purple: { name: 'Purple', color: '#7C3AED', darkTint: '#B79CFF' },
  gray: { name: 'Grey', color: '#4B5563', darkTint: '#A1A9B6' },
  black: { name: 'Black', color: '#111827', darkTint: '#F3F4F6' },
} as const;

/** New curves take these colours in turn. */
export const CURVE_COLORS: readonly string[] = (
  ['blue', 'red', 'green', 'orange', 'purple'] as const
).map((hue) => CONTENT_COLORS[hue].color);

const DARK_TINTS: ReadonlyMap<string, string> = new Map(
  Object.values(CONTENT_COLORS).map(({ color, darkTint }) => [color, darkTint]),
);

export interface SceneTheme {
  readonly isDark: boolean;
  readonly background: string;
  readonly text: string;
  readonly secondaryText: string;
  readonly accent: string;
  readonly error: string;
  readonly minorGrid: string;
  readonly majorGrid: string;
  readonly axis: string;
}

export const LIGHT_SCENE_THEME: SceneTheme = {
  isDark: false,
  background: '#FFFFFF',
  text: '#111827',
  secondaryText: '#5B6472',
  accent: '#2563EB',
  error: '#C81E1E',
  minorGrid: '#F1F3F6',
  majorGrid: '#DFE3E9',
  axis: '#4B5563',
};

export const DARK_SCENE_THEME: SceneTheme = {
  isDark: true,
  background: '#0F1115',
  text: '#F3F4F6',
  secondaryText: '#A1A9B6',
  accent: '#7AA7FF',
  error: '#F87171',
  minorGrid: '#181B21',
  majorGrid: '#2A2F3A',
  axis: '#A1A9B6',
};

/** Returns the colour in which a stored content colour is drawn on the theme's background. */
export function resolveContentColor(color: string, theme: SceneTheme): string {
  return theme.isDark ? (DARK_TINTS.get(color) ?? color) : color;
}
