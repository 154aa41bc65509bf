import {
  getDotProduct3,
  interpolatePoints3,
  normalizeVector3,
  subtractVectors3,
  type Point3,
  type Vector3,
} from '../space/vector3';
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

const BISECTION_COUNT = 10;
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
  const { field, values } = lattice;
  const endIndex = edge.sampleIndex + getSampleStride(lattice, edge.axisIndex);
  const isStartInside = values[edge.sampleIndex]! <= 0;
  const insideIndex = isStartInside ? edge.sampleIndex : endIndex;
  const outsideIndex = isStartInside ? endIndex : edge.sampleIndex;
  let inside = getSamplePoint(lattice, insideIndex);
  let outside = getSamplePoint(lattice, outsideIndex);
  let insideValue = values[insideIndex]!;
  let outsideValue = values[outsideIndex]!;
  const initialGap = outsideValue - insideValue;
  const edgeDirection = normalizeVector3(subtractVectors3(outside, inside));

  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const middle = interpolatePoints3(inside, outside, 0.5);
    const value = field(middle.x, middle.y, middle.z);
    if (value <= 0) {
      inside = middle;
      insideValue = value;
    } else {
      outside = middle;
      outsideValue = value;
    }
  }

  const gap = outsideValue - insideValue;
  const isRoot = gap < ROOT_GAP_RATIO * (Number.isNaN(initialGap) ? Infinity : initialGap);
  if (!isRoot) return { edge, isStartInside, point: inside, normal: edgeDirection, isRoot };

  const point = interpolatePoints3(inside, outside, -insideValue / gap);
  const gradient = getFieldNormal(lattice, point);
  const normal = getDotProduct3(gradient, edgeDirection) >= 0 ? gradient : edgeDirection;
  return { edge, isStartInside, point, normal, isRoot };
}
