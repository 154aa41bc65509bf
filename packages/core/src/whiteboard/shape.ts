import { toRadians } from '../math/scalar';
import {
  addVectors,
  getDistance,
  getVectorLength,
  ORIGIN,
  rotateVector,
  scaleVector,
  subtractVectors,
  type Point,
  type Vector,
} from '../math/vector';
import type { ShapeItem, ShapeKind } from './item';

const ELLIPSE_SEGMENT_COUNT = 180;
const ARROWHEAD_ANGLE_RADIANS = toRadians(25);
const SNAP_STEP_RADIANS = toRadians(45);
const SNAP_TOLERANCE_RADIANS = toRadians(3);

function getArrowPolylines(start: Point, tip: Point, lineWidth: number): Point[][] {
  const length = getDistance(start, tip);
  if (length === 0) return [[tip]];

  const headLength = Math.min(8 + 2.5 * lineWidth, length / 2);
  const backward = scaleVector(subtractVectors(start, tip), headLength / length);
  const leftBarb = addVectors(tip, rotateVector(backward, ARROWHEAD_ANGLE_RADIANS));
  const rightBarb = addVectors(tip, rotateVector(backward, -ARROWHEAD_ANGLE_RADIANS));
  return [
    [start, tip],
    [leftBarb, tip, rightBarb],
  ];
}

function getEllipsePolyline(diagonal: Vector): Point[] {
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: (diagonal.x * (1 + Math.cos(angle))) / 2,
      y: (diagonal.y * (1 + Math.sin(angle))) / 2,
    };
  });
}

/** Returns the outline in local coordinates. Drawing, hit testing and erasing all use it. */
export function getShapePolylines({ shape, end, width }: ShapeItem): Point[][] {
  const center = scaleVector(end, 0.5);
  const [left, right] = [Math.min(0, end.x), Math.max(0, end.x)];
  const [top, bottom] = [Math.min(0, end.y), Math.max(0, end.y)];
  const topCenter = { x: center.x, y: top };

  switch (shape) {
    case 'line':
      return [[ORIGIN, end]];
    case 'arrow':
      return getArrowPolylines(ORIGIN, end, width);
    case 'rectangle':
      return [[ORIGIN, { x: end.x, y: 0 }, end, { x: 0, y: end.y }, ORIGIN]];
    case 'ellipse':
      return [getEllipsePolyline(end)];
    case 'triangle':
      return [[topCenter, { x: right, y: bottom }, { x: left, y: bottom }, topCenter]];
    case 'axes':
      return [
        ...getArrowPolylines({ x: left, y: center.y }, { x: right, y: center.y }, width),
        ...getArrowPolylines({ x: center.x, y: bottom }, topCenter, width),
      ];
  }
}

/**
 * Straightens a `diagonal` that is within 3° of a multiple of 45°, which gives level lines, squares
 * and circles. A shape with an area snaps to the odd multiples only, since the others flatten it.
 */
export function snapShapeDiagonal(shape: ShapeKind, diagonal: Vector): Vector {
  const angle = Math.atan2(diagonal.y, diagonal.x);
  const stepCount = Math.round(angle / SNAP_STEP_RADIANS);
  const snappedAngle = stepCount * SNAP_STEP_RADIANS;
  const canSnap = shape === 'line' || shape === 'arrow' || stepCount % 2 !== 0;
  return canSnap && Math.abs(angle - snappedAngle) <= SNAP_TOLERANCE_RADIANS
    ? rotateVector({ x: getVectorLength(diagonal), y: 0 }, snappedAngle)
    : diagonal;
}
