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
  | 'turningPoint'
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
/** The vertices of a row's implicit curves, times its number of curves, above which none is searched. */
const MAX_IMPLICIT_VERTEX_COUNT = 1200;
const COINCIDENCE_TOLERANCE_PX = 1e-3;
/** Rounding error can give a curve a root or an extremum this near to a point that it omits. */
const MARKER_RADIUS_PX = 0.05;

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
  const { holes, openEnds, closedPoints } = findCurveMarkers(curve, viewport, quality);
  return createCandidates(holes, 'hole').concat(
    createCandidates(openEnds, 'openEnd'),
    createCandidates(closedPoints, isExcluded ? 'openEnd' : 'closedEnd'),
  );
}

function isAtMarker(point: Point, markers: readonly Point[], viewport: Viewport): boolean {
  return markers.some((marker) => getScreenDistance(viewport, marker, point) < MARKER_RADIUS_PX);
}

/** Whether `point` is a hole or an excluded end of the curve, which only tends to it. */
function isOpenPoint(
  point: Point,
  { curve }: PlottedCurve,
  viewport: Viewport,
  quality: PlotQuality,
): boolean {
  const { holes, openEnds } = findCurveMarkers(curve, viewport, quality);
  return isAtMarker(point, holes.concat(openEnds), viewport);
}

/** In a wide view, a jump is under a pixel high, and `findExtrema` takes it for a corner. */
function findContinuousExtrema(
  plot: PlottedCurve,
  viewport: Viewport,
  quality: PlotQuality,
): Candidate[] {
  const { closedPoints } = findCurveMarkers(plot.curve, viewport, quality);
  return findExtrema(plot, viewport, quality).filter(
    ({ point }) => !isAtMarker(point, closedPoints, viewport),
  );
}

/** Each boundary of a region is searched against each other one, so they share one limit. */
function isTooDenseToSearch(plots: readonly PlottedCurve[]): boolean {
  const vertices = plots.flatMap(({ curve, polylines }) =>
    curve.kind === 'implicit' ? polylines.flat() : [],
  );
  return vertices.length * plots.length > MAX_IMPLICIT_VERTEX_COUNT;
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
  const isTooDense = isTooDenseToSearch(selected);
  const candidates = selected.flatMap((plot, index) => {
    const { curve } = plot;
    if (curve.kind === 'implicit' && isTooDense) return [];

    const intersectWith = (other: PlottedCurve): Point[] =>
      intersectCurves(plot, other, viewport, quality);
    const intersections = others
      .concat(selected.slice(0, index))
      .flatMap((other) =>
        intersectWith(other).filter((point) => !isOpenPoint(point, other, viewport, quality)),
      );
    const isFunctionOfX = curve.kind === 'explicit' && curve.variableName === 'x';
    const candidateGroups: Candidate[][] = [
      findContinuousExtrema(plot, viewport, quality),
      createCandidates(intersections, 'intersection'),
      createCandidates(intersectWith(createAxis('x')), isFunctionOfX ? 'root' : 'xIntercept'),
      createCandidates(intersectWith(createAxis('y')), 'yIntercept'),
    ];
    return candidateGroups
      .map((group) => group.filter(({ point }) => !isOpenPoint(point, plot, viewport, quality)))
      .concat([listMarkerCandidates(plot, viewport, quality)])
      .map((group) => group.filter(({ point }) => containsPoint(worldBounds, point)))
      .filter((group) => group.length <= MAX_POINT_COUNT_PER_KIND)
      .flat();
  });
  return mergeCandidates(candidates, viewport);
}
