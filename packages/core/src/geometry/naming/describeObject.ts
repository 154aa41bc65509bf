import { KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import type { Figure } from '../evaluation/figure';
import { formatFormula } from '../formulas/formatFormula';
import { getUnitSuffix } from '../measurements/formatMeasure';
import type { GeometryObject } from '../model/geometryObject';
import { getDisplayName } from './objectNames';

/** How `object` is constructed, as the Steps list shows it: "Midpoint of A and B". */
export function describeObject(figure: Figure, object: GeometryObject): string {
  const { describe, formulaFields = [] } = KIND_DEFINITIONS[object.kind];
  const parentNames = object.parentIds.map((id) => getDisplayName(figure, id));
  const formulaTexts = (object.formulas ?? []).map((formula, index) => {
    const quantity = formulaFields[index]?.quantity ?? 'number';
    return formatFormula(figure, formula) + getUnitSuffix(quantity, figure.settings);
  });
  return describe([...parentNames, ...formulaTexts], object);
}
