import type { Point } from '../../math/vector';
import {
  getCrossProduct3,
  getDotProduct3,
  getVectorLength3,
  isFinitePoint3,
  normalizeVector3,
  scaleVector3,
  subtractVectors3,
  type Point3,
  type Vector3,
} from './vector3';

/** A plane with a right-handed orthonormal frame: `uAxis` × `vAxis` = `normal`. */
export interface Plane {
  readonly origin: Point3;
  readonly normal: Vector3;
  readonly uAxis: Vector3;
  readonly vAxis: Vector3;
}

/** The plane `coefficients` · p = `constant`. Returns undefined when `coefficients` is zero. */
export function createPlane(coefficients: Vector3, constant: number): Plane | undefined {
  const normal = normalizeVector3(coefficients);
  const origin = scaleVector3(normal, constant / getVectorLength3(coefficients));
  if (!isFinitePoint3(origin)) return undefined;

  const isHorizontal = normal.x === 0 && normal.y === 0;
  const uAxis = normalizeVector3({ x: isHorizontal ? 1 : -normal.y, y: normal.x, z: 0 });
  return { origin, normal, uAxis, vAxis: getCrossProduct3(normal, uAxis) };
}

/** Positive on the side that `plane.normal` points to. */
export function getSignedDistance(plane: Plane, point: Point3): number {
  return getDotProduct3(subtractVectors3(point, plane.origin), plane.normal);
}

export function toPlanePoint(plane: Plane, point: Point3): Point {
  const offset = subtractVectors3(point, plane.origin);
  return { x: getDotProduct3(offset, plane.uAxis), y: getDotProduct3(offset, plane.vAxis) };
}

export function toSpacePoint({ origin, uAxis, vAxis }: Plane, { x, y }: Point): Point3 {
  return {
    x: origin.x + x * uAxis.x + y * vAxis.x,
    y: origin.y + x * uAxis.y + y * vAxis.y,
    z: origin.z + x * uAxis.z + y * vAxis.z,
  };
}
