import { containsPoint } from '../../math/bounds';
import { findNearestPoint } from '../../math/nearestPoint';
import type { Point } from '../../math/vector';
import { getWorldBounds, toScreenPoint, toWorldPoint, type Viewport } from '../../math/viewport';
import type { CurveDefinition } from '../curveDefinition';
import type { PlottedCurve } from '../plotCurve';
import { roundCoordinate } from '../roundCoordinate';
import { compileImplicitForm, projectOntoCurve } from './implicitPoints';
import { createParametrization, findNearestParameter, getExactPoint } from './parametrization';

/** Lists points of `curve` in order of preference. `nearest` is on its plot. */
function listCandidates(
  curve: CurveDefinition,
  target: Point,
  nearest: Point,
  viewport: Viewport,
): Point[] {
  if (curve.kind === 'implicit') {
    return [projectOntoCurve(compileImplicitForm(curve.expression), nearest, viewport)];
  }
  const path = createParametrization(curve, viewport, 'rest');
  if (curve.kind === 'parametric') {
    return [
      getExactPoint(path, findNearestParameter(path, toScreenPoint(viewport, nearest), viewport)),
    ];
  }
  const { variableName } = curve;
  const scale = variableName === 'x' ? viewport.scaleX : viewport.scaleY;
  return [
    roundCoordinate(target[variableName], scale),
    roundCoordinate(nearest[variableName], scale),
    nearest[variableName],
  ].map((position) => getExactPoint(path, position));
}

/**
 * Returns the visible world point of the curve that a finger at the world point `target` traces.
 * A function graph follows the finger along its axis. Other curves give their nearest point.
 */
export function findTracePoint(
  { curve, polylines }: PlottedCurve,
  target: Point,
  viewport: Viewport,
): Point | undefined {
  const nearestScreenPoint = findNearestPoint(polylines, toScreenPoint(viewport, target));
  if (nearestScreenPoint === undefined) return undefined;

  const worldBounds = getWorldBounds(viewport);
  return listCandidates(curve, target, toWorldPoint(viewport, nearestScreenPoint), viewport).find(
    (point) => containsPoint(worldBounds, point),
  );
}
