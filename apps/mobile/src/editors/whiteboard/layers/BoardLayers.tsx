import { excludeItems, getItemIds } from '@app/core/whiteboard/edits';
import type { WhiteboardItem } from '@app/core/whiteboard/item';
import { buildMediaNodes } from '@app/core/whiteboard/scene/mediaNodes';
import { buildPaperNodes } from '@app/core/whiteboard/scene/paperNodes';
import { buildWritingNodes } from '@app/core/whiteboard/scene/writingNodes';
import { memo, useMemo } from 'react';
import { useStore } from 'zustand';
import { SceneLayerView } from '../../../canvas/SceneView';
import { useWhiteboard } from '../whiteboardContext';
import { GestureLayer } from './GestureLayer';
import type { LayerProps } from './layerProps';

/** The board's items, without those that the current gesture has erased or is moving. */
function useStaticItems(): readonly WhiteboardItem[] {
  const { store, controller } = useWhiteboard();
  const boardItems = useStore(store, ({ content }) => content.items);
  const items = useStore(controller, ({ gesture }) =>
    gesture?.kind === 'erase' ? gesture.remainingItems : boardItems,
  );
  const movingItems = useStore(controller, ({ gesture }) =>
    gesture?.kind === 'transform' && gesture.transform ? gesture.items : undefined,
  );
  return movingItems ? excludeItems(items, getItemIds(movingItems)) : items;
}

/** Draws the board as separate bitmaps, so that a moving pen redraws only the topmost. */
export const BoardLayers = memo(function BoardLayers({ viewport, resources }: LayerProps) {
  const { width, height } = viewport;
  const paper = useStore(useWhiteboard().store, ({ content }) => content.page.paper);
  const items = useStaticItems();
  const paperNodes = useMemo(
    () => buildPaperNodes(paper, viewport, resources.theme),
    [paper, viewport, resources.theme],
  );
  const backgroundNodes = [...paperNodes, ...buildMediaNodes(items, viewport, resources)];
  const writingNodes = buildWritingNodes(items, viewport, resources);

  return (
    <>
      <SceneLayerView nodes={backgroundNodes} width={width} height={height} />
      <SceneLayerView nodes={writingNodes} width={width} height={height} />
      <GestureLayer viewport={viewport} resources={resources} />
    </>
  );
});
