import { subtractNodes } from '../../expression/arithmetic';
import { bindExpression } from '../../expression/bind';
import { compileExpression } from '../../expression/compile';
import { EMPTY_SCOPE } from '../../expression/scope';
import { createVariable, type ExpressionNode } from '../../expression/syntaxTree';
import { substituteVariables } from '../../expression/traverse';
import { isTreeTooLarge } from '../../expression/treeSize';
import type { Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import { getOtherCoordinateName, type ExplicitCurve, type ImplicitCurve } from '../curveDefinition';
import { findExpressionRoots, type ScanDomain } from '../expressionRoots';
import { evaluateExactly } from '../markers/exactValue';
import type { PlotQuality } from '../plotQuality';
import type { PlottedCurve } from '../plotCurve';
import { compileImplicitForm, findZerosAlongPlot } from './implicitPoints';
import { intersectParametricCurves } from './parametricIntersections';
import { createParametrization, getExactPoint, type Parametrization } from './parametrization';

/** As a fraction of the searched range. */
const NEIGHBOR_OFFSET_RATIO = 1e-5;
const MAX_RESIDUAL_RATIO = 0.1;

/** Returns a tree in x and y that is 0 on `curve`. */
function getEquationTree(curve: ExplicitCurve | ImplicitCurve): ExpressionNode {
  if (curve.kind === 'implicit') return curve.expression;
  return subtractNodes(
    createVariable(getOtherCoordinateName(curve.variableName)),
    curve.expression,
  );
}

/**
 * The root finder also accepts where a factor is 0 but `equation` is undefined, and where values
 * vary wildly, as those of sin(ln x) do beside 0.
 */
function isSolution(equation: ExpressionNode, t: number, domain: ScanDomain): boolean {
  const { variableName, range } = domain;
  const residual = Math.abs(evaluateExactly(equation, variableName, t));
  if (residual === 0) return true;

  const evaluate = compileExpression(equation, [variableName]);
  const offset = NEIGHBOR_OFFSET_RATIO * (range.max - range.min);
  return [t - offset, t + offset].every(
    (neighbor) => residual < MAX_RESIDUAL_RATIO * Math.abs(evaluate(neighbor)),
  );
}

/** Substitutes `path` into the equation of `curve`, which leaves an equation in one unknown. */
function intersectBySubstitution(
  path: Parametrization,
  curve: ExplicitCurve | ImplicitCurve,
): Point[] {
  const tree = substituteVariables(getEquationTree(curve), { x: path.x, y: path.y });
  if (isTreeTooLarge(tree)) return [];

  // Binding folds the constants that the substitution made, so that a linear tree looks linear.
  const equation = bindExpression(tree, [path.variableName], EMPTY_SCOPE);
  return findExpressionRoots([equation], path)
    .filter((t) => isSolution(equation, t, path))
    .map((t) => getExactPoint(path, t));
}

/** Returns world points, tangential ones included. Some may be off screen, repeated or NaN. */
export function intersectCurves(
  plotA: PlottedCurve,
  plotB: PlottedCurve,
  viewport: Viewport,
  quality: PlotQuality,
): Point[] {
  const { curve: a } = plotA;
  const { curve: b } = plotB;
  if (a.kind === 'implicit') {
    if (b.kind !== 'implicit') return intersectCurves(plotB, plotA, viewport, quality);

    const [formA, formB] = [compileImplicitForm(a.expression), compileImplicitForm(b.expression)];
    return findZerosAlongPlot(formA, plotA.polylines, formB, viewport);
  }
  const pathA = createParametrization(a, viewport, quality);
  if (b.kind !== 'parametric') return intersectBySubstitution(pathA, b);

  const pathB = createParametrization(b, viewport, quality);
  if (a.kind === 'explicit') return intersectBySubstitution(pathB, a);

  return intersectParametricCurves(
    { ...pathA, polylines: plotA.polylines },
    { ...pathB, polylines: plotB.polylines },
    viewport,
  );
}
