import { hcl, rgb } from 'd3-color';
import type { FormulaPaint } from './formulaLayout';
import { DARK_SCENE_THEME, LIGHT_SCENE_THEME, type SceneTheme } from './sceneTheme';

// CIELAB lightness runs from 0 to 100. A difference of 40 gives a contrast ratio of at least 3.
const MIN_LIGHTNESS_DIFFERENCE = 40;
const ADJUSTED_LIGHTNESS_DIFFERENCE = 55;
const MIDDLE_LIGHTNESS = 50;
const MAX_GRAY_CHROMA = 15;

/** Converts a CSS colour to `#RRGGBB`. Returns undefined when `cssColor` is not a colour. */
export function parseFormulaColor(cssColor: string): string | undefined {
  const color = rgb(cssColor);
  return color.displayable() ? color.formatHex().toUpperCase() : undefined;
}

function ensureContrast(color: string, backgroundColor: string): string {
  const { h: hue, c: chroma, l: lightness } = hcl(color);
  const backgroundLightness = hcl(backgroundColor).l;
  if (Math.abs(lightness - backgroundLightness) >= MIN_LIGHTNESS_DIFFERENCE) return color;

  const isBackgroundDark = backgroundLightness < MIDDLE_LIGHTNESS;
  // The chroma of pure black and pure white is NaN, so they have no hue either.
  const hasHue = chroma > MAX_GRAY_CHROMA;
  if (!hasHue) return (isBackgroundDark ? DARK_SCENE_THEME : LIGHT_SCENE_THEME).text;

  const lightnessOffset = (isBackgroundDark ? 1 : -1) * ADJUSTED_LIGHTNESS_DIFFERENCE;
  return hcl(hue, chroma, backgroundLightness + lightnessOffset)
    .formatHex()
    .toUpperCase();
}

/** Returns the colour of one part of a formula, adjusted to be legible on its background. */
export function resolveFormulaColor(
  paint: FormulaPaint,
  formulaColor: string,
  theme: SceneTheme,
): string {
  if (paint.color === undefined && paint.backgroundColor === undefined) return formulaColor;
  return ensureContrast(paint.color ?? formulaColor, paint.backgroundColor ?? theme.background);
}
