import type { FormulaField } from '@app/core/geometry/definitions/kindDefinition';
import type { GeometrySettings } from '@app/core/geometry/model/geometryContent';
import { getUnitSuffix } from '@app/core/geometry/measurements/formatMeasure';
import type { ValueType } from '@app/core/geometry/values/geometryValue';
import type { Field } from './FieldRow';

/** Customary names, which include letters that the math keyboard lacks. */
const NAME_SUGGESTIONS: Partial<Record<ValueType, string>> = {
  point: "OPQMGHFIN'",
  vector: 'WNfTFRP',
  angle: 'αβγθφ',
};

export function createNameField(text: string, valueType: ValueType | undefined): Field {
  const suggestions = ((valueType && NAME_SUGGESTIONS[valueType]) ?? '').split('');
  return { label: 'Name', text, suggestions, isNarrow: true };
}

export function createFormulaFields(
  formulaFields: readonly FormulaField[],
  texts: readonly string[],
  suggestions: readonly string[],
  settings: GeometrySettings,
): Field[] {
  return formulaFields.map(({ label, quantity }, index) => {
    const unit = getUnitSuffix(quantity, settings).trim();
    return {
      label: unit === '' ? label : `${label} (${unit})`,
      text: texts[index] ?? '',
      suggestions,
    };
  });
}
