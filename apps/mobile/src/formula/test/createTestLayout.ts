import type { TypesetLayout } from '@app/core/scene/formulaLayout';

/** Sources of different lengths get different layouts. */
export function createTestLayout(latex: string): TypesetLayout {
  return {
    kind: 'typeset',
    width: latex.length,
    height: 1,
    backgrounds: [],
    paths: [],
    textRuns: [],
  };
}
