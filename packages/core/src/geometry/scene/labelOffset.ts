import { addVectors, getNormalVector, ORIGIN, scaleVector, type Vector } from '../../math/vector';
import type { Size, Viewport } from '../../math/viewport';
import type { LabelAnchor } from './labelAnchor';
import { toScreenDirection } from './screenShapes';

const LABEL_GAP_PX = 7;
const MIN_ARM_GAP_PX = 1;
/** Beyond this distance from the vertex, a label no longer reads as belonging to its angle. */
const MAX_ANGLE_LABEL_DISTANCE_PX = 64;
const UPPER_RIGHT: Vector = { x: Math.SQRT1_2, y: -Math.SQRT1_2 };

function getHalfExtent({ width, height }: Size, direction: Vector): number {
  return (Math.abs(direction.x) * width + Math.abs(direction.y) * height) / 2;
}

/**
 * Returns the screen offset from `anchor` to the centre of a label of `size`. The label of an angle
 * moves along the bisector until it fits between the arms, or outside them for a small `sweep`.
 */
export function getAutomaticOffset(anchor: LabelAnchor, size: Size, viewport: Viewport): Vector {
  if (anchor.direction === undefined) return ORIGIN;

  const direction = toScreenDirection(viewport, anchor.direction) ?? UPPER_RIGHT;
  const minDistance = LABEL_GAP_PX + (anchor.clearancePx ?? 0);
  const halfLength = getHalfExtent(size, direction);
  if (anchor.sweep === undefined || anchor.sweep >= Math.PI / 2) {
    return scaleVector(direction, minDistance + halfLength);
  }

  const normal = getNormalVector(direction);
  const halfThickness = getHalfExtent(size, normal);
  const armSlope = Math.tan(anchor.sweep / 2);
  const fittingDistance = (halfThickness + MIN_ARM_GAP_PX) / armSlope;
  if (fittingDistance <= MAX_ANGLE_LABEL_DISTANCE_PX) {
    return scaleVector(direction, Math.max(minDistance, fittingDistance) + halfLength);
  }
  return addVectors(
    scaleVector(direction, minDistance),
    scaleVector(normal, minDistance * armSlope + LABEL_GAP_PX + halfThickness),
  );
}
