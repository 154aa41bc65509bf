import type { Point, Vector } from '../../math/vector';
import { RIGHTWARD, type SeedEdge } from './coarseScan';
import { findZeroCrossing, sampleNode, type FieldNode } from './crossing';
import type { Field, Lattice } from './lattice';

export interface MinimumSearch {
  /** Points at which the field is 0 without changing sign. */
  readonly touchingZeros: readonly Point[];
  /** Points inside loops that are about a pixel wide or less, however long. */
  readonly thinLoops: readonly Point[];
  /** Edges that start inside the loops that no coarse node is in. */
  readonly loopEdges: readonly SeedEdge[];
}

const AXIS_DIRECTIONS: readonly Vector[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];
const MAX_DESCENT_STEP_COUNT = 80;
const MIN_DESCENT_STEP = 1e-6;
/** At a zero, |f| is below this fraction of its value one pixel away. */
const MAX_ZERO_RATIO = 1e-4;

/** Returns the values at `distancePx` to the right of, left of, below and above `point`. */
export function sampleNeighbors(
  field: Field,
  point: Point,
  distancePx: number,
  lattice: Lattice,
): number[] {
  const distance = distancePx / lattice.cellSizePx;
  return AXIS_DIRECTIONS.map(({ x, y }) => field(point.x + x * distance, point.y + y * distance));
}

/** Returns |f| at `point` as a fraction of its largest value one pixel away. */
export function getZeroRatio(field: Field, point: Point, lattice: Lattice): number {
  const neighborMagnitudes = sampleNeighbors(field, point, 1, lattice).map(Math.abs);
  return Math.abs(field(point.x, point.y)) / Math.max(...neighborMagnitudes);
}

/** Whether the sign changes within a pixel on two opposite sides of `point`, and not at poles. */
export function isInThinLoop(field: Field, point: Point, lattice: Lattice): boolean {
  const center = sampleNode(field, point.x, point.y);
  const distance = 1 / lattice.cellSizePx;
  const hasZeroToward = (offsetX: number, offsetY: number): boolean => {
    const neighbor = sampleNode(field, point.x + offsetX, point.y + offsetY);
    return findZeroCrossing(field, center, neighbor) !== undefined;
  };
  return (
    (hasZeroToward(distance, 0) && hasZeroToward(-distance, 0)) ||
    (hasZeroToward(0, distance) && hasZeroToward(0, -distance))
  );
}

/** Descends `sign * field` by compass search, until the sign of its minimum is beyond doubt. */
function findLowestNode(field: Field, start: FieldNode, sign: number): FieldNode {
  let lowest = start;
  let step = 0.5;
  for (let count = 0; count < MAX_DESCENT_STEP_COUNT && step > MIN_DESCENT_STEP; count++) {
    const center = lowest;
    let variation = 0;
    for (const { x, y } of AXIS_DIRECTIONS) {
      const neighbor = sampleNode(field, center.x + x * step, center.y + y * step);
      if (sign * neighbor.value < sign * lowest.value) lowest = neighbor;
      variation += Math.abs(neighbor.value - center.value);
    }
    if (lowest !== center) continue;
    if (variation < Math.abs(center.value)) break;
    step /= 2;
  }
  return lowest;
}

/** Looks near each of `minima` for solutions that no sign change on the coarse grid reveals. */
export function searchMinima(
  field: Field,
  minima: readonly Point[],
  lattice: Lattice,
): MinimumSearch {
  const touchingZeros: Point[] = [];
  const thinLoops: Point[] = [];
  const loopEdges: SeedEdge[] = [];
  for (const { x, y } of minima.slice(0, lattice.maxSearchCount)) {
    const start = sampleNode(field, x, y);
    const sign = Math.sign(start.value);
    const lowest = findLowestNode(field, start, sign);
    if (getZeroRatio(field, lowest, lattice) < MAX_ZERO_RATIO) {
      touchingZeros.push(lowest);
    } else if (sign * lowest.value < 0) {
      if (isInThinLoop(field, lowest, lattice)) thinLoops.push(lowest);
      loopEdges.push({ x: lowest.x, y: lowest.y, direction: RIGHTWARD });
    }
  }
  return { touchingZeros, thinLoops, loopEdges };
}
