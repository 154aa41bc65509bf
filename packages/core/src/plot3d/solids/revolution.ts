import type { Interval, RealFunction } from '../../math/interval';
import { getModulo } from '../../math/scalar';
import type { SolidMeasures } from '../mesh/triangleMesh';
import { interpolateInterval } from '../space/box';
import { listPolygonEdges } from '../space/polygon3';
import type { Point3 } from '../space/vector3';
import { FULL_TURN, type ProfilePoint } from './lathe';

export const MEASURE_STEP_COUNT = 4096;
const COARSE_STEP_COUNT = 3001;
/** An unbounded region's volume differs by more than this fraction between the two step counts. */
const CONVERGENCE_TOLERANCE = 0.02;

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
export function listPositions(range: Interval, stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolateInterval(range, (1 - Math.cos((Math.PI * index) / stepCount)) / 2),
  );
}

/** Sums the frustums that the edges of the region's outline sweep. */
function sumFrustums(revolution: Revolution, stepCount: number): SolidMeasures {
  const { evaluateCurve, range, sweepRadians } = revolution;
  const outline = [
    toProfilePoint(revolution, range.min, 0),
    ...listPositions(range, stepCount).map((position) =>
      toProfilePoint(revolution, position, Math.abs(evaluateCurve(position))),
    ),
    toProfilePoint(revolution, range.max, 0),
  ];

  let volumePerRadian = 0;
  let areaPerRadian = 0;
  let regionArea = 0;
  for (const [a, b] of listPolygonEdges(outline)) {
    const height = b.axial - a.axial;
    const meanRadius = (a.radial + b.radial) / 2;
    volumePerRadian += ((a.radial ** 2 + a.radial * b.radial + b.radial ** 2) * height) / 6;
    areaPerRadian += Math.abs(meanRadius) * Math.hypot(b.radial - a.radial, height);
    regionArea += meanRadius * height;
  }
  const endFaceArea = sweepRadians < FULL_TURN ? 2 * Math.abs(regionArea) : 0;
  return {
    volume: sweepRadians * Math.abs(volumePerRadian),
    surfaceArea: sweepRadians * areaPerRadian + endFaceArea,
  };
}

/** Returns undefined when the region is unbounded. */
export function measureRevolution(revolution: Revolution): SolidMeasures | undefined {
  const fine = sumFrustums(revolution, MEASURE_STEP_COUNT);
  const coarse = sumFrustums(revolution, COARSE_STEP_COUNT);
  const hasConverged = Math.abs(fine.volume - coarse.volume) <= CONVERGENCE_TOLERANCE * fine.volume;
  if (!hasConverged) return undefined;

  // Richardson extrapolation: the error of a sum is proportional to 1 / stepCount².
  const weight = 1 / ((MEASURE_STEP_COUNT / COARSE_STEP_COUNT) ** 2 - 1);
  return {
    volume: fine.volume + weight * (fine.volume - coarse.volume),
    surfaceArea: fine.surfaceArea + weight * (fine.surfaceArea - coarse.surfaceArea),
  };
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
