import { max } from 'd3-array';
import { formatNumber } from '../../math/formatNumber';
import type { Point } from '../../math/vector';
import type { Size, Viewport } from '../../math/viewport';
import { LINE_WIDTHS } from '../../scene/lineStyle';
import { formatSegment } from '../../scene/pathData';
import type { PathNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import { getResidual, type Fit } from '../regression/fitPoints';
import { buildDotNodes } from '../scene/dotNodes';
import { getTableColors } from './tableColors';

const RESIDUAL_DIGIT_COUNT = 3;
const POINT_RADIUS_PX = 3;
const MARGIN_PX = 10;

export function formatResidual(residual: number): string {
  return formatNumber(residual, RESIDUAL_DIGIT_COUNT);
}

export function getMaxResidual(fit: Fit, points: readonly Point[]): number {
  return max(points, (point) => Math.abs(getResidual(fit, point))) ?? 0;
}

/** Plots each residual against x, scaled to fill `size`. A pattern reveals an unsuitable model. */
export function buildResidualPlotNodes(
  fit: Fit,
  points: readonly Point[],
  size: Size,
  theme: SceneTheme,
): PathNode[] {
  const { width, height } = size;
  const { xMin, xMax } = fit.dataScale;
  const colors = getTableColors(theme);
  const viewport: Viewport = {
    ...size,
    centerX: (xMin + xMax) / 2,
    centerY: 0,
    scaleX: (width - 2 * MARGIN_PX) / (xMax - xMin || 1),
    scaleY: (height / 2 - MARGIN_PX) / (getMaxResidual(fit, points) || 1),
  };
  const residualPoints = points.map((point) => ({ x: point.x, y: getResidual(fit, point) }));
  const dotStyle = { radiusPx: POINT_RADIUS_PX, fill: { color: colors.points } };
  const zeroLine: PathNode = {
    kind: 'path',
    id: 'zero',
    pathData: formatSegment({ x: 0, y: height / 2 }, { x: width, y: height / 2 }),
    stroke: { color: colors.fit, width: LINE_WIDTHS.thin },
  };
  return [zeroLine, ...buildDotNodes('points', residualPoints, dotStyle, viewport)];
}
