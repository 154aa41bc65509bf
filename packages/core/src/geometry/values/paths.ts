import type { Interval } from '../../math/interval';
import { subtractVectors, type Point } from '../../math/vector';
import { getDirectionAngle, getPolarPoint, normalizeAngle } from './angles';
import type { CircularValue, LinearValue, ParameterRange, PathValue } from './geometryValue';
import { getLineParameter, getLinePoint } from './lines';
import { getSide } from './polygons';

export const UNBOUNDED_RANGE: ParameterRange = { min: -Infinity, max: Infinity, isClosed: false };
const RAY_RANGE: ParameterRange = { min: 0, max: Infinity, isClosed: false };
const OPEN_UNIT_RANGE: ParameterRange = { min: 0, max: 1, isClosed: false };
const CLOSED_UNIT_RANGE: ParameterRange = { min: 0, max: 1, isClosed: true };

/** Keeps an intersection at the very end of a segment or an arc defined. */
const RANGE_TOLERANCE = 1e-9;

/** Half of the fractions of an infinite range map to parameters of at most this magnitude. */
const INFINITE_RANGE_SCALE = 4;

/** Slightly less than a right angle, so that the ends of an infinite range are finite. */
const MAX_TANGENT_ANGLE = Math.PI / 2 - 1e-6;

export function getParameterRange(path: PathValue): ParameterRange {
  switch (path.type) {
    case 'line':
      return UNBOUNDED_RANGE;
    case 'ray':
      return RAY_RANGE;
    case 'segment':
    case 'vector':
    case 'arc':
      return OPEN_UNIT_RANGE;
    case 'circle':
    case 'polygon':
      return CLOSED_UNIT_RANGE;
    case 'conic':
    case 'graph':
    case 'locus':
      return path.range;
  }
}

export function getPathPoint(path: PathValue, parameter: number): Point {
  switch (path.type) {
    case 'circle':
    case 'arc':
      return getPolarPoint(path.center, path.radius, path.startAngle + parameter * path.sweep);
    case 'line':
    case 'ray':
    case 'segment':
    case 'vector':
      return getLinePoint(path, parameter);
    case 'polygon': {
      const sideParameter = parameter * path.vertices.length;
      const sideIndex = Math.floor(sideParameter);
      return getLinePoint(getSide(path, sideIndex), sideParameter - sideIndex);
    }
    case 'conic':
    case 'graph':
    case 'locus':
      return path.getPoint(parameter);
  }
}

/** Maps [0, 1] onto `range`, so that an infinite range can be sampled like a finite one. */
export function getParameterAtFraction({ min, max }: Interval, fraction: number): number {
  if (max !== Infinity) return min + (max - min) * fraction;
  if (min !== -Infinity) return min + INFINITE_RANGE_SCALE * Math.tan(fraction * MAX_TANGENT_ANGLE);
  return INFINITE_RANGE_SCALE * Math.tan((2 * fraction - 1) * MAX_TANGENT_ANGLE);
}

/** Exceeds 1 for a point beyond the end of an arc. */
export function getCircleParameter(circle: CircularValue, point: Point): number {
  const angle = getDirectionAngle(subtractVectors(point, circle.center));
  return normalizeAngle(angle - circle.startAngle) / circle.sweep;
}

/** `point` must lie on the infinite line or the full circle that contains `path`. */
export function isWithinExtent(path: LinearValue | CircularValue, point: Point): boolean {
  if (path.type === 'line' || path.type === 'circle') return true;

  const parameter =
    'center' in path ? getCircleParameter(path, point) : getLineParameter(path, point);
  const { min, max } = getParameterRange(path);
  return parameter >= min - RANGE_TOLERANCE && parameter <= max + RANGE_TOLERANCE;
}
