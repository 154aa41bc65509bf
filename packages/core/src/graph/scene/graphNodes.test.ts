import { createViewport } from '../../plot/test/plotFixtures';
import { LIGHT_SCENE_THEME } from '../../scene/sceneTheme';
import { evaluateGraph } from '../evaluateGraph';
import { createGraphContent } from '../test/createGraphContent';
import { buildGraphNodes } from './graphNodes';

function buildNodes(content, overrides = {}, quality = 'rest') {
  const options = { viewport: createViewport(), quality, theme: LIGHT_SCENE_THEME };
  return buildGraphNodes(content, evaluateGraph(content, overrides).rows, options);
}

function listTexts(nodes) {
  return nodes.filter(({ kind }) => kind === 'text').map(({ text }) => text);
}

test('a hidden row draws nothing', () => {
  const content = createGraphContent(['y=x']);
  const expressions = [{ ...content.expressions[0], isHidden: true }];

  expect(buildNodes({ ...content, expressions })).toEqual([]);
});

test('an animation rebuilds only the rows that use its slider', () => {
  const content = createGraphContent(['y=x^2', 'y=a*x']);
  const before = buildNodes(content);

  const after = buildNodes(content, { a: 2 }, 'interactive');

  expect(after.map((node, index) => node === before[index])).toEqual([true, false]);
});

test('only the strict boundary of a chain is dashed', () => {
  const boundaries = buildNodes(createGraphContent(['1<x<=3'])).filter(({ stroke }) => stroke);

  expect(boundaries.map(({ stroke }) => stroke.dashPattern)).toEqual([
    expect.any(Array),
    undefined,
  ]);
});

test.each([
  ['y=(1-2x^2)/(x+1)', 'radians', ['x = −1', 'y = −2x + 2']],
  ['y=x/3-1+2^x', 'radians', ['y = (1/3)x − 1']],
  ['y=tan(x/4)', 'radians', ['x = −2π', 'x = 2π']],
  ['y=tan(15x)', 'degrees', ['x = −6°', 'x = 6°']],
  ['y=ln(x-2)', 'degrees', ['x = 2']],
])('the asymptotes of %s in %s read %j', (source, angleUnit, expected) => {
  expect(listTexts(buildNodes(createGraphContent([source], {}, angleUnit)))).toEqual(expected);
});

test('an equation that would overprint that of another row is left out', () => {
  const content = createGraphContent(['y=ln(x-2)', 'y=ln(x-2.5)']);

  expect(listTexts(buildNodes(content))).toEqual(['x = 2']);
});

test('a document can turn the markers off', () => {
  const content = createGraphContent(['y=1/x']);
  const settings = { ...content.settings, isShowingMarkers: false };

  expect(buildNodes({ ...content, settings }).map(({ id }) => id)).toEqual(['row0:curve0']);
});

test('a named point is labelled', () => {
  expect(listTexts(buildNodes(createGraphContent(['A=(1,2)'])))).toEqual(['A']);
});

test('a point is drawn above the curve of a later row', () => {
  const nodes = buildNodes(createGraphContent(['(1,1)', 'y=x']));

  expect(nodes.map(({ id }) => id)).toEqual(['row1:curve0', 'row0:point']);
});

test('a derivative has only open circles at a corner', () => {
  const nodes = buildNodes(createGraphContent(["y=f'(x)", 'f(x)={x<1: x^2, x}']));

  expect(nodes.map(({ id }) => id)).toEqual(['row0:curve0', 'row0:openPoints', 'row1:curve0']);
});

test('a derivative has no closed circle at an isolated point', () => {
  const nodes = buildNodes(createGraphContent(["y=f'(x)", 'f(x)={x=1: 3, x}']));

  expect(nodes.map(({ id }) => id).filter((id) => id.startsWith('row0'))).toEqual([
    'row0:curve0',
    'row0:openPoints',
  ]);
});
