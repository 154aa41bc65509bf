import type { Box } from '../../space/box';
import { createBorderTriangulator, type BorderVertex } from './gridBorders';
import { findRoughVertices } from './roughness';
import { listGridLines, sampleHeights, type HeightFunction, type SurfaceGrid } from './surfaceGrid';
import { createSmoothMesh, flattenPoints, type TriangleMesh } from '../triangleMesh';

/** Has `resolution`² grid vertices, followed by `borderVertices`. */
export interface GridMesh extends TriangleMesh {
  readonly borderVertices: readonly BorderVertex[];
}

function appendBorderVertices(
  gridPositions: Float32Array,
  vertices: readonly BorderVertex[],
): Float32Array {
  if (vertices.length === 0) return gridPositions;

  const positions = new Float32Array(gridPositions.length + 3 * vertices.length);
  positions.set(gridPositions);
  positions.set(flattenPoints(vertices.map(({ position }) => position)), gridPositions.length);
  return positions;
}

function appendIndices(gridIndices: Uint32Array, borderIndices: readonly number[]): Uint32Array {
  if (borderIndices.length === 0) return gridIndices;

  const indices = new Uint32Array(gridIndices.length + borderIndices.length);
  indices.set(gridIndices);
  indices.set(borderIndices, gridIndices.length);
  return indices;
}

/**
 * No triangle of the result spans a hole, a jump or a pole. Instead the mesh extends to the border
 * of a hole or a jump, and toward a pole until it leaves `box`.
 */
export function triangulateGrid(grid: SurfaceGrid, box: Box): GridMesh {
  const { resolution } = grid;
  const roughAxisMasks = findRoughVertices(
    grid.positions,
    listGridLines(resolution),
    grid.computedAxisIndices,
    box,
  );
  const borders = createBorderTriangulator(grid, roughAxisMasks, box);
  const indices = new Uint32Array(6 * (resolution - 1) ** 2);
  let indexCount = 0;

  for (let row = 0; row < resolution - 1; row++) {
    for (let column = 0; column < resolution - 1; column++) {
      const lowerLeft = row * resolution + column;
      const lowerRight = lowerLeft + 1;
      const upperLeft = lowerLeft + resolution;
      const upperRight = upperLeft + 1;
      // Every edge of the cell has one of these two corners.
      if (roughAxisMasks[lowerLeft] || roughAxisMasks[upperRight]) {
        borders.addTriangle([lowerLeft, lowerRight, upperRight]);
        borders.addTriangle([lowerLeft, upperRight, upperLeft]);
        continue;
      }
      indices[indexCount++] = lowerLeft;
      indices[indexCount++] = lowerRight;
      indices[indexCount++] = upperRight;
      indices[indexCount++] = lowerLeft;
      indices[indexCount++] = upperRight;
      indices[indexCount++] = upperLeft;
    }
  }

  const mesh = createSmoothMesh(
    appendBorderVertices(grid.positions, borders.vertices),
    appendIndices(indices.subarray(0, indexCount), borders.indices),
  );
  return { ...mesh, borderVertices: borders.vertices };
}

/** The graph of z = `getHeight`(x, y) over the x and y ranges of `box`. */
export function buildHeightMesh(getHeight: HeightFunction, box: Box, resolution: number): GridMesh {
  return triangulateGrid(sampleHeights(getHeight, box, resolution), box);
}
