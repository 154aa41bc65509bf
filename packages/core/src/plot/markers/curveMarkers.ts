import { createMemoizer } from '../../common/memoize';
import type { Point } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import {
  getOtherCoordinateName,
  type CoordinateName,
  type ExplicitCurve,
} from '../curveDefinition';
import { getAxisDomain } from '../plotCurve';
import type { PlotQuality } from '../plotQuality';
import { findDiscontinuities, type Discontinuity } from './discontinuities';
import { findEndAsymptotes, type EndAsymptote } from './endAsymptotes';

/** The line on which the coordinate `subject` is `slope` times the other, plus `intercept`. */
export interface Asymptote extends EndAsymptote {
  readonly subject: CoordinateName;
}

/** In world coordinates. */
export interface CurveMarkers {
  readonly holes: readonly Point[];
  /** The excluded ends of pieces. */
  readonly openEnds: readonly Point[];
  /** The values at jumps, and the included ends of pieces. */
  readonly closedPoints: readonly Point[];
  readonly asymptotes: readonly Asymptote[];
}

const memoizeEndAsymptotes = createMemoizer<ExplicitCurve, Asymptote[]>();

export function findCurveMarkers(
  curve: ExplicitCurve,
  viewport: Viewport,
  quality: PlotQuality,
): CurveMarkers {
  const { variableName, expression } = curve;
  const createPoint = (position: number, value: number): Point =>
    variableName === 'x' ? { x: position, y: value } : { x: value, y: position };

  const listOpenPoints = ({ position, openValues }: Discontinuity): Point[] =>
    openValues.map((value) => createPoint(position, value));

  const domain = getAxisDomain(variableName, viewport, quality);
  const valuePerPixel = 1 / (variableName === 'x' ? viewport.scaleY : viewport.scaleX);
  const discontinuities = findDiscontinuities(expression, domain, valuePerPixel);
  const endAsymptotes = memoizeEndAsymptotes(curve, [], () =>
    findEndAsymptotes(curve).map((line) => ({
      ...line,
      subject: getOtherCoordinateName(variableName),
    })),
  );
  return {
    holes: discontinuities.filter(({ isRemovable }) => isRemovable).flatMap(listOpenPoints),
    openEnds: discontinuities.filter(({ isRemovable }) => !isRemovable).flatMap(listOpenPoints),
    closedPoints: discontinuities
      .filter(({ closedValue }) => Number.isFinite(closedValue))
      .map(({ position, closedValue }) => createPoint(position, closedValue)),
    asymptotes: discontinuities
      .filter(({ isPole }) => isPole)
      .map(({ position }): Asymptote => ({ subject: variableName, slope: 0, intercept: position }))
      .concat(endAsymptotes),
  };
}
