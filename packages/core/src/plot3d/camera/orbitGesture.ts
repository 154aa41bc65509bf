import { getDistance, type Point } from '../../math/vector';
import { rotateCamera, zoomCamera, type Camera } from './camera';

const DEGREES_PER_PIXEL = 0.45;
/** Fingers closer than this count as this far apart, so that the zoom factor stays finite. */
const MIN_PINCH_DISTANCE_PX = 10;

/** The screen position of each pointer that is down, by pointer id. */
type PointerPositions = ReadonlyMap<number, Point>;

function getPinchDistance(a: Point, b: Point): number {
  return Math.max(getDistance(a, b), MIN_PINCH_DISTANCE_PX);
}

/** The camera after `pointerId` moves to `position`: one pointer rotates, and two zoom. */
export function applyPointerMove(
  camera: Camera,
  pointers: PointerPositions,
  pointerId: number,
  position: Point,
): Camera {
  const previous = pointers.get(pointerId);
  if (!previous) return camera;

  const other = [...pointers].find(([id]) => id !== pointerId)?.[1];
  if (other) {
    const factor = getPinchDistance(position, other) / getPinchDistance(previous, other);
    return zoomCamera(camera, factor);
  }
  return rotateCamera(
    camera,
    (previous.x - position.x) * DEGREES_PER_PIXEL,
    (position.y - previous.y) * DEGREES_PER_PIXEL,
  );
}
