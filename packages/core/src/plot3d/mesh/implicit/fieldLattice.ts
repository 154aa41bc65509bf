import { getIntervalLength, type Box } from '../../space/box';
import { mapAxes, type Point3, type Vector3 } from '../../space/vector3';

/** At most 0 inside a solid or below a surface. NaN, where it is undefined, counts as outside. */
export type ScalarField = (x: number, y: number, z: number) => number;

/** `size`³ samples of a field. In a sample's index, x varies fastest and z slowest. */
export interface FieldLattice {
  readonly field: ScalarField;
  readonly origin: Point3;
  readonly cellSize: Vector3;
  readonly size: number;
  readonly values: Float32Array;
}

/**
 * The lattice extends this many cells beyond the box, so that a solid cut by the box is closed.
 * The margins are irregular so that samples miss surfaces such as x = 0 and x = y.
 */
const MARGIN_CELLS: Vector3 = { x: 1.46, y: 1.53, z: 1.485 };
const EXTRA_SAMPLE_COUNT = 4;

export function sampleField(field: ScalarField, box: Box, cellCount: number): FieldLattice {
  const size = cellCount + EXTRA_SAMPLE_COUNT;
  const cellSize = mapAxes((axis) => getIntervalLength(box[axis]) / cellCount);
  const origin = mapAxes((axis) => box[axis].min - MARGIN_CELLS[axis] * cellSize[axis]);
  const values = new Float32Array(size ** 3);
  let sampleIndex = 0;
  for (let zIndex = 0; zIndex < size; zIndex++) {
    const z = origin.z + zIndex * cellSize.z;
    for (let yIndex = 0; yIndex < size; yIndex++) {
      const y = origin.y + yIndex * cellSize.y;
      for (let xIndex = 0; xIndex < size; xIndex++) {
        values[sampleIndex++] = field(origin.x + xIndex * cellSize.x, y, z);
      }
    }
  }
  return { field, origin, cellSize, size, values };
}

export function getSamplePoint(lattice: FieldLattice, sampleIndex: number): Point3 {
  const { origin, cellSize, size } = lattice;
  return {
    x: origin.x + (sampleIndex % size) * cellSize.x,
    y: origin.y + (Math.floor(sampleIndex / size) % size) * cellSize.y,
    z: origin.z + Math.floor(sampleIndex / (size * size)) * cellSize.z,
  };
}

/** The difference between the indices of neighbouring samples along x (0), y (1) or z (2). */
export function getSampleStride({ size }: FieldLattice, axisIndex: number): number {
  if (axisIndex === 0) return 1;
  return axisIndex === 1 ? size : size * size;
}

/** A lattice edge that runs from `sampleIndex` in the positive direction of an axis. */
export interface LatticeEdge {
  readonly sampleIndex: number;
  readonly axisIndex: number;
}

/** Lists the edges that have one end inside, except those on the lattice's outer faces. */
export function findCrossingEdges({ size, values }: FieldLattice): LatticeEdge[] {
  const edges: LatticeEdge[] = [];
  const isInside = (sampleIndex: number): boolean => values[sampleIndex]! <= 0;
  for (let zIndex = 1; zIndex < size - 1; zIndex++) {
    for (let yIndex = 1; yIndex < size - 1; yIndex++) {
      for (let xIndex = 1; xIndex < size - 1; xIndex++) {
        const sampleIndex = (zIndex * size + yIndex) * size + xIndex;
        const isStartInside = isInside(sampleIndex);
        if (isStartInside !== isInside(sampleIndex + 1)) edges.push({ sampleIndex, axisIndex: 0 });
        if (isStartInside !== isInside(sampleIndex + size)) {
          edges.push({ sampleIndex, axisIndex: 1 });
        }
        if (isStartInside !== isInside(sampleIndex + size * size)) {
          edges.push({ sampleIndex, axisIndex: 2 });
        }
      }
    }
  }
  return edges;
}
