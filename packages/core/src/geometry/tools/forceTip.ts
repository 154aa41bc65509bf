import { least } from 'd3-array';
import { HIT_RADIUS_PX } from '../../editor/pointerEvent';
import { formatNumber } from '../../math/formatNumber';
import { toDegrees } from '../../math/scalar';
import { getVectorLength, type Point, type Vector } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import type { GeometrySettings } from '../model/geometryContent';
import type { GeometryFormula } from '../model/geometryFormula';
import { getDirectionAngle } from '../values/angles';
import { getLinePoint } from '../values/lines';
import { getScreenDistance } from '../values/projection';
import type { Candidate } from './hitTest';

const MAGNITUDE_DIGIT_COUNT = 2;

/** A force whose inputs are formulas has no handle, because a drag would overwrite them. */
function hasTipHandle({ object }: Candidate): boolean {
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
    candidates.filter((force) => hasTipHandle(force) && getDistancePx(force) <= HIT_RADIUS_PX),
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
  return [magnitude, String(degrees)].map((source) => ({ source, references: [] }));
}
