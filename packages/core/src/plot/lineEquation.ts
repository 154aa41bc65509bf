import type { Line } from '../math/line';
import type { CoordinateName } from './curveDefinition';

/** The line on which the coordinate `subject` is `slope` times the other, plus `intercept`. */
export interface LineEquation {
  readonly subject: CoordinateName;
  readonly slope: number;
  readonly intercept: number;
}

const ROUNDING_TOLERANCE = 1e-12;

/** The subject is y, unless the line is vertical. */
export function toLineEquation({ origin, direction }: Line): LineEquation {
  if (direction.x === 0) return { subject: 'x', slope: 0, intercept: origin.x };

  const slope = direction.y / direction.x;
  const intercept = origin.y - slope * origin.x;
  const isRoundingError = Math.abs(intercept) < ROUNDING_TOLERANCE * (1 + Math.abs(origin.y));
  return { subject: 'y', slope, intercept: isRoundingError ? 0 : intercept };
}

export function toLine({ subject, slope, intercept }: LineEquation): Line {
  return subject === 'y'
    ? { origin: { x: 0, y: intercept }, direction: { x: 1, y: slope } }
    : { origin: { x: intercept, y: 0 }, direction: { x: slope, y: 1 } };
}
