import { median, range } from 'd3-array';
import { getPointBounds, type Bounds } from '../../math/bounds';
import { getDistance, isFinitePoint, type Point } from '../../math/vector';
import type { Figure } from '../evaluation/figure';
import type { GeometryValue, PathValue } from '../values/geometryValue';
import { getLinePoint } from '../values/lines';
import { getParameterAtFraction, getParameterRange, getPathPoint } from '../values/paths';

const CURVE_INTERVAL_COUNT = 48;

/** Relative to the median distance from a curve's centre. It cuts off branches to infinity. */
const MAX_RELATIVE_DISTANCE = 4;

function listCurvePoints(path: PathValue): Point[] {
  const parameterRange = getParameterRange(path);
  const points = range(CURVE_INTERVAL_COUNT + 1)
    .map((index) => getParameterAtFraction(parameterRange, index / CURVE_INTERVAL_COUNT))
    .map((parameter) => getPathPoint(path, parameter))
    .filter(isFinitePoint);
  const center = { x: median(points, ({ x }) => x) ?? 0, y: median(points, ({ y }) => y) ?? 0 };
  const medianDistance = median(points, (point) => getDistance(point, center)) ?? 0;
  return points.filter(
    (point) => getDistance(point, center) <= MAX_RELATIVE_DISTANCE * medianDistance,
  );
}

function listExtremePoints(value: GeometryValue | undefined): readonly Point[] {
  switch (value?.type) {
    case 'point':
      return [value];
    case 'text':
      return [value.position];
    case 'segment':
    case 'vector':
      return [value.origin, getLinePoint(value, 1)];
    case 'polygon':
      return value.vertices;
    case 'circle':
    case 'arc':
    case 'conic':
    case 'locus':
      return listCurvePoints(value);
    default:
      return [];
  }
}

/** The world bounds of the visible objects, leaving out what extends to infinity. */
export function getFigureBounds({ objects, values }: Figure): Bounds | undefined {
  const points = objects.flatMap((object, index) =>
    object.style.isHidden ? [] : listExtremePoints(values[index]),
  );
  return getPointBounds(points.filter(isFinitePoint));
}
