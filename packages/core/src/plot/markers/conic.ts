import type { Line } from '../../math/line';
import { getCrossProduct, ORIGIN, subtractVectors, type Point } from '../../math/vector';
import type { ImplicitCurve } from '../curveDefinition';
import { compileImplicitForm, type ImplicitForm } from '../keyPoints/implicitPoints';
import { getPolynomialDegree } from '../polynomialForm';

const ROUNDING_TOLERANCE = 1e-12;

/** Returns the columns of the Hessian matrix, assuming that it is constant, as for a conic. */
function getHessian({ getGradient }: ImplicitForm): [alongX: Point, alongY: Point] {
  const gradient = getGradient(ORIGIN);
  return [
    subtractVectors(getGradient({ x: 1, y: 0 }), gradient),
    subtractVectors(getGradient({ x: 0, y: 1 }), gradient),
  ];
}

/** Returns where the gradient is 0, assuming that `form` is a conic. */
export function findConicCenter(form: ImplicitForm): Point {
  const gradient = form.getGradient(ORIGIN);
  const [alongX, alongY] = getHessian(form);
  const determinant = getCrossProduct(alongX, alongY);
  return {
    x: getCrossProduct(alongY, gradient) / determinant,
    y: getCrossProduct(gradient, alongX) / determinant,
  };
}

/** Returns the two asymptotes of a hyperbola, and none for any other curve. */
export function findHyperbolaAsymptotes({ expression }: ImplicitCurve): Line[] {
  if (getPolynomialDegree(expression) !== 2) return [];

  const form = compileImplicitForm(expression);
  const [{ x: xx, y: xy }, { y: yy }] = getHessian(form);
  const discriminant = xy * xy - xx * yy;
  if (!(discriminant > ROUNDING_TOLERANCE * xy * xy)) return [];

  const origin = findConicCenter(form);
  const { x, y } = origin;
  const termMagnitude = Math.hypot(xx * x * x, xy * x * y, yy * y * y);
  const isLinePair = Math.abs(form.evaluate(x, y)) <= ROUNDING_TOLERANCE * termMagnitude;
  if (isLinePair) return [];

  // The quadratic terms vanish in these directions. This form of the roots avoids cancellation.
  const root = -xy - (xy < 0 ? -1 : 1) * Math.sqrt(discriminant);
  return [
    { origin, direction: { x: root, y: xx } },
    { origin, direction: { x: yy, y: root } },
  ];
}
