import { hcl, hsl, rgb, type HSLColor } from 'd3-color';
import type { FormulaPaint } from './formulaLayout';
import { DARK_SCENE_THEME, LIGHT_SCENE_THEME, type SceneTheme } from './sceneTheme';

// CIELAB lightness runs from 0 to 100. A difference of 50 is a contrast ratio of about 4.5. The
// threshold is a little lower, so that pure red on white stays as it is.
const MIN_LIGHTNESS_DIFFERENCE = 45;
const ADJUSTED_LIGHTNESS_DIFFERENCE = 55;
const MIDDLE_LIGHTNESS = 50;
const MAX_GRAY_CHROMA = 15;
const HSL_LIGHTNESS_STEP = 0.02;

/** Converts a CSS colour to `#RRGGBB`. Returns undefined when `cssColor` is not a colour. */
export function parseFormulaColor(cssColor: string): string | undefined {
  const color = rgb(cssColor);
  return color.displayable() ? color.formatHex().toUpperCase() : undefined;
}

function ensureContrast(color: string, backgroundColor: string): string {
  const backgroundLightness = hcl(backgroundColor).l;
  const getLightnessDifference = (candidate: HSLColor): number =>
    Math.abs(hcl(candidate).l - backgroundLightness);
  const adjustedColor = hsl(color);
  if (getLightnessDifference(adjustedColor) >= MIN_LIGHTNESS_DIFFERENCE) return color;

  const isBackgroundDark = backgroundLightness < MIDDLE_LIGHTNESS;
  // The chroma of pure black and pure white is NaN, so they have no hue either.
  const hasHue = hcl(color).c > MAX_GRAY_CHROMA;
  if (!hasHue) return (isBackgroundDark ? DARK_SCENE_THEME : LIGHT_SCENE_THEME).text;

  // Step in HSL, because raising CIELAB lightness at a fixed hue turns blue into purple.
  while (
    adjustedColor.l > 0 &&
    adjustedColor.l < 1 &&
    getLightnessDifference(adjustedColor) < ADJUSTED_LIGHTNESS_DIFFERENCE
  ) {
    adjustedColor.l += isBackgroundDark ? HSL_LIGHTNESS_STEP : -HSL_LIGHTNESS_STEP;
  }
  return adjustedColor.formatHex().toUpperCase();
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
