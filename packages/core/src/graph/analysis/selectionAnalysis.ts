import { containsPoint } from '../../math/bounds';
import type { Point } from '../../math/vector';
import { getWorldBounds } from '../../math/viewport';
import { COORDINATE_NAMES } from '../../plot/curveDefinition';
import type { KeyPoint, KeyPointKind } from '../../plot/keyPoints/keyPoints';
import type { EvaluatedRow } from '../evaluateGraph';
import { formatCoordinate, getUnitSymbol } from '../scene/coordinateText';
import { getKeyPoints, listRowCurves, traceRow, type AnalysisContext } from './rowAnalysis';
import { findNearestItem, findSelectedRow, type CurveSelection } from './traceTool';

/** The point that the callout describes. */
export interface Focus {
  readonly point: Point;
  /** Empty for a traced point that is not a key point. */
  readonly title: string;
  readonly coordinateText: string;
}

export interface SelectionAnalysis {
  /** The selected row's text. */
  readonly source: string;
  readonly color: string;
  readonly keyPoints: readonly KeyPoint[];
  readonly focus?: Focus;
}

const KIND_TITLES: Readonly<Record<KeyPointKind, string>> = {
  maximum: 'Maximum',
  minimum: 'Minimum',
  turningPoint: 'Turning point',
  root: 'Root',
  xIntercept: 'x-intercept',
  yIntercept: 'y-intercept',
  intersection: 'Intersection',
  hole: 'Hole',
  openEnd: 'Not included',
  closedEnd: 'Included',
};

function findFocusedPoint(
  row: EvaluatedRow,
  { target, keyPointKind }: CurveSelection,
  context: AnalysisContext,
): KeyPoint | undefined {
  if (keyPointKind !== undefined) {
    const keyPoints = getKeyPoints(row, context).filter(({ kinds }) =>
      kinds.includes(keyPointKind),
    );
    return findNearestItem(keyPoints, target, Infinity, context);
  }
  const point = traceRow(row, target, context);
  return point && { point, kinds: [] };
}

function describePoint(
  { point, kinds }: KeyPoint,
  row: EvaluatedRow,
  context: AnalysisContext,
): Focus {
  const curve = listRowCurves(row, context)[0]?.curve;
  const { angleUnit } = context.graph.scope;
  const coordinates = COORDINATE_NAMES.map((name) =>
    formatCoordinate(point[name], curve ? getUnitSymbol(curve, name, angleUnit) : ''),
  );
  const label = row.result.kind === 'point' ? row.result.label : undefined;
  return {
    point,
    title: label ?? kinds.map((kind) => KIND_TITLES[kind]).join(' · '),
    coordinateText: `(${coordinates.join(', ')})`,
  };
}

export function formatFocus({ title, coordinateText }: Focus): string {
  return `${title} ${coordinateText}`.trim();
}

/** Returns undefined when nothing is selected, or the selected row is now hidden or deleted. */
export function analyzeSelection(
  selection: CurveSelection | undefined,
  context: AnalysisContext,
): SelectionAnalysis | undefined {
  const row = findSelectedRow(selection, context);
  if (selection === undefined || row === undefined) return undefined;

  // Without this check, panning the focused point away would move the callout to another one.
  const anchor = row.result.kind === 'point' ? row.result.point : selection.target;
  const isInView = containsPoint(getWorldBounds(context.viewport), anchor);
  const focusedPoint = isInView ? findFocusedPoint(row, selection, context) : undefined;
  return {
    source: row.row.source,
    color: row.row.style.color,
    keyPoints: getKeyPoints(row, context),
    focus: focusedPoint && describePoint(focusedPoint, row, context),
  };
}
