import { createStore } from 'zustand/vanilla';
import type { CreateId } from '../../common/id';
import type { ReadonlyStore } from '../../editor/editorStore';
import type {
  CanvasPointerEvent,
  CanvasPointerHandler,
  PointerSample,
} from '../../editor/pointerEvent';
import type { Bounds } from '../../math/bounds';
import { NO_ITEM_IDS, setItems, type ItemIds } from '../edits';
import { findItemAtPoint } from '../hitTest';
import { isFigureItem, type TypedItem, type WhiteboardItem } from '../item';
import { findItemsInBounds } from '../itemBounds';
import { MAX_ITEM_COUNT, type WhiteboardStore } from '../whiteboardContent';
import { getTextDraft } from './drafts';
import { advanceGesture, beginGesture, finishGesture, type Gesture } from './gesture';
import { deleteSelection, duplicateSelection, setSelectionColor, saveItem } from './itemCommands';
import { selectItemAtPoint } from './lassoGesture';
import type { ToolContext, ToolResult } from './toolContext';
import { DEFAULT_TOOL_SETTINGS, type ToolName, type ToolSettings } from './toolSettings';

/** The editor's state that is neither saved nor undone. */
export interface WhiteboardSession {
  readonly settings: ToolSettings;
  /** May name items that an undo has removed. */
  readonly selectedIds: ItemIds;
  /** The item that was last selected alone. If it is a figure, it stays live while the user writes. */
  readonly activeItemId?: string;
  readonly gesture?: Gesture;
  /** The text or formula that is open in a dialog. A new one is not on the board yet. */
  readonly draft?: TypedItem;
}

export interface WhiteboardController extends ReadonlyStore<WhiteboardSession> {
  readonly handlePointerEvent: CanvasPointerHandler;
  readonly selectTool: (tool: ToolName) => void;
  readonly updateSettings: (changes: Partial<ToolSettings>) => void;
  readonly setDraft: (draft: TypedItem | undefined) => void;
  readonly saveItem: (item: WhiteboardItem) => void;
  readonly setSelectionColor: (color: string) => void;
  readonly duplicateSelection: () => void;
  readonly deleteSelection: () => void;
  readonly clearSelection: () => void;
  /** Activates the newest figure with sliders in `worldBounds`, unless one there is active. */
  readonly activateFigureInBounds: (worldBounds: Bounds) => void;
}

export interface WhiteboardControllerOptions {
  readonly store: WhiteboardStore;
  readonly createId: CreateId;
  /** Called instead of an edit that would exceed MAX_ITEM_COUNT. */
  readonly onBoardFull: () => void;
}

function findOnlyId(itemIds: ItemIds): string | undefined {
  return itemIds.size === 1 ? Array.from(itemIds)[0] : undefined;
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

  function applyResult({ items, selectedIds }: ToolResult): void {
    if (items !== undefined) store.commitEdit((content) => setItems(content, items));
    if (items !== undefined && items.length > MAX_ITEM_COUNT) onBoardFull();
    setState(({ activeItemId }) => ({
      selectedIds: selectedIds ?? NO_ITEM_IDS,
      activeItemId: selectedIds ? findOnlyId(selectedIds) : activeItemId,
      gesture: undefined,
      draft: undefined,
    }));
  }

  function updateSettings(changes: Partial<ToolSettings>): void {
    setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  }

  function activateFigureInBounds(worldBounds: Bounds): void {
    const figures = findItemsInBounds(store.getState().content.items, worldBounds).filter(
      (item) => item.kind === 'planeFigure',
    );
    const figure =
      figures.find(({ id }) => id === session.getState().activeItemId) ??
      figures.filter(({ content }) => content.parameters.length > 0).pop();
    setState({ activeItemId: figure?.id });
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
  function handleTap({ worldPoint }: PointerSample): void {
    const context = getContext();
    if (context.settings.tool === 'text') {
      setState({ draft: getTextDraft(worldPoint, context) });
    } else if (context.settings.tool === 'select') {
      applyResult(selectItemAtPoint(worldPoint, context));
    } else {
      // A finger activates a figure without selecting it, so that the stylus still writes on it.
      const figure = findItemAtPoint(context.items.filter(isFigureItem), worldPoint, 0);
      setState(({ activeItemId }) => ({
        selectedIds: NO_ITEM_IDS,
        activeItemId: figure?.id ?? activeItemId,
      }));
    }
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

  return {
    ...session,
    handlePointerEvent,
    selectTool: (tool) =>
      setState(({ settings }) => ({ settings: { ...settings, tool }, selectedIds: NO_ITEM_IDS })),
    updateSettings,
    activateFigureInBounds,
    setDraft: (draft) => setState({ draft }),
    saveItem: (item) => applyResult(saveItem(item, getContext())),
    setSelectionColor: (color) => applyResult(setSelectionColor(color, getContext())),
    duplicateSelection: () => applyResult(duplicateSelection(getContext())),
    deleteSelection: () => applyResult(deleteSelection(getContext())),
    clearSelection: () => applyResult({ selectedIds: NO_ITEM_IDS }),
  };
}
