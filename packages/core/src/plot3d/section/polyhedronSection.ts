import type { Polyhedron } from '../solids/solidGeometry';
import { getLongestSide } from '../space/box';
import { getSignedDistance, toPlanePoint, type Plane } from '../space/plane';
import { getCentroid3, interpolatePoints3, type Point3 } from '../space/vector3';

/** A vertex is on the plane when it is within this fraction of the polyhedron's size. */
const ON_PLANE_TOLERANCE = 1e-9;

/** The vertices of the section, counterclockwise about the normal. Empty when it has no area. */
export function cutPolyhedron(polyhedron: Polyhedron, plane: Plane): Point3[] {
  const tolerance = ON_PLANE_TOLERANCE * getLongestSide(polyhedron.box);
  function getSnappedDistance(point: Point3): number {
    const distance = getSignedDistance(plane, point);
    return Math.abs(distance) <= tolerance ? 0 : distance;
  }

  const points = polyhedron.vertices.filter((vertex) => getSnappedDistance(vertex) === 0);
  for (const [start, end] of polyhedron.edges) {
    const startDistance = getSnappedDistance(start!);
    const endDistance = getSnappedDistance(end!);
    if (startDistance * endDistance < 0) {
      points.push(interpolatePoints3(start!, end!, startDistance / (startDistance - endDistance)));
    }
  }
  if (points.length < 3) return [];

  const centeredPlane = { ...plane, origin: getCentroid3(points) };
  function getPolarAngle(point: Point3): number {
    const { x, y } = toPlanePoint(centeredPlane, point);
    return Math.atan2(y, x);
  }
  return points.sort((a, b) => getPolarAngle(a) - getPolarAngle(b));
}
