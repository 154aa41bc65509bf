import { cross, range } from 'd3-array';
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  getVectorLength,
  normalizeVector,
  ORIGIN,
  type Point,
} from '../../math/vector';
import { getDirectionAngle } from '../values/angles';
import { createCircumcircle } from '../values/circles';
import type { LinearValue } from '../values/geometryValue';
import { intersectLines } from '../values/intersections';
import { createSegment, getLinePoint, getSignedDistance, hasDirection } from '../values/lines';
import { listSides } from '../values/polygons';

/** Segment i joins points 2i and 2i + 1. */
function getSegment(points: readonly Point[], index: number): LinearValue {
  return createSegment(points[2 * index] ?? ORIGIN, points[2 * index + 1] ?? ORIGIN);
}

function listSegments(points: readonly Point[]): LinearValue[] {
  return range(points.length / 2).map((index) => getSegment(points, index));
}

function getLength(segment: LinearValue): number {
  return getVectorLength(segment.direction);
}

function getRelativeSpread(amounts: readonly number[]): number {
  return 1 - Math.min(...amounts) / Math.max(...amounts);
}

function getLargestMagnitude(amounts: readonly number[]): number {
  return Math.max(...amounts.map(Math.abs));
}

/** The longest segment between two of `points`. */
function getDiameter(points: readonly Point[]): LinearValue {
  return cross(points, points, createSegment).reduce((a, b) =>
    getLength(a) >= getLength(b) ? a : b,
  );
}

function getCollinearError(points: readonly Point[]): number {
  const diameter = getDiameter(points);
  const distances = points.map((point) => getSignedDistance(diameter, point));
  return getLargestMagnitude(distances) / getLength(diameter);
}

function getConcyclicError(points: readonly Point[]): number {
  const [first, second, third] = points;
  const circle = first && second && third && createCircumcircle(first, second, third);
  if (circle === undefined) return Infinity;

  const distances = points.map((point) => getDistance(point, circle.center) - circle.radius);
  return getLargestMagnitude(distances) / getLength(getDiameter(points));
}

function getConcurrentError(points: readonly Point[]): number {
  const lines = listSegments(points);
  const [commonPoint] = lines.flatMap((line) => intersectLines(getSegment(points, 0), line) ?? []);
  if (commonPoint === undefined) return Infinity;

  const distances = lines.map((line) => getSignedDistance(line, commonPoint));
  return getLargestMagnitude(distances) / getLength(getDiameter(points));
}

function getMidpointError([midpoint = ORIGIN, ...ends]: readonly Point[]): number {
  const segment = getSegment(ends, 0);
  return getDistance(midpoint, getLinePoint(segment, 0.5)) / getLength(segment);
}

/** Applies `multiply` to the unit directions of the first segment and each of the others. */
function compareDirections(points: readonly Point[], multiply: typeof getDotProduct): number {
  const [first = ORIGIN, ...others] = listSegments(points).map(({ direction }) =>
    normalizeVector(direction),
  );
  return getLargestMagnitude(others.map((other) => multiply(first, other)));
}

function getEqualAngleError(points: readonly Point[]): number {
  const getAngle = (index: number): number => {
    const { direction } = getSegment(points, index);
    return hasDirection(direction) ? getDirectionAngle(direction) : NaN;
  };
  const [first = NaN, ...others] = range(0, points.length / 2, 2).map(
    (index) => getAngle(index + 1) - getAngle(index),
  );
  return getLargestMagnitude(others.map((other) => Math.sin(other - first)));
}

function getEqualRatioError(points: readonly Point[]): number {
  const getRatio = (index: number): number =>
    getLength(getSegment(points, index)) / getLength(getSegment(points, index + 1));
  return getRelativeSpread([getRatio(0), getRatio(2)]);
}

function getSimilarityError(points: readonly Point[]): number {
  const listSortedLengths = (vertices: readonly Point[]): number[] =>
    listSides({ type: 'polygon', vertices })
      .map(getLength)
      .sort((a, b) => a - b);
  const otherLengths = listSortedLengths(points.slice(3));
  return getRelativeSpread(
    listSortedLengths(points.slice(0, 3)).map((side, index) => side / (otherLengths[index] ?? NaN)),
  );
}

/**
 * For each relation, how far its points are from satisfying it: 0 when they do, NaN when they are
 * degenerate. Errors do not depend on the size of the figure. A line is a pair of points.
 */
export const RELATION_ERRORS = {
  collinear: getCollinearError,
  concyclic: getConcyclicError,
  concurrent: getConcurrentError,
  /** M, A, B. */
  midpoint: getMidpointError,
  parallel: (points) => compareDirections(points, getCrossProduct),
  perpendicular: (points) => compareDirections(points, getDotProduct),
  equalLength: (points) => getRelativeSpread(listSegments(points).map(getLength)),
  /** The directed angles (AB, CD), (EF, GH) and so on, modulo 180°. */
  equalAngle: getEqualAngleError,
  /** AB / CD and EF / GH. */
  equalRatio: getEqualRatioError,
  /** ABC and DEF, with the vertices matched in any order. */
  similarTriangles: getSimilarityError,
} satisfies Record<string, (points: readonly Point[]) => number>;

export type Relation = keyof typeof RELATION_ERRORS;
