import {
  excludeItems,
  findItemsById,
  findRecolorableItems,
  getItemIds,
  replaceItems,
  transformItem,
} from '../edits';
import type { WhiteboardItem } from '../item';
import type { ToolContext, ToolResult } from './toolContext';

const DUPLICATE_OFFSET_PX = 24;

/** Replaces the item that has the same id, or adds `item`, and selects it. */
export function saveItem(item: WhiteboardItem, { items }: ToolContext): ToolResult {
  const isOnBoard = items.some(({ id }) => id === item.id);
  return {
    items: isOnBoard ? replaceItems(items, [item]) : items.concat(item),
    selectedIds: getItemIds([item]),
  };
}

export function setSelectionColor(color: string, { items, selectedIds }: ToolContext): ToolResult {
  const recoloredItems = findRecolorableItems(findItemsById(items, selectedIds))
    .filter((item) => item.color !== color)
    .map((item) => ({ ...item, color }));
  if (recoloredItems.length === 0) return { selectedIds };
  return { items: replaceItems(items, recoloredItems), selectedIds };
}

export function duplicateSelection({
  items,
  selectedIds,
  zoom,
  createId,
}: ToolContext): ToolResult {
  const offset = DUPLICATE_OFFSET_PX / zoom;
  const duplicates = findItemsById(items, selectedIds).map((item) =>
    transformItem({ ...item, id: createId() }, { x: offset, y: offset, scale: 1 }),
  );
  return { items: items.concat(duplicates), selectedIds: getItemIds(duplicates) };
}

export function deleteSelection({ items, selectedIds }: ToolContext): ToolResult {
  return { items: excludeItems(items, selectedIds) };
}
