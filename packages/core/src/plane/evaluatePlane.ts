import type { ParameterValues } from '../expression/scope';
import { evaluateFigure } from '../geometry/evaluation/evaluateFigure';
import type { Figure } from '../geometry/evaluation/figure';
import { evaluateGraph, type GraphEvaluation } from '../graph/evaluateGraph';
import { evaluateTable, type TableEvaluation } from '../graph/table/evaluateTable';
import type { PlaneContent } from './planeContent';

export interface PlaneEvaluation {
  readonly content: PlaneContent;
  readonly graph: GraphEvaluation;
  readonly table: TableEvaluation;
  readonly figure: Figure;
}

/**
 * `overrides` holds animated values: of sliders, of points on paths and of the table's playback.
 * `previous` only saves work: the result has the same values without it.
 */
export function evaluatePlane(
  content: PlaneContent,
  overrides: ParameterValues = {},
  previous?: PlaneEvaluation,
): PlaneEvaluation {
  const graph = evaluateGraph(content, overrides);
  const table = evaluateTable(content.table, overrides);
  const figure = evaluateFigure(content, graph, overrides, previous?.figure);
  return { content, graph, table, figure };
}
