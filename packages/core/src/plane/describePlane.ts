import { formatCount } from '../common/formatCount';
import { describeFigure } from '../geometry/measurements/describeFigure';
import { listDescriptionLines, listRowsWithTools } from '../graph/curveTools/describeCurveTools';
import { formatFitEquation } from '../graph/regression/fitEquation';
import type { PlaneEvaluation } from './evaluatePlane';

const DRAWN_RESULT_KINDS = ['curve', 'region', 'point'];

/** Describes what is drawn, for a screen reader. */
export function describePlane({ graph, table, figure }: PlaneEvaluation): string {
  const sources = graph.rows
    .filter(({ row, result }) => !row.isHidden && DRAWN_RESULT_KINDS.includes(result.kind))
    .map(({ row }) => row.source);
  const pointCount = table.points.length;

  const sentences = [
    sources.length > 0 && `Graph of ${sources.join('; ')}.`,
    ...listRowsWithTools(graph).map((row) => `${listDescriptionLines(row, graph).join('. ')}.`),
    pointCount > 0 && `${formatCount(pointCount, 'table point')}.`,
    table.fit && `Best fit ${formatFitEquation(table.fit.equation)}.`,
    describeFigure(figure),
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join(' ') : 'Empty canvas.';
}
