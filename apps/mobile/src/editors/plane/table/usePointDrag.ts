import { createPointDrag, type PointDrag } from '@app/core/graph/table/pointDrag';
import { useMemo } from 'react';
import { getViewport, usePlaneSession } from '../planeSession';

export function usePointDrag(): PointDrag {
  const session = usePlaneSession();
  return useMemo(
    () =>
      createPointDrag({
        store: session.store,
        getViewport: () => getViewport(session),
        getPlottedPoints: () => session.evaluationStore.getState().table.points,
      }),
    [session],
  );
}
