import { isCompleteRow } from '@app/core/graph/table/dataTable';
import type { PointDrag } from '@app/core/graph/table/pointDrag';
import { buildTouchedPointNodes } from '@app/core/graph/table/touchedPointNodes';
import type { Viewport } from '@app/core/math/viewport';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SceneLayerView } from '../../../canvas/SceneView';
import { useTheme } from '../../../theme/useTheme';
import { usePlaneSession } from '../planeSession';

interface TouchedPointLayerProps {
  readonly pointDrag: PointDrag;
  readonly viewport: Viewport;
}

export function TouchedPointLayer({ pointDrag, viewport }: TouchedPointLayerProps): ReactNode {
  const { scene } = useTheme();
  const rowIndex = useStore(pointDrag.dragStore, (drag) => drag?.rowIndex);
  const row = useStore(usePlaneSession().store, ({ content }) =>
    rowIndex === undefined ? undefined : content.table.rows[rowIndex],
  );
  if (rowIndex === undefined || row === undefined || !isCompleteRow(row)) return null;

  const nodes = buildTouchedPointNodes(row, rowIndex, viewport, scene);
  return <SceneLayerView nodes={nodes} width={viewport.width} height={viewport.height} />;
}
