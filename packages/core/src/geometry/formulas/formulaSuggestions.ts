import { findValueType, type Figure } from '../evaluation/figure';
import { listLabeledRows } from '../evaluation/rowValues';
import { listMeasuredObjects, listMeasurements } from '../measurements/listMeasurements';
import type { GeometryObject } from '../model/geometryObject';
import type { ValueType } from '../values/geometryValue';

/**
 * The names that a formula of the object at `objectIndex` can use, the most often needed first.
 * Points are listed so that any two can be combined into a distance.
 */
export function listFormulaSuggestions(
  figure: Figure,
  objectIndex = figure.objects.length,
): string[] {
  const objects = listMeasuredObjects(figure).filter(
    ({ id }) => (figure.structure.indexById.get(id) ?? Infinity) < objectIndex,
  );
  const filterObjects = (type: ValueType): GeometryObject[] =>
    objects.filter(({ id }) => findValueType(figure, id) === type);
  const listNames = (object: GeometryObject): string[] =>
    listMeasurements(figure, object).flatMap(({ formulaText }) => formulaText ?? []);

  const names = new Set([
    ...filterObjects('vector').flatMap(listNames),
    ...Object.keys(figure.graph.scope.values),
    ...[...listLabeledRows(figure.graph), ...filterObjects('point')].map(({ label }) => label),
    ...objects.flatMap(listNames),
  ]);
  return [...names];
}
