import { integrateFunction } from '../../math/integration';
import type { Interval, RealFunction } from '../../math/interval';
import { FULL_TURN, getModulo } from '../../math/scalar';
import { interpolateInterval } from '../space/box';
import { listPolygonEdges } from '../space/polygon3';
import type { Point3 } from '../space/vector3';
import type { ProfilePoint } from './lathe';

export const MEASURE_STEP_COUNT = 4096;

export type PlaneAxis = 'x' | 'y';

/** The region of the xy plane between a curve and the axis of its variable, and how it turns. */
export interface Revolution {
  /** `'x'` for y = f(x), and `'y'` for x = f(y). */
  readonly variable: PlaneAxis;
  readonly evaluateCurve: RealFunction;
  readonly range: Interval;
  readonly axis: PlaneAxis;
  readonly sweepRadians: number;
}

export function toProfilePoint(
  revolution: Revolution,
  position: number,
  value: number,
): ProfilePoint {
  return revolution.variable === revolution.axis
    ? { radial: value, axial: position }
    : { radial: position, axial: value };
}

/** Denser at the ends, where a curve such as √x has a vertical tangent. */
export function listSamplePositions(range: Interval, stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolateInterval(range, (1 - Math.cos((Math.PI * index) / stepCount)) / 2),
  );
}

/** Discs about the variable's own axis, and shells about the other. Undefined if it diverges. */
export function getRevolvedVolume(revolution: Revolution): number | undefined {
  const { variable, evaluateCurve, range, axis, sweepRadians } = revolution;
  const volumePerRadian = integrateFunction((position) => {
    const value = evaluateCurve(position);
    return variable === axis ? value ** 2 / 2 : Math.abs(position * value);
  }, range);
  return volumePerRadian.ok ? sweepRadians * volumePerRadian.value : undefined;
}

/** Pappus's theorem on the region's outline, which unlike an integral includes the curve's jumps. */
export function getRevolvedArea(revolution: Revolution): number {
  const { evaluateCurve, range, sweepRadians } = revolution;
  const outline = [
    toProfilePoint(revolution, range.min, 0),
    ...listSamplePositions(range, MEASURE_STEP_COUNT).map((position) =>
      toProfilePoint(revolution, position, Math.abs(evaluateCurve(position))),
    ),
    toProfilePoint(revolution, range.max, 0),
  ];

  let areaPerRadian = 0;
  let regionArea = 0;
  for (const [a, b] of listPolygonEdges(outline)) {
    const height = b.axial - a.axial;
    const meanRadius = (a.radial + b.radial) / 2;
    areaPerRadian += Math.abs(meanRadius) * Math.hypot(b.radial - a.radial, height);
    regionArea += meanRadius * height;
  }
  const endFaceArea = sweepRadians < FULL_TURN ? 2 * Math.abs(regionArea) : 0;
  return sweepRadians * areaPerRadian + endFaceArea;
}

export function containsRevolvedPoint(revolution: Revolution, point: Point3): boolean {
  const { variable, evaluateCurve, range, axis, sweepRadians } = revolution;
  const axial = point[axis];
  const transverse = axis === 'x' ? point.y : point.x;
  const radius = Math.sqrt(transverse ** 2 + point.z ** 2);

  function isSweptFrom(sign: number): boolean {
    const position = variable === axis ? axial : sign * radius;
    const value = variable === axis ? sign * radius : axial;
    if (position < range.min || position > range.max) return false;

    const curveValue = evaluateCurve(position);
    return (
      value >= Math.min(0, curveValue) &&
      value <= Math.max(0, curveValue) &&
      getModulo(Math.atan2(sign * point.z, sign * transverse), FULL_TURN) <= sweepRadians
    );
  }
  // The region may lie on either side of the axis.
  return isSweptFrom(1) || isSweptFrom(-1);
}
