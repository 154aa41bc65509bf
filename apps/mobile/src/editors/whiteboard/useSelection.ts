import type { Bounds } from '@app/core/math/bounds';
import { findItemsById, NO_ITEM_IDS } from '@app/core/whiteboard/edits';
import type { WhiteboardItem } from '@app/core/whiteboard/item';
import { getCombinedBounds } from '@app/core/whiteboard/itemBounds';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useWhiteboard } from './whiteboardContext';

export interface Selection {
  readonly items: readonly WhiteboardItem[];
  readonly worldBounds: Bounds;
}

/** Returns undefined when nothing is selected, and during a gesture. */
export function useSelection(): Selection | undefined {
  const { store, controller } = useWhiteboard();
  const boardItems = useStore(store, ({ content }) => content.items);
  const itemIds = useStore(controller, ({ gesture, selectedIds }) =>
    gesture ? NO_ITEM_IDS : selectedIds,
  );

  return useMemo(() => {
    const items = findItemsById(boardItems, itemIds);
    const worldBounds = getCombinedBounds(items);
    return worldBounds && { items, worldBounds };
  }, [boardItems, itemIds]);
}

/** Returns the items that a gesture is moving or resizing. */
export function useMovingItems(): readonly WhiteboardItem[] | undefined {
  return useStore(useWhiteboard().controller, ({ gesture }) =>
    gesture?.kind === 'transform' && gesture.transform ? gesture.items : undefined,
  );
}
