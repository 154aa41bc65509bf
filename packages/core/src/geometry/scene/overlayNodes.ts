import { cross, range } from 'd3-array';
import { containsPoint, expandBounds } from '../../math/bounds';
import type { Point, Vector } from '../../math/vector';
import { getScreenBounds, getWorldBounds, toScreenPoint, type Viewport } from '../../math/viewport';
import { LINE_WIDTHS } from '../../scene/lineStyle';
import { formatCircle, formatPolygon, formatPolyline } from '../../scene/pathData';
import type { PathNode, Stroke } from '../../scene/sceneNode';
import { findObject, findTypedValue, type Figure } from '../evaluation/figure';
import { findPartValue, type ObjectPart } from '../evaluation/objectPart';
import { hasValueType, PATH_TYPES, POINT_TYPES } from '../values/geometryValue';
import type { FigureSceneOptions } from './buildFigureNodes';
import { formatOutline } from './pathOutline';
import { getAngleOutline } from './screenShapes';
import { getTextBounds } from './textNodes';

const HIGHLIGHT_WIDTH_PX = 9;
const HIGHLIGHT_RING_RADIUS_PX = 12;

function formatHighlight(figure: Figure, part: ObjectPart, options: FigureSceneOptions): string {
  const { viewport, formulaLayouts, quality } = options;
  const object = findObject(figure, part.id);
  if (object?.kind === 'text') {
    const bounds = getTextBounds(object, viewport, formulaLayouts);
    const { xMin, xMax, yMin, yMax } = expandBounds(bounds, HIGHLIGHT_WIDTH_PX);
    return formatPolygon([
      { x: xMin, y: yMin },
      { x: xMax, y: yMin },
      { x: xMax, y: yMax },
      { x: xMin, y: yMax },
    ]);
  }

  const value = findPartValue(figure, part);
  if (value?.type === 'angle') return formatPolyline(getAngleOutline(value, viewport));
  if (value?.type === 'point') {
    return formatCircle(toScreenPoint(viewport, value), HIGHLIGHT_RING_RADIUS_PX);
  }
  return hasValueType(value, PATH_TYPES) ? formatOutline(value, viewport, quality) : '';
}

/** Marks the selected object, or the parents chosen so far. */
export function buildHighlightNode(
  figure: Figure,
  parts: readonly ObjectPart[],
  options: FigureSceneOptions,
): PathNode {
  return {
    kind: 'path',
    id: 'highlight',
    pathData: parts.map((part) => formatHighlight(figure, part, options)).join(''),
    stroke: { color: options.theme.accent, width: HIGHLIGHT_WIDTH_PX, opacity: 0.3 },
  };
}

/** The sides of a polygon whose vertices are still being chosen. */
export function buildOpenPolygonNode(
  figure: Figure,
  vertices: readonly ObjectPart[],
  { viewport, theme }: FigureSceneOptions,
): PathNode {
  const screenPoints = vertices
    .flatMap(({ id }) => findTypedValue(figure, id, POINT_TYPES) ?? [])
    .map((point) => toScreenPoint(viewport, point));
  const stroke = { color: theme.accent, width: LINE_WIDTHS.medium };
  return { kind: 'path', id: 'open-polygon', pathData: formatPolyline(screenPoints), stroke };
}

/** Draws each world point as a dot whose diameter is the stroke's width. */
export function buildDotsNode(
  id: string,
  points: readonly Point[],
  stroke: Stroke,
  viewport: Viewport,
): PathNode {
  const screenBounds = getScreenBounds(viewport);
  const pathData = points
    .map((point) => toScreenPoint(viewport, point))
    .filter((screenPoint) => containsPoint(screenBounds, screenPoint))
    .map((screenPoint) => formatPolyline([screenPoint]))
    .join('');
  return { kind: 'path', id, pathData, stroke };
}

/** The points in view to which a point can snap. */
export function listGridPoints(viewport: Viewport, gridStep: Vector): Point[] {
  const { xMin, xMax, yMin, yMax } = getWorldBounds(viewport);
  const listMultiples = (min: number, max: number, step: number): number[] =>
    range(Math.ceil(min / step) * step, max, step);
  return cross(
    listMultiples(xMin, xMax, gridStep.x),
    listMultiples(yMin, yMax, gridStep.y),
    (x, y) => ({ x, y }),
  );
}
