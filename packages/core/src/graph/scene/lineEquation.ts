import type { Line } from '../../math/line';
import type { Viewport } from '../../math/viewport';
import type { Asymptote } from '../../plot/markers/curveMarkers';
import { formatPolyline } from '../../scene/pathData';
import { clipAsymptote } from './markerNodes';

const ROUNDING_TOLERANCE = 1e-12;

/** Returns the form that `formatAsymptote` prints. */
export function toSlopeInterceptForm({ origin, direction }: Line): Asymptote {
  if (direction.x === 0) return { subject: 'x', slope: 0, intercept: origin.x };

  const slope = direction.y / direction.x;
  const intercept = origin.y - slope * origin.x;
  const isRoundingError = Math.abs(intercept) < ROUNDING_TOLERANCE * (1 + Math.abs(origin.y));
  return { subject: 'y', slope, intercept: isRoundingError ? 0 : intercept };
}

/** Returns the path data of the part of the world `line` that is in view. */
export function formatLinePath(line: Line, viewport: Viewport): string {
  return formatPolyline(clipAsymptote(toSlopeInterceptForm(line), viewport));
}
