/** Holds a document's content in memory, and will save it over whatever is stored. */
export interface OpenEditor {
  readonly flushSave: () => Promise<unknown>;
  /** Shows `bodyText` instead, or returns false when that would drop an unsaved edit. */
  readonly tryReload: (bodyText: string) => boolean;
}

/** Prevents an editor from saving over a download that it has not shown. */
export interface EditorRegistry {
  /** Returns the function that unregisters `editor`; call it after the last save. */
  readonly registerEditor: (documentId: string, editor: OpenEditor) => () => void;
  /** Defers downloads of the document until the returned function is called. */
  readonly lockDocument: (documentId: string) => () => void;
  readonly hasOpenDocuments: () => boolean;
  readonly isDocumentOpen: (documentId: string) => boolean;
  readonly flushEditors: (documentId: string) => Promise<unknown>;
  /** Returns true when the document is closed, or its editor now shows `bodyText`. */
  readonly tryReload: (documentId: string, bodyText: string) => boolean;
  /** Reports each release of an editor or lock. Returns the function that unsubscribes. */
  readonly subscribeToReleases: (listener: () => void) => () => void;
}

const LOCK: OpenEditor = { flushSave: () => Promise.resolve(), tryReload: () => false };

export function createEditorRegistry(): EditorRegistry {
  const entries = new Set<{ readonly documentId: string; readonly editor: OpenEditor }>();
  const listeners = new Set<() => void>();

  function listEditors(documentId: string): OpenEditor[] {
    return [...entries]
      .filter((entry) => entry.documentId === documentId)
      .map((entry) => entry.editor);
  }

  function registerEditor(documentId: string, editor: OpenEditor): () => void {
    const entry = { documentId, editor };
    entries.add(entry);
    return () => {
      entries.delete(entry);
      for (const listener of listeners) listener();
    };
  }

  return {
    registerEditor,
    lockDocument: (documentId) => registerEditor(documentId, LOCK),
    hasOpenDocuments: () => entries.size > 0,
    isDocumentOpen: (documentId) => listEditors(documentId).length > 0,
    flushEditors: (documentId) =>
      Promise.all(listEditors(documentId).map((editor) => editor.flushSave())),
    tryReload: (documentId, bodyText) => {
      const editors = listEditors(documentId);
      // With two, the first could reload and the second refuse.
      return editors.length <= 1 && editors.every((editor) => editor.tryReload(bodyText));
    },
    subscribeToReleases: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
