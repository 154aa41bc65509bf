import type { Point, Vector } from '../../../math/vector';

/** A reflection in a line or in a point. */
export type MapPoint = (point: Point) => Point;

/** What to try for one curve, and how to verify it. */
export interface SymmetrySearch {
  /** Each may be a centre of symmetry, or lie on an axis. */
  readonly candidatePoints: readonly Point[];
  readonly axisDirections: readonly Vector[];
  /** Whether `mapPoint` maps the curve onto itself. It is false when the evidence is weak. */
  readonly isInvariant: (mapPoint: MapPoint) => boolean;
}

/** A symmetry needs this many test positions at which the curve is defined. */
export const MIN_SAMPLE_COUNT = 6;
export const RELATIVE_TOLERANCE = 1e-9;

const SQRT_3 = Math.sqrt(3);

/** Every multiple of 15°, vertical and horizontal first. */
export const AXIS_DIRECTIONS: readonly Vector[] = [
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  ...[1, SQRT_3, 1 / SQRT_3, 2 - SQRT_3, 2 + SQRT_3].flatMap((slope) => [
    { x: 1, y: slope },
    { x: 1, y: -slope },
  ]),
];
