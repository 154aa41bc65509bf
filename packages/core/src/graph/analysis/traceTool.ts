import { least } from 'd3-array';
import {
  HIT_RADIUS_PX,
  TAP_TOLERANCE_PX,
  type CanvasPointerEvent,
} from '../../editor/pointerEvent';
import { findNearestPoint } from '../../math/nearestPoint';
import type { Point } from '../../math/vector';
import { toScreenPoint, toWorldPoint } from '../../math/viewport';
import type { KeyPoint, KeyPointKind } from '../../plot/keyPoints/keyPoints';
import { getScreenDistance } from '../../plot/screenPolyline';
import type { EvaluatedRow } from '../evaluateGraph';
import {
  getKeyPoints,
  listRowCurves,
  listVisibleRows,
  traceRow,
  type AnalysisContext,
} from './rowAnalysis';

export interface CurveSelection {
  readonly rowId: string;
  /** In world coordinates. The focused point is derived from it, and so follows an edited curve. */
  readonly target: Point;
  /** Set when the focused point is the key point of this kind nearest to `target`. */
  readonly keyPointKind?: KeyPointKind;
}

export interface TraceState {
  readonly selection?: CurveSelection;
  /** Set while a pointer that went down on the selected curve is captured. */
  readonly gesture?: { readonly downPoint: Point; readonly isSliding: boolean };
}

const SLIDE_SNAP_RADIUS_PX = 8;

export function findSelectedRow(
  selection: CurveSelection | undefined,
  { graph }: AnalysisContext,
): EvaluatedRow | undefined {
  return selection && listVisibleRows(graph).find(({ row }) => row.id === selection.rowId);
}

/** Returns the item whose world point is nearest to `target` on screen, if within `radiusPx`. */
export function findNearestItem<Item extends { readonly point: Point }>(
  items: readonly Item[],
  target: Point,
  radiusPx: number,
  { viewport }: AnalysisContext,
): Item | undefined {
  const getDistancePx = ({ point }: Item): number => getScreenDistance(viewport, point, target);
  const nearest = least(items, getDistancePx);
  return nearest && getDistancePx(nearest) <= radiusPx ? nearest : undefined;
}

/** Returns the row that a touch at `target` hits, and its nearest point. Points beat curves. */
function findHit(
  rows: readonly EvaluatedRow[],
  target: Point,
  context: AnalysisContext,
): { readonly row: EvaluatedRow; readonly point: Point } | undefined {
  const { viewport } = context;
  const pointHits = rows.flatMap((row) =>
    row.result.kind === 'point' ? [{ row, point: row.result.point }] : [],
  );
  const curveHits = rows.flatMap((row) => {
    const polylines = listRowCurves(row, context).flatMap((curve) => curve.polylines);
    const screenPoint = findNearestPoint(polylines, toScreenPoint(viewport, target));
    return screenPoint ? [{ row, point: toWorldPoint(viewport, screenPoint) }] : [];
  });
  return (
    findNearestItem(pointHits, target, HIT_RADIUS_PX, context) ??
    findNearestItem(curveHits, target, HIT_RADIUS_PX, context)
  );
}

export function createKeyPointSelection(
  { row }: EvaluatedRow,
  { point, kinds }: KeyPoint,
): CurveSelection {
  return { rowId: row.id, target: point, keyPointKind: kinds[0] };
}

function selectKeyPoint(
  row: EvaluatedRow,
  target: Point,
  radiusPx: number,
  context: AnalysisContext,
): CurveSelection | undefined {
  const keyPoint = findNearestItem(getKeyPoints(row, context), target, radiusPx, context);
  return keyPoint && createKeyPointSelection(row, keyPoint);
}

function selectByTap(
  selectedRow: EvaluatedRow | undefined,
  target: Point,
  context: AnalysisContext,
): CurveSelection | undefined {
  const hit = findHit(listVisibleRows(context.graph), target, context);
  const hitSelection = hit && { rowId: hit.row.row.id, target: hit.point };
  if (hit?.row.result.kind === 'point') return hitSelection;

  return (
    (selectedRow && selectKeyPoint(selectedRow, target, HIT_RADIUS_PX, context)) ??
    (hit && selectKeyPoint(hit.row, target, HIT_RADIUS_PX, context)) ??
    hitSelection
  );
}

function selectBySlide(row: EvaluatedRow, target: Point, context: AnalysisContext): CurveSelection {
  const point = traceRow(row, target, context);
  const snapped = point && selectKeyPoint(row, point, SLIDE_SNAP_RADIUS_PX, context);
  return snapped ?? { rowId: row.row.id, target };
}

/**
 * A tap selects a curve, a point or a key point, and a tap on nothing clears the selection.
 * A drag traces only if it starts on the selected curve, so that any other drag pans.
 */
export function handleTraceEvent(
  state: TraceState,
  event: CanvasPointerEvent,
  context: AnalysisContext,
): TraceState {
  const { selection, gesture } = state;
  if (event.type === 'cancel') return { selection };

  const { worldPoint } = event;
  const row = findSelectedRow(selection, context);
  if (event.type === 'down') {
    const isOnCurve = row && row.result.kind !== 'point' && findHit([row], worldPoint, context);
    return {
      selection,
      gesture: isOnCurve ? { downPoint: worldPoint, isSliding: false } : undefined,
    };
  }

  const isSliding =
    row !== undefined &&
    gesture !== undefined &&
    (gesture.isSliding ||
      getScreenDistance(context.viewport, gesture.downPoint, worldPoint) > TAP_TOLERANCE_PX);
  if (isSliding) {
    return {
      selection: selectBySlide(row, worldPoint, context),
      gesture: event.type === 'move' ? { ...gesture, isSliding } : undefined,
    };
  }
  return event.type === 'up' ? { selection: selectByTap(row, worldPoint, context) } : state;
}
