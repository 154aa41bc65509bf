import type { Clock } from '../../common/clock';
import { createEditorStore, type EditorStore } from '../../editor/editorStore';
import { replaceItems } from '../edits';
import type { FigureItem, PlaneFigureItem } from '../item';
import type { WhiteboardContent, WhiteboardStore } from '../whiteboardContent';

export type FigureStore<Item extends FigureItem> = EditorStore<Item['content'], Item['view']>;

/** Returns the current version of `figure`, or undefined when it has left the board. */
export function findFigure<Item extends FigureItem>(
  { items }: WhiteboardContent,
  figure: Item,
): Item | undefined {
  return items.find((item): item is Item => item.kind === figure.kind && item.id === figure.id);
}

/** Returns `content` itself when `figure` has left the board. */
export function updateFigure<Item extends FigureItem, Key extends keyof Item>(
  content: WhiteboardContent,
  figure: Item,
  changes: Pick<Item, Key>,
): WhiteboardContent {
  const currentFigure = findFigure(content, figure);
  if (currentFigure === undefined) return content;
  return { ...content, items: replaceItems(content.items, [{ ...currentFigure, ...changes }]) };
}

/** For a figure in its full editor. It has its own undo history, and it saves into the board. */
export function createFigureEditorStore<Item extends FigureItem>(
  boardStore: WhiteboardStore,
  figure: Item,
  clock: Clock,
): FigureStore<Item> {
  let committedState: Pick<FigureItem, 'content' | 'view'> = figure;

  return createEditorStore<Item['content'], Item['view']>({
    initialContent: figure.content,
    initialView: figure.view,
    clock,
    saveContent: async ({ content, view }) => {
      // A retry after a failed write must not commit again: the user may have undone it since.
      if (content !== committedState.content || view !== committedState.view) {
        committedState = { content, view };
        boardStore.commitEdit((board) => updateFigure(board, figure, { content, view }), {
          mergeKey: figure.id,
        });
      }
      if (!(await boardStore.flushSave())) {
        throw new Error(`the board that holds figure.id (${figure.id}) was not saved`);
      }
    },
  });
}

/**
 * For a figure that is used on the board. Previews stay in this store, so a drag redraws nothing
 * else. Each commit becomes an undo entry of the board, which saves it.
 */
export function createLiveFigureStore(
  boardStore: WhiteboardStore,
  figure: PlaneFigureItem,
  clock: Clock,
): FigureStore<PlaneFigureItem> {
  const store = createEditorStore({
    initialContent: figure.content,
    initialView: figure.view,
    clock,
    saveContent: () => Promise.resolve(),
  });
  store.subscribe(({ history }, previousState) => {
    const content = history.present;
    const isCommit =
      content !== previousState.history.present &&
      content !== findFigure(boardStore.getState().content, figure)?.content;
    if (isCommit) boardStore.commitEdit((board) => updateFigure(board, figure, { content }));
  });
  return store;
}
