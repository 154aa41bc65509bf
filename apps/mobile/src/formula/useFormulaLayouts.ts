import type { FormulaLayout, FormulaLayouts } from '@app/core/scene/formulaLayout';
import { useEffect, useMemo, useRef, useState } from 'react';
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
  const requestedSourcesRef = useRef(new Set<string>());

  const layouts = useMemo(() => {
    const availableLayouts = new Map<string, FormulaLayout>();
    for (const latex of sources) {
      const layout = loadedLayouts?.get(latex) ?? typesetter.getCachedLayout(latex);
      if (layout) availableLayouts.set(latex, layout);
    }
    return availableLayouts;
  }, [typesetter, sources, loadedLayouts]);

  useEffect(() => {
    const requestedSources = requestedSourcesRef.current;
    for (const latex of sources) {
      if (layouts.has(latex) || requestedSources.has(latex)) continue;

      requestedSources.add(latex);
      void typesetter
        .typesetFormula(latex)
        .then((layout) =>
          setLoadedLayouts((previousLayouts) => new Map(previousLayouts).set(latex, layout)),
        );
    }
  }, [typesetter, sources, layouts]);

  return layouts;
}
