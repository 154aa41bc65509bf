import type { Result } from '../../common/result';
import { parseNumberInput } from '../../expression/numberInput';
import { formatComputedNumber } from '../../math/formatNumber';
import type { FormulaField } from '../definitions/kindDefinition';
import { KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import { findObject, type Figure } from '../evaluation/figure';
import { formatFormula } from '../formulas/formatFormula';
import type { GeometryContent } from '../model/geometryContent';
import type { GeometryFormula } from '../model/geometryFormula';
import type { Construction, GeometryObject, ObjectKind } from '../model/geometryObject';
import { readFormulaInputs, type EvaluateContent } from './formulaInputs';
import { listInputOwners } from './inputOwners';

const DISPLAYED_DIGIT_COUNT = 6;
/** Enough for a coordinate to be read back unchanged. */
const EXACT_DIGIT_COUNT = 17;

/** The numeric inputs that can be typed for a kind. Those of a free point are its coordinates. */
export function listInputFields(kind: ObjectKind): readonly FormulaField[] {
  return KIND_DEFINITIONS[kind === 'point' ? 'coordinatePoint' : kind].formulaFields ?? [];
}

export function listInputTexts(
  figure: Figure,
  object: GeometryObject,
  digitCount = DISPLAYED_DIGIT_COUNT,
): string[] {
  if (object.kind === 'point') {
    const { x, y } = object.position;
    return [x, y].map((coordinate) => formatComputedNumber(coordinate, digitCount));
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

/** Replaces one numeric input of an object, in each of its input owners. */
export function setObjectInput<Content extends GeometryContent>(
  content: Content,
  evaluateContent: EvaluateContent<Content>,
  id: string,
  inputIndex: number,
  text: string,
): Result<Content> {
  const figure = evaluateContent(content);
  const object = findObject(figure, id);
  if (object === undefined) return { ok: true, value: content };

  const owners = listInputOwners(figure, object);
  const texts = listInputTexts(figure, owners[0], EXACT_DIGIT_COUNT);
  texts[inputIndex] = text;
  const inputs = readFormulaInputs(content, evaluateContent, {
    fields: listInputFields(owners[0].kind),
    texts,
    objectIndex: figure.objects.findIndex((candidate) => owners.includes(candidate)),
  });
  if (!inputs.ok) return { ok: false, error: inputs.error.message };

  const { formulas, values } = inputs.value;
  const updateOwner = (owner: GeometryObject): GeometryObject =>
    owner.kind === 'point' || owner.kind === 'coordinatePoint'
      ? { id, label: owner.label, style: owner.style, ...createTypedPoint(formulas, values) }
      : { ...owner, formulas };
  const objects = figure.objects.map((candidate) =>
    owners.includes(candidate) ? updateOwner(candidate) : candidate,
  );
  return { ok: true, value: { ...inputs.value.content, objects } };
}
