import type { Result } from '../../common/result';
import { formatComputedNumber } from '../../math/formatNumber';
import type { RealFunction } from '../../math/interval';
import { FULL_TURN } from '../../math/scalar';
import { getMeshBox } from '../mesh/triangleMesh';
import { getIntervalLength, interpolateInterval, mergeBoxes } from '../space/box';
import type { Point3, Polyline3 } from '../space/vector3';
import { joinPolylines, buildLatheMesh, traceArc, type Lathe, type ProfilePoint } from './lathe';
import {
  containsRevolvedPoint,
  getRevolvedArea,
  getRevolvedVolume,
  listSamplePositions,
  MEASURE_STEP_COUNT,
  toProfilePoint,
  type Revolution,
} from './revolution';
import type { CurvedSolid } from './solidGeometry';

const MESH_STEP_COUNT = 96;
/** As a fraction of the range. */
const LIMIT_OFFSET = 1e-12;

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

  const positions = listSamplePositions(range, MESH_STEP_COUNT);
  const curve = positions.map((position) =>
    toProfilePoint(revolution, position, evaluateCurve(position)),
  );
  const baseline = positions.map((position) => toProfilePoint(revolution, position, 0));
  const sides = [0, MESH_STEP_COUNT].map((index) => [baseline[index]!, curve[index]!]);
  const outline = [curve, ...sides, [baseline[0]!, baseline[MESH_STEP_COUNT]!]];
  const endAngles = sweepRadians < FULL_TURN ? [0, sweepRadians] : [];

  return {
    meshes: [
      ...outline.map((profile) => buildLatheMesh(lathe, profile)),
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
  const undefinedPosition = listSamplePositions(range, MEASURE_STEP_COUNT).find(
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

  const volume = getRevolvedVolume(revolution);
  const surfaceArea = getRevolvedArea(revolution);
  if (volume === undefined || !Number.isFinite(volume) || !Number.isFinite(surfaceArea)) {
    return {
      ok: false,
      error: 'The curve goes to infinity or oscillates too fast. Change the range.',
    };
  }

  const surfaces = buildRevolvedSurfaces(revolution);
  const box = mergeBoxes(surfaces.meshes.map(getMeshBox));
  const containsPoint = (point: Point3): boolean => containsRevolvedPoint(revolution, point);
  return {
    ok: true,
    value: { kind: 'curved', ...surfaces, volume, surfaceArea, box, containsPoint },
  };
}
