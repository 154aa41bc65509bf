import type { ScalarField } from '../mesh/fieldLattice';
import { buildClosedMesh, clipFieldToBox } from '../mesh/implicitMesh';
import { getMeshBox, measureMesh } from '../mesh/triangleMesh';
import type { Box } from '../space/box';
import type { CurvedSolid } from './solidGeometry';

/** The points of `box` where `field` ≤ 0. Its volume and surface area are those of its mesh. */
export function createInequalitySolid(
  field: ScalarField,
  box: Box,
  cellCount: number,
): CurvedSolid {
  const clippedField = clipFieldToBox(field, box);
  const { mesh, creases } = buildClosedMesh(field, box, cellCount);
  return {
    kind: 'curved',
    meshes: [mesh],
    edges: creases,
    box: getMeshBox(mesh),
    containsPoint: ({ x, y, z }) => clippedField(x, y, z) <= 0,
    ...measureMesh(mesh),
  };
}
