import type { PlaneFigureItem } from '@app/core/whiteboard/item';
import { getItemBounds } from '@app/core/whiteboard/itemBounds';
import { buildPlaneFigureNodes } from '@app/core/whiteboard/scene/figureNodes';
import { buildItemGroup } from '@app/core/whiteboard/scene/itemGroup';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { usePlaneSession, usePlotQuality } from '../../plane/planeSession';
import { CroppedLayer } from './CroppedLayer';
import type { LayerProps } from './layerProps';

interface ActiveFigureLayerProps extends LayerProps {
  readonly item: PlaneFigureItem;
}

/** The only layer that is redrawn while a slider plays or a point is dragged. */
export function ActiveFigureLayer({
  item,
  viewport,
  resources,
}: ActiveFigureLayerProps): ReactElement {
  const evaluation = useStore(usePlaneSession().evaluationStore);
  const figureNodes = buildPlaneFigureNodes(item, evaluation, resources, usePlotQuality());
  return (
    <CroppedLayer
      viewport={viewport}
      worldBounds={getItemBounds(item)}
      buildNodes={(croppedViewport) => [buildItemGroup(item, croppedViewport, figureNodes)]}
    />
  );
}
