export interface Point3 {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export type Vector3 = Point3;
export type Polyline3 = readonly Point3[];

export const AXIS_NAMES = ['x', 'y', 'z'] as const;
export type AxisName = (typeof AXIS_NAMES)[number];

export const ORIGIN_3: Point3 = { x: 0, y: 0, z: 0 };
export const UNDEFINED_POINT_3: Point3 = { x: NaN, y: NaN, z: NaN };

/** Builds a value with one member per axis, such as a point or a box. */
export function mapAxes<Value>(getValue: (axis: AxisName) => Value): Record<AxisName, Value> {
  return { x: getValue('x'), y: getValue('y'), z: getValue('z') };
}

export function addVectors3(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors3(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector3(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function getDotProduct3(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct3(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getVectorLength3(vector: Vector3): number {
  return Math.sqrt(getDotProduct3(vector, vector));
}

export function getDistance3(a: Point3, b: Point3): number {
  return getVectorLength3(subtractVectors3(a, b));
}

/** The result is not finite when `vector` is zero. */
export function normalizeVector3(vector: Vector3): Vector3 {
  return scaleVector3(vector, 1 / getVectorLength3(vector));
}

/** Returns `start` when `fraction` is 0 and `end` when it is 1. */
export function interpolatePoints3(start: Point3, end: Point3, fraction: number): Point3 {
  return addVectors3(start, scaleVector3(subtractVectors3(end, start), fraction));
}

export function getCentroid3(points: readonly Point3[]): Point3 {
  return scaleVector3(points.reduce(addVectors3, ORIGIN_3), 1 / points.length);
}

export function isFinitePoint3({ x, y, z }: Point3): boolean {
  return Number.isFinite(x + y + z);
}
