import type { CreateId } from '../../common/id';
import { TAP_TOLERANCE_PX } from '../../editor/pointerEvent';
import { getDistance, type Point } from '../../math/vector';
import type { ItemIds } from '../edits';
import type { WhiteboardItem } from '../item';
import type { ToolSettings } from './toolSettings';

/** What a gesture reads besides its own state and the pointer. */
export interface ToolContext {
  readonly items: WhiteboardItem[];
  readonly settings: ToolSettings;
  readonly selectedIds: ItemIds;
  /** Pixels per world unit. */
  readonly zoom: number;
  readonly createId: CreateId;
}

export interface ToolResult {
  /** All items of the board, to commit as one undo entry. Absent when they are unchanged. */
  readonly items?: WhiteboardItem[];
  /** Absent after drawing or erasing, which leaves nothing selected. */
  readonly selectedIds?: ItemIds;
}

export function isWithinTapTolerance(a: Point, b: Point, zoom: number): boolean {
  return getDistance(a, b) * zoom <= TAP_TOLERANCE_PX;
}
