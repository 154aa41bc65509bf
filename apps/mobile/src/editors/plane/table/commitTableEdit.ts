import type { Edit } from '@app/core/editor/editorStore';
import { getTablePoints } from '@app/core/graph/table/dataTable';
import { containsPoint } from '@app/core/math/bounds';
import { getWorldBounds } from '@app/core/math/viewport';
import type { PlaneContent } from '@app/core/plane/planeContent';
import { fitPlaneView, getViewport, type PlaneSession } from '../planeSession';

/** When `edit` starts plotting and a point would be off screen, also fits the view to the data. */
export function commitTableEdit(session: PlaneSession, edit: Edit<PlaneContent>): void {
  const { store } = session;
  const wasPlotted = store.getState().content.table.isPlotted;
  store.commitEdit(edit);

  const { table } = store.getState().content;
  const visibleBounds = getWorldBounds(getViewport(session));
  const isVisible = getTablePoints(table).every((point) => containsPoint(visibleBounds, point));
  if (table.isPlotted && !wasPlotted && !isVisible) fitPlaneView(session);
}
