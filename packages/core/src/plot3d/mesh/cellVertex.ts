import { clampNumber } from '../../math/scalar';
import {
  addVectors3,
  getCentroid3,
  getCrossProduct3,
  getDotProduct3,
  ORIGIN_3,
  scaleVector3,
  subtractVectors3,
  type Point3,
  type Vector3,
} from '../space/vector3';
import type { EdgeCrossing } from './edgeCrossing';

/** Pulls the vertex toward the centroid in directions that the tangent planes leave free. */
const REGULARIZATION_WEIGHT = 0.005;
/** Normals with a smaller dot product (about 35° apart) are on opposite sides of a sharp edge. */
const MIN_SMOOTH_DOT_PRODUCT = 0.82;

/**
 * The least-squares intersection of the tangent planes at a cell's `crossings`. It lies on the
 * surface where that is smooth, and on the edge or corner where it is not.
 */
export function fitCellVertex(crossings: readonly EdgeCrossing[], cellSize: Vector3): Point3 {
  const centroid = getCentroid3(crossings.map(({ point }) => point));
  let rowX: Vector3 = { x: REGULARIZATION_WEIGHT, y: 0, z: 0 };
  let rowY: Vector3 = { x: 0, y: REGULARIZATION_WEIGHT, z: 0 };
  let rowZ: Vector3 = { x: 0, y: 0, z: REGULARIZATION_WEIGHT };
  let constants = ORIGIN_3;
  for (const { point, normal, isRoot } of crossings) {
    if (!isRoot) continue;
    const distance = getDotProduct3(normal, subtractVectors3(point, centroid));
    rowX = addVectors3(rowX, scaleVector3(normal, normal.x));
    rowY = addVectors3(rowY, scaleVector3(normal, normal.y));
    rowZ = addVectors3(rowZ, scaleVector3(normal, normal.z));
    constants = addVectors3(constants, scaleVector3(normal, distance));
  }

  // Cramer's rule for the normal equations, limited to one cell from the centroid.
  const determinant = getDotProduct3(rowX, getCrossProduct3(rowY, rowZ));
  const solveOffset = (a: Vector3, b: Vector3, limit: number): number =>
    clampNumber(getDotProduct3(constants, getCrossProduct3(a, b)) / determinant, -limit, limit);
  return {
    x: centroid.x + solveOffset(rowY, rowZ, cellSize.x),
    y: centroid.y + solveOffset(rowZ, rowX, cellSize.y),
    z: centroid.z + solveOffset(rowX, rowY, cellSize.z),
  };
}

/** A crossing that is not a root has no true normal, so all of those count as one face. */
export function areOnSameFace(a: EdgeCrossing, b: EdgeCrossing): boolean {
  if (!a.isRoot || !b.isRoot) return a.isRoot === b.isRoot;
  return getDotProduct3(a.normal, b.normal) >= MIN_SMOOTH_DOT_PRODUCT;
}

/** The sum of the normals at a cell's `crossings` that are on the same face as `faceCrossing`. */
export function getCellNormal(
  crossings: readonly EdgeCrossing[],
  faceCrossing: EdgeCrossing,
): Vector3 {
  let sum = ORIGIN_3;
  for (const crossing of crossings) {
    if (areOnSameFace(crossing, faceCrossing)) sum = addVectors3(sum, crossing.normal);
  }
  return sum;
}
