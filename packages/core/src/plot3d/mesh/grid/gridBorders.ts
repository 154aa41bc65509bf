import { interpolatePoints, type Point } from '../../../math/vector';
import type { Box } from '../../space/box';
import type { Point3 } from '../../space/vector3';
import { findArcBreak } from './discontinuity';
import { getPatchPoint, type SurfaceGrid } from './surfaceGrid';
import { appendFan } from '../triangleMesh';

/** A vertex on a grid edge, at the border of a hole, a jump or a pole. */
export interface BorderVertex {
  readonly position: Point3;
  /** Fractions of the patch's u and v ranges. */
  readonly patchFractions: Point;
}

/** The index of the border vertex that belongs to each end of a broken edge, if it is defined. */
type EdgeBorders = readonly [start: number | undefined, end: number | undefined];

interface BorderTriangulator {
  /** They are numbered after the grid's own vertices. */
  readonly vertices: readonly BorderVertex[];
  readonly indices: readonly number[];
  /** Adds the parts of a grid triangle on which the surface is continuous. */
  readonly addTriangle: (corners: readonly number[]) => void;
}

export function getPatchFractions(vertexIndex: number, resolution: number): Point {
  return {
    x: (vertexIndex % resolution) / (resolution - 1),
    y: Math.floor(vertexIndex / resolution) / (resolution - 1),
  };
}

export function createBorderTriangulator(
  grid: SurfaceGrid,
  roughAxisMasks: Uint8Array,
  box: Box,
): BorderTriangulator {
  const { patch, resolution, positions } = grid;
  const gridVertexCount = resolution ** 2;
  const vertices: BorderVertex[] = [];
  const indices: number[] = [];
  const bordersByEdge = new Map<number, EdgeBorders | undefined>();

  function isDefined(vertexIndex: number): boolean {
    return Number.isFinite(positions[3 * vertexIndex + 2]);
  }

  function findEdgeBorders(startIndex: number, endIndex: number): EdgeBorders | undefined {
    const start = getPatchFractions(startIndex, resolution);
    const end = getPatchFractions(endIndex, resolution);

    function addVertex(fraction: number | undefined): number | undefined {
      if (fraction === undefined) return undefined;
      const patchFractions = interpolatePoints(start, end, fraction);
      vertices.push({ position: getPatchPoint(patch, patchFractions), patchFractions });
      return gridVertexCount + vertices.length - 1;
    }

    const arcBreak = findArcBreak(
      (fraction) => getPatchPoint(patch, interpolatePoints(start, end, fraction)),
      roughAxisMasks[startIndex]! & roughAxisMasks[endIndex]!,
      box,
    );
    return arcBreak && [addVertex(arcBreak.startBorder), addVertex(arcBreak.endBorder)];
  }

  /** Returns undefined for a continuous edge. Both triangles of an edge share its border vertices. */
  function getEdgeBorders(startIndex: number, endIndex: number): EdgeBorders | undefined {
    if ((roughAxisMasks[startIndex]! & roughAxisMasks[endIndex]!) === 0) return undefined;
    if (startIndex > endIndex) {
      const reversed = getEdgeBorders(endIndex, startIndex);
      return reversed && [reversed[1], reversed[0]];
    }

    const key = startIndex * gridVertexCount + endIndex;
    if (!bordersByEdge.has(key)) bordersByEdge.set(key, findEdgeBorders(startIndex, endIndex));
    return bordersByEdge.get(key);
  }

  /** Walks the perimeter from the broken edge `edgeIndex` to the next broken edge. */
  function addPiece(
    corners: readonly number[],
    edgeBorders: readonly (EdgeBorders | undefined)[],
    edgeIndex: number,
  ): void {
    const polygon = [edgeBorders[edgeIndex]?.[1]];
    let index = edgeIndex;
    do {
      index = (index + 1) % 3;
      if (!isDefined(corners[index]!)) return;
      polygon.push(corners[index]);
    } while (!edgeBorders[index]);
    polygon.push(edgeBorders[index]?.[0]);

    // With one broken edge the discontinuity ends inside the triangle, so any piece would span it.
    if (index !== edgeIndex && polygon.every((vertexIndex) => vertexIndex !== undefined)) {
      appendFan(indices, polygon);
    }
  }

  function addTriangle(corners: readonly number[]): void {
    if (!corners.some(isDefined)) return;

    const edgeBorders = corners.map((corner, index) =>
      getEdgeBorders(corner, corners[(index + 1) % 3]!),
    );
    if (!edgeBorders.some(Boolean) && corners.every(isDefined)) appendFan(indices, corners);
    edgeBorders.forEach((borders, edgeIndex) => {
      if (borders) addPiece(corners, edgeBorders, edgeIndex);
    });
  }

  return { vertices, indices, addTriangle };
}
