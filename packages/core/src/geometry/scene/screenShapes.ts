import { range } from 'd3-array';
import {
  addVectors,
  getDistance,
  getNormalVector,
  normalizeVector,
  ORIGIN,
  scaleVector,
  subtractVectors,
  type Point,
  type Vector,
} from '../../math/vector';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import { formatSegment } from '../../scene/pathData';
import { getPolarPoint } from '../values/angles';
import type { AngleValue } from '../values/geometryValue';
import { hasDirection } from '../values/lines';

export const ANGLE_RADIUS_PX = 30;

const RIGHT_ANGLE_SIDE_PX = 16;
const RIGHT_ANGLE_TOLERANCE = 1e-7;
const ARC_STEP_RADIANS = 0.15;
const MARK_HALF_LENGTH_PX = 6;
const MARK_SPACING_PX = 5;
const ARROWHEAD_HALF_WIDTH_RATIO = 0.4;

/** Returns a unit vector, or undefined for a zero vector. */
export function toScreenDirection(viewport: Viewport, direction: Vector): Vector | undefined {
  if (!hasDirection(direction)) return undefined;
  return normalizeVector({ x: direction.x * viewport.scaleX, y: -direction.y * viewport.scaleY });
}

/** The marker's outline from one arm to the other: an arc, or two sides of a square. */
export function getAngleOutline(angle: AngleValue, viewport: Viewport): Point[] {
  const vertex = toScreenPoint(viewport, angle.vertex);
  const getArm = (fraction: number, lengthPx: number): Vector => {
    const direction = getPolarPoint(ORIGIN, 1, angle.startAngle + fraction * angle.sweep);
    return scaleVector(toScreenDirection(viewport, direction) ?? ORIGIN, lengthPx);
  };

  if (Math.abs(angle.sweep - Math.PI / 2) < RIGHT_ANGLE_TOLERANCE) {
    const startArm = getArm(0, RIGHT_ANGLE_SIDE_PX);
    const endArm = getArm(1, RIGHT_ANGLE_SIDE_PX);
    return [startArm, addVectors(startArm, endArm), endArm].map((arm) => addVectors(vertex, arm));
  }

  // An odd count puts the middle of a chord, where equality marks go, on the bisector.
  const chordCount = 2 * Math.floor(angle.sweep / ARC_STEP_RADIANS / 2) + 1;
  return range(chordCount + 1).map((index) =>
    addVectors(vertex, getArm(index / chordCount, ANGLE_RADIUS_PX)),
  );
}

/** Ticks across the middle of the screen segment from `start` to `end`. */
export function formatEqualityMarks(start: Point, end: Point, markCount: number): string {
  const offset = subtractVectors(end, start);
  if (markCount === 0 || !hasDirection(offset)) return '';

  const along = normalizeVector(offset);
  const across = scaleVector(getNormalVector(along), MARK_HALF_LENGTH_PX);
  const firstDistance = (getDistance(start, end) - (markCount - 1) * MARK_SPACING_PX) / 2;
  return range(markCount)
    .map((index) => addVectors(start, scaleVector(along, firstDistance + index * MARK_SPACING_PX)))
    .map((center) => formatSegment(addVectors(center, across), subtractVectors(center, across)))
    .join('');
}

/** The triangle with the given tip, whose opposite side is centred on `base`. */
export function getArrowhead(base: Point, tip: Point): Point[] {
  const across = scaleVector(
    getNormalVector(subtractVectors(tip, base)),
    ARROWHEAD_HALF_WIDTH_RATIO,
  );
  return [tip, addVectors(base, across), subtractVectors(base, across)];
}
