import fc from 'fast-check';
import { formatSource } from '../../expression/formatSource';
import { createVariable } from '../../expression/syntaxTree';
import { arbitraryTree } from '../../expression/test/arbitraryTree';
import { substituteVariables } from '../../expression/traverse';
import { containsPoint, expandBounds } from '../../math/bounds';
import { isFinitePoint } from '../../math/vector';
import { getScreenBounds } from '../../math/viewport';
import { LIGHT_SCENE_THEME } from '../../scene/sceneTheme';
import { evaluateGraph } from '../evaluateGraph';
import { buildGraphNodes } from '../scene/graphNodes';
import { getRowPlot } from '../scene/rowPlot';
import { createGraphContent } from '../test/createGraphContent';
import { getKeyPoints } from './rowAnalysis';

const MAX_OVERHANG_PX = 40;

function createArbitraryFormula(firstName: string, secondName = firstName) {
  const [first, second] = [firstName, secondName].map(createVariable);
  return arbitraryTree.map((tree) =>
    formatSource(substituteVariables(tree, { x: first, v_10: first, a: second })),
  );
}

const formulaInXY = createArbitraryFormula('x', 'y');
const formulaInT = createArbitraryFormula('t');
const arbitrarySource = fc.oneof(
  createArbitraryFormula('x'),
  createArbitraryFormula('θ').map((radius) => `r=${radius}`),
  fc.tuple(formulaInT, formulaInT).map(([x, y]) => `(${x},${y})`),
  fc.tuple(formulaInXY, fc.constantFrom('=', '<'), formulaInXY).map((parts) => parts.join('')),
  fc.string({ unit: fc.constantFrom(...'xy01+-/^()!|=<{}') }),
);
const arbitraryViewport = fc.record({
  centerX: fc.constantFrom(0, 1.5, -1e6),
  centerY: fc.constantFrom(0, -2),
  scaleX: fc.constantFrom(10, 1e-30, 1e6),
  scaleY: fc.constantFrom(10, 1e-3),
  width: fc.constantFrom(120, 1),
  height: fc.constantFrom(90, 0),
});
const arbitraryQuality = fc.constantFrom('rest', 'interactive');

function assertForAnyRow(assertProperty) {
  fc.assert(
    fc.property(
      arbitrarySource,
      arbitraryViewport,
      arbitraryQuality,
      (source, viewport, quality) => {
        const content = createGraphContent([source]);
        assertProperty({ content, graph: evaluateGraph(content), viewport, quality });
      },
    ),
  );
}

test('any text plots to finite points near the canvas', () => {
  assertForAnyRow(({ graph, viewport, quality }) => {
    const bounds = expandBounds(getScreenBounds(viewport), MAX_OVERHANG_PX);

    const { polygons, curves } = getRowPlot(graph.rows[0].result, viewport, quality);

    const points = [...polygons, ...curves.flatMap(({ polylines }) => polylines)].flat();
    expect(points.filter((point) => !containsPoint(bounds, point))).toEqual([]);
  });
});

test('any text gives scene nodes without a non-finite number', () => {
  assertForAnyRow(({ content, graph, viewport, quality }) => {
    const nodes = buildGraphNodes(content, graph.rows, {
      viewport,
      quality,
      theme: LIGHT_SCENE_THEME,
    });

    expect(JSON.stringify(nodes)).not.toMatch(/NaN|Infinity|null|undefined/);
  });
});

test('any text gives finite key points', () => {
  assertForAnyRow((context) => {
    const keyPoints = getKeyPoints(context.graph.rows[0], context);

    expect(keyPoints.filter(({ point }) => !isFinitePoint(point))).toEqual([]);
  });
});
