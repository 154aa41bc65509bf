import { findBoundary } from '../../math/bisection';
import type { Bounds } from '../../math/bounds';
import { getDistance, interpolatePoints, type Point } from '../../math/vector';
import { listPolygonEdges } from '../space/polygon3';

const CELL_COUNT = 96;
const CROSSING_BISECTION_COUNT = 26;
const REFINEMENT_BISECTION_COUNT = 18;
/** The allowed distance of a chord from the outline, as a fraction of the total outline length. */
const CHORD_TOLERANCE = 4e-7;
const MAX_REFINEMENT_DEPTH = 24;
/** Bounds the work for a region whose outline never gets smooth, such as sin(1/x) ≤ 0. */
const MAX_REFINED_POINT_COUNT = 20_000;
/** A corner is searched for up to this many chord lengths from the chord that cuts it off. */
const MAX_SEARCH_CHORDS = 2;

type RegionPredicate = (point: Point) => boolean;

/** Marching squares. Each loop has the region on its left, so a hole's loop is clockwise. */
function traceLoops(containsPoint: RegionPredicate, bounds: Bounds): Point[][] {
  const size = CELL_COUNT + 1;
  const getGridPoint = (index: number): Point => ({
    x: bounds.xMin + ((bounds.xMax - bounds.xMin) * (index % size)) / CELL_COUNT,
    y: bounds.yMin + ((bounds.yMax - bounds.yMin) * Math.floor(index / size)) / CELL_COUNT,
  });
  const isInside = Array.from({ length: size ** 2 }, (_, index) =>
    containsPoint(getGridPoint(index)),
  );

  // A crossing is keyed by the grid indices of its inside and outside ends.
  const getKey = (insideIndex: number, outsideIndex: number): number =>
    insideIndex * isInside.length + outsideIndex;
  function findCrossingPoint(key: number): Point {
    const inside = getGridPoint(Math.floor(key / isInside.length));
    const outside = getGridPoint(key % isInside.length);
    const getPoint = (fraction: number): Point => interpolatePoints(inside, outside, fraction);
    return getPoint(
      findBoundary((t) => containsPoint(getPoint(t)), 0, 1, CROSSING_BISECTION_COUNT),
    );
  }

  const nextKeys = new Map<number, number>();
  for (let cellIndex = 0; cellIndex < CELL_COUNT ** 2; cellIndex++) {
    const first = Math.floor(cellIndex / CELL_COUNT) * size + (cellIndex % CELL_COUNT);
    const corners = [first, first + 1, first + 1 + size, first + size];
    const getCorner = (index: number): number => corners[index % 4]!;
    for (let exit = 0; exit < 4; exit++) {
      if (!isInside[getCorner(exit)] || isInside[getCorner(exit + 1)]) continue;
      let entry = exit + 1;
      while (!isInside[getCorner(entry + 1)]) entry++;
      nextKeys.set(
        getKey(getCorner(exit), getCorner(exit + 1)),
        getKey(getCorner(entry + 1), getCorner(entry)),
      );
    }
  }

  const loops: Point[][] = [];
  for (const firstKey of nextKeys.keys()) {
    const loop: Point[] = [];
    let key = firstKey;
    while (nextKeys.has(key)) {
      const nextKey = nextKeys.get(key)!;
      loop.push(findCrossingPoint(key));
      nextKeys.delete(key);
      key = nextKey;
    }
    loops.push(loop);
  }
  return loops;
}

/** The outline's point on the chord's perpendicular bisector, unless it is within `tolerance`. */
function findOutlinePoint(
  containsPoint: RegionPredicate,
  start: Point,
  end: Point,
  tolerance: number,
): Point | undefined {
  const chordLength = getDistance(start, end);
  const middle = interpolatePoints(start, end, 0.5);
  const isMiddleInside = containsPoint(middle);
  const scale = (isMiddleInside ? 1 : -1) / chordLength;
  const getPoint = (distance: number): Point => ({
    x: middle.x + (end.y - start.y) * scale * distance,
    y: middle.y - (end.x - start.x) * scale * distance,
  });
  const isOnChordSide = (distance: number): boolean =>
    containsPoint(getPoint(distance)) === isMiddleInside;
  if (!isOnChordSide(tolerance)) return undefined;

  for (let distance = tolerance; distance < MAX_SEARCH_CHORDS * chordLength; distance *= 2) {
    if (!isOnChordSide(2 * distance)) {
      return getPoint(
        findBoundary(isOnChordSide, distance, 2 * distance, REFINEMENT_BISECTION_COUNT),
      );
    }
  }
  return undefined;
}

/**
 * The loops around a region that lies strictly inside `bounds`, refined until its area and
 * perimeter are correct to about five significant digits.
 */
export function traceRegionOutline(containsPoint: RegionPredicate, bounds: Bounds): Point[][] {
  const loops = traceLoops(containsPoint, bounds).map(listPolygonEdges);
  const totalLength = loops.flat().reduce((sum, [a, b]) => sum + getDistance(a, b), 0);
  let remainingPointCount = MAX_REFINED_POINT_COUNT;

  /** Returns the points from `start` up to, but not including, `end`. */
  function refineChord(start: Point, end: Point, depth: number): Point[] {
    const canRefine = depth < MAX_REFINEMENT_DEPTH && remainingPointCount > 0;
    const middle =
      canRefine && findOutlinePoint(containsPoint, start, end, CHORD_TOLERANCE * totalLength);
    if (!middle) return [start];

    remainingPointCount--;
    return refineChord(start, middle, depth + 1).concat(refineChord(middle, end, depth + 1));
  }
  return loops.map((chords) => chords.flatMap(([start, end]) => refineChord(start, end, 0)));
}
