import type { Polyline } from '../../math/clipping';
import type { SeedEdge } from './coarseScan';
import { findHiddenCrossing, sampleNode, type Crossing, type FindCrossing } from './crossing';
import type { Field, Lattice } from './lattice';

interface Tracer {
  readonly field: Field;
  readonly lattice: Lattice;
  readonly findCrossing: FindCrossing;
  readonly visitedEdgeIds: Set<number>;
  deadEndCount: number;
}

const MIN_DIVISION_COUNT = 2;

/** Returns a power of two, so that the coordinates of fine nodes are exact. */
export function getFineCellSize(edgeCount: number, lattice: Lattice): number {
  let divisionCount = lattice.maxDivisionCount;
  while (
    divisionCount > MIN_DIVISION_COUNT &&
    edgeCount * divisionCount > lattice.maxFineCellCount
  ) {
    divisionCount /= 2;
  }
  return 1 / divisionCount;
}

/** Numbers an edge by its midpoint, which is the same in both directions. */
function getEdgeId({ start, end }: Crossing, lattice: Lattice): number {
  const { maxDivisionCount, columnCount } = lattice;
  const rowStride = 2 * columnCount * maxDivisionCount + 1;
  return ((start.y + end.y) * rowStride + start.x + end.x) * maxDivisionCount;
}

/** One step of marching squares: returns where the contour leaves the cell that `entry` leads into. */
function findExit(tracer: Tracer, entry: Crossing): Crossing | undefined {
  const { field, lattice, findCrossing } = tracer;
  const { start, end } = entry;
  const forwardX = start.y - end.y;
  const forwardY = end.x - start.x;
  const centerX = (start.x + end.x + forwardX) / 2;
  const centerY = (start.y + end.y + forwardY) / 2;
  if (centerX < 0 || centerX > lattice.columnCount || centerY < 0 || centerY > lattice.rowCount) {
    return undefined;
  }

  const farStart = sampleNode(field, start.x + forwardX, start.y + forwardY);
  const farEnd = sampleNode(field, end.x + forwardX, end.y + forwardY);
  const startSideExit = findCrossing(field, start, farStart);
  const endSideExit = findCrossing(field, farEnd, end);
  if (startSideExit && endSideExit) {
    const isStartConnectedToCenter = field(centerX, centerY) > 0 === start.value > 0;
    return isStartConnectedToCenter ? endSideExit : startSideExit;
  }
  const exit = startSideExit ?? endSideExit ?? findCrossing(field, farStart, farEnd);
  if (exit || tracer.deadEndCount >= lattice.maxSearchCount) return exit;

  tracer.deadEndCount++;
  return (
    findHiddenCrossing(field, farStart, farEnd) ??
    findHiddenCrossing(field, start, farStart) ??
    findHiddenCrossing(field, farEnd, end)
  );
}

/** Returns the crossings after `first`, up to the contour's end or an edge that was visited. */
function walkContour(tracer: Tracer, first: Crossing): Crossing[] {
  const { lattice, visitedEdgeIds } = tracer;
  const crossings: Crossing[] = [];
  for (let exit = findExit(tracer, first); exit; exit = findExit(tracer, exit)) {
    crossings.push(exit);
    const edgeId = getEdgeId(exit, lattice);
    if (visitedEdgeIds.has(edgeId)) break;
    visitedEdgeIds.add(edgeId);
  }
  return crossings;
}

function traceContour(tracer: Tracer, seed: Crossing): Polyline {
  const seedEdgeId = getEdgeId(seed, tracer.lattice);
  tracer.visitedEdgeIds.add(seedEdgeId);
  const forward = walkContour(tracer, seed);
  const last = forward[forward.length - 1];
  const isClosed = last !== undefined && getEdgeId(last, tracer.lattice) === seedEdgeId;
  const reversedSeed = { x: seed.x, y: seed.y, start: seed.end, end: seed.start };
  const backward = isClosed ? [] : walkContour(tracer, reversedSeed);
  return backward.reverse().concat(seed, forward);
}

/**
 * Follows, from fine cell to fine cell, each contour that crosses one of `seedEdges`.
 * Returns polylines in lattice coordinates.
 */
export function traceContours(
  field: Field,
  lattice: Lattice,
  seedEdges: readonly SeedEdge[],
  findCrossing: FindCrossing,
): Polyline[] {
  const tracer: Tracer = {
    field,
    lattice,
    findCrossing,
    visitedEdgeIds: new Set(),
    deadEndCount: 0,
  };
  const step = getFineCellSize(seedEdges.length, lattice);
  const contours: Polyline[] = [];
  for (const edge of seedEdges) {
    const { direction } = edge;
    const x = Math.round(edge.x / step) * step;
    const y = Math.round(edge.y / step) * step;
    let start = sampleNode(field, x, y);
    for (let offset = step; offset <= 1; offset += step) {
      const end = sampleNode(field, x + offset * direction.x, y + offset * direction.y);
      const seed = findCrossing(field, start, end);
      if (seed && !tracer.visitedEdgeIds.has(getEdgeId(seed, lattice))) {
        contours.push(traceContour(tracer, seed));
      }
      start = end;
    }
  }
  return contours;
}
