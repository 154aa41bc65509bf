import type { Result } from '../../common/result';
import {
  addParameters,
  updateParameter,
  type ParameterChanges,
} from '../../expression/parameterEdits';
import type { FormulaField, Quantity } from '../definitions/kindDefinition';
import type { Figure } from '../evaluation/figure';
import { evaluateFormula } from '../formulas/evaluateFormula';
import { parseStoredFormula } from '../formulas/formulaParameters';
import { parseFormula } from '../formulas/parseFormula';
import type { GeometryContent } from '../model/geometryContent';
import type { GeometryFormula } from '../model/geometryFormula';
import { MAX_PARENT_COUNT } from '../model/geometryObject';
import { MIN_VERTEX_COUNT } from '../values/polygons';

export type EvaluateContent<Content> = (content: Content) => Figure;

export interface FieldError {
  readonly fieldIndex: number;
  readonly message: string;
}

interface FormulaInputs {
  readonly fields: readonly FormulaField[];
  /** One for each field. */
  readonly texts: readonly string[];
  /** Of the object that is edited. Absent for a new object. */
  readonly objectIndex?: number;
}

interface ReadFormulas<Content> {
  /** With the sliders that the formulas need. */
  readonly content: Content;
  readonly formulas: readonly GeometryFormula[];
  readonly values: readonly number[];
}

/** A run of more new letters than this is a word, such as `length`, and not a product of sliders. */
const MAX_NEW_SLIDER_COUNT = 3;
const NEW_SLIDER_SETTINGS: Readonly<Record<Quantity, ParameterChanges>> = {
  number: {},
  length: { value: 3, min: 0, max: 10 },
  angle: { value: 30, min: 0, max: 360, step: 1 },
  force: { value: 5, min: 0, max: 50 },
  sideCount: { value: 5, min: 3, max: 20, step: 1 },
};

function addFormulaParameters<Content extends GeometryContent>(
  content: Content,
  figure: Figure,
  formula: GeometryFormula,
  quantity: Quantity,
): Content {
  let updatedContent = content;
  for (const name of parseStoredFormula(formula).parameterNames) {
    if (name in figure.graph.scope.values) {
      // Updating a slider, even with no changes, keeps it when no expression row uses it.
      updatedContent = updateParameter(updatedContent, name, {});
    } else {
      updatedContent = addParameters(updatedContent, [name]);
      updatedContent = updateParameter(updatedContent, name, NEW_SLIDER_SETTINGS[quantity]);
    }
  }
  return updatedContent;
}

function findNewSliderError(figure: Figure, formula: GeometryFormula): string | undefined {
  const word = formula.source.match(/[a-z]+/g)?.find((letters) => {
    const newNames = parseStoredFormula(formula).parameterNames.filter(
      (name) => letters.includes(name) && !(name in figure.graph.scope.values),
    );
    return new Set(newNames).size > MAX_NEW_SLIDER_COUNT;
  });
  return word && `“${word}” isn’t known. Measure as in AB, angle(ABC) or area(ABC).`;
}

function findValueError(value: number, quantity: Quantity): string | undefined {
  if (!Number.isFinite(value)) return 'This is undefined for the figure as it is now.';
  if (quantity === 'length' && value <= 0) return 'Use a length greater than 0.';

  const isSideCount =
    Number.isInteger(value) && value >= MIN_VERTEX_COUNT && value <= MAX_PARENT_COUNT;
  return quantity === 'sideCount' && !isSideCount
    ? `Use a whole number from ${MIN_VERTEX_COUNT} to ${MAX_PARENT_COUNT}.`
    : undefined;
}

/** Parses and checks the typed inputs of an object, and creates the sliders that they name. */
export function readFormulaInputs<Content extends GeometryContent>(
  initialContent: Content,
  evaluateContent: EvaluateContent<Content>,
  { fields, texts, objectIndex }: FormulaInputs,
): Result<ReadFormulas<Content>, FieldError> {
  let content = initialContent;
  const formulas = [];
  const values = [];
  for (const [fieldIndex, { quantity }] of fields.entries()) {
    const figure = evaluateContent(content);
    const formula = parseFormula(figure, texts[fieldIndex] ?? '', objectIndex);
    if (!formula.ok) return { ok: false, error: { fieldIndex, message: formula.error } };

    content = addFormulaParameters(content, figure, formula.value, quantity);
    const value = evaluateFormula(evaluateContent(content), formula.value);
    const message = findNewSliderError(figure, formula.value) ?? findValueError(value, quantity);
    if (message !== undefined) return { ok: false, error: { fieldIndex, message } };

    formulas.push(formula.value);
    values.push(value);
  }
  return { ok: true, value: { content, formulas, values } };
}
