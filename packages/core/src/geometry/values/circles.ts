import { FULL_TURN } from '../../math/scalar';
import { getDistance, subtractVectors, type Point } from '../../math/vector';
import type { Branch } from '../model/geometryObject';
import { createAngle, getDirectionAngle, getPolarPoint } from './angles';
import type { CircularValue } from './geometryValue';
import { getHalfChordLength, intersectLines } from './intersections';
import { createPerpendicularBisector } from './lines';

export function createCircle(center: Point, radius: number): CircularValue | undefined {
  if (radius < 0) return undefined;
  return { type: 'circle', center, radius, startAngle: 0, sweep: FULL_TURN };
}

export function createCircumcircle(a: Point, b: Point, c: Point): CircularValue | undefined {
  const firstBisector = createPerpendicularBisector(a, b);
  const secondBisector = createPerpendicularBisector(a, c);
  const center = firstBisector && secondBisector && intersectLines(firstBisector, secondBisector);
  return center && createCircle(center, getDistance(center, a));
}

/** Runs counterclockwise from `start` to the ray from `center` through `end`. */
export function createArc(center: Point, start: Point, end: Point): CircularValue | undefined {
  const angle = createAngle(start, center, end, 'counterclockwise');
  if (angle === undefined) return undefined;

  const { startAngle, sweep } = angle;
  return { type: 'arc', center, radius: getDistance(center, start), startAngle, sweep };
}

/** Branch 1 is counterclockwise of `point`, seen from the centre. */
export function getTangentPoint(
  point: Point,
  { center, radius }: CircularValue,
  branch: Branch,
): Point | undefined {
  const tangentLength = getHalfChordLength(getDistance(point, center), radius);
  if (tangentLength === undefined) return undefined;

  const pointAngle = getDirectionAngle(subtractVectors(point, center));
  return getPolarPoint(center, radius, pointAngle + branch * Math.atan2(tangentLength, radius));
}
