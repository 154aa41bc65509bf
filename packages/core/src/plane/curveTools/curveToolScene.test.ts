import { updateRow } from '../../expression/rows/rowEdits';
import { CURVE_TOOL_KINDS } from '../../graph/curveTools/toolSliders';
import { getCrossProduct } from '../../math/vector';
import { PATH_UNITS_PER_PIXEL } from '../../scene/pathData';
import type { PathNode } from '../../scene/sceneNode';
import { LIGHT_SCENE_THEME } from '../../scene/sceneTheme';
import { buildPlaneScene } from '../buildPlaneScene';
import { describePlane } from '../describePlane';
import { evaluatePlane } from '../evaluatePlane';
import type { PlaneContent } from '../planeContent';
import { PLANE_LIST_RULES } from '../planeListRules';
import { setSumMethod } from './curveToolEdits';
import {
  createAreaContent,
  createToolContent,
  createTransformedContent,
  PHONE_VIEWPORT,
} from './test/toolContent';

function buildNodes(content: PlaneContent, options = {}) {
  const { layers } = buildPlaneScene(evaluatePlane(content), {
    viewport: PHONE_VIEWPORT,
    theme: LIGHT_SCENE_THEME,
    formulaLayouts: new Map(),
    quality: 'rest',
    ...options,
  });
  return layers.find(({ id }) => id === 'graph').nodes;
}

function findPath(content: PlaneContent, name: string) {
  return buildNodes(content).find(({ id }) => id === `row0:${name}`) as PathNode;
}

function listTexts(content: PlaneContent, options = {}) {
  return buildNodes(content, options)
    .filter((node) => node.kind === 'text')
    .map(({ text }) => text);
}

/** Returns the world area of each polygon in `pathData`, by the shoelace formula. */
function measurePolygons({ pathData }: PathNode) {
  const unit = PATH_UNITS_PER_PIXEL * PHONE_VIEWPORT.scaleX;
  return pathData
    .split('M')
    .slice(1)
    .map((polygon) => {
      const points = [...polygon.matchAll(/(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
        x: Number(x) / unit,
        y: Number(y) / unit,
      }));
      const products = points.map((point, index) => getCrossProduct(points.at(index - 1), point));
      return Math.abs(products.reduce((a, b) => a + b)) / 2;
    });
}

test('the original of a transformed curve stays, dashed', () => {
  const { pathData } = findPath(createToolContent(['y=x^2'], []), 'curve0');

  const original = findPath(createTransformedContent('y=x^2', { h_1: 2 }), 'original');

  expect(original).toMatchObject({ pathData, stroke: { dashPattern: expect.any(Array) } });
});

test.each([
  [['y=4-x^2'], '-2', '2', 32 / 3],
  [['y=x+2', 'y=x^2'], '-1', '2', 4.5],
  [['x=y^2'], '0', '2', 8 / 3],
])('shades the area of %j from %s to %s', (sources, min, max, expected) => {
  const path = findPath(createAreaContent(sources, min, max), 'area');

  expect(measurePolygons(path)).toEqual([expect.closeTo(expected, 1)]);
});

test('shades up to the edge where the curve is out of view', () => {
  const edgeY = 210 / PHONE_VIEWPORT.scaleY;

  const path = findPath(createAreaContent(['y=100+x'], '0', '2'), 'area');

  expect(measurePolygons(path)).toEqual([expect.closeTo(2 * edgeY, 1)]);
});

test('marks the parts of a signed area with their signs', () => {
  const texts = listTexts(createAreaContent(['y=x'], '-3', '4'));

  expect(texts).toEqual(['−', '+', 'Signed area = 3.5', 'Total area = 12.5']);
});

test('draws each rectangle of a sum', () => {
  const content = setSumMethod(createAreaContent(['y=x'], '0', '4'), 'row0', 'right');

  const areas = measurePolygons(findPath(content, 'strips'));

  expect(areas).toEqual([1, 2, 3, 4].map((area) => expect.closeTo(area)));
});

test('wraps a long description between its steps', () => {
  const content = createTransformedContent('y=x^2', { a_1: 3, h_1: 2 }, 'xAxis');

  expect(listTexts(content)).toEqual([
    'y = −3(x − 2)²',
    'Reflected in the x-axis, 2 to the right,',
    'stretched vertically by 3',
  ]);
});

test('a canvas as small as a presented whiteboard figure shows the results', () => {
  const viewport = { ...PHONE_VIEWPORT, width: 226, height: 181 };

  expect(listTexts(createAreaContent(['y=x'], '0', '2'), { viewport })).toEqual(['Area = 2']);
});

test('a thumbnail leaves out the results', () => {
  expect(listTexts(createAreaContent(['y=x'], '0', '2'), { isThumbnail: true })).toEqual([]);
});

test('hiding a row hides its tools', () => {
  const content = createToolContent(['y=x^2'], CURVE_TOOL_KINDS);

  expect(buildNodes(updateRow(content, 'row0', { isHidden: true }, PLANE_LIST_RULES))).toEqual([]);
});

test('a screen reader gets the results', () => {
  const description = describePlane(evaluatePlane(createToolContent(['y=x^2'], ['tangent'])));

  expect(description).toBe('Graph of y=x^2. Slope = 2. Tangent: y = 2x − 1.');
});
