import type { Box } from '../../space/box';
import { getPatchFractions } from './gridBorders';
import { triangulateGrid, type GridMesh } from './gridMesh';
import { smoothSeam } from './seam';
import { listGridLines, samplePatch, type SurfacePatch } from './surfaceGrid';
import type { TriangleMesh } from '../triangleMesh';

function listPatchFractions({ borderVertices }: GridMesh, resolution: number): Float32Array {
  const gridVertexCount = resolution ** 2;
  const fractions = new Float32Array(2 * (gridVertexCount + borderVertices.length));
  for (let index = 0; 2 * index < fractions.length; index++) {
    const { x, y } =
      index < gridVertexCount
        ? getPatchFractions(index, resolution)
        : borderVertices[index - gridVertexCount]!.patchFractions;
    fractions[2 * index] = x;
    fractions[2 * index + 1] = y;
  }
  return fractions;
}

export function buildPatchMesh(patch: SurfacePatch, box: Box, resolution: number): TriangleMesh {
  const mesh = triangulateGrid(samplePatch(patch, resolution), box);
  for (const line of listGridLines(resolution)) smoothSeam(mesh, line);
  return { ...mesh, patchFractions: listPatchFractions(mesh, resolution) };
}
