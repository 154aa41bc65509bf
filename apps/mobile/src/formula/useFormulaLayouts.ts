import type { FormulaLayout, FormulaLayouts } from '@app/core/scene/formulaLayout';
import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useFormulaTypesetter } from './FormulaTypesetterProvider';

/** Returns the same array for as long as `values` has the same elements. */
function useStableArray(values: readonly string[]): readonly string[] {
  const [stableValues, setStableValues] = useState(values);
  if (shallow(stableValues, values)) return stableValues;

  setStableValues(values);
  return values;
}

/**
 * Returns the layouts of `latexSources` that are available, and renders again as the rest arrive.
 * `latexSources` need not be memoized: the result keeps its identity while they stay equal.
 */
export function useFormulaLayouts(latexSources: readonly string[]): FormulaLayouts {
  const typesetter = useFormulaTypesetter();
  const sources = useStableArray(latexSources);
  const [loadedLayouts, setLoadedLayouts] = useState<FormulaLayouts>();

  const layouts = useMemo(() => {
    const availableLayouts = new Map<string, FormulaLayout>();
    for (const latex of sources) {
      const layout = loadedLayouts?.get(latex) ?? typesetter.getCachedLayout(latex);
      if (layout) availableLayouts.set(latex, layout);
    }
    return availableLayouts;
  }, [typesetter, sources, loadedLayouts]);

  useEffect(() => {
    const missingSources = sources.filter((latex) => !layouts.has(latex));
    if (missingSources.length === 0) return undefined;

    let isCurrent = true;
    // Waiting for all would let one slow formula hold back those that the cache already has.
    const pendingPairs = missingSources.map(
      async (latex) => [latex, await typesetter.typesetFormula(latex)] as const,
    );
    void Promise.race(pendingPairs).then((pair) => {
      if (isCurrent) setLoadedLayouts(new Map([...layouts, pair]));
    });
    return () => {
      isCurrent = false;
    };
  }, [typesetter, sources, layouts]);

  return layouts;
}
