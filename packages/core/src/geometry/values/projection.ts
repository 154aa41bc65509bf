import { range as createRange, least, minIndex } from 'd3-array';
import type { Interval } from '../../math/interval';
import { findMinimum } from '../../math/minimization';
import { clampNumber } from '../../math/scalar';
import { isFinitePoint, type Point } from '../../math/vector';
import { getWorldBounds, toScreenPoint, type Viewport } from '../../math/viewport';
import { getScreenDistance } from '../../plot/screenPolyline';
import {
  hasValueType,
  LINEAR_TYPES,
  type LinearValue,
  type PathValue,
  type PolygonValue,
} from './geometryValue';
import { createSegment, getLineParameter, getLinePoint } from './lines';
import {
  getCircleParameter,
  getParameterAtFraction,
  getParameterRange,
  getPathPoint,
} from './paths';
import { listSides } from './polygons';

const SCAN_INTERVAL_COUNT = 200;

/** The parameter of a function graph is a coordinate, so the view bounds its visible part. */
export function getVisibleGraphRange(path: PathValue, viewport: Viewport): Interval | undefined {
  if (path.type !== 'graph' || path.parameterAxis === undefined) return undefined;

  const { xMin, xMax, yMin, yMax } = getWorldBounds(viewport);
  return path.parameterAxis === 'x' ? { min: xMin, max: xMax } : { min: yMin, max: yMax };
}

function projectOntoLinear(line: LinearValue, point: Point, viewport: Viewport): number {
  const screenLine = createSegment(
    toScreenPoint(viewport, line.origin),
    toScreenPoint(viewport, getLinePoint(line, 1)),
  );
  const parameter = getLineParameter(screenLine, toScreenPoint(viewport, point));
  const { min, max } = getParameterRange(line);
  return Number.isFinite(parameter) ? clampNumber(parameter, min, max) : 0;
}

function projectOntoPolygon(polygon: PolygonValue, point: Point, viewport: Viewport): number {
  const parameters = listSides(polygon).map(
    (side, index) => (index + projectOntoLinear(side, point, viewport)) / polygon.vertices.length,
  );
  const getDistancePx = (parameter: number): number =>
    getScreenDistance(viewport, getPathPoint(polygon, parameter), point);
  return least(parameters, getDistancePx) ?? 0;
}

function projectByScanning(path: PathValue, point: Point, viewport: Viewport): number {
  const range = getVisibleGraphRange(path, viewport) ?? getParameterRange(path);
  const getDistancePx = (fraction: number): number => {
    const pathPoint = getPathPoint(path, getParameterAtFraction(range, fraction));
    return isFinitePoint(pathPoint) ? getScreenDistance(viewport, pathPoint, point) : Infinity;
  };

  const step = 1 / SCAN_INTERVAL_COUNT;
  const sampleIndices = createRange(SCAN_INTERVAL_COUNT + 1);
  const start = step * minIndex(sampleIndices, (index) => getDistancePx(index * step));
  const neighborhood = { min: Math.max(0, start - step), max: Math.min(1, start + step) };
  return getParameterAtFraction(range, findMinimum(getDistancePx, neighborhood, start));
}

/** Returns the finite parameter at which `path` looks nearest to `point` on the screen. */
export function projectOntoPath(path: PathValue, point: Point, viewport: Viewport): number {
  if (hasValueType(path, LINEAR_TYPES)) return projectOntoLinear(path, point, viewport);
  if (path.type === 'polygon') return projectOntoPolygon(path, point, viewport);
  if (path.type === 'circle' && viewport.scaleX === viewport.scaleY) {
    return getCircleParameter(path, point);
  }
  return projectByScanning(path, point, viewport);
}
