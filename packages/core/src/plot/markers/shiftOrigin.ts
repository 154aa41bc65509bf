import { addNodes, multiplyNodes, ZERO } from '../../expression/arithmetic';
import { createNumber, createVariable, type ExpressionNode } from '../../expression/syntaxTree';
import { containsNode, mapChildren } from '../../expression/traverse';
import { createDerivative } from '../expressionRoots';
import { getPolynomialDegree, isSum } from '../polynomialForm';
import { evaluateExactly } from './exactValue';

/** Beside a root of a polynomial of lower degree, cancellation leaves enough digits for a limit. */
const MIN_ILL_CONDITIONED_DEGREE = 3;
/** Each degree costs a derivative. */
const MAX_SHIFTED_DEGREE = 10;
/** A polynomial whose root is this near to `origin`, relative to it, is 0 at `origin`. */
const ROOT_TOLERANCE = 1e-7;

export function hasIllConditionedPolynomial(tree: ExpressionNode): boolean {
  return containsNode(
    tree,
    (node) => isSum(node) && getPolynomialDegree(node) >= MIN_ILL_CONDITIONED_DEGREE,
  );
}

/** Returns the coefficients of the ascending powers of x − `origin`. */
function listTaylorCoefficients(
  polynomial: ExpressionNode,
  variableName: string,
  origin: number,
): number[] {
  const degree = getPolynomialDegree(polynomial);
  const coefficients = [evaluateExactly(polynomial, variableName, origin)];
  let derivative = polynomial;
  let factorial = 1;
  for (let order = 1; order <= degree; order++) {
    derivative = createDerivative(derivative, variableName);
    factorial *= order;
    coefficients.push(evaluateExactly(derivative, variableName, origin) / factorial);
  }
  const [value = 0, slope = 0] = coefficients;
  if (Math.abs(value) < ROOT_TOLERANCE * Math.abs(slope * origin)) coefficients[0] = 0;
  return coefficients;
}

/**
 * Returns the closed `tree` as a function of the offset h from `origin`. Polynomials are expanded
 * in powers of h, so x³ − 3x² + 3x − 1 becomes h³ at 1, which loses no digits to cancellation.
 */
export function shiftOrigin(
  tree: ExpressionNode,
  variableName: string,
  origin: number,
): ExpressionNode {
  const offset = createVariable(variableName);

  function shiftNode(node: ExpressionNode): ExpressionNode {
    if (node.kind === 'variable') return addNodes(createNumber(origin), offset);

    const isPolynomial = isSum(node) && getPolynomialDegree(node) <= MAX_SHIFTED_DEGREE;
    if (!isPolynomial) return mapChildren(node, shiftNode);

    return listTaylorCoefficients(node, variableName, origin).reduceRight<ExpressionNode>(
      (higherTerms, coefficient) =>
        addNodes(createNumber(coefficient), multiplyNodes(offset, higherTerms)),
      ZERO,
    );
  }
  return shiftNode(tree);
}
