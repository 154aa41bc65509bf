import type { Polyline } from '../../math/clipping';
import { findMinimum } from '../../math/minimization';
import {
  getVectorLength,
  interpolatePoints,
  scaleVector,
  subtractVectors,
  type Point,
} from '../../math/vector';
import type { Field, Lattice } from './lattice';

/** A contour turns back where the points this many steps before and after nearly coincide. */
const TURN_STEP_COUNT = 4;
/** In fine cells. */
const MAX_TURN_WIDTH = 3;
const CROSS_SECTION = { min: -1, max: 1 };
const CROSS_SECTION_HALVING_COUNT = 12;

/** Returns a point between the two branches, one fine cell beyond `point` as seen from `previous`. */
function findNextTipPoint(
  field: Field,
  previous: Point,
  point: Point,
  fineCellSize: number,
): Point | undefined {
  const heading = subtractVectors(point, previous);
  const step = scaleVector(heading, fineCellSize / getVectorLength(heading));
  const centerX = point.x + step.x;
  const centerY = point.y + step.y;
  const getValue = (offset: number): number =>
    field(centerX - offset * step.y, centerY + offset * step.x);

  const outerSign = Math.sign(getValue(CROSS_SECTION.min));
  if (outerSign !== Math.sign(getValue(CROSS_SECTION.max))) return undefined;

  const getHeight = (offset: number): number => outerSign * getValue(offset);
  const offset = findMinimum(getHeight, CROSS_SECTION, 0, CROSS_SECTION_HALVING_COUNT);
  // A dip that is deeper than its sides are high is a pole.
  const isBetweenBranches =
    getHeight(offset) < 0 && -getHeight(offset) < getHeight(CROSS_SECTION.min);
  return isBetweenBranches
    ? { x: centerX - offset * step.y, y: centerY + offset * step.x }
    : undefined;
}

/**
 * Marching squares turns back where two branches come closer than a fine cell, well short of a
 * thin cusp. Returns the lines that continue between the branches from each such turn.
 */
export function traceCuspTips(
  field: Field,
  contours: readonly Polyline[],
  { columnCount, rowCount, maxSearchCount }: Lattice,
  fineCellSize: number,
): Polyline[] {
  const visitedCellIds = new Set<number>();

  function traceTip(base: Point, turn: Point): Polyline {
    const tip = [turn];
    let point = turn;
    let next = findNextTipPoint(field, base, turn, fineCellSize);
    while (next && next.x > 0 && next.x < columnCount && next.y > 0 && next.y < rowCount) {
      tip.push(next);
      // Half cells, so that two successive points never share one.
      const cellId =
        Math.round((2 * next.y) / fineCellSize) * ((2 * columnCount) / fineCellSize + 1) +
        Math.round((2 * next.x) / fineCellSize);
      if (visitedCellIds.has(cellId)) break;
      visitedCellIds.add(cellId);
      [point, next] = [next, findNextTipPoint(field, point, next, fineCellSize)];
    }
    return tip;
  }

  const tips: Polyline[] = [];
  const maxSquaredWidth = (MAX_TURN_WIDTH * fineCellSize) ** 2;
  for (const contour of contours) {
    for (let index = TURN_STEP_COUNT; index + TURN_STEP_COUNT < contour.length; index++) {
      const before = contour[index - TURN_STEP_COUNT];
      const turn = contour[index];
      const after = contour[index + TURN_STEP_COUNT];
      if (!before || !turn || !after) continue;

      const widthX = after.x - before.x;
      const widthY = after.y - before.y;
      if (widthX * widthX + widthY * widthY > maxSquaredWidth) continue;
      if (tips.length >= maxSearchCount) break;
      tips.push(traceTip(interpolatePoints(before, after, 0.5), turn));
    }
  }
  return tips.filter((tip) => tip.length > 1);
}
