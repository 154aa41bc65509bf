import { addVectors3, getDistance3, getDotProduct3 } from '../../space/vector3';
import type { VertexLine } from './roughness';
import { getVertex, setVertex, type TriangleMesh } from '../triangleMesh';

/** Vertices coincide when they are closer than this fraction of an edge. */
const SEAM_TOLERANCE = 1e-3;

/** Gives both ends of a closed line the same normal, so that a sphere or a torus has no crease. */
export function smoothSeam(
  { positions, normals }: TriangleMesh,
  { firstIndex, stride, vertexCount }: VertexLine,
): void {
  const lastIndex = firstIndex + (vertexCount - 1) * stride;
  const first = getVertex(positions, firstIndex);
  const edgeLength = getDistance3(first, getVertex(positions, firstIndex + stride));
  const isClosed =
    getDistance3(first, getVertex(positions, lastIndex)) < SEAM_TOLERANCE * edgeLength;
  const firstNormal = getVertex(normals, firstIndex);
  const lastNormal = getVertex(normals, lastIndex);
  // The normals at the seam of a Möbius strip are opposite, and would cancel.
  if (!isClosed || getDotProduct3(firstNormal, lastNormal) <= 0) return;

  const normal = addVectors3(firstNormal, lastNormal);
  setVertex(normals, firstIndex, normal);
  setVertex(normals, lastIndex, normal);
}
