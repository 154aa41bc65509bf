import { EMPTY_SCOPE } from '../../expression/scope';
import { parseStatementTree, parseTree } from '../../expression/test/parseTree';
import type { Bounds } from '../../math/bounds';
import type { Polyline } from '../../math/clipping';
import { getDistanceToPolylines } from '../../math/nearestPoint';
import type { Point } from '../../math/vector';
import { createViewFromBounds, toScreenPoint, type Viewport } from '../../math/viewport';
import { createEquationCurve, createParametricCurve, createRegion } from '../curveDefinition';
import { plotCurve } from '../plotCurve';

const CANVAS_SIZE = { width: 400, height: 400 };

/** Returns a 400 × 400 px viewport. Each bound defaults to ±10. */
export function createViewport(bounds: Partial<Bounds> = {}): Viewport {
  const worldBounds = { xMin: -10, xMax: 10, yMin: -10, yMax: 10, ...bounds };
  return { ...createViewFromBounds(worldBounds, CANVAS_SIZE), ...CANVAS_SIZE };
}

export function getDistanceToPlotPx(
  worldPoint: Point,
  screenPolylines: readonly Polyline[],
  viewport: Viewport,
): number {
  return getDistanceToPolylines(screenPolylines, toScreenPoint(viewport, worldPoint));
}

export function parseCurve(source: string) {
  const { comparisons, restriction } = parseStatementTree(source);
  return createEquationCurve(comparisons[0], restriction);
}

export function parseRegion(source: string) {
  const { comparisons, restriction } = parseStatementTree(source);
  return createRegion(comparisons, restriction, EMPTY_SCOPE);
}

export function parseParametricCurve(x: string, y: string, range = { min: 0, max: 2 * Math.PI }) {
  return createParametricCurve(
    { variableName: 't', x: parseTree(x), y: parseTree(y), range },
    EMPTY_SCOPE,
  );
}

export function plotEquation(source: string, viewport = createViewport()) {
  return plotCurve(parseCurve(source), viewport, 'rest');
}

/** Applies the even-odd rule, as the renderers do. */
export function isShaded(
  worldPoint: Point,
  screenPolygons: readonly Polyline[],
  viewport: Viewport,
) {
  const { x, y } = toScreenPoint(viewport, worldPoint);
  const edgesToTheRight = screenPolygons
    .flatMap((polygon) => polygon.map((end, index) => [polygon.at(index - 1), end]))
    .filter(([a, b]) => a.y > y !== b.y > y && a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y) > x);
  return edgesToTheRight.length % 2 === 1;
}

export function matchPoint(x: number, y: number) {
  return { x: expect.closeTo(x, 8), y: expect.closeTo(y, 8) };
}
