import { compileExpression } from '../../expression/compile';
import type { ExpressionNode } from '../../expression/syntaxTree';
import type { Polyline } from '../../math/clipping';
import type { Point, Vector } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import { COORDINATE_NAMES, type ImplicitCurve } from '../curveDefinition';
import { listFactors } from '../factors';
import type { PlotQuality } from '../plotQuality';
import { trimPolylines } from '../screenPolyline';
import { chooseLattice } from './chooseLattice';
import { scanCoarseGrid } from './coarseScan';
import { findOutlineCrossing, findZeroCrossing } from './crossing';
import { traceCuspTips } from './cuspTips';
import { countCells, createField, toScreenPolyline, type Field, type Lattice } from './lattice';
import { getZeroRatio, isInThinLoop, sampleNeighbors, searchMinima } from './touchingZeros';
import { getFineCellSize, traceContours } from './traceContours';

/** In lattice units, at an angle that few curves follow. */
const SLOPE_OFFSET: Vector = { x: 1e-3, y: 0.618e-3 };
/** Traced valley points are less exact than minima, so they get a looser test for zero. */
const MAX_VALLEY_ZERO_RATIO = 0.02;
/** The curve √(x − y) = 0 lies on the edge of its domain, so a point on it may round outside. */
const DOMAIN_TOLERANCE_PX = 0.25;
/** Following the thin loops of a curve with more edges for each cell would double its cost. */
const MAX_SPARSE_EDGE_DENSITY = 0.25;
/** Each factor costs a pass over the coarse grid. */
const MAX_FACTOR_COUNT = 16;

/** Returns the runs of consecutive points of `polylines` that satisfy `isKept`. */
function filterPolylines(
  polylines: readonly Polyline[],
  isKept: (point: Point) => boolean,
): Polyline[] {
  const runs: Point[][] = [];
  for (const polyline of polylines) {
    let run: Point[] | undefined;
    for (const point of polyline) {
      if (!isKept(point)) run = undefined;
      else if (run) run.push(point);
      else runs.push((run = [point]));
    }
  }
  return runs;
}

/**
 * Traces the curves across which the slope changes sign but the samples of f do not: those that
 * only touch 0, such as sin(x + y) = 1, and loops thinner than a fine cell.
 */
function traceValleys(field: Field, lattice: Lattice): Polyline[] {
  const { x: offsetX, y: offsetY } = SLOPE_OFFSET;
  const getSlope: Field = (x, y) =>
    field(x + offsetX, y + offsetY) - field(x - offsetX, y - offsetY);
  const { edges } = scanCoarseGrid(getSlope, lattice);
  return filterPolylines(
    traceContours(getSlope, lattice, edges, findOutlineCrossing),
    (point) =>
      getZeroRatio(field, point, lattice) < MAX_VALLEY_ZERO_RATIO ||
      isInThinLoop(field, point, lattice),
  );
}

function traceZeros(field: Field, lattice: Lattice): Polyline[] {
  const { edges, minima } = scanCoarseGrid(field, lattice);
  const { touchingZeros, thinLoops, loopEdges } = searchMinima(field, minima, lattice);
  const seedEdges = edges.concat(loopEdges);
  const contours = traceContours(field, lattice, seedEdges, findZeroCrossing);
  const isSparse = seedEdges.length <= MAX_SPARSE_EDGE_DENSITY * countCells(lattice);
  const hasValleys = touchingZeros.length > 1 || (thinLoops.length > 0 && isSparse);
  return contours.concat(
    traceCuspTips(field, contours, lattice, getFineCellSize(seedEdges.length, lattice)),
    touchingZeros.concat(thinLoops).map((point) => [point]),
    hasValleys ? traceValleys(field, lattice) : [],
  );
}

/** `plotCount` is the number of plots that share one row's budget. */
export function plotImplicitCurve(
  { expression }: ImplicitCurve,
  viewport: Viewport,
  quality: PlotQuality,
  plotCount: number,
): Polyline[] {
  const factors = listFactors(expression);
  const tracedTrees = factors.length > MAX_FACTOR_COUNT ? [expression] : factors;
  const lattice = chooseLattice({ tracedTrees, plotCount }, viewport, quality);
  const compileField = (node: ExpressionNode): Field =>
    createField(compileExpression(node, COORDINATE_NAMES), lattice);
  const wholeField = compileField(expression);
  const isInDomain = (point: Point): boolean =>
    Number.isFinite(wholeField(point.x, point.y)) ||
    sampleNeighbors(wholeField, point, DOMAIN_TOLERANCE_PX, lattice).some(Number.isFinite);

  const contours = tracedTrees.flatMap((factor) =>
    factor === expression
      ? traceZeros(wholeField, lattice)
      : filterPolylines(traceZeros(compileField(factor), lattice), isInDomain),
  );
  return trimPolylines(
    contours.map((contour) => toScreenPolyline(contour, lattice)),
    viewport,
  );
}
