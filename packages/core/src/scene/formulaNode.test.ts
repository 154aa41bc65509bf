import type { FormulaLayout, TypesetLayout } from './formulaLayout';
import { buildFormulaNode, getFormulaSize, type FormulaNodeOptions } from './formulaNode';
import { LIGHT_SCENE_THEME } from './sceneTheme';

const LAYOUT: TypesetLayout = {
  kind: 'typeset',
  width: 200,
  height: 100,
  backgrounds: [],
  paths: [{ pathData: 'M0 0L2000 0L2000 1000Z' }],
  textRuns: [],
};
const FAILURE: FormulaLayout = { kind: 'failure', cause: 'Add a brace.' };

function buildNode(options: Partial<FormulaNodeOptions>) {
  return buildFormulaNode({
    id: 'formula',
    latex: '\\frac{a',
    layout: LAYOUT,
    topLeft: { x: 30, y: 40 },
    fontSize: 25,
    color: '#2563EB',
    theme: LIGHT_SCENE_THEME,
    ...options,
  });
}

test('positions and scales the layout with the group transform', () => {
  expect(buildNode({}).transform).toEqual({ translateX: 30, translateY: 40, scale: 0.25 });
});

test('draws the same outlines at any size, so that zooming loses no detail', () => {
  expect(buildNode({ fontSize: 200 }).children).toEqual(buildNode({ fontSize: 25 }).children);
});

test('draws the halo, backgrounds, glyphs and text runs from back to front', () => {
  const layout: TypesetLayout = {
    ...LAYOUT,
    backgrounds: [{ pathData: 'M0 0L9 0L9 9Z', color: '#FFFF00' }],
    textRuns: [{ text: '米', x: 0, y: 80, font: 'serif', fontSize: 100 }],
  };

  const { children } = buildNode({ layout, haloColor: '#FFFFFF' });

  expect(children).toMatchObject([
    { stroke: { color: '#FFFFFF' } },
    { fill: { color: '#FFFF00' } },
    { fill: { color: '#2563EB' } },
    { text: '米', color: '#2563EB' },
  ]);
});

test('draws the source while the layout is missing', () => {
  expect(buildNode({ layout: undefined }).children).toMatchObject([
    { text: '\\frac{a', color: '#2563EB' },
  ]);
});

test('draws the source and the cause of a failure in the error colour', () => {
  expect(buildNode({ layout: FAILURE }).children).toMatchObject([
    { text: '\\frac{a', color: LIGHT_SCENE_THEME.error },
    { text: 'Add a brace.', color: LIGHT_SCENE_THEME.error },
  ]);
});

test('truncates a long source to six lines', () => {
  const { children } = buildNode({ latex: 'x'.repeat(4000), layout: undefined });

  expect(children.slice(5)).toMatchObject([{ text: '…' }]);
});

test('the size is proportional to the font size', () => {
  expect(getFormulaSize('x', LAYOUT, 50)).toEqual({ width: 100, height: 50 });
});

test('the size of a failure includes its cause', () => {
  expect(getFormulaSize('x', FAILURE, 20).height).toBeGreaterThan(
    getFormulaSize('x', undefined, 20).height,
  );
});
