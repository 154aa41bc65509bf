import { rotateVector } from '../../math/vector';
import { createCircle } from './circles';
import { createConic } from './conics';
import type { ImplicitFunction, PathValue } from './geometryValue';
import { getParameterAtFraction, getParameterRange, getPathPoint } from './paths';

const RELATIVE_TOLERANCE = 1e-8;
/** Irregular, so that a curve with symmetries is not taken for a conic. */
const PROBE_FRACTIONS = [0.07, 0.21, 0.37, 0.46, 0.59, 0.73, 0.92];

/** `quadratic` · t² + `linear` · t + `constant`. */
interface Quadratic {
  readonly quadratic: number;
  readonly linear: number;
  readonly constant: number;
}

/** Fits `equation` along the line through the origin at `angle`. */
function fitQuadratic(equation: ImplicitFunction, angle: number): Quadratic {
  const evaluateAt = (t: number): number => equation(rotateVector({ x: t, y: 0 }, angle));
  const constant = evaluateAt(0);
  return {
    quadratic: (evaluateAt(1) + evaluateAt(-1)) / 2 - constant,
    linear: (evaluateAt(1) - evaluateAt(-1)) / 2,
    constant,
  };
}

/**
 * With u along the axis and w measured from it, the equation is w² = k·u² + p·u + q. A conic with
 * eccentricity e and semi-latus rectum l has k = e² − 1 and p² − 4kq = 4l², and w = l at its focus.
 */
function fitConicOnAxis(equation: ImplicitFunction, axisAngle: number): PathValue | undefined {
  const along = fitQuadratic(equation, axisAngle);
  const across = fitQuadratic(equation, axisAngle + Math.PI / 2);
  const axisOffset = -across.linear / (2 * across.quadratic);
  const k = -along.quadratic / across.quadratic;
  const p = -along.linear / across.quadratic;
  const q = axisOffset ** 2 - along.constant / across.quadratic;

  const isCircle = Math.abs(k + 1) < RELATIVE_TOLERANCE;
  const isParabola = Math.abs(k) < RELATIVE_TOLERANCE;
  const eccentricity = isCircle ? 0 : Math.sqrt(k + 1);
  const semiLatusRectum = Math.sqrt(p * p - 4 * k * q) / 2;
  const focusOffset = isParabola
    ? (semiLatusRectum ** 2 - q) / p
    : -(semiLatusRectum * eccentricity + p / 2) / k;
  const focus = rotateVector({ x: focusOffset, y: axisOffset }, axisAngle);
  const axis = rotateVector({ x: isParabola ? -p : 1, y: 0 }, axisAngle);

  const conic = isCircle
    ? createCircle(focus, semiLatusRectum)
    : createConic(focus, axis, eccentricity, semiLatusRectum);
  const tolerance = RELATIVE_TOLERANCE * Math.abs(equation(focus));
  return conic && isZeroOnPath(equation, conic, tolerance) ? conic : undefined;
}

function isZeroOnPath(equation: ImplicitFunction, path: PathValue, tolerance: number): boolean {
  const range = getParameterRange(path);
  return PROBE_FRACTIONS.every((fraction) => {
    const point = getPathPoint(path, getParameterAtFraction(range, fraction));
    return Math.abs(equation(point)) < tolerance;
  });
}

/** Returns the circle, ellipse, parabola or hyperbola on which `equation` is zero, if it is one. */
export function fitConic(equation: ImplicitFunction): PathValue | undefined {
  const getCoefficient = (angle: number): number => fitQuadratic(equation, angle).quadratic;
  const crossCoefficient = getCoefficient(Math.PI / 4) - getCoefficient(-Math.PI / 4);
  const xCoefficient = getCoefficient(0);
  const yCoefficient = getCoefficient(Math.PI / 2);
  const isAligned =
    Math.abs(crossCoefficient) < RELATIVE_TOLERANCE * Math.hypot(xCoefficient, yCoefficient);
  // Turning by this angle removes the xy term. The foci are on one of the two turned axes.
  const angle = isAligned ? 0 : Math.atan2(crossCoefficient, xCoefficient - yCoefficient) / 2;
  return fitConicOnAxis(equation, angle) ?? fitConicOnAxis(equation, angle + Math.PI / 2);
}
