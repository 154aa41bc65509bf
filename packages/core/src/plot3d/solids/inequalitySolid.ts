import type { ScalarField } from '../mesh/implicit/fieldLattice';
import { buildClosedMesh, clipFieldToBox } from '../mesh/implicit/implicitMesh';
import { getMeshBox, measureMesh } from '../mesh/triangleMesh';
import { getIntervalLength, type Box } from '../space/box';
import { AXIS_NAMES } from '../space/vector3';
import type { CurvedSolid } from './solidGeometry';

/** As a fraction of an axis range. */
const BOUNDARY_TOLERANCE = 1e-4;

function isTouchingBoundary(inner: Box, outer: Box): boolean {
  return AXIS_NAMES.some((axis) => {
    const gap = Math.min(inner[axis].min - outer[axis].min, outer[axis].max - inner[axis].max);
    return gap < BOUNDARY_TOLERANCE * getIntervalLength(outer[axis]);
  });
}

/** The points of `box` where `field` ≤ 0. Its volume and surface area are those of its mesh. */
export function createInequalitySolid(
  field: ScalarField,
  box: Box,
  cellCount: number,
): CurvedSolid {
  const clippedField = clipFieldToBox(field, box);
  const { mesh, creases } = buildClosedMesh(field, box, cellCount);
  const meshBox = getMeshBox(mesh);
  return {
    kind: 'curved',
    meshes: [mesh],
    edges: creases,
    box: meshBox,
    isClipped: isTouchingBoundary(meshBox, box),
    containsPoint: ({ x, y, z }) => clippedField(x, y, z) <= 0,
    ...measureMesh(mesh),
  };
}
