import { reflectInLine } from '../../math/line';
import {
  addVectors,
  getCrossProduct,
  getDistance,
  interpolatePoints,
  rotateVector,
  subtractVectors,
  type Point,
  type Vector,
} from '../../math/vector';
import { getDirectionAngle, getPolarPoint } from './angles';
import {
  toPointValue,
  type CircularValue,
  type LinearValue,
  type PathValue,
  type PointValue,
} from './geometryValue';
import { createLine, getLinePoint, hasDirection } from './lines';

/** A map of the plane that preserves shape. */
export interface Similarity {
  readonly mapPoint: (point: Point) => Point;
  readonly invertPoint: (point: Point) => Point;
}

export function createDilation(center: Point, factor: number): Similarity {
  return {
    mapPoint: (point) => interpolatePoints(center, point, factor),
    invertPoint: (point) => interpolatePoints(center, point, 1 / factor),
  };
}

export function createReflection(mirror: PointValue | LinearValue): Similarity | undefined {
  if (mirror.type === 'point') return createDilation(mirror, -1);
  if (!hasDirection(mirror.direction)) return undefined;

  const mapPoint = (point: Point): Point => reflectInLine(point, mirror);
  return { mapPoint, invertPoint: mapPoint };
}

export function createRotation(center: Point, angleRadians: number): Similarity {
  const rotatePoint = (point: Point, angle: number): Point =>
    addVectors(center, rotateVector(subtractVectors(point, center), angle));
  return {
    mapPoint: (point) => rotatePoint(point, angleRadians),
    invertPoint: (point) => rotatePoint(point, -angleRadians),
  };
}

export function createTranslation(offset: Vector): Similarity {
  return {
    mapPoint: (point) => addVectors(point, offset),
    invertPoint: (point) => subtractVectors(point, offset),
  };
}

function transformCircle(circle: CircularValue, { mapPoint }: Similarity): CircularValue {
  const center = mapPoint(circle.center);
  const mapDirection = (angle: number): Vector =>
    subtractVectors(mapPoint(getPolarPoint(circle.center, 1, angle)), center);

  // A reflection reverses an arc, so the image starts at the image of the end.
  const isReversed = getCrossProduct(mapDirection(0), mapDirection(Math.PI / 2)) < 0;
  const startDirection = mapDirection(circle.startAngle + (isReversed ? circle.sweep : 0));
  const radius = getDistance(center, mapPoint(getPolarPoint(circle.center, circle.radius, 0)));
  return { ...circle, center, radius, startAngle: getDirectionAngle(startDirection) };
}

export function transformValue(
  value: PointValue | PathValue,
  similarity: Similarity,
): PointValue | PathValue | undefined {
  const { mapPoint, invertPoint } = similarity;
  switch (value.type) {
    case 'point':
      return toPointValue(mapPoint(value));
    case 'line':
    case 'ray':
    case 'segment':
    case 'vector': {
      const origin = mapPoint(value.origin);
      const direction = subtractVectors(mapPoint(getLinePoint(value, 1)), origin);
      return value.type === 'line' || value.type === 'ray'
        ? createLine(origin, direction, value.type)
        : { ...value, origin, direction };
    }
    case 'circle':
    case 'arc':
      return transformCircle(value, similarity);
    case 'polygon':
      return { type: 'polygon', vertices: value.vertices.map(mapPoint) };
    case 'conic':
    case 'graph':
    case 'locus': {
      const { type, range, getPoint, implicitFunction } = value;
      return {
        type,
        range,
        getPoint: (parameter) => mapPoint(getPoint(parameter)),
        implicitFunction: implicitFunction && ((point) => implicitFunction(invertPoint(point))),
      };
    }
  }
}
