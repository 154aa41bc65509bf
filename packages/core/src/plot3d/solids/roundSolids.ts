import { FULL_TURN } from '../../math/scalar';
import { getMeshBox, type SolidMeasures } from '../mesh/triangleMesh';
import { mergeBoxes } from '../space/box';
import type { Point3 } from '../space/vector3';
import { buildLatheMesh, traceArc, type Lathe, type ProfilePoint } from './lathe';
import type { CurvedSolid } from './solidGeometry';

const MERIDIAN_STEP_COUNT = 48;

/** A solid that is symmetric about a vertical axis. */
interface RoundSolidDefinition extends SolidMeasures {
  /** One profile per smooth face, from the bottom of the axis to its top. */
  readonly profiles: readonly (readonly ProfilePoint[])[];
  /** The points whose circles are drawn. */
  readonly rims: readonly ProfilePoint[];
  /** NaN or negative above and below the solid. */
  readonly getRadius: (axial: number) => number;
}

function createRoundSolid(origin: Point3, definition: RoundSolidDefinition): CurvedSolid {
  const { profiles, rims, getRadius, volume, surfaceArea } = definition;
  const lathe: Lathe = {
    sweepRadians: FULL_TURN,
    revolvePoint: ({ radial, axial }, angle) => ({
      x: origin.x + radial * Math.cos(angle),
      y: origin.y + radial * Math.sin(angle),
      z: origin.z + axial,
    }),
  };
  const meshes = profiles.map((profile) => buildLatheMesh(lathe, profile));
  return {
    kind: 'curved',
    meshes,
    edges: rims.map((rim) => traceArc(lathe, rim)),
    box: mergeBoxes(meshes.map(getMeshBox)),
    containsPoint: ({ x, y, z }) =>
      Math.sqrt((x - origin.x) ** 2 + (y - origin.y) ** 2) <= getRadius(z - origin.z),
    volume,
    surfaceArea,
  };
}

export function createCylinder(baseCenter: Point3, radius: number, height: number): CurvedSolid {
  const baseRim = { radial: radius, axial: 0 };
  const topRim = { radial: radius, axial: height };
  return createRoundSolid(baseCenter, {
    profiles: [
      [{ radial: 0, axial: 0 }, baseRim],
      [baseRim, topRim],
      [topRim, { radial: 0, axial: height }],
    ],
    rims: [baseRim, topRim],
    getRadius: (axial) => (axial >= 0 && axial <= height ? radius : NaN),
    volume: Math.PI * radius ** 2 * height,
    surfaceArea: 2 * Math.PI * radius * (radius + height),
  });
}

export function createCone(baseCenter: Point3, radius: number, height: number): CurvedSolid {
  // Many rings keep the shading smooth near the apex, where the normal is undefined.
  const slant = Array.from({ length: MERIDIAN_STEP_COUNT + 1 }, (_, index) => ({
    radial: radius * (1 - index / MERIDIAN_STEP_COUNT),
    axial: (height * index) / MERIDIAN_STEP_COUNT,
  }));
  const baseRim = { radial: radius, axial: 0 };
  return createRoundSolid(baseCenter, {
    profiles: [[{ radial: 0, axial: 0 }, baseRim], slant],
    rims: [baseRim],
    getRadius: (axial) => (axial >= 0 ? radius * (1 - axial / height) : NaN),
    volume: (Math.PI * radius ** 2 * height) / 3,
    surfaceArea: Math.PI * radius * (radius + Math.hypot(radius, height)),
  });
}

export function createSphere(center: Point3, radius: number): CurvedSolid {
  const meridian = Array.from({ length: MERIDIAN_STEP_COUNT + 1 }, (_, index) => {
    const angle = (Math.PI * index) / MERIDIAN_STEP_COUNT;
    return { radial: radius * Math.sin(angle), axial: -radius * Math.cos(angle) };
  });
  return createRoundSolid(center, {
    profiles: [meridian],
    rims: [{ radial: radius, axial: 0 }],
    getRadius: (axial) => Math.sqrt(radius ** 2 - axial ** 2),
    volume: (4 * Math.PI * radius ** 3) / 3,
    surfaceArea: 4 * Math.PI * radius ** 2,
  });
}
