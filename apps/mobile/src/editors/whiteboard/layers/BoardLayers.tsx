import { getWorldBounds, type Viewport } from '@app/core/math/viewport';
import { excludeItems, getItemIds } from '@app/core/whiteboard/edits';
import { applyErasure, EMPTY_ERASURE } from '@app/core/whiteboard/erase';
import { isMediaItem, type WhiteboardItem } from '@app/core/whiteboard/item';
import { findItemsInBounds } from '@app/core/whiteboard/itemBounds';
import { buildMediaNodes } from '@app/core/whiteboard/scene/mediaNodes';
import { buildPaperNodes } from '@app/core/whiteboard/scene/paperNodes';
import { buildWritingNodes } from '@app/core/whiteboard/scene/writingNodes';
import { memo, useMemo } from 'react';
import { useStore } from 'zustand';
import { SceneLayerView } from '../../../canvas/SceneView';
import { PlaneSessionContext } from '../../plane/planeSession';
import type { ActiveFigure } from '../figures/useActiveFigure';
import { useMovingItems } from '../useSelection';
import { useWhiteboard } from '../whiteboardContext';
import { ActiveFigureLayer } from './ActiveFigureLayer';
import { GestureLayer } from './GestureLayer';
import type { LayerProps } from './layerProps';

/** The visible items, without those that the current gesture has erased or is moving. */
function useStaticItems(viewport: Viewport): readonly WhiteboardItem[] {
  const { store, controller } = useWhiteboard();
  const boardItems = useStore(store, ({ content }) => content.items);
  const visibleItems = useMemo(
    () => findItemsInBounds(boardItems, getWorldBounds(viewport)),
    [boardItems, viewport],
  );
  const erasure = useStore(controller, ({ gesture }) =>
    gesture?.kind === 'erase' ? gesture.erasure : EMPTY_ERASURE,
  );
  const items = applyErasure(visibleItems, erasure);
  const movingItems = useMovingItems();
  return movingItems ? excludeItems(items, getItemIds(movingItems)) : items;
}

interface BoardLayersProps extends LayerProps {
  readonly activeFigure?: ActiveFigure;
}

/** Draws the board as separate bitmaps, so that a pen or a slider redraws only its own. */
export const BoardLayers = memo(function BoardLayers({
  viewport,
  resources,
  activeFigure,
}: BoardLayersProps) {
  const { width, height } = viewport;
  const paper = useStore(useWhiteboard().store, ({ content }) => content.page.paper);
  const items = useStaticItems(viewport);
  const paperNodes = useMemo(
    () => buildPaperNodes(paper, viewport, resources.theme),
    [paper, viewport, resources.theme],
  );
  const inactiveMedia = items.filter(isMediaItem).filter(({ id }) => id !== activeFigure?.item.id);
  const backgroundNodes = [...paperNodes, ...buildMediaNodes(inactiveMedia, viewport, resources)];
  const writingNodes = buildWritingNodes(items, viewport, resources);

  return (
    <>
      <SceneLayerView nodes={backgroundNodes} width={width} height={height} />
      {activeFigure && items.includes(activeFigure.item) && (
        <PlaneSessionContext value={activeFigure.session}>
          <ActiveFigureLayer item={activeFigure.item} viewport={viewport} resources={resources} />
        </PlaneSessionContext>
      )}
      <SceneLayerView nodes={writingNodes} width={width} height={height} />
      <GestureLayer viewport={viewport} resources={resources} />
    </>
  );
});
