import type { Figure } from '../evaluation/figure';
import type { FormulaReference, GeometryFormula } from '../model/geometryFormula';
import { getObjectName } from '../naming/objectNames';
import { parseStoredFormula } from './formulaParameters';

/** Spells a measurement with the objects' current names, in a form that `parseFormula` reads. */
export function formatReference(
  figure: Figure,
  { measure, objectIds }: Omit<FormulaReference, 'name'>,
): string {
  const names = objectIds.map((id) => getObjectName(figure, id)).join('');
  if (measure === 'size' || measure === 'distance') return names;
  return measure === 'angle' ? `∠${names}` : `${measure}(${names})`;
}

/** The source as typed, updated for objects that have been renamed since. */
export function formatFormula(figure: Figure, formula: GeometryFormula): string {
  return parseStoredFormula(formula).occurrences.reduceRight((text, { name, span }) => {
    const reference = formula.references.find((candidate) => candidate.name === name);
    if (reference === undefined) return text;
    return text.slice(0, span.start) + formatReference(figure, reference) + text.slice(span.end);
  }, formula.source);
}
