import fc from 'fast-check';
import { resolveFormulaColor } from './formulaColor';
import { DARK_SCENE_THEME, LIGHT_SCENE_THEME } from './sceneTheme';
import { getContrastRatio } from './test/contrastRatio';

const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('black becomes the text colour on a dark page', () => {
  expect(resolveFormulaColor({ color: '#000000' }, '#7AA7FF', DARK_SCENE_THEME)).toBe(
    DARK_SCENE_THEME.text,
  );
});

test('a legible colour is unchanged', () => {
  expect(resolveFormulaColor({ color: '#FF0000' }, '#111827', LIGHT_SCENE_THEME)).toBe('#FF0000');
});

test('the light ink of a dark page turns dark inside a yellow box', () => {
  const color = resolveFormulaColor(
    { backgroundColor: '#FFFF00' },
    DARK_SCENE_THEME.text,
    DARK_SCENE_THEME,
  );

  expect(color).toBe(LIGHT_SCENE_THEME.text);
});

test('every colour has a contrast ratio of at least 3 on every page colour', () => {
  fc.assert(
    fc.property(colorArbitrary, colorArbitrary, (color, background) => {
      const resolvedColor = resolveFormulaColor({ color }, color, {
        ...LIGHT_SCENE_THEME,
        background,
      });

      expect(getContrastRatio(resolvedColor, background)).toBeGreaterThanOrEqual(3);
    }),
  );
});
