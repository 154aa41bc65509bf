import { formatCount } from '../common/formatCount';
import { createMemoizer } from '../common/memoize';
import { describePlane } from '../plane/describePlane';
import { evaluatePlane } from '../plane/evaluatePlane';
import type { PlaneContent } from '../plane/planeContent';
import { isInkItem, type InkItem, type WhiteboardItem } from './item';

const MAX_DESCRIBED_ITEM_COUNT = 20;

const memoizeDescription = createMemoizer<PlaneContent, string>();

function describeItem(item: Exclude<WhiteboardItem, InkItem>): string {
  switch (item.kind) {
    case 'text':
      return `Text: ${item.text}`;
    case 'formula':
      return `Formula: ${item.latex}`;
    case 'photo':
      return 'A photo';
    case 'planeFigure':
      return memoizeDescription(
        item.content,
        [item.title],
        () => `Figure: ${item.title}. ${describePlane(evaluatePlane(item.content))}`,
      );
    case 'plot3dFigure':
      return `3D figure: ${item.title}`;
  }
}

/** Summarizes the board for a screen reader. */
export function describeWhiteboard(items: readonly WhiteboardItem[]): string {
  if (items.length === 0) return 'Empty whiteboard';

  const describedItems = items.filter((item) => !isInkItem(item));
  const inkCount = items.length - describedItems.length;
  return [
    `Whiteboard with ${formatCount(inkCount, 'stroke')}`,
    ...describedItems.slice(0, MAX_DESCRIBED_ITEM_COUNT).map(describeItem),
  ].join('\n');
}
