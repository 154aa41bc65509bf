import { least } from 'd3-array';
import { HIT_RADIUS_PX } from '../../editor/pointerEvent';
import { formatNumber } from '../../math/formatNumber';
import { toDegrees } from '../../math/scalar';
import { getVectorLength, type Point, type Vector } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import { getScreenDistance } from '../../plot/screenPolyline';
import type { GeometrySettings } from '../model/geometryContent';
import { createConstantFormula, type GeometryFormula } from '../model/geometryFormula';
import type { GeometryObject } from '../model/geometryObject';
import { getDirectionAngle } from '../values/angles';
import { getLinePoint } from '../values/lines';
import type { Candidate } from './hitTest';

const MAGNITUDE_DIGIT_COUNT = 2;

/** A force whose inputs are formulas has no handle, because a drag would overwrite them. */
export function hasTipHandle(object: GeometryObject | undefined): boolean {
  if (object?.kind !== 'force') return false;
  return (object.formulas ?? []).every(({ source }) => Number.isFinite(Number(source)));
}

export function findForceTipAt(
  candidates: readonly Candidate[],
  point: Point,
  viewport: Viewport,
): Candidate | undefined {
  const getDistancePx = ({ value }: Candidate): number =>
    value.type === 'vector' ? getScreenDistance(viewport, getLinePoint(value, 1), point) : Infinity;
  return least(
    candidates.filter(
      (force) => hasTipHandle(force.object) && getDistancePx(force) <= HIT_RADIUS_PX,
    ),
    getDistancePx,
  );
}

/** The rounded magnitude and direction of the force that is drawn as `arrow`. */
export function createForceFormulas(
  arrow: Vector,
  { forceScale }: GeometrySettings,
): GeometryFormula[] {
  const magnitude = formatNumber(getVectorLength(arrow) * forceScale, MAGNITUDE_DIGIT_COUNT);
  const degrees = Math.round(toDegrees(getDirectionAngle(arrow))) % 360;
  return [magnitude, String(degrees)].map(createConstantFormula);
}
