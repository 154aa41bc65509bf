import { reflectInLine } from '../../math/line';
import {
  getCrossProduct,
  getDistance,
  getNormalVector,
  getVectorLength,
  interpolatePoints,
  subtractVectors,
  type Point,
} from '../../math/vector';
import type { Branch } from '../model/geometryObject';
import type { CircularValue, LinearValue } from './geometryValue';
import { createLine, getLineParameter, getLinePoint, getSignedDistance } from './lines';
import { isWithinExtent } from './paths';

type LinearOrCircular = LinearValue | CircularValue;

/** The tangent of the angle below which two lines count as parallel. */
const PARALLEL_TOLERANCE = 1e-11;

/** Relative to the squared radius. It keeps a constructed tangent from missing its circle. */
const TANGENCY_TOLERANCE = 1e-12;

function isCircular(path: LinearOrCircular): path is CircularValue {
  return path.type === 'circle' || path.type === 'arc';
}

/** Treats both as infinite lines. Returns undefined when they are parallel. */
export function intersectLines(a: LinearValue, b: LinearValue): Point | undefined {
  const determinant = getCrossProduct(a.direction, b.direction);
  const dotProduct = a.direction.x * b.direction.x + a.direction.y * b.direction.y;
  if (Math.abs(determinant) <= PARALLEL_TOLERANCE * Math.abs(dotProduct)) return undefined;

  const originOffset = subtractVectors(b.origin, a.origin);
  return getLinePoint(a, getCrossProduct(originOffset, b.direction) / determinant);
}

/** Returns undefined when `centerDistance`, from the centre to the chord, exceeds `radius`. */
export function getHalfChordLength(radius: number, centerDistance: number): number | undefined {
  const squaredLength = (radius - centerDistance) * (radius + centerDistance);
  if (Math.abs(squaredLength) <= TANGENCY_TOLERANCE * radius * radius) return 0;
  return squaredLength > 0 ? Math.sqrt(squaredLength) : undefined;
}

function intersectLineWithCircle(
  line: LinearValue,
  { center, radius }: CircularValue,
  branch: Branch,
): Point | undefined {
  const halfChordLength = getHalfChordLength(radius, getSignedDistance(line, center));
  if (halfChordLength === undefined) return undefined;

  const parameterOffset = (branch * halfChordLength) / getVectorLength(line.direction);
  return getLinePoint(line, getLineParameter(line, center) + parameterOffset);
}

/** The line through both intersections, directed to the left of the line of centres. */
function getRadicalAxis(a: CircularValue, b: CircularValue): LinearValue | undefined {
  const squaredDistance = getDistance(a.center, b.center) ** 2;
  const fraction = (1 + (a.radius * a.radius - b.radius * b.radius) / squaredDistance) / 2;
  return createLine(
    interpolatePoints(a.center, b.center, fraction),
    getNormalVector(subtractVectors(b.center, a.center)),
  );
}

/** Reduces every pair with a circle to a line and a circle, then checks the extents of both. */
function solveIntersection(
  a: LinearOrCircular,
  b: LinearOrCircular,
  solveChord: (line: LinearValue, circle: CircularValue) => Point | undefined,
): Point | undefined {
  let point: Point | undefined;
  if (isCircular(a)) {
    const line = isCircular(b) ? getRadicalAxis(a, b) : b;
    point = line && solveChord(line, a);
  } else {
    point = isCircular(b) ? solveChord(a, b) : intersectLines(a, b);
  }
  return point && isWithinExtent(a, point) && isWithinExtent(b, point) ? point : undefined;
}

/**
 * Branch 1 is the intersection further along the line's direction or, for two circles, the one to
 * the left of the line from the centre of `a` to the centre of `b`.
 */
export function intersectPaths(
  a: LinearOrCircular,
  b: LinearOrCircular,
  branch: Branch,
): Point | undefined {
  return solveIntersection(a, b, (line, circle) => intersectLineWithCircle(line, circle, branch));
}

/** Returns the second intersection of two paths that are known to meet at `knownPoint`. */
export function getOtherIntersection(
  a: LinearOrCircular,
  b: LinearOrCircular,
  knownPoint: Point,
): Point | undefined {
  return solveIntersection(a, b, (line, circle) => {
    const diameter = createLine(circle.center, getNormalVector(line.direction));
    return diameter && reflectInLine(knownPoint, diameter);
  });
}
