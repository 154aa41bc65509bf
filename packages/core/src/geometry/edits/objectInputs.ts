import type { Result } from '../../common/result';
import { parseNumberInput } from '../../expression/numberInput';
import { formatComputedNumber } from '../../math/formatNumber';
import type { FormulaField } from '../definitions/kindDefinition';
import { KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import type { Figure } from '../evaluation/figure';
import { formatFormula } from '../formulas/formatFormula';
import type { GeometryContent } from '../model/geometryContent';
import type { GeometryFormula } from '../model/geometryFormula';
import type { Construction, GeometryObject, ObjectKind } from '../model/geometryObject';
import { readFormulaInputs, type EvaluateContent, type FieldError } from './formulaInputs';
import { updateObject } from './updateObjects';

const COORDINATE_DIGIT_COUNT = 8;

/** The numeric inputs that can be typed for a kind. Those of a free point are its coordinates. */
export function listInputFields(kind: ObjectKind): readonly FormulaField[] {
  return KIND_DEFINITIONS[kind === 'point' ? 'coordinatePoint' : kind].formulaFields ?? [];
}

export function listInputTexts(figure: Figure, object: GeometryObject): string[] {
  if (object.kind === 'point') {
    const { x, y } = object.position;
    return [x, y].map((coordinate) => formatComputedNumber(coordinate, COORDINATE_DIGIT_COUNT));
  }
  return (object.formulas ?? []).map((formula) => formatFormula(figure, formula));
}

/** Constant coordinates give a free point, which can be dragged. Others follow their formulas. */
export function createTypedPoint(
  formulas: readonly GeometryFormula[],
  [x = 0, y = 0]: readonly number[],
): Construction {
  return formulas.every(({ source }) => parseNumberInput(source, 'degrees').ok)
    ? { kind: 'point', parentIds: [], position: { x, y } }
    : { kind: 'coordinatePoint', parentIds: [], formulas };
}

export function setObjectInputs<Content extends GeometryContent>(
  content: Content,
  evaluateContent: EvaluateContent<Content>,
  target: GeometryObject,
  texts: readonly string[],
): Result<Content, FieldError> {
  const inputs = readFormulaInputs(content, evaluateContent, {
    fields: listInputFields(target.kind),
    texts,
    objectIndex: content.objects.findIndex(({ id }) => id === target.id),
  });
  if (!inputs.ok) return inputs;

  const { formulas, values } = inputs.value;
  const value = updateObject(inputs.value.content, target.id, (object) => {
    const { id, kind, label, style } = object;
    return kind === 'point' || kind === 'coordinatePoint'
      ? { id, label, style, ...createTypedPoint(formulas, values) }
      : { ...object, formulas };
  });
  return { ok: true, value };
}
