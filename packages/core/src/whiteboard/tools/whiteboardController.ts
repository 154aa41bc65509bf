import { createStore } from 'zustand/vanilla';
import type { CreateId } from '../../common/id';
import type { EditorStore, ReadonlyStore } from '../../editor/editorStore';
import type {
  CanvasPointerEvent,
  CanvasPointerHandler,
  PointerSample,
} from '../../editor/pointerEvent';
import type { View2d } from '../../math/viewport';
import {
  excludeItems,
  findItemsById,
  findRecolorableItems,
  getItemIds,
  NO_ITEM_IDS,
  replaceItems,
  setItems,
  transformItem,
  type ItemIds,
} from '../edits';
import type { TypedItem, WhiteboardItem } from '../item';
import { MAX_ITEM_COUNT, type WhiteboardContent } from '../whiteboardContent';
import { getTextDraft } from './drafts';
import { advanceGesture, beginGesture, finishGesture, type Gesture } from './gesture';
import { selectItemAtPoint } from './lassoGesture';
import type { GestureResult, ToolContext } from './toolContext';
import { DEFAULT_TOOL_SETTINGS, type ToolName, type ToolSettings } from './toolSettings';

const DUPLICATE_OFFSET_PX = 24;

export type WhiteboardStore = EditorStore<WhiteboardContent, View2d>;

/** The editor's state that is neither saved nor undone. */
export interface WhiteboardSession {
  readonly settings: ToolSettings;
  /** May name items that an undo has removed. */
  readonly selectedIds: ItemIds;
  readonly gesture?: Gesture;
  /** The text or formula that is open in a dialog. A new one is not on the board yet. */
  readonly draft?: TypedItem;
}

export interface WhiteboardController extends ReadonlyStore<WhiteboardSession> {
  readonly handlePointerEvent: CanvasPointerHandler;
  readonly selectTool: (tool: ToolName) => void;
  readonly updateSettings: (changes: Partial<ToolSettings>) => void;
  readonly setDraft: (draft: TypedItem | undefined) => void;
  /** Replaces the item that has the same id, or adds `item`, and selects it. */
  readonly saveItem: (item: WhiteboardItem) => void;
  readonly recolorSelection: (color: string) => void;
  readonly duplicateSelection: () => void;
  readonly deleteSelection: () => void;
  readonly clearSelection: () => void;
}

export interface WhiteboardControllerOptions {
  readonly store: WhiteboardStore;
  readonly createId: CreateId;
  /** Called instead of an edit that would exceed MAX_ITEM_COUNT. */
  readonly onBoardFull: () => void;
}

/** Connects the pure gestures and edits to an editor store. It has no React, so tests drive it. */
export function createWhiteboardController({
  store,
  createId,
  onBoardFull,
}: WhiteboardControllerOptions): WhiteboardController {
  const { setState, ...session } = createStore<WhiteboardSession>(() => ({
    settings: DEFAULT_TOOL_SETTINGS,
    selectedIds: NO_ITEM_IDS,
  }));

  function getContext(): ToolContext {
    const { content, view } = store.getState();
    const { settings, selectedIds } = session.getState();
    return { items: content.items, settings, selectedIds, zoom: view.scaleX, createId };
  }

  function applyResult({ items, selectedIds = NO_ITEM_IDS }: GestureResult): void {
    if (items !== undefined) store.commitEdit((content) => setItems(content, items));
    if (items !== undefined && items.length > MAX_ITEM_COUNT) onBoardFull();
    setState({ selectedIds, gesture: undefined, draft: undefined });
  }

  function updateSettings(changes: Partial<ToolSettings>): void {
    setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  }

  function handleDown(pointer: PointerSample): 'capture' | undefined {
    const isFirstStylusContact =
      pointer.pointerType === 'stylus' && session.getState().settings.isPenOnly === undefined;
    if (isFirstStylusContact) updateSettings({ isPenOnly: true });

    const gesture = beginGesture(pointer, getContext());
    setState({ gesture });
    return gesture && 'capture';
  }

  /** Handles a tap of a pointer whose drag would have panned. */
  function handleTap(pointer: PointerSample): void {
    const context = getContext();
    const { tool } = context.settings;
    if (tool === 'text') setState({ draft: getTextDraft(pointer.worldPoint, context) });
    else if (tool === 'select') applyResult(selectItemAtPoint(pointer.worldPoint, context));
    else applyResult({});
  }

  function handlePointerEvent(event: CanvasPointerEvent): 'capture' | undefined {
    if (event.type === 'down') return handleDown(event);

    const { gesture } = session.getState();
    const context = getContext();
    if (event.type === 'cancel') {
      setState({ gesture: undefined });
    } else if (event.type === 'move') {
      setState({
        gesture: gesture && advanceGesture(gesture, event, event.coalescedSamples, context),
      });
    } else if (gesture === undefined) {
      handleTap(event);
    } else {
      applyResult(finishGesture(advanceGesture(gesture, event, [event], context), context));
    }
    return undefined;
  }

  function saveItem(item: WhiteboardItem): void {
    const { items } = getContext();
    const isOnBoard = items.some(({ id }) => id === item.id);
    applyResult({
      items: isOnBoard ? replaceItems(items, [item]) : items.concat(item),
      selectedIds: getItemIds([item]),
    });
  }

  function recolorSelection(color: string): void {
    const { items, selectedIds } = getContext();
    const recoloredItems = findRecolorableItems(findItemsById(items, selectedIds))
      .filter((item) => item.color !== color)
      .map((item) => ({ ...item, color }));
    if (recoloredItems.length === 0) return;
    applyResult({ items: replaceItems(items, recoloredItems), selectedIds });
  }

  function duplicateSelection(): void {
    const { items, selectedIds, zoom } = getContext();
    const offset = DUPLICATE_OFFSET_PX / zoom;
    const duplicates = findItemsById(items, selectedIds).map((item) =>
      transformItem({ ...item, id: createId() }, { x: offset, y: offset, scale: 1 }),
    );
    applyResult({ items: items.concat(duplicates), selectedIds: getItemIds(duplicates) });
  }

  function deleteSelection(): void {
    const { items, selectedIds } = getContext();
    applyResult({ items: excludeItems(items, selectedIds) });
  }

  return {
    ...session,
    handlePointerEvent,
    selectTool: (tool) =>
      setState(({ settings }) => ({ settings: { ...settings, tool }, selectedIds: NO_ITEM_IDS })),
    updateSettings,
    setDraft: (draft) => setState({ draft }),
    saveItem,
    recolorSelection,
    duplicateSelection,
    deleteSelection,
    clearSelection: () => applyResult({}),
  };
}
