import { least } from 'd3-array';
import { createMemoizer } from '../../common/memoize';
import { getDistanceToPolylines } from '../../math/nearestPoint';
import type { Point } from '../../math/vector';
import { listViewportValues, toScreenPoint, type Viewport } from '../../math/viewport';
import { findKeyPoints, type KeyPoint } from '../../plot/keyPoints/keyPoints';
import { findTracePoint } from '../../plot/keyPoints/tracePoint';
import type { PlottedCurve } from '../../plot/plotCurve';
import type { PlotQuality } from '../../plot/plotQuality';
import type { EvaluatedRow, GraphEvaluation } from '../evaluateGraph';
import { getRowPlot } from '../scene/rowPlot';

/** The graph as it is drawn. */
export interface AnalysisContext {
  readonly graph: GraphEvaluation;
  readonly viewport: Viewport;
  readonly quality: PlotQuality;
}

interface KeyPointCache {
  latest?: readonly KeyPoint[];
}

/** With more curves than this, drawing alone takes most of an animation frame. */
const MAX_LIVE_CURVE_COUNT = 5;

const memoizeCache = createMemoizer<EvaluatedRow, KeyPointCache>();
const memoizeKeyPoints = createMemoizer<KeyPointCache, readonly KeyPoint[]>();

export function listVisibleRows({ rows }: GraphEvaluation): EvaluatedRow[] {
  return rows.filter(({ row }) => !row.isHidden);
}

export function listRowCurves(
  { result }: EvaluatedRow,
  { viewport, quality }: AnalysisContext,
): readonly PlottedCurve[] {
  return getRowPlot(result, viewport, quality).curves;
}

function computeKeyPoints(row: EvaluatedRow, context: AnalysisContext): KeyPoint[] {
  const selected = listRowCurves(row, context);
  const others = listVisibleRows(context.graph)
    .filter((other) => other !== row)
    .flatMap((other) => listRowCurves(other, context));
  const isCheap =
    selected.length + others.length <= MAX_LIVE_CURVE_COUNT &&
    selected.every(({ curve }) => curve.kind === 'explicit');
  const { viewport, quality } = context;
  return quality === 'rest' || isCheap ? findKeyPoints(selected, others, viewport, quality) : [];
}

/**
 * Keeps analysis within the frame budget. A pan reuses the latest points until it ends. An
 * animation updates them live for a few function graphs, and otherwise hides them until it stops.
 */
export function getKeyPoints(row: EvaluatedRow, context: AnalysisContext): readonly KeyPoint[] {
  const cache = memoizeCache(row, context.graph.rows, () => ({}));
  if (context.quality === 'interactive') return (cache.latest ??= computeKeyPoints(row, context));

  const dependencies = listViewportValues(context.viewport);
  cache.latest = memoizeKeyPoints(cache, dependencies, () => computeKeyPoints(row, context));
  return cache.latest;
}

/** Returns the point of `row` that a finger at the world point `target` traces. */
export function traceRow(
  row: EvaluatedRow,
  target: Point,
  context: AnalysisContext,
): Point | undefined {
  if (row.result.kind === 'point') return row.result.point;

  const screenTarget = toScreenPoint(context.viewport, target);
  const nearestCurve = least(listRowCurves(row, context), ({ polylines }) =>
    getDistanceToPolylines(polylines, screenTarget),
  );
  return nearestCurve && findTracePoint(nearestCurve, target, context.viewport);
}
