import { clipLineRange } from '../../math/clipping';
import type { Line } from '../../math/line';
import { addVectors, scaleVector, type Point } from '../../math/vector';
import { getWorldBounds, toScreenPoint, type Viewport } from '../../math/viewport';
import type { Asymptote } from '../../plot/markers/curveMarkers';
import { formatPolyline } from '../../scene/pathData';

const ROUNDING_TOLERANCE = 1e-12;
const WHOLE_LINE = { min: -Infinity, max: Infinity };

/** Returns the form that `formatAsymptote` prints. */
export function toSlopeInterceptForm({ origin, direction }: Line): Asymptote {
  if (direction.x === 0) return { subject: 'x', slope: 0, intercept: origin.x };

  const slope = direction.y / direction.x;
  const intercept = origin.y - slope * origin.x;
  const isRoundingError = Math.abs(intercept) < ROUNDING_TOLERANCE * (1 + Math.abs(origin.y));
  return { subject: 'y', slope, intercept: isRoundingError ? 0 : intercept };
}

/** Returns the two screen ends of the part of the world `line` that is in view, or no points. */
export function clipLineToScreen({ origin, direction }: Line, viewport: Viewport): Point[] {
  const range = clipLineRange(origin, direction, WHOLE_LINE, getWorldBounds(viewport));
  if (range === undefined) return [];

  const ends = [range.min, range.max].map((t) => addVectors(origin, scaleVector(direction, t)));
  return ends.map((end) => toScreenPoint(viewport, end));
}

export function formatLinePath(line: Line, viewport: Viewport): string {
  return formatPolyline(clipLineToScreen(line, viewport));
}
