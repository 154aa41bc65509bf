import { containsPoint } from '../../math/bounds';
import { clipPolygon, type Polyline } from '../../math/clipping';
import { MINUS_SIGN } from '../../math/formatNumber';
import type { Interval, RealFunction } from '../../math/interval';
import { clampNumber } from '../../math/scalar';
import { getDistance, interpolatePoints, isFinitePoint, type Point } from '../../math/vector';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import { getAxisDomain } from '../../plot/plotCurve';
import { getPlotBounds, PLOT_MARGIN_PX, removeCollinearPoints } from '../../plot/screenPolyline';
import { formatPolygon } from '../../scene/pathData';
import type { PathNode, SceneNode, TextNode } from '../../scene/sceneNode';
import type { GraphSceneOptions } from '../scene/markerNodes';
import { toAreaPoint, type Area } from './area';
import type { RiemannSum, Strip } from './riemannSum';
import type { RowArea } from './rowArea';

/** The visible part of a piece, in screen coordinates. */
interface Patch {
  readonly outline: Polyline;
  readonly isNegative: boolean;
  /** Undefined when a sign would not fit. */
  readonly signPoint?: Point;
}

const AREA_OPACITY = 0.24;
const OPACITY_WITH_STRIPS = 0.12;
const STRIP_OUTLINE_WIDTH = 1;
/** Strips narrower than this many plot steps merge into a solid block, and are not drawn. */
const MIN_STRIP_STEP_COUNT = 0.25;
/** Keeps the ends of an outline off a pole or a jump. */
const END_INSET_FRACTION = 1e-9;
const SIGN_FONT_SIZE = 16;

/** Clamps, so that a fill still reaches the edge where its curve leaves the canvas. */
function toCanvasPoint(viewport: Viewport, worldPoint: Point): Point {
  const { x, y } = toScreenPoint(viewport, worldPoint);
  return {
    x: clampNumber(x, -PLOT_MARGIN_PX, viewport.width + PLOT_MARGIN_PX),
    y: clampNumber(y, -PLOT_MARGIN_PX, viewport.height + PLOT_MARGIN_PX),
  };
}

function createPatch(
  area: Area,
  { min, max }: Interval,
  step: number,
  viewport: Viewport,
): Patch[] {
  const { evaluateCurve, evaluateBase, start, end } = area;
  const middleHeight = evaluateCurve((min + max) / 2) - evaluateBase((min + max) / 2);
  if (min >= max || Number.isNaN(middleHeight)) return [];

  function getPoint(evaluate: RealFunction, fraction: number): Point {
    const insetFraction = END_INSET_FRACTION + fraction * (1 - 2 * END_INSET_FRACTION);
    const position = min + (max - min) * insetFraction;
    return toCanvasPoint(viewport, toAreaPoint(area, position, evaluate(position)));
  }

  function sampleEdge(evaluate: RealFunction): Polyline {
    const stepCount = Math.ceil((max - min) / step);
    const points: Point[] = [];
    for (let index = 0; index <= stepCount; index++) {
      const point = getPoint(evaluate, index / stepCount);
      if (isFinitePoint(point)) points.push(point);
    }
    return removeCollinearPoints(points);
  }

  const [curveMiddle, baseMiddle] = [getPoint(evaluateCurve, 0.5), getPoint(evaluateBase, 0.5)];
  const widthPx = (max - min) * (area.variableName === 'x' ? viewport.scaleX : viewport.scaleY);
  const isSignFitting = Math.min(widthPx, getDistance(curveMiddle, baseMiddle)) > SIGN_FONT_SIZE;
  return [
    {
      outline: sampleEdge(evaluateCurve).concat(sampleEdge(evaluateBase).slice().reverse()),
      isNegative: middleHeight * (end - start) < 0,
      signPoint: isSignFitting ? interpolatePoints(curveMiddle, baseMiddle, 0.5) : undefined,
    },
  ];
}

function buildSignNodes(id: string, patches: readonly Patch[], color: string): TextNode[] {
  if (!patches.some(({ isNegative }) => isNegative)) return [];

  return patches.flatMap(({ signPoint, isNegative }, index) => {
    if (signPoint === undefined) return [];
    return {
      kind: 'text',
      id: `${id}:sign${index}`,
      text: isNegative ? MINUS_SIGN : '+',
      x: signPoint.x,
      y: signPoint.y + SIGN_FONT_SIZE / 3,
      font: 'sansBold',
      fontSize: SIGN_FONT_SIZE,
      color,
      anchor: 'middle',
    };
  });
}

function formatStrip(area: Area, { left, right }: Strip, viewport: Viewport): string {
  const corners = [
    toAreaPoint(area, left.position, left.baseValue),
    toAreaPoint(area, left.position, left.curveValue),
    toAreaPoint(area, right.position, right.curveValue),
    toAreaPoint(area, right.position, right.baseValue),
  ].map((corner) => toScreenPoint(viewport, corner));
  const bounds = getPlotBounds(viewport);
  if (corners.every((corner) => containsPoint(bounds, corner))) return formatPolygon(corners);
  return corners.every(isFinitePoint) ? formatPolygon(clipPolygon(corners, bounds)) : '';
}

function formatStrips(area: Area, { strips }: RiemannSum, viewport: Viewport): string {
  const { range, step } = getVisibleRange(area, viewport);
  const stripWidth = Math.abs(area.end - area.start) / strips.length;
  if (stripWidth < MIN_STRIP_STEP_COUNT * step) return '';
  return strips
    .filter(({ left, right }) => right.position > range.min && left.position < range.max)
    .map((strip) => formatStrip(area, strip, viewport))
    .join('');
}

/** The step is about 4 px, so the curve's stroke covers the error of an outline. */
function getVisibleRange(area: Area, viewport: Viewport): { range: Interval; step: number } {
  const { range, intervalCount } = getAxisDomain(area.variableName, viewport, 'interactive');
  return { range, step: (range.max - range.min) / intervalCount };
}

/** Parts that count as negative are grey, and then every part shows its sign. */
export function buildAreaNodes(
  id: string,
  { area, sum }: RowArea,
  color: string,
  { viewport, theme }: GraphSceneOptions,
): SceneNode[] {
  const { range, step } = getVisibleRange(area, viewport);
  const patches = area.pieces.flatMap(({ min, max }) => {
    const visiblePart = { min: Math.max(min, range.min), max: Math.min(max, range.max) };
    return createPatch(area, visiblePart, step, viewport);
  });
  const stripPathData = sum ? formatStrips(area, sum, viewport) : '';
  const opacity = stripPathData === '' ? AREA_OPACITY : OPACITY_WITH_STRIPS;

  const fillNodes = [false, true].map((isNegative): PathNode => ({
    kind: 'path',
    id: `${id}:${isNegative ? 'negativeArea' : 'area'}`,
    pathData: patches
      .filter((patch) => patch.isNegative === isNegative)
      .map(({ outline }) => formatPolygon(outline))
      .join(''),
    fill: { color: isNegative ? theme.secondaryText : color, opacity },
  }));
  const stripNode: PathNode = {
    kind: 'path',
    id: `${id}:strips`,
    pathData: stripPathData,
    fill: { color, opacity: AREA_OPACITY },
    stroke: { color, width: STRIP_OUTLINE_WIDTH },
  };
  return [...fillNodes, stripNode, ...buildSignNodes(id, patches, theme.text)];
}
