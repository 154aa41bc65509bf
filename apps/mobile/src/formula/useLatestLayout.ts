import type { FormulaLayout } from '@app/core/scene/formulaLayout';
import { useEffect, useState } from 'react';
import { useFormulaTypesetter } from './FormulaTypesetterProvider';

interface LayoutRequest {
  readonly latex: string;
  readonly isPending: boolean;
  /** While the request is pending, the layout of the previous request. */
  readonly layout: FormulaLayout | undefined;
}

/**
 * Returns the layout of `latex`, or the previous layout until that one arrives. One request is
 * pending at a time, so the sources that fast typing supersedes are never typeset.
 */
export function useLatestLayout(latex: string, isDraft: boolean): FormulaLayout | undefined {
  const typesetter = useFormulaTypesetter();

  function createRequest(previousLayout?: FormulaLayout): LayoutRequest {
    const cachedLayout = typesetter.getCachedLayout(latex);
    return { latex, isPending: cachedLayout === undefined, layout: cachedLayout ?? previousLayout };
  }

  const [request, setRequest] = useState(createRequest);
  if (!request.isPending && request.latex !== latex) setRequest(createRequest(request.layout));

  // A layout that is already shown is requested too, so that a finished draft gets stored.
  useEffect(() => {
    let isCurrent = true;
    void typesetter.typesetFormula(request.latex, { isDraft }).then((layout) => {
      if (isCurrent && request.isPending) setRequest({ ...request, isPending: false, layout });
    });
    return () => {
      isCurrent = false;
    };
  }, [typesetter, request, isDraft]);

  return request.layout;
}
