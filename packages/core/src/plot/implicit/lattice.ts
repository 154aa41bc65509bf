import type { CompiledFunction } from '../../expression/compile';
import { getModulo } from '../../math/scalar';
import { ORIGIN, type Point } from '../../math/vector';
import { toScreenPoint, toWorldPoint, type Viewport } from '../../math/viewport';
import type { PlotQuality } from '../plotQuality';

/** A function of the plane, in lattice coordinates: one unit is one coarse cell. */
export type Field = (x: number, y: number) => number;

interface LatticeSettings {
  readonly cellSizePx: number;
  /** Near the curve, each side of a coarse cell is divided into up to this many fine cells. */
  readonly maxDivisionCount: number;
  /** The budget in fine cells. A curve that would exceed it gets larger fine cells. */
  readonly maxFineCellCount: number;
  /** The budget for each kind of local search: at minima of |f|, at dead ends and at sharp turns. */
  readonly maxSearchCount: number;
}

/** A grid of coarse cells that covers the canvas. */
export interface Lattice extends LatticeSettings {
  readonly viewport: Viewport;
  readonly screenOrigin: Point;
  readonly columnCount: number;
  readonly rowCount: number;
}

/** `intricate` replaces `rest` for a curve with detail all over the canvas. */
export type LatticeQuality = PlotQuality | 'intricate';

const LATTICE_SETTINGS: Readonly<Record<LatticeQuality, LatticeSettings>> = {
  intricate: {
    cellSizePx: 4,
    maxDivisionCount: 4,
    maxFineCellCount: 80_000,
    maxSearchCount: 2000,
  },
  rest: { cellSizePx: 8, maxDivisionCount: 8, maxFineCellCount: 32_000, maxSearchCount: 2000 },
  interactive: { cellSizePx: 16, maxDivisionCount: 4, maxFineCellCount: 2000, maxSearchCount: 100 },
};

/** Keeps nodes off the axes and diagonals, where many functions are exactly 0 or undefined. */
const NODE_OFFSET_PX: Point = { x: 0.0137, y: 0.0291 };

/**
 * The lattice is fixed to the world, so that a pan does not shimmer.
 * Its cell count and its budgets are divided by `costRatio`.
 */
export function createLattice(
  viewport: Viewport,
  quality: LatticeQuality,
  costRatio: number,
): Lattice {
  const settings = LATTICE_SETTINGS[quality];
  const cellSizePx = settings.cellSizePx * Math.sqrt(costRatio);
  const anchor = toScreenPoint(viewport, ORIGIN);
  const screenOrigin = {
    x: getModulo(anchor.x % cellSizePx, cellSizePx) - cellSizePx - NODE_OFFSET_PX.x,
    y: getModulo(anchor.y % cellSizePx, cellSizePx) - cellSizePx - NODE_OFFSET_PX.y,
  };
  return {
    cellSizePx,
    maxDivisionCount: settings.maxDivisionCount,
    maxFineCellCount: settings.maxFineCellCount / costRatio,
    maxSearchCount: settings.maxSearchCount / costRatio,
    viewport,
    screenOrigin,
    columnCount: Math.ceil((viewport.width - screenOrigin.x) / cellSizePx),
    rowCount: Math.ceil((viewport.height - screenOrigin.y) / cellSizePx),
  };
}

export function countCells({ columnCount, rowCount }: Lattice): number {
  return columnCount * rowCount;
}

export function createField(evaluate: CompiledFunction, lattice: Lattice): Field {
  const { viewport, cellSizePx } = lattice;
  const { x: left, y: top } = toWorldPoint(viewport, lattice.screenOrigin);
  const cellWidth = cellSizePx / viewport.scaleX;
  const cellHeight = cellSizePx / viewport.scaleY;
  return (x, y) => evaluate(left + x * cellWidth, top - y * cellHeight);
}

export function toScreenPolyline(latticePoints: readonly Point[], lattice: Lattice): Point[] {
  const { cellSizePx } = lattice;
  const { x: left, y: top } = lattice.screenOrigin;
  return latticePoints.map(({ x, y }) => ({ x: left + x * cellSizePx, y: top + y * cellSizePx }));
}
