import type { WhiteboardItem } from './item';
import { composePlacements, createPlacement, type Placement } from './placement';
import { MAX_ITEM_COUNT, type WhiteboardContent } from './whiteboardContent';

export type ItemIds = ReadonlySet<string>;

export function getItemIds(items: readonly WhiteboardItem[]): ItemIds {
  return new Set(items.map((item) => item.id));
}

export function findItemsById({ items }: WhiteboardContent, itemIds: ItemIds): WhiteboardItem[] {
  return itemIds.size === 0 ? [] : items.filter((item) => itemIds.has(item.id));
}

/** Returns `content` itself when `items` is unchanged or exceeds MAX_ITEM_COUNT. */
export function setItems(content: WhiteboardContent, items: WhiteboardItem[]): WhiteboardContent {
  return items === content.items || items.length > MAX_ITEM_COUNT ? content : { ...content, items };
}

/** Returns `content` itself when the board is full. */
export function addItems(
  content: WhiteboardContent,
  newItems: readonly WhiteboardItem[],
): WhiteboardContent {
  return setItems(content, content.items.concat(newItems));
}

export function deleteItems(content: WhiteboardContent, itemIds: ItemIds): WhiteboardContent {
  return { ...content, items: content.items.filter((item) => !itemIds.has(item.id)) };
}

/** Replaces each item that has the id of one of `changedItems`. */
export function replaceItems(
  content: WhiteboardContent,
  changedItems: readonly WhiteboardItem[],
): WhiteboardContent {
  if (changedItems.length === 0) return content;

  const changedItemsById = new Map(changedItems.map((item) => [item.id, item]));
  return { ...content, items: content.items.map((item) => changedItemsById.get(item.id) ?? item) };
}

/** `transform` maps world points to world points. */
export function transformItem(item: WhiteboardItem, transform: Placement): WhiteboardItem {
  const placement = composePlacements(transform, item);
  return { ...item, ...createPlacement(placement, placement.scale) };
}
