import type { Result } from '../../common/result';
import { toPlainDigits, toSubscriptDigits } from '../../common/subscript';
import type { Figure } from '../evaluation/figure';
import { listLabeledRows } from '../evaluation/rowValues';
import { MAX_LABEL_LENGTH } from '../model/geometryObject';

const LABEL_PATTERN = /^[A-Za-zΑ-Ωα-ω][A-Za-zΑ-Ωα-ω\d']*$/;

/** Converts stored labels to their display form: `A1'` becomes `A₁′`. */
export function formatLabel(label: string): string {
  return toSubscriptDigits(label).replace(/'/g, '′');
}

/** Converts the subscripts and primes in `text` to the form in which labels are stored. */
export function normalizeLabels(text: string): string {
  return toPlainDigits(text).replace(/[′’‘]/g, "'");
}

function collectUsedNames(figure: Figure): Set<string> {
  const labels = [...figure.objects, ...listLabeledRows(figure.graph)].map(({ label }) => label);
  const { scope, functions } = figure.graph;
  return new Set([...labels, ...Object.keys(scope.values), ...functions.keys()]);
}

/** Returns the first of `stems` that is unused, then tries each with the suffix 1, 2 and so on. */
export function createLabel(figure: Figure, stems: readonly string[], firstSuffix = 0): string {
  const usedNames = collectUsedNames(figure);
  for (let suffix = firstSuffix; ; suffix++) {
    const label = stems
      .map((stem) => (suffix === 0 ? stem : `${stem}${suffix}`))
      .find((candidate) => !usedNames.has(candidate));
    if (label !== undefined) return label;
  }
}

/** Reads a typed name. Names are unique, because formulas refer to objects by name. */
export function parseLabel(figure: Figure, text: string): Result<string> {
  const label = normalizeLabels(text).trim().replace('_', '');
  if (!LABEL_PATTERN.test(label) || label.length > MAX_LABEL_LENGTH) {
    const error = `Start with a letter, and use up to ${MAX_LABEL_LENGTH} letters, digits or ′.`;
    return { ok: false, error };
  }
  if (collectUsedNames(figure).has(label)) {
    return { ok: false, error: `${formatLabel(label)} is already in use. Choose another name.` };
  }
  return { ok: true, value: label };
}
