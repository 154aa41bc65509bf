import { findBoundary } from '../../../math/bisection';
import { listPolygonEdges } from '../../space/polygon3';
import {
  interpolatePoints3,
  UNDEFINED_POINT_3,
  type Point3,
  type Vector3,
} from '../../space/vector3';
import { appendFan, flattenPoints, getVertex, type TriangleMesh } from '../triangleMesh';

const BISECTION_COUNT = 12;

/** Keeps the part of `mesh` where `containsPoint` holds, cutting the triangles on its border. */
export function clipMesh(
  mesh: TriangleMesh,
  containsPoint: (point: Point3) => boolean,
): TriangleMesh {
  const points: Point3[] = [];
  const normals: Vector3[] = [];
  for (let index = 0; 3 * index < mesh.positions.length; index++) {
    points.push(getVertex(mesh.positions, index));
    normals.push(getVertex(mesh.normals, index));
  }
  const isInside = points.map(containsPoint);

  function addBorderVertex(insideIndex: number, outsideIndex: number): number {
    const getPoint = (t: number): Point3 =>
      interpolatePoints3(points[insideIndex]!, points[outsideIndex]!, t);
    const fraction = findBoundary((t) => containsPoint(getPoint(t)), 0, 1, BISECTION_COUNT);
    normals.push(interpolatePoints3(normals[insideIndex]!, normals[outsideIndex]!, fraction));
    points.push(getPoint(fraction));
    return points.length - 1;
  }

  const indices: number[] = [];
  for (let index = 0; index < mesh.indices.length; index += 3) {
    const corners = [mesh.indices[index]!, mesh.indices[index + 1]!, mesh.indices[index + 2]!];
    const polygon: number[] = [];
    for (const [start, end] of listPolygonEdges(corners)) {
      if (isInside[start]) polygon.push(start);
      if (isInside[start] && !isInside[end]) polygon.push(addBorderVertex(start, end));
      if (!isInside[start] && isInside[end]) polygon.push(addBorderVertex(end, start));
    }
    appendFan(indices, polygon);
  }
  isInside.forEach((isKept, index) => {
    if (!isKept) points[index] = UNDEFINED_POINT_3;
  });
  return {
    positions: flattenPoints(points),
    normals: flattenPoints(normals),
    indices: Uint32Array.from(indices),
  };
}
