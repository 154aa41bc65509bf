import { compileExpression } from '../../expression/compile';
import type { Polyline } from '../../math/clipping';
import { deduplicatePositions } from '../../math/roots';
import type { Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import { findBreakpoints } from '../breakpoints';
import type { ImplicitCurve } from '../curveDefinition';
import { createDerivative, findExpressionRoots } from '../expressionRoots';
import type { PlottedCurve } from '../plotCurve';
import type { PlotQuality } from '../plotQuality';
import { compileImplicitForm, findZerosAlongPlot, projectOntoCurve } from './implicitPoints';
import { createParametrization, getExactPoint, type Parametrization } from './parametrization';

export interface Extremum {
  /** A turning point is an extremum of x, such as the vertex of y² = 4x. */
  readonly kind: 'maximum' | 'minimum' | 'turningPoint';
  readonly point: Point;
}

/** At this fraction of a scan step from a corner, the curve must be within a pixel of it. */
const CONTINUITY_OFFSET_RATIO = 1e-8;

/** `slopeBefore` and `slopeAfter` need only have the right signs. */
function classifyTurn(point: Point, slopeBefore: number, slopeAfter: number): Extremum[] {
  if (slopeBefore > 0 && slopeAfter < 0) return [{ kind: 'maximum', point }];
  return slopeBefore < 0 && slopeAfter > 0 ? [{ kind: 'minimum', point }] : [];
}

/** Examines the roots of the derivative, and the breakpoints, where |x| has its corner. */
function findPathExtrema(path: Parametrization, valueName: 'x' | 'y', scale: number): Extremum[] {
  const { variableName, range, intervalCount } = path;
  const tree = path[valueName];
  const derivative = createDerivative(tree, variableName);
  const getValue = compileExpression(tree, [variableName]);
  const getSlope = compileExpression(derivative, [variableName]);
  const step = (range.max - range.min) / intervalCount;
  const candidates = deduplicatePositions(
    findBreakpoints(tree, path).concat(findExpressionRoots([derivative], path)),
    range,
  );
  return candidates.flatMap((t, index) => {
    const previous = candidates[index - 1] ?? -Infinity;
    const next = candidates[index + 1] ?? Infinity;
    const offset = Math.min(step, t - previous, next - t) / 2;
    const point = getExactPoint(path, t);
    const isContinuous = [-1, 1].every((side) => {
      const nearbyValue = getValue(t + side * step * CONTINUITY_OFFSET_RATIO);
      return Math.abs(nearbyValue - point[valueName]) * scale < 1;
    });
    return isContinuous ? classifyTurn(point, getSlope(t - offset), getSlope(t + offset)) : [];
  });
}

/** The tangent of F(x, y) = 0 is horizontal where ∂F/∂x is 0. */
function findImplicitExtrema(
  { expression }: ImplicitCurve,
  polylines: readonly Polyline[],
  viewport: Viewport,
): Extremum[] {
  const form = compileImplicitForm(expression);
  const slopeForm = compileImplicitForm(createDerivative(expression, 'x'));
  const pixelWidth = 1 / viewport.scaleX;
  const pixelHeight = 1 / viewport.scaleY;
  return findZerosAlongPlot(form, polylines, slopeForm, viewport).flatMap((point) => {
    const { x, y } = point;
    // F keeps its sign above and below a point at which the curve crosses itself.
    if (!(form.evaluate(x, y - pixelHeight) * form.evaluate(x, y + pixelHeight) < 0)) return [];

    const before = projectOntoCurve(form, { x: x - pixelWidth, y }, viewport);
    const after = projectOntoCurve(form, { x: x + pixelWidth, y }, viewport);
    return classifyTurn(point, y - before.y, after.y - y);
  });
}

/** Returns the local extrema of y along the curve, or of x along a curve x = g(y). */
export function findExtrema(
  { curve, polylines }: PlottedCurve,
  viewport: Viewport,
  quality: PlotQuality,
): Extremum[] {
  if (curve.kind === 'implicit') return findImplicitExtrema(curve, polylines, viewport);

  const path = createParametrization(curve, viewport, quality);
  return curve.variableName === 'y'
    ? findPathExtrema(path, 'x', viewport.scaleX).map(({ point }) => ({
        kind: 'turningPoint',
        point,
      }))
    : findPathExtrema(path, 'y', viewport.scaleY);
}
