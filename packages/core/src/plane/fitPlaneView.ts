import { getFigureBounds } from '../geometry/scene/figureBounds';
import { getTablePoints } from '../graph/table/dataTable';
import { getPointBounds, mergeBounds } from '../math/bounds';
import type { Size, View2d } from '../math/viewport';
import type { PlaneEvaluation } from './evaluatePlane';
import { fitViewToData, fitViewToFigure } from './planeView';

export function canFitView({ content, graph }: PlaneEvaluation): boolean {
  return (
    content.table.isPlotted ||
    content.objects.length > 0 ||
    graph.rows.some(({ result }) => result.kind === 'point')
  );
}

/** Shows the plotted table, or else the points and the figure. Undefined when there are none. */
export function getFittedView(
  { content, graph, figure }: PlaneEvaluation,
  size: Size,
): View2d | undefined {
  const tableBounds = content.table.isPlotted && getPointBounds(getTablePoints(content.table));
  if (tableBounds) return fitViewToData(tableBounds, size);

  const points = graph.rows.flatMap(({ row, result }) =>
    result.kind === 'point' && !row.isHidden ? [result.point] : [],
  );
  const allBounds = [getPointBounds(points), getFigureBounds(figure)].filter(
    (bounds) => bounds !== undefined,
  );
  return allBounds.length > 0 ? fitViewToFigure(allBounds.reduce(mergeBounds), size) : undefined;
}
