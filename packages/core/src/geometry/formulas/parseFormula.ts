import type { Result } from '../../common/result';
import { isCoordinateName } from '../../expression/coordinates';
import { parseFieldExpression } from '../../expression/numberInput';
import type { Reference } from '../../expression/parse';
import { findValueType, type Figure } from '../evaluation/figure';
import {
  MAX_FORMULA_LENGTH,
  type FormulaReference,
  type GeometryFormula,
} from '../model/geometryFormula';
import { normalizeLabels } from '../naming/labels';
import { findReferences } from './findReferences';
import { removeUnit } from './removeUnit';

/** Returns undefined when `name`, which is not a measurement, is a slider or can become one. */
function findNameError(figure: Figure, name: string): string | undefined {
  if (name in figure.graph.scope.values) return undefined;

  const object = figure.objects.find(({ label }) => label === name);
  if (object && findValueType(figure, object.id) === 'point') {
    return `${name} is a point. Measure points as in AB, angle(ABC) or x(${name}).`;
  }
  if (object) {
    return `${name} isn’t a number. Try radius(${name}), area(${name}) or slope(${name}).`;
  }
  if (name !== name.toLowerCase()) return `Nothing in the figure is called ${name}.`;
  return isCoordinateName(name) ? `${name} can’t be a slider. Use another letter.` : undefined;
}

function findReferenceError(
  { structure }: Figure,
  { name, objectIds }: FormulaReference,
  objectIndex: number,
): string | undefined {
  if (objectIds.length === 0) return `Check the names in ${name}: they aren’t in the figure.`;

  const isForward = objectIds.some(
    (id) => !structure.rowIds.includes(id) && (structure.indexById.get(id) ?? -1) >= objectIndex,
  );
  return isForward ? `${name} can’t be used here: only earlier steps can.` : undefined;
}

function listUsedNames(occurrences: readonly Reference[], kind: Reference['kind']): string[] {
  const matches = occurrences.filter((occurrence) => occurrence.kind === kind);
  return [...new Set(matches.map(({ name }) => name))];
}

/**
 * Reads a numeric input for the object at `objectIndex`, which may measure only earlier objects.
 * A lower-case letter that names nothing is a slider: see `addFormulaParameters`.
 */
export function parseFormula(
  figure: Figure,
  text: string,
  objectIndex = figure.objects.length,
): Result<GeometryFormula> {
  const unitlessText = removeUnit(figure, text);
  if (!unitlessText.ok) return unitlessText;

  const source = normalizeLabels(unitlessText.value).trim();
  if (source === '') return { ok: false, error: 'Type a number or a formula.' };
  if (source.length > MAX_FORMULA_LENGTH) {
    return { ok: false, error: `Use at most ${MAX_FORMULA_LENGTH} characters.` };
  }

  const candidates = findReferences(figure, source);
  // Every label is a name, so that the circle c1 is not read as the product of c and 1.
  const labels = figure.objects.map(({ label }) => label).filter((label) => source.includes(label));
  const variableNames = [...candidates.map(({ name }) => name), ...labels];
  const functionNames = [...figure.graph.functions.keys()].filter(
    (name) => !variableNames.includes(name),
  );
  const parsed = parseFieldExpression(source, { variableNames, functionNames });
  if (!parsed.ok) return { ok: false, error: parsed.error.message };

  const references = [];
  for (const name of listUsedNames(parsed.value.references, 'variable')) {
    const reference = candidates.find((candidate) => candidate.name === name);
    const error = reference
      ? findReferenceError(figure, reference, objectIndex)
      : findNameError(figure, name);
    if (error !== undefined) return { ok: false, error };
    if (reference) references.push(reference);
  }
  const calledNames = listUsedNames(parsed.value.references, 'function');
  const formula = { source, references };
  return {
    ok: true,
    value: calledNames.length > 0 ? { ...formula, functionNames: calledNames } : formula,
  };
}
