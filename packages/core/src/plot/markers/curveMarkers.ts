import { createMemoizer } from '../../common/memoize';
import type { Point } from '../../math/vector';
import { listViewportValues, type Viewport } from '../../math/viewport';
import {
  getOtherCoordinateName,
  type CurveDefinition,
  type ExplicitCurve,
  type ImplicitCurve,
} from '../curveDefinition';
import { toLineEquation, type LineEquation } from '../lineEquation';
import { getAxisDomain } from '../plotCurve';
import type { PlotQuality } from '../plotQuality';
import { findHyperbolaAsymptotes } from './conic';
import { findDiscontinuities, type Discontinuity } from './discontinuities';
import { findEndAsymptotes } from './endAsymptotes';

/** In world coordinates. */
export interface CurveMarkers {
  readonly holes: readonly Point[];
  /** The excluded ends of pieces. */
  readonly openEnds: readonly Point[];
  /** The values at jumps, and the included ends of pieces. */
  readonly closedPoints: readonly Point[];
  readonly asymptotes: readonly LineEquation[];
}

const NO_MARKERS: CurveMarkers = { holes: [], openEnds: [], closedPoints: [], asymptotes: [] };
/** A moving curve that still grows this near to a breakpoint has a pole there. */
const POLE_OFFSET_PX: Readonly<Record<PlotQuality, number>> = { rest: 0, interactive: 1e-4 };

const memoizeEndAsymptotes = createMemoizer<CurveDefinition, LineEquation[]>();
const memoizeMarkers = createMemoizer<ExplicitCurve, CurveMarkers>();

/** These do not depend on the view, so a pan reuses them. */
function getEndAsymptotes(curve: ExplicitCurve | ImplicitCurve): LineEquation[] {
  return memoizeEndAsymptotes(curve, [], () => {
    if (curve.kind === 'implicit') return findHyperbolaAsymptotes(curve).map(toLineEquation);

    const subject = getOtherCoordinateName(curve.variableName);
    return findEndAsymptotes(curve).map((line) => ({ ...line, subject }));
  });
}

function findFunctionMarkers(
  curve: ExplicitCurve,
  viewport: Viewport,
  quality: PlotQuality,
): CurveMarkers {
  const { variableName, expression } = curve;
  const isFunctionOfX = variableName === 'x';
  const createPoint = (position: number, value: number): Point =>
    isFunctionOfX ? { x: position, y: value } : { x: value, y: position };

  const listOpenPoints = ({ position, openValues }: Discontinuity): Point[] =>
    openValues.map((value) => createPoint(position, value));

  const domain = getAxisDomain(variableName, viewport, quality);
  const discontinuities = findDiscontinuities(expression, domain, {
    valuePerPixel: 1 / (isFunctionOfX ? viewport.scaleY : viewport.scaleX),
    poleOffset: POLE_OFFSET_PX[quality] / (isFunctionOfX ? viewport.scaleX : viewport.scaleY),
  });
  return {
    holes: discontinuities.filter(({ isRemovable }) => isRemovable).flatMap(listOpenPoints),
    openEnds: discontinuities.filter(({ isRemovable }) => !isRemovable).flatMap(listOpenPoints),
    closedPoints: discontinuities
      .filter(({ closedValue }) => Number.isFinite(closedValue))
      .map(({ position, closedValue }) => createPoint(position, closedValue)),
    asymptotes: discontinuities
      .filter(({ isPole }) => isPole)
      .map(({ position }) => ({ subject: variableName, slope: 0, intercept: position }))
      .concat(getEndAsymptotes(curve)),
  };
}

/** Cached, because the scene and the key points both request them in one frame. */
export function findCurveMarkers(
  curve: CurveDefinition,
  viewport: Viewport,
  quality: PlotQuality,
): CurveMarkers {
  switch (curve.kind) {
    case 'explicit':
      return memoizeMarkers(curve, [quality, ...listViewportValues(viewport)], () =>
        findFunctionMarkers(curve, viewport, quality),
      );
    case 'implicit':
      return { ...NO_MARKERS, asymptotes: getEndAsymptotes(curve) };
    case 'parametric':
      return NO_MARKERS;
  }
}
