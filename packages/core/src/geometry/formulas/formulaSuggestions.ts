import { findValueType, type Figure } from '../evaluation/figure';
import { listLabeledRows } from '../evaluation/rowValues';
import { listMeasuredObjects, listMeasurements } from '../measurements/listMeasurements';

/**
 * The names that a formula of the object at `objectIndex` can use, shortest first. Points are
 * listed so that any two can be combined into a distance.
 */
export function listFormulaSuggestions(
  figure: Figure,
  objectIndex = figure.objects.length,
): string[] {
  const measurementNames = listMeasuredObjects(figure)
    .filter(({ id }) => (figure.structure.indexById.get(id) ?? Infinity) < objectIndex)
    .flatMap((object) =>
      findValueType(figure, object.id) === 'point'
        ? [object.label]
        : listMeasurements(figure, object).flatMap(({ formulaText }) => formulaText ?? []),
    );
  const names = new Set([
    ...measurementNames,
    ...listLabeledRows(figure.graph).map(({ label }) => label),
    ...Object.keys(figure.graph.scope.values),
  ]);
  // Names of one or two characters keep their order, which puts forces before points.
  return [...names].sort((a, b) => Math.max(a.length, 2) - Math.max(b.length, 2));
}
