import type { ParameterValues } from '../expression/scope';
import { evaluateFigure } from '../geometry/evaluation/evaluateFigure';
import type { Figure } from '../geometry/evaluation/figure';
import { evaluateGraph, type GraphEvaluation } from '../graph/evaluateGraph';
import type { PlaneContent } from './planeContent';

export interface PlaneEvaluation {
  readonly content: PlaneContent;
  readonly graph: GraphEvaluation;
  readonly figure: Figure;
}

/**
 * `overrides` holds animated values, by slider name or by the id of a point on a path.
 * `previous` only saves work: the result has the same values without it.
 */
export function evaluatePlane(
  content: PlaneContent,
  overrides: ParameterValues = {},
  previous?: PlaneEvaluation,
): PlaneEvaluation {
  const graph = evaluateGraph(content, overrides);
  return { content, graph, figure: evaluateFigure(content, graph, overrides, previous?.figure) };
}
