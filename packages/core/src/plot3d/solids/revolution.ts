import type { Result } from '../../common/result';
import { formatComputedNumber } from '../../math/formatNumber';
import type { Interval, RealFunction } from '../../math/interval';
import { getModulo } from '../../math/scalar';
import { getMeshBox, type SolidMeasures } from '../mesh/triangleMesh';
import { getIntervalLength, interpolateInterval, mergeBoxes } from '../space/box';
import { listPolygonEdges } from '../space/polygon3';
import type { Point3, Polyline3 } from '../space/vector3';
import {
  FULL_TURN,
  joinPolylines,
  revolveProfile,
  traceArc,
  type Lathe,
  type ProfilePoint,
} from './lathe';
import type { CurvedSolid } from './solidGeometry';

const MESH_STEP_COUNT = 96;
const MEASURE_STEP_COUNT = 4096;
/** An unbounded region gives very different volumes at different step counts. */
const CONVERGENCE_STEP_COUNT = 1001;
const CONVERGENCE_TOLERANCE = 0.02;
/** As a fraction of the range. */
const LIMIT_OFFSET = 1e-12;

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

function toProfilePoint(revolution: Revolution, position: number, value: number): ProfilePoint {
  return revolution.variable === revolution.axis
    ? { radial: value, axial: position }
    : { radial: position, axial: value };
}

/** Denser at the ends, where a curve such as √x has a vertical tangent. */
function listPositions(range: Interval, stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolateInterval(range, (1 - Math.cos((Math.PI * index) / stepCount)) / 2),
  );
}

/** Sums the frustums that the edges of the region's outline sweep. */
function measureRevolution(revolution: Revolution, stepCount: number): SolidMeasures {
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

function containsRevolvedPoint(revolution: Revolution, point: Point3): boolean {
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

function buildRevolvedSurfaces(revolution: Revolution): Pick<CurvedSolid, 'meshes' | 'edges'> {
  const { evaluateCurve, range, axis, sweepRadians } = revolution;
  const lathe: Lathe = {
    sweepRadians,
    revolvePoint: ({ radial, axial }, angle) => {
      const transverse = radial * Math.cos(angle);
      const z = radial * Math.sin(angle);
      return axis === 'x' ? { x: axial, y: transverse, z } : { x: transverse, y: axial, z };
    },
  };
  const rotateProfile = (profile: readonly ProfilePoint[], angle: number): Polyline3 =>
    profile.map((point) => lathe.revolvePoint(point, angle));

  const positions = listPositions(range, MESH_STEP_COUNT);
  const curve = positions.map((position) =>
    toProfilePoint(revolution, position, evaluateCurve(position)),
  );
  const baseline = positions.map((position) => toProfilePoint(revolution, position, 0));
  const sides = [0, MESH_STEP_COUNT].map((index) => [baseline[index]!, curve[index]!]);
  const outline = [curve, ...sides, [baseline[0]!, baseline[MESH_STEP_COUNT]!]];
  const endAngles = sweepRadians < FULL_TURN ? [0, sweepRadians] : [];

  return {
    meshes: [
      ...outline.map((profile) => revolveProfile(lathe, profile)),
      ...endAngles.map((angle) =>
        joinPolylines([rotateProfile(baseline, angle), rotateProfile(curve, angle)]),
      ),
    ],
    edges: [
      ...sides.flat().map((corner) => traceArc(lathe, corner)),
      ...(endAngles.length === 0 ? [rotateProfile(curve, 0)] : []),
      ...endAngles.flatMap((angle) => outline.map((profile) => rotateProfile(profile, angle))),
    ],
  };
}

function findRegionError({ variable, evaluateCurve, range, axis }: Revolution): string | undefined {
  if (range.min >= range.max) return '“From” must be less than “To”.';
  if (variable !== axis && range.min < 0 && range.max > 0) {
    return `Keep the range on one side of the ${axis} axis, for example from 0.`;
  }
  const undefinedPosition = listPositions(range, MEASURE_STEP_COUNT).find(
    (position) => !Number.isFinite(evaluateCurve(position)),
  );
  if (undefinedPosition === undefined) return undefined;
  return `The curve is undefined at ${variable} = ${formatComputedNumber(undefinedPosition, 3)}. Change the range.`;
}

/** Takes the limit from inside the range where the curve is NaN, as √(2 − x²) is at a rounded √2. */
function extendByLimits({ evaluateCurve, range }: Revolution): RealFunction {
  const center = interpolateInterval(range, 0.5);
  const offset = LIMIT_OFFSET * getIntervalLength(range);
  return (position) => {
    const value = evaluateCurve(position);
    return Number.isNaN(value)
      ? evaluateCurve(position + (position < center ? offset : -offset))
      : value;
  };
}

export function createRevolvedSolid(definition: Revolution): Result<CurvedSolid> {
  const revolution = { ...definition, evaluateCurve: extendByLimits(definition) };
  const error = findRegionError(revolution);
  if (error) return { ok: false, error };

  const measures = measureRevolution(revolution, MEASURE_STEP_COUNT);
  const coarseVolume = measureRevolution(revolution, CONVERGENCE_STEP_COUNT).volume;
  const hasConverged =
    Math.abs(measures.volume - coarseVolume) <= CONVERGENCE_TOLERANCE * measures.volume;
  if (!hasConverged) {
    return { ok: false, error: 'The curve goes to infinity in this range. Change the range.' };
  }

  const surfaces = buildRevolvedSurfaces(revolution);
  const box = mergeBoxes(surfaces.meshes.map(getMeshBox));
  const containsPoint = (point: Point3): boolean => containsRevolvedPoint(revolution, point);
  return { ok: true, value: { kind: 'curved', ...surfaces, ...measures, box, containsPoint } };
}
