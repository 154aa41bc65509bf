import { ZERO } from '../../expression/arithmetic';
import { containsPoint } from '../../math/bounds';
import type { Point } from '../../math/vector';
import { getWorldBounds, type Viewport } from '../../math/viewport';
import type { CoordinateName } from '../curveDefinition';
import { findCurveMarkers } from '../markers/curveMarkers';
import type { PlottedCurve } from '../plotCurve';
import type { PlotQuality } from '../plotQuality';
import { getScreenDistance } from '../screenPolyline';
import { findExtrema } from './extrema';
import { intersectCurves } from './intersections';

export type KeyPointKind =
  | 'maximum'
  | 'minimum'
  | 'root'
  | 'xIntercept'
  | 'yIntercept'
  | 'intersection'
  | 'hole'
  | 'openEnd'
  | 'closedEnd';

export interface KeyPoint {
  readonly point: Point;
  /** The vertex of y = x² is a minimum, a root and the y-intercept. */
  readonly kinds: readonly KeyPointKind[];
}

interface Candidate {
  readonly point: Point;
  readonly kind: KeyPointKind;
}

/** More points of one kind than this would hide the curve, so none of them is shown. */
const MAX_POINT_COUNT_PER_KIND = 60;
/** An implicit curve with more vertices than this has too many key points to search for. */
const MAX_IMPLICIT_VERTEX_COUNT = 1200;
const COINCIDENCE_TOLERANCE_PX = 1e-3;

function createAxis(variableName: CoordinateName): PlottedCurve {
  return { curve: { kind: 'explicit', variableName, expression: ZERO }, polylines: [] };
}

function createCandidates(points: readonly Point[], kind: KeyPointKind): Candidate[] {
  return points.map((point) => ({ point, kind }));
}

function listMarkerCandidates(
  { curve, isExcluded }: PlottedCurve,
  viewport: Viewport,
  quality: PlotQuality,
): Candidate[] {
  if (curve.kind !== 'explicit') return [];

  const { holes, openEnds, closedPoints } = findCurveMarkers(curve, viewport, quality);
  return createCandidates(holes, 'hole').concat(
    createCandidates(openEnds, 'openEnd'),
    createCandidates(closedPoints, isExcluded ? 'openEnd' : 'closedEnd'),
  );
}

function mergeCandidates(candidates: readonly Candidate[], viewport: Viewport): KeyPoint[] {
  const keyPoints: { point: Point; kinds: KeyPointKind[] }[] = [];
  for (const { point, kind } of candidates) {
    const existing = keyPoints.find(
      (other) => getScreenDistance(viewport, other.point, point) < COINCIDENCE_TOLERANCE_PX,
    );
    if (existing === undefined) keyPoints.push({ point, kinds: [kind] });
    else if (!existing.kinds.includes(kind)) existing.kinds.push(kind);
  }
  return keyPoints;
}

/** Returns each visible key point of `selected` once, in world coordinates. */
export function findKeyPoints(
  selected: readonly PlottedCurve[],
  others: readonly PlottedCurve[],
  viewport: Viewport,
  quality: PlotQuality,
): KeyPoint[] {
  const worldBounds = getWorldBounds(viewport);
  const candidates = selected.flatMap((plot, index) => {
    const { curve, polylines } = plot;
    if (curve.kind === 'implicit' && polylines.flat().length > MAX_IMPLICIT_VERTEX_COUNT) return [];

    const intersectWith = (other: PlottedCurve): Point[] =>
      intersectCurves(plot, other, viewport, quality);
    const isFunctionOfX = curve.kind === 'explicit' && curve.variableName === 'x';
    const candidateGroups: Candidate[][] = [
      findExtrema(plot, viewport, quality),
      createCandidates(
        others.concat(selected.slice(0, index)).flatMap(intersectWith),
        'intersection',
      ),
      createCandidates(intersectWith(createAxis('x')), isFunctionOfX ? 'root' : 'xIntercept'),
      createCandidates(intersectWith(createAxis('y')), 'yIntercept'),
      listMarkerCandidates(plot, viewport, quality),
    ];
    return candidateGroups
      .map((group) => group.filter(({ point }) => containsPoint(worldBounds, point)))
      .filter((group) => group.length <= MAX_POINT_COUNT_PER_KIND)
      .flat();
  });
  return mergeCandidates(candidates, viewport);
}
