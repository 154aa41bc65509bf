import { clampNumber } from '../../../math/scalar';
import { getDotProduct3, type Point3, type Vector3 } from '../../space/vector3';
import type { EdgeCrossing } from './edgeCrossing';

/** Pulls the vertex toward the centroid in directions that the tangent planes leave free. */
const REGULARIZATION_WEIGHT = 0.005;
/** Normals with a smaller dot product (about 35° apart) are on opposite sides of a sharp edge. */
const MIN_SMOOTH_DOT_PRODUCT = 0.82;

/** A lattice cell that the surface passes through. */
export interface Cell {
  readonly crossings: readonly EdgeCrossing[];
  readonly vertex: Point3;
  /** Undefined when a sharp edge passes through the cell. */
  readonly smoothNormal: Vector3 | undefined;
}

function getMeanVector(crossings: readonly EdgeCrossing[], key: 'point' | 'normal'): Vector3 {
  let x = 0;
  let y = 0;
  let z = 0;
  for (const { point, normal } of crossings) {
    const vector = key === 'point' ? point : normal;
    x += vector.x;
    y += vector.y;
    z += vector.z;
  }
  return { x: x / crossings.length, y: y / crossings.length, z: z / crossings.length };
}

/**
 * The least-squares intersection of the tangent planes at `crossings`. It lies on the surface where
 * that is smooth, and on the edge or corner where it is not.
 */
function fitCellVertex(crossings: readonly EdgeCrossing[], cellSize: Vector3): Point3 {
  const centroid = getMeanVector(crossings, 'point');

  // The normal equations for the offset from the centroid: a symmetric matrix and a right side.
  let xx = REGULARIZATION_WEIGHT;
  let yy = REGULARIZATION_WEIGHT;
  let zz = REGULARIZATION_WEIGHT;
  let xy = 0;
  let xz = 0;
  let yz = 0;
  let rightX = 0;
  let rightY = 0;
  let rightZ = 0;
  for (const { point, normal, isRoot } of crossings) {
    if (!isRoot) continue;
    const { x, y, z } = normal;
    const distance = getDotProduct3(normal, point) - getDotProduct3(normal, centroid);
    xx += x * x;
    yy += y * y;
    zz += z * z;
    xy += x * y;
    xz += x * z;
    yz += y * z;
    rightX += x * distance;
    rightY += y * distance;
    rightZ += z * distance;
  }

  // Gaussian elimination, which needs no pivoting because the matrix is positive definite.
  const reducedYy = yy - (xy * xy) / xx;
  const reducedYz = yz - (xy * xz) / xx;
  const reducedRightY = rightY - (xy * rightX) / xx;
  const z =
    (rightZ - (xz * rightX) / xx - (reducedYz * reducedRightY) / reducedYy) /
    (zz - (xz * xz) / xx - (reducedYz * reducedYz) / reducedYy);
  const y = (reducedRightY - reducedYz * z) / reducedYy;
  const x = (rightX - xy * y - xz * z) / xx;
  return {
    x: centroid.x + clampNumber(x, -cellSize.x, cellSize.x),
    y: centroid.y + clampNumber(y, -cellSize.y, cellSize.y),
    z: centroid.z + clampNumber(z, -cellSize.z, cellSize.z),
  };
}

/** A crossing that is not a root has no true normal, so all of those count as one face. */
export function areOnSameFace(a: EdgeCrossing, b: EdgeCrossing): boolean {
  if (!a.isRoot || !b.isRoot) return a.isRoot === b.isRoot;
  return getDotProduct3(a.normal, b.normal) >= MIN_SMOOTH_DOT_PRODUCT;
}

export function createCell(crossings: readonly EdgeCrossing[], cellSize: Vector3): Cell {
  const isSmooth = crossings.every((crossing) => areOnSameFace(crossing, crossings[0]!));
  return {
    crossings,
    vertex: fitCellVertex(crossings, cellSize),
    smoothNormal: isSmooth ? getMeanVector(crossings, 'normal') : undefined,
  };
}

/** The normal at the cell's vertex, on the face that `faceCrossing` belongs to. */
export function getCellNormal(cell: Cell, faceCrossing: EdgeCrossing): Vector3 {
  if (cell.smoothNormal) return cell.smoothNormal;
  const crossings = cell.crossings.filter((crossing) => areOnSameFace(crossing, faceCrossing));
  return getMeanVector(crossings, 'normal');
}
