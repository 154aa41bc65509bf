import { evaluateGraph } from '@app/core/graph/evaluateGraph';
import { getRowPlot } from '@app/core/graph/scene/rowPlot';
import { createGraphContent } from '@app/core/graph/test/createGraphContent';
import { createViewport, getDistanceToPlotPx } from '@app/core/plot/test/plotFixtures';

const TOLERANCE_PX = 2;

type Pair = readonly [number, number];

interface PlotCase {
  readonly expression: string;
  readonly viewport: readonly [xMin: number, xMax: number, yMin: number, yMax: number];
  /** The range of t or θ. */
  readonly range?: Pair;
  readonly onCurve: readonly Pair[];
  readonly offCurve: readonly Pair[];
}

/** A lower-case e in a row is Euler's number. */
function formatBound(value: number): string {
  return String(value).toUpperCase();
}

export function checkPlotCase(testCase: PlotCase): string | undefined {
  const { expression, range, onCurve, offCurve } = testCase;
  const content = createGraphContent([expression]);
  const expressions = content.expressions.map((row) => ({
    ...row,
    range: range && { min: formatBound(range[0]), max: formatBound(range[1]) },
  }));
  const result = evaluateGraph({ ...content, expressions }).rows[0]?.result;
  if (result?.kind === 'error') return `rejected: ${result.error.message}`;
  if (result?.kind !== 'curve') return `expected a curve, but the row is a ${result?.kind}`;

  const [xMin, xMax, yMin, yMax] = testCase.viewport;
  const viewport = createViewport({ xMin, xMax, yMin, yMax });
  const polylines = getRowPlot(result, viewport, 'rest').curves.flatMap((curve) => curve.polylines);
  const isDrawn = ([x, y]: Pair): boolean =>
    getDistanceToPlotPx({ x, y }, polylines, viewport) <= TOLERANCE_PX;

  const missedPoint = onCurve.find((point) => !isDrawn(point));
  if (missedPoint) return `the curve misses (${missedPoint.join(', ')})`;

  const unexpectedPoint = offCurve.find(isDrawn);
  return unexpectedPoint && `the curve wrongly passes through (${unexpectedPoint.join(', ')})`;
}
