import { getValueInterval, type Box } from '../space/box';
import {
  AXIS_NAMES,
  getCrossProduct3,
  getDotProduct3,
  getVectorLength3,
  mapAxes,
  subtractVectors3,
  type Point3,
} from '../space/vector3';

export interface TriangleMesh {
  /** x, y and z of each vertex. A vertex in a hole is NaN, and no triangle refers to it. */
  readonly positions: Float32Array;
  /** x, y and z of each vertex's normal, of any length. */
  readonly normals: Float32Array;
  /** Three vertex indices per triangle, counterclockwise when seen from the front. */
  readonly indices: Uint32Array;
  /** On a parametric surface, each vertex's fractions of the u and v ranges. */
  readonly patchFractions?: Float32Array;
}

export interface SolidMeasures {
  readonly volume: number;
  readonly surfaceArea: number;
}

export function getVertex(coordinates: Float32Array, vertexIndex: number): Point3 {
  const offset = 3 * vertexIndex;
  return { x: coordinates[offset]!, y: coordinates[offset + 1]!, z: coordinates[offset + 2]! };
}

export function setVertex(coordinates: Float32Array, vertexIndex: number, point: Point3): void {
  const offset = 3 * vertexIndex;
  coordinates[offset] = point.x;
  coordinates[offset + 1] = point.y;
  coordinates[offset + 2] = point.z;
}

export function flattenPoints(points: readonly Point3[]): Float32Array {
  const coordinates = new Float32Array(3 * points.length);
  points.forEach((point, vertexIndex) => setVertex(coordinates, vertexIndex, point));
  return coordinates;
}

/** Gives each vertex the area-weighted sum of its triangles' normals. */
export function createSmoothMesh(positions: Float32Array, indices: Uint32Array): TriangleMesh {
  const normals = new Float32Array(positions.length);
  for (let index = 0; index < indices.length; index += 3) {
    const first = 3 * indices[index]!;
    const second = 3 * indices[index + 1]!;
    const third = 3 * indices[index + 2]!;
    const aX = positions[second]! - positions[first]!;
    const aY = positions[second + 1]! - positions[first + 1]!;
    const aZ = positions[second + 2]! - positions[first + 2]!;
    const bX = positions[third]! - positions[first]!;
    const bY = positions[third + 1]! - positions[first + 1]!;
    const bZ = positions[third + 2]! - positions[first + 2]!;
    const normalX = aY * bZ - aZ * bY;
    const normalY = aZ * bX - aX * bZ;
    const normalZ = aX * bY - aY * bX;
    addToVector(normals, first, normalX, normalY, normalZ);
    addToVector(normals, second, normalX, normalY, normalZ);
    addToVector(normals, third, normalX, normalY, normalZ);
  }
  return { positions, normals, indices };
}

function addToVector(vectors: Float32Array, offset: number, x: number, y: number, z: number): void {
  vectors[offset]! += x;
  vectors[offset + 1]! += y;
  vectors[offset + 2]! += z;
}

/** Appends a triangle fan over the vertices of a convex polygon. */
export function appendFan(indices: number[], polygon: readonly number[]): void {
  for (let index = 2; index < polygon.length; index++) {
    indices.push(polygon[0]!, polygon[index - 1]!, polygon[index]!);
  }
}

/** Polygons share no vertices, so each is shaded flat. Each must be convex. */
export function createPolygonMesh(polygons: readonly (readonly Point3[])[]): TriangleMesh {
  const points: Point3[] = [];
  const indices: number[] = [];
  for (const polygon of polygons) {
    const vertexIndices = polygon.map((_, index) => points.length + index);
    points.push(...polygon);
    appendFan(indices, vertexIndices);
  }
  return createSmoothMesh(flattenPoints(points), Uint32Array.from(indices));
}

export function getMeshBox({ positions }: TriangleMesh): Box {
  return mapAxes((axis) => getValueInterval(positions, AXIS_NAMES.indexOf(axis), 3));
}

/** Sums signed tetrahedra, so `volume` is meaningful only for a closed mesh that faces outward. */
export function measureMesh({ positions, indices }: TriangleMesh): SolidMeasures {
  let volume = 0;
  let surfaceArea = 0;
  for (let index = 0; index < indices.length; index += 3) {
    const corner = getVertex(positions, indices[index]!);
    const areaNormal = getCrossProduct3(
      subtractVectors3(getVertex(positions, indices[index + 1]!), corner),
      subtractVectors3(getVertex(positions, indices[index + 2]!), corner),
    );
    volume += getDotProduct3(corner, areaNormal) / 6;
    surfaceArea += getVectorLength3(areaNormal) / 2;
  }
  return { volume, surfaceArea };
}
