import { expandBounds, type Bounds } from '../math/bounds';
import type { Point } from '../math/vector';

const FRAME_PADDING_PX = 10;

/** Returns the world bounds of the frame around a selection. Its corners are the resize handles. */
export function getSelectionFrame(selectionBounds: Bounds, zoom: number): Bounds {
  return expandBounds(selectionBounds, FRAME_PADDING_PX / zoom);
}

export function getBoundsCorners({ xMin, xMax, yMin, yMax }: Bounds): Point[] {
  return [
    { x: xMin, y: yMin },
    { x: xMax, y: yMin },
    { x: xMax, y: yMax },
    { x: xMin, y: yMax },
  ];
}
