import { createMemoizer } from '../../common/memoize';
import type { Polyline } from '../../math/clipping';
import type { Point } from '../../math/vector';
import {
  getWorldBounds,
  listViewportValues,
  toScreenPoint,
  type Viewport,
} from '../../math/viewport';
import { samplePath } from '../../plot/sampler/samplePath';
import { trimPolylines } from '../../plot/screenPolyline';
import { LINE_WIDTHS } from '../../scene/lineStyle';
import { formatPolyline, formatSegment } from '../../scene/pathData';
import type { PathNode, SceneNode, Stroke } from '../../scene/sceneNode';
import { clampNumber } from '../../math/scalar';
import type { Fit } from '../regression/fitPoints';
import { buildDotNodes } from '../scene/dotNodes';
import type { GraphSceneOptions } from '../scene/markerNodes';
import type { DataTable } from './dataTable';
import type { TableEvaluation } from './evaluateTable';
import { buildFitLabelNodes } from './fitLabelNodes';
import { getTableColors } from './tableColors';

const POINT_RADIUS_PX = 4.5;
/** Every model is smooth, so the sampler can start from fewer intervals than for a typed curve. */
const FIT_INTERVAL_COUNT = 48;

const memoizeTableNodes = createMemoizer<TableEvaluation, readonly SceneNode[]>();

function buildLineNodes(id: string, pathData: string, stroke: Stroke): PathNode[] {
  return pathData === '' ? [] : [{ kind: 'path', id, pathData, stroke }];
}

function formatPolylines(polylines: readonly Polyline[]): string {
  return polylines.map(formatPolyline).join('');
}

function formatConnectingLine(points: readonly Point[], viewport: Viewport): string {
  const screenPoints = points.map((point) => toScreenPoint(viewport, point));
  return formatPolylines(trimPolylines([screenPoints], viewport));
}

function formatFitCurve({ evaluate }: Fit, { viewport, quality }: GraphSceneOptions): string {
  const { xMin, xMax } = getWorldBounds(viewport);
  const path = {
    getPoint: (x: number): Point => ({ x, y: evaluate(x) }),
    range: { min: xMin, max: xMax },
    intervalCount: FIT_INTERVAL_COUNT,
  };
  return formatPolylines(samplePath(path, viewport, quality));
}

/** Returns a vertical segment from each point to the curve, cut at the edges of the canvas. */
function formatResidualLines(points: readonly Point[], fit: Fit, viewport: Viewport): string {
  let pathData = '';
  for (const point of points) {
    const { x, y } = toScreenPoint(viewport, point);
    const startY = clampNumber(y, 0, viewport.height);
    const curveY = y + (point.y - fit.evaluate(point.x)) * viewport.scaleY;
    const endY = clampNumber(curveY, 0, viewport.height);
    const isVisible = x >= 0 && x <= viewport.width && startY !== endY;
    if (isVisible) pathData += formatSegment({ x, y: startY }, { x, y: endY });
  }
  return pathData;
}

function buildNodes(
  table: DataTable,
  { points, fit }: TableEvaluation,
  options: GraphSceneOptions,
): SceneNode[] {
  const { viewport, theme } = options;
  const colors = getTableColors(theme);
  const connectingLine = table.isConnected ? formatConnectingLine(points, viewport) : '';
  const fitCurve = fit ? formatFitCurve(fit, options) : '';
  const residualLines =
    fit && table.fit?.isShowingResiduals ? formatResidualLines(points, fit, viewport) : '';
  const dotStyle = { radiusPx: POINT_RADIUS_PX, fill: { color: colors.points } };
  return [
    ...buildLineNodes('table:line', connectingLine, {
      color: colors.points,
      width: LINE_WIDTHS.thin,
    }),
    ...buildLineNodes('table:residuals', residualLines, {
      color: colors.residuals,
      width: LINE_WIDTHS.thin,
    }),
    ...buildLineNodes('table:fit', fitCurve, { color: colors.fit, width: LINE_WIDTHS.medium }),
    ...buildDotNodes('table:points', points, dotStyle, viewport),
    ...(fit && fitCurve !== '' ? buildFitLabelNodes(fit, viewport, theme) : []),
  ];
}

/** Returns the same nodes while only expressions or sliders change. */
export function buildTableNodes(
  table: DataTable,
  evaluation: TableEvaluation,
  options: GraphSceneOptions,
): readonly SceneNode[] {
  const dependencies = [options.theme, options.quality, ...listViewportValues(options.viewport)];
  return memoizeTableNodes(evaluation, dependencies, () => buildNodes(table, evaluation, options));
}
