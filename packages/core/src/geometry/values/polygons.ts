import { sum } from 'd3-array';
import { FULL_TURN, getModulo } from '../../math/scalar';
import {
  addVectors,
  getCrossProduct,
  getVectorLength,
  ORIGIN,
  rotateVector,
  subtractVectors,
  type Point,
} from '../../math/vector';
import { MAX_PARENT_COUNT } from '../model/geometryObject';
import { createAngle } from './angles';
import type { AngleValue, LinearValue, PolygonValue } from './geometryValue';
import { createSegment } from './lines';

export const MIN_VERTEX_COUNT = 3;

/** `vertexIndex` wraps around in both directions. */
export function getVertex({ vertices }: PolygonValue, vertexIndex: number): Point {
  return vertices[getModulo(vertexIndex, vertices.length)] ?? ORIGIN;
}

/** Side i runs from vertex i to the next vertex. */
export function getSide(polygon: PolygonValue, sideIndex: number): LinearValue {
  return createSegment(getVertex(polygon, sideIndex), getVertex(polygon, sideIndex + 1));
}

export function listSides(polygon: PolygonValue): LinearValue[] {
  return polygon.vertices.map((_, sideIndex) => getSide(polygon, sideIndex));
}

/** Positive when the vertices run counterclockwise. */
export function getSignedArea(polygon: PolygonValue): number {
  const firstVertex = getVertex(polygon, 0);
  return sum(
    listSides(polygon),
    (side) => getCrossProduct(subtractVectors(side.origin, firstVertex), side.direction) / 2,
  );
}

export function getPerimeter(polygon: PolygonValue): number {
  return sum(listSides(polygon), (side) => getVectorLength(side.direction));
}

/** Counts the sides that a horizontal ray from `point` crosses. */
export function isInsidePolygon(polygon: PolygonValue, { x, y }: Point): boolean {
  const crossedSides = listSides(polygon).filter(({ origin, direction }) => {
    const isStartAbove = origin.y > y;
    const isEndAbove = origin.y + direction.y > y;
    const crossingX = origin.x + (direction.x * (y - origin.y)) / direction.y;
    return isStartAbove !== isEndAbove && crossingX > x;
  });
  return crossedSides.length % 2 === 1;
}

/** An entry is undefined where a vertex coincides with a neighbour. */
export function listInteriorAngles(polygon: PolygonValue): (AngleValue | undefined)[] {
  const step = getSignedArea(polygon) < 0 ? -1 : 1;
  return polygon.vertices.map((vertex, index) => {
    const nextVertex = getVertex(polygon, index + step);
    return createAngle(nextVertex, vertex, getVertex(polygon, index - step), 'counterclockwise');
  });
}

/** Lies to the left of the side from `start` to `end`. `sideCount` is rounded. */
export function createRegularPolygon(
  start: Point,
  end: Point,
  sideCount: number,
): PolygonValue | undefined {
  const vertexCount = Math.round(sideCount);
  if (vertexCount < MIN_VERTEX_COUNT || vertexCount > MAX_PARENT_COUNT) return undefined;

  const firstSide = subtractVectors(end, start);
  const vertices = [start, end];
  let vertex = end;
  for (let sideIndex = 1; sideIndex < vertexCount - 1; sideIndex++) {
    vertex = addVectors(vertex, rotateVector(firstSide, (FULL_TURN * sideIndex) / vertexCount));
    vertices.push(vertex);
  }
  return { type: 'polygon', vertices };
}
