import { listPolygonEdges } from '../../space/polygon3';
import type { Point3, Polyline3 } from '../../space/vector3';
import { areOnSameFace, type Cell } from './cellVertex';
import type { EdgeCrossing } from './edgeCrossing';

/** Shorter chains come from a tight curve rather than from a real edge. */
const MIN_CREASE_VERTEX_COUNT = 4;

/** The four cells around the edge of `crossing`, counterclockwise when seen from outside. */
export interface Quad {
  readonly crossing: EdgeCrossing;
  readonly cells: readonly Cell[];
}

function linkCreaseCells(quads: readonly Quad[]): Map<Cell, Set<Cell>> {
  const neighbors = new Map<Cell, Set<Cell>>();
  for (const { crossing, cells } of quads) {
    if (cells.every((cell) => cell.smoothNormal)) continue;
    for (const [start, end] of listPolygonEdges(cells)) {
      // The quad on the other side of this mesh edge belongs to a crossing of both cells.
      const isCrease = start.crossings.some(
        (other) => !areOnSameFace(crossing, other) && end.crossings.includes(other),
      );
      if (!isCrease) continue;
      neighbors.set(start, (neighbors.get(start) ?? new Set<Cell>()).add(end));
      neighbors.set(end, (neighbors.get(end) ?? new Set<Cell>()).add(start));
    }
  }
  return neighbors;
}

/** The chains of mesh edges at which two faces meet at an angle. */
export function traceCreases(quads: readonly Quad[]): Polyline3[] {
  const neighbors = linkCreaseCells(quads);

  /** Follows unused links from `start`, removing them. */
  function traceChain(start: Cell): Point3[] {
    const points: Point3[] = [];
    let cell: Cell | undefined = start;
    while (cell) {
      points.push(cell.vertex);
      const [next]: Iterable<Cell> = neighbors.get(cell)!;
      if (next) {
        neighbors.get(cell)!.delete(next);
        neighbors.get(next)!.delete(cell);
      }
      cell = next;
    }
    return points;
  }

  const creases: Polyline3[] = [];
  for (const [cell, links] of neighbors) {
    while (links.size > 0) {
      // `cell` may be in the middle of a chain, so it is traced in both directions.
      const firstHalf = traceChain(cell).reverse();
      const secondHalf = traceChain(cell).slice(1);
      creases.push([...firstHalf, ...secondHalf]);
    }
  }
  return creases.filter((crease) => crease.length >= MIN_CREASE_VERTEX_COUNT);
}
