import type { Point, Vector } from '../../math/vector';
import type { Field, Lattice } from './lattice';

/** The segment from (x, y) that is one coarse cell long. */
export interface SeedEdge extends Point {
  readonly direction: Vector;
}

export interface CoarseScan {
  /** The edges that the curve crosses, or may cross twice. */
  readonly edges: readonly SeedEdge[];
  /** The nodes at which |f| has a local minimum that may reach 0 between nodes. */
  readonly minima: readonly Point[];
}

export const RIGHTWARD: Vector = { x: 1, y: 0 };
const DOWNWARD: Vector = { x: 0, y: 1 };

function sampleRow(field: Field, y: number, columnCount: number): number[] {
  const values: number[] = [];
  for (let x = 0; x <= columnCount; x++) values[x] = field(x, y);
  return values;
}

/** Whether the values differ in sign, or only one of them is defined. */
function isBoundary(a: number, b: number): boolean {
  return a > 0 !== b > 0 || a <= 0 !== b <= 0;
}

/** Whether the second difference is large enough to hide a pair of roots, or a root and a pole. */
function isSharplyBent(before: number, value: number, after: number): boolean {
  return Math.abs(before + after - 2 * value) > Math.abs(value);
}

/** Samples each coarse node once, and returns where a finer search is needed. */
export function scanCoarseGrid(field: Field, { columnCount, rowCount }: Lattice): CoarseScan {
  const edges: SeedEdge[] = [];
  const minima: Point[] = [];
  let row = sampleRow(field, 0, columnCount);
  let rowAbove = row;
  for (let y = 0; y <= rowCount; y++) {
    const rowBelow = y < rowCount ? sampleRow(field, y + 1, columnCount) : row;
    for (let x = 0; x <= columnCount; x++) {
      const value = row[x] ?? NaN;
      const left = row[x > 0 ? x - 1 : x] ?? value;
      const right = row[x + 1] ?? value;
      const above = rowAbove[x] ?? value;
      const below = rowBelow[x] ?? value;
      // A quick rejection for most nodes, whose neighbours differ little from them.
      const spread =
        (left - value) * (left - value) +
        (right - value) * (right - value) +
        (above - value) * (above - value) +
        (below - value) * (below - value);
      if (2 * spread < value * value) continue;

      const isBentAcross = isSharplyBent(left, value, right) && x > 0 && x < columnCount;
      const isBentDown = isSharplyBent(above, value, below) && y > 0 && y < rowCount;
      if (isBentAcross || isBoundary(value, right)) edges.push({ x, y, direction: RIGHTWARD });
      if (isBentDown || isBoundary(value, below)) edges.push({ x, y, direction: DOWNWARD });
      if (isBentAcross && !isBoundary(left, value)) {
        edges.push({ x: x - 1, y, direction: RIGHTWARD });
      }
      if (isBentDown && !isBoundary(above, value)) edges.push({ x, y: y - 1, direction: DOWNWARD });

      const isMinimum = Math.min(left / value, right / value, above / value, below / value) >= 1;
      if (isMinimum) minima.push({ x, y });
    }
    rowAbove = row;
    row = rowBelow;
  }
  return { edges, minima };
}
