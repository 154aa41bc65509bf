import {
  getDistance,
  getDotProduct,
  getVectorLength,
  subtractVectors,
  type Point,
  type Vector,
} from '../../math/vector';
import { getDirectionAngle, getPolarPoint } from './angles';
import type { CurveValue, LinearValue, ParameterRange } from './geometryValue';
import { COINCIDENCE_TOLERANCE, projectOntoLine } from './lines';

const POLAR_ANGLE_RANGE: ParameterRange = { min: -Math.PI, max: Math.PI, isClosed: true };

/**
 * The conic r = semiLatusRectum / (1 + eccentricity · cos θ) about `focus`, with θ measured from
 * `axis`. A negative r gives the far branch of a hyperbola.
 */
export function createConic(
  focus: Point,
  axis: Vector,
  eccentricity: number,
  semiLatusRectum: number,
): CurveValue | undefined {
  if (!Number.isFinite(semiLatusRectum) || semiLatusRectum < COINCIDENCE_TOLERANCE) {
    return undefined;
  }

  const axisAngle = getDirectionAngle(axis);
  const unitAxis = { x: Math.cos(axisAngle), y: Math.sin(axisAngle) };
  return {
    type: 'conic',
    range: POLAR_ANGLE_RANGE,
    getPoint: (angle) => {
      const radius = semiLatusRectum / (1 + eccentricity * Math.cos(angle));
      return getPolarPoint(focus, radius, axisAngle + angle);
    },
    implicitFunction: (point) => {
      const offset = subtractVectors(point, focus);
      const radius = semiLatusRectum - eccentricity * getDotProduct(offset, unitAxis);
      return getVectorLength(offset) - Math.abs(radius);
    },
  };
}

export function createEllipse(focusA: Point, focusB: Point, point: Point): CurveValue | undefined {
  const semiMajorAxis = (getDistance(point, focusA) + getDistance(point, focusB)) / 2;
  const eccentricity = getDistance(focusA, focusB) / 2 / semiMajorAxis;
  const semiLatusRectum = semiMajorAxis * (1 - eccentricity ** 2);
  return createConic(focusA, subtractVectors(focusA, focusB), eccentricity, semiLatusRectum);
}

export function createHyperbola(
  focusA: Point,
  focusB: Point,
  point: Point,
): CurveValue | undefined {
  const semiMajorAxis = Math.abs(getDistance(point, focusA) - getDistance(point, focusB)) / 2;
  if (semiMajorAxis < COINCIDENCE_TOLERANCE) return undefined;

  const eccentricity = getDistance(focusA, focusB) / 2 / semiMajorAxis;
  const semiLatusRectum = semiMajorAxis * (eccentricity ** 2 - 1);
  return createConic(focusA, subtractVectors(focusB, focusA), eccentricity, semiLatusRectum);
}

export function createParabola(focus: Point, directrix: LinearValue): CurveValue | undefined {
  const axis = subtractVectors(projectOntoLine(directrix, focus), focus);
  return createConic(focus, axis, 1, getVectorLength(axis));
}
