import { evaluateExpression } from '../../expression/compile';
import { findValue, type Figure } from '../evaluation/figure';
import { measurePoints, measureValue } from '../measurements/measureValue';
import type { FormulaReference, GeometryFormula } from '../model/geometryFormula';
import { parseStoredFormula } from './formulaParameters';

function evaluateReference(figure: Figure, { measure, objectIds }: FormulaReference): number {
  const values = objectIds.map((id) => findValue(figure, id));
  if (values.length === 1) return measureValue(values[0], figure.settings)[measure] ?? NaN;
  if (!values.every((value) => value?.type === 'point')) return NaN;
  return measurePoints(values, figure.settings)[measure] ?? NaN;
}

/** Works in degrees, like every angle in geometry. The result is not finite where undefined. */
export function evaluateFormula(figure: Figure, formula: GeometryFormula): number {
  const { tree } = parseStoredFormula(formula);
  if (tree === undefined) return NaN;

  const values = { ...figure.graph.scope.values };
  for (const reference of formula.references) {
    values[reference.name] = evaluateReference(figure, reference);
  }
  return evaluateExpression(tree, { values, angleUnit: 'degrees' });
}
