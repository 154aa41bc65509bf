import { clipLineRange } from '../../math/clipping';
import { UNBOUNDED_INTERVAL } from '../../math/interval';
import type { Line } from '../../math/line';
import { addVectors, scaleVector, type Point } from '../../math/vector';
import { getWorldBounds, toScreenPoint, type Viewport } from '../../math/viewport';
import { formatPolyline } from '../../scene/pathData';

/** Returns the two screen ends of the part of the world `line` that is in view, or no points. */
export function clipLineToScreen({ origin, direction }: Line, viewport: Viewport): Point[] {
  const range = clipLineRange(origin, direction, UNBOUNDED_INTERVAL, getWorldBounds(viewport));
  if (range === undefined) return [];

  const ends = [range.min, range.max].map((t) => addVectors(origin, scaleVector(direction, t)));
  return ends.map((end) => toScreenPoint(viewport, end));
}

export function formatLinePath(line: Line, viewport: Viewport): string {
  return formatPolyline(clipLineToScreen(line, viewport));
}
