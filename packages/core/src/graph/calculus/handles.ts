import { isFinitePoint, type Point } from '../../math/vector';
import type { EvaluatedRow, GraphEvaluation } from '../evaluateGraph';
import { toAreaPoint, type Area } from './area';
import { getRowArea } from './rowArea';
import { getRowTangent } from './tangent';

/** A world point that can be dragged: a tangent's point of contact, or a bound of an area. */
export interface Handle {
  readonly kind: 'tangent' | 'min' | 'max';
  readonly evaluatedRow: EvaluatedRow;
  readonly point: Point;
}

/** A bound stays on the axis where its base is undefined, so that it can be dragged back. */
function getBoundPoint(area: Area, position: number): Point {
  const baseValue = area.evaluateBase(position);
  return toAreaPoint(area, position, Number.isFinite(baseValue) ? baseValue : 0);
}

export function listHandles(evaluatedRow: EvaluatedRow, graph: GraphEvaluation): Handle[] {
  const handles: Handle[] = [];
  const tangent = getRowTangent(evaluatedRow, graph.scope);
  if (tangent && isFinitePoint(tangent.point)) {
    handles.push({ kind: 'tangent', evaluatedRow, point: tangent.point });
  }
  const rowArea = getRowArea(evaluatedRow, graph);
  if (rowArea?.ok) {
    const { area } = rowArea.value;
    handles.push(
      { kind: 'max', evaluatedRow, point: getBoundPoint(area, area.end) },
      { kind: 'min', evaluatedRow, point: getBoundPoint(area, area.start) },
    );
  }
  return handles;
}
