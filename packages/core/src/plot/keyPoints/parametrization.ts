import { compileExpression } from '../../expression/compile';
import { createVariable, type ExpressionNode } from '../../expression/syntaxTree';
import { findMinimum } from '../../math/minimization';
import { getDistance, getDistanceToSegment, type Point } from '../../math/vector';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import type { ExplicitCurve, ParametricCurve } from '../curveDefinition';
import type { ScanDomain } from '../expressionRoots';
import { evaluateExactly } from '../markers/exactValue';
import { getAxisDomain } from '../plotCurve';
import type { PlotQuality } from '../plotQuality';
import { SAMPLER_SETTINGS } from '../sampler/samplePath';

/** The visible part of an explicit or parametric curve, as one tree for each coordinate. */
export interface Parametrization extends ScanDomain {
  readonly x: ExpressionNode;
  readonly y: ExpressionNode;
}

export function getCoordinateTrees({
  variableName,
  expression,
}: ExplicitCurve): Pick<Parametrization, 'x' | 'y'> {
  const variable = createVariable(variableName);
  return variableName === 'x' ? { x: variable, y: expression } : { x: expression, y: variable };
}

export function createParametrization(
  curve: ExplicitCurve | ParametricCurve,
  viewport: Viewport,
  quality: PlotQuality,
): Parametrization {
  if (curve.kind === 'parametric') {
    return { ...curve, intervalCount: SAMPLER_SETTINGS[quality].intervalCount };
  }
  return { ...getAxisDomain(curve.variableName, viewport, quality), ...getCoordinateTrees(curve) };
}

/** The point is not finite at a hole or a pole, even if rounding gives the trees a value there. */
export function getExactPoint({ x, y, variableName }: Parametrization, t: number): Point {
  return { x: evaluateExactly(x, variableName, t), y: evaluateExactly(y, variableName, t) };
}

export function compilePoint({ x, y, variableName }: Parametrization): (t: number) => Point {
  const getX = compileExpression(x, [variableName]);
  const getY = compileExpression(y, [variableName]);
  return (t) => ({ x: getX(t), y: getY(t) });
}

/** Returns the parameter at which the curve is nearest on screen to `screenPoint`, or NaN. */
export function findNearestParameter(
  parametrization: Parametrization,
  screenPoint: Point,
  viewport: Viewport,
): number {
  const { range, intervalCount } = parametrization;
  const step = (range.max - range.min) / intervalCount;
  const getPoint = compilePoint(parametrization);
  const getDistancePx = (t: number): number =>
    getDistance(toScreenPoint(viewport, getPoint(t)), screenPoint);

  let nearest = { t: NaN, distancePx: Infinity };
  let start = toScreenPoint(viewport, getPoint(range.min));
  for (let index = 1; index <= intervalCount; index++) {
    const t = range.min + index * step;
    const end = toScreenPoint(viewport, getPoint(t));
    const distancePx = getDistanceToSegment(screenPoint, start, end);
    const isAcrossPole = getDistance(start, end) > viewport.width;
    if (distancePx < nearest.distancePx && !isAcrossPole) nearest = { t, distancePx };
    start = end;
  }
  return findMinimum(getDistancePx, { min: nearest.t - step, max: nearest.t }, nearest.t);
}
