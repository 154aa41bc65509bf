import { isHighlighterStroke, type InkItem, type TypedItem, type WhiteboardItem } from './item';
import { composePlacements, createPlacement, type Placement } from './placement';
import { MAX_ITEM_COUNT, type WhiteboardContent } from './whiteboardContent';

export type ItemIds = ReadonlySet<string>;

export const NO_ITEM_IDS: ItemIds = new Set();

export function getItemIds(items: readonly WhiteboardItem[]): ItemIds {
  return items.length === 0 ? NO_ITEM_IDS : new Set(items.map((item) => item.id));
}

export function findItemsById(
  items: readonly WhiteboardItem[],
  itemIds: ItemIds,
): WhiteboardItem[] {
  return itemIds.size === 0 ? [] : items.filter((item) => itemIds.has(item.id));
}

export function excludeItems(items: readonly WhiteboardItem[], itemIds: ItemIds): WhiteboardItem[] {
  return items.filter((item) => !itemIds.has(item.id));
}

/** Returns `content` itself when `items` is unchanged or exceeds MAX_ITEM_COUNT. */
export function setItems(content: WhiteboardContent, items: WhiteboardItem[]): WhiteboardContent {
  return items === content.items || items.length > MAX_ITEM_COUNT ? content : { ...content, items };
}

/** Replaces each item that has the id of one of `changedItems`. */
export function replaceItems(
  items: readonly WhiteboardItem[],
  changedItems: readonly WhiteboardItem[],
): WhiteboardItem[] {
  const changedItemsById = new Map(changedItems.map((item) => [item.id, item]));
  return items.map((item) => changedItemsById.get(item.id) ?? item);
}

/** `transform` maps world points to world points. */
export function transformItem(item: WhiteboardItem, transform: Placement): WhiteboardItem {
  const placement = composePlacements(transform, item);
  return { ...item, ...createPlacement(placement, placement.scale) };
}

/** Highlighters have their own colours, so they are recoloured only when nothing else can be. */
export function findRecolorableItems(items: readonly WhiteboardItem[]): (InkItem | TypedItem)[] {
  const coloredItems = items.filter((item) => 'color' in item);
  return coloredItems.every(isHighlighterStroke)
    ? coloredItems
    : coloredItems.filter((item) => !isHighlighterStroke(item));
}
