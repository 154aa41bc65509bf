import type { FormulaLayout } from '@app/core/scene/formulaLayout';
import { createLayout } from './createLayout';
import { FormulaError } from './FormulaError';
import { normalizeLatex } from './normalizeLatex';
import { renderSvg, type MeasureText } from './renderSvg';

/** MathJax also throws on input that exhausts it, such as nesting that overflows the stack. */
const UNEXPECTED_ERROR_CAUSE = 'This formula is too complex. Try splitting it into shorter ones.';

/**
 * Typesets `latex` without a DOM. Without `measureText`, MathJax estimates the width of the
 * characters that the TeX font lacks.
 */
export function convertLatex(latex: string, measureText?: MeasureText): FormulaLayout {
  try {
    return createLayout(renderSvg(normalizeLatex(latex), measureText));
  } catch (error) {
    const cause = error instanceof FormulaError ? error.message : UNEXPECTED_ERROR_CAUSE;
    return { kind: 'failure', cause };
  }
}
