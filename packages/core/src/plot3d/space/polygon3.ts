import {
  addVectors3,
  getCrossProduct3,
  getDistance3,
  ORIGIN_3,
  scaleVector3,
  subtractVectors3,
  type Point3,
  type Vector3,
} from './vector3';

/** Includes the edge from the last vertex back to the first. */
export function listPolygonEdges<Vertex>(polygon: readonly Vertex[]): [Vertex, Vertex][] {
  return polygon.map((vertex, index) => [vertex, polygon[(index + 1) % polygon.length]!]);
}

export function listSideLengths(polygon: readonly Point3[]): number[] {
  return listPolygonEdges(polygon).map(([start, end]) => getDistance3(start, end));
}

/** Normal to a planar `polygon` by the right-hand rule, with a length equal to its area. */
export function getAreaVector(polygon: readonly Point3[]): Vector3 {
  const offsets = polygon.map((point) => subtractVectors3(point, polygon[0]!));
  const crossProducts = listPolygonEdges(offsets).map(([a, b]) => getCrossProduct3(a, b));
  return scaleVector3(crossProducts.reduce(addVectors3, ORIGIN_3), 0.5);
}
