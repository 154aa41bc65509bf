import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../common/clock';
import { createAutosave, type SaveStatus } from './autosave';
import { createHistory, pushEntry, redoEntry, undoEntry, type History } from './history';

/** Commits with the same `mergeKey` share an undo entry when they are at most this far apart. */
const MERGE_INTERVAL_MS = 3000;

/** A pure function. Returning `content` itself means that nothing changed. */
export type Edit<Content> = (content: Content) => Content;

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface EditorState<Content, View> {
  /** What the editor shows: the preview during a drag, otherwise `history.present`. */
  readonly content: Content;
  readonly history: History<Content>;
  /** Pan, zoom or camera. It is saved, but is not part of the history. */
  readonly view: View;
  readonly saveStatus: SaveStatus;
}

export interface SaveRequest<Content, View> {
  readonly content: Content;
  readonly view: View;
  /** False when only the view changed since the last successful save. */
  readonly hasContentChanged: boolean;
}

export interface EditorStoreOptions<Content, View> {
  readonly initialContent: Content;
  readonly initialView: View;
  readonly saveContent: (request: SaveRequest<Content, View>) => Promise<void>;
  readonly clock: Clock;
}

export interface CommitOptions {
  /** Identifies the edited field, so that a run of keystrokes is one undo entry. */
  readonly mergeKey?: string;
}

export interface EditorStore<Content, View> extends ReadonlyStore<EditorState<Content, View>> {
  /** Shows `edit` applied to the committed content, replacing any earlier preview. Not saved. */
  readonly previewEdit: (edit: Edit<Content>) => void;
  /** Makes the current preview one undo entry. */
  readonly commitPreview: () => void;
  readonly cancelPreview: () => void;
  /** Applies `edit` to the committed content as one undo entry, and drops any preview. */
  readonly commitEdit: (edit: Edit<Content>, options?: CommitOptions) => void;
  readonly undoEdit: () => void;
  readonly redoEdit: () => void;
  readonly setView: (view: View) => void;
  /** Resolves to false when the write fails; never rejects. */
  readonly flushSave: () => Promise<boolean>;
  /** Adopts content that is already in storage, discarding the history and unsaved changes. */
  readonly resetContent: (content: Content) => void;
}

export function createEditorStore<Content, View>({
  initialContent,
  initialView,
  saveContent,
  clock,
}: EditorStoreOptions<Content, View>): EditorStore<Content, View> {
  const { setState, ...store } = createStore<EditorState<Content, View>>(() => ({
    content: initialContent,
    history: createHistory(initialContent),
    view: initialView,
    saveStatus: 'saved',
  }));
  let savedContent = initialContent;
  let lastCommit: { readonly mergeKey?: string; readonly timeMs: number } | undefined;

  const autosave = createAutosave({
    clock,
    saveState: async () => {
      const { history, view } = store.getState();
      const content = history.present;
      await saveContent({ content, view, hasContentChanged: content !== savedContent });
      savedContent = content;
    },
    onStatusChange: (saveStatus) => {
      if (saveStatus !== store.getState().saveStatus) setState({ saveStatus });
    },
  });

  function setHistory(history: History<Content>): void {
    const hasChanged = history !== store.getState().history;
    lastCommit = undefined;
    setState({ history, content: history.present });
    if (hasChanged) autosave.scheduleSave();
  }

  function cancelPreview(): void {
    setState({ content: store.getState().history.present });
  }

  function commitEdit(edit: Edit<Content>, { mergeKey }: CommitOptions = {}): void {
    const { history } = store.getState();
    const present = edit(history.present);
    if (present === history.present) {
      cancelPreview();
      return;
    }

    const timeMs = clock.getTimeMs();
    const shouldMerge =
      mergeKey !== undefined &&
      mergeKey === lastCommit?.mergeKey &&
      timeMs - lastCommit.timeMs <= MERGE_INTERVAL_MS;
    setHistory(shouldMerge ? { ...history, present } : pushEntry(history, present));
    lastCommit = { mergeKey, timeMs };
  }

  function resetContent(content: Content): void {
    savedContent = content;
    setHistory(createHistory(content));
    autosave.cancelSave();
  }

  return {
    ...store,
    previewEdit: (edit) => setState({ content: edit(store.getState().history.present) }),
    commitPreview: () => commitEdit(() => store.getState().content),
    cancelPreview,
    commitEdit,
    undoEdit: () => setHistory(undoEntry(store.getState().history)),
    redoEdit: () => setHistory(redoEntry(store.getState().history)),
    setView: (view) => {
      setState({ view });
      autosave.scheduleSave();
    },
    flushSave: autosave.flushSave,
    resetContent,
  };
}
