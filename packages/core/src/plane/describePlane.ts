import { describeFigure } from '../geometry/measurements/describeFigure';
import { getTablePoints } from '../graph/dataTable';
import type { PlaneEvaluation } from './evaluatePlane';

const DRAWN_RESULT_KINDS = ['curve', 'region', 'point'];

/** Describes what is drawn, for a screen reader. */
export function describePlane({ content, graph, figure }: PlaneEvaluation): string {
  const sources = graph.rows
    .filter(({ row, result }) => !row.isHidden && DRAWN_RESULT_KINDS.includes(result.kind))
    .map(({ row }) => row.source);
  const pointCount = content.table.isPlotted ? getTablePoints(content.table).length : 0;

  const sentences = [
    sources.length > 0 && `Graph of ${sources.join('; ')}.`,
    pointCount > 0 && `${pointCount} table ${pointCount === 1 ? 'point' : 'points'}.`,
    describeFigure(figure),
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join(' ') : 'Empty canvas.';
}
