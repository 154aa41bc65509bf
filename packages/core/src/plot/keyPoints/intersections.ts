import { subtractNodes } from '../../expression/arithmetic';
import { bindExpression } from '../../expression/bind';
import { EMPTY_SCOPE } from '../../expression/scope';
import { createVariable, type ExpressionNode } from '../../expression/syntaxTree';
import { substituteVariables } from '../../expression/traverse';
import { isTreeTooLarge } from '../../expression/treeSize';
import type { Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import { getOtherCoordinateName, type ExplicitCurve, type ImplicitCurve } from '../curveDefinition';
import { findExpressionRoots } from '../expressionRoots';
import { evaluateExactly } from '../markers/exactValue';
import type { PlotQuality } from '../plotQuality';
import type { PlottedCurve } from '../plotCurve';
import { compileImplicitForm, findZerosAlongPlot } from './implicitPoints';
import { intersectParametricCurves } from './parametricIntersections';
import { createParametrization, getExactPoint, type Parametrization } from './parametrization';

/** Returns a tree in x and y that is 0 on `curve`. */
function getEquationTree(curve: ExplicitCurve | ImplicitCurve): ExpressionNode {
  if (curve.kind === 'implicit') return curve.expression;
  return subtractNodes(
    createVariable(getOtherCoordinateName(curve.variableName)),
    curve.expression,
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
    .filter((t) => Number.isFinite(evaluateExactly(equation, path.variableName, t)))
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
