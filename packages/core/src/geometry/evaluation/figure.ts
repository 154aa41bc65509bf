import type { GraphEvaluation } from '../../graph/evaluateGraph';
import type { EvaluationContext } from '../definitions/kindDefinition';
import { KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import type { GeometryObject } from '../model/geometryObject';
import {
  hasValueType,
  type GeometryValue,
  type ValueOfType,
  type ValueType,
} from '../values/geometryValue';
import type { FigureStructure } from './figureStructure';
import { findRowValue } from './rowValues';

/** Everything that determines the values of a figure. */
export interface FigureInputs extends EvaluationContext {
  readonly objects: readonly GeometryObject[];
  readonly graph: GraphEvaluation;
}

/** The objects of a document with their computed values. */
export interface Figure extends FigureInputs {
  readonly structure: FigureStructure;
  /** Indexed as in `structure`. */
  readonly values: readonly (GeometryValue | undefined)[];
}

export function findObject(figure: Figure, id: string | undefined): GeometryObject | undefined {
  return figure.objects[figure.structure.indexById.get(id ?? '') ?? -1];
}

/** `id` is that of an object, an expression row or an axis. */
export function findValue(figure: Figure, id: string | undefined): GeometryValue | undefined {
  if (id === undefined) return undefined;

  const index = figure.structure.indexById.get(id);
  return index === undefined ? findRowValue(figure.graph, id) : figure.values[index];
}

export function findTypedValue<Type extends ValueType>(
  figure: Figure,
  id: string | undefined,
  types: readonly Type[],
): ValueOfType<Type> | undefined {
  const value = findValue(figure, id);
  return hasValueType(value, types) ? value : undefined;
}

/** Unlike the type of its value, it is known while the object is undefined. */
export function findValueType(figure: Figure, id: string | undefined): ValueType | undefined {
  const object = findObject(figure, id);
  if (object === undefined) return findValue(figure, id)?.type;
  return KIND_DEFINITIONS[object.kind].valueType ?? findValueType(figure, object.parentIds[0]);
}
