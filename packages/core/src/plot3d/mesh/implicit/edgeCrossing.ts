import { normalizeVector3, type Point3, type Vector3 } from '../../space/vector3';
import {
  getSamplePoint,
  getSampleStride,
  type FieldLattice,
  type LatticeEdge,
} from './fieldLattice';

/** The point where a lattice edge leaves the inside of a field. */
export interface EdgeCrossing {
  readonly edge: LatticeEdge;
  readonly isStartInside: boolean;
  readonly point: Point3;
  /** A unit vector that points outward. */
  readonly normal: Vector3;
  /** False at a pole, a jump or the end of the field's domain, where `normal` is only the edge's direction. */
  readonly isRoot: boolean;
}

const BISECTION_COUNT = 8;
/** At a root, bisection reduces the gap between the values to less than this fraction. */
const ROOT_GAP_RATIO = 0.25;
/** As a fraction of a cell. */
const GRADIENT_STEP = 1e-5;

function getFieldNormal({ field, cellSize }: FieldLattice, { x, y, z }: Point3): Vector3 {
  const step = GRADIENT_STEP * Math.min(cellSize.x, cellSize.y, cellSize.z);
  const value = field(x, y, z);
  return normalizeVector3({
    x: field(x + step, y, z) - value,
    y: field(x, y + step, z) - value,
    z: field(x, y, z + step) - value,
  });
}

export function findEdgeCrossing(lattice: FieldLattice, edge: LatticeEdge): EdgeCrossing {
  const { field, values, cellSize } = lattice;
  const { sampleIndex, axisIndex } = edge;
  const { x, y, z } = getSamplePoint(lattice, sampleIndex);
  const deltaX = axisIndex === 0 ? cellSize.x : 0;
  const deltaY = axisIndex === 1 ? cellSize.y : 0;
  const deltaZ = axisIndex === 2 ? cellSize.z : 0;

  let start = 0;
  let end = 1;
  let startValue = values[sampleIndex]!;
  let endValue = values[sampleIndex + getSampleStride(lattice, axisIndex)]!;
  const isStartInside = startValue <= 0;
  // An edge with an undefined end has a root if bisection finds a defined point outside.
  const initialGap = Math.abs(endValue - startValue) || Infinity;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const t = (start + end) / 2;
    const value = field(x + t * deltaX, y + t * deltaY, z + t * deltaZ);
    const isInside = value <= 0;
    if (isInside === isStartInside) {
      start = t;
      startValue = value;
    } else {
      end = t;
      endValue = value;
    }
  }

  const isRoot = Math.abs(endValue - startValue) < ROOT_GAP_RATIO * initialGap;
  const t = start + (end - start) * (isRoot ? startValue / (startValue - endValue) : 0.5);
  const point = { x: x + t * deltaX, y: y + t * deltaY, z: z + t * deltaZ };
  const sign = isStartInside ? 1 : -1;
  const gradient = getFieldNormal(lattice, point);
  const isOutward = sign * (gradient.x * deltaX + gradient.y * deltaY + gradient.z * deltaZ) >= 0;
  const normal =
    isRoot && isOutward
      ? gradient
      : normalizeVector3({ x: sign * deltaX, y: sign * deltaY, z: sign * deltaZ });
  return { edge, isStartInside, point, normal, isRoot };
}
