const MAX_UNDO_ENTRY_COUNT = 100;

/** Immutable snapshots. Edits share structure, so an entry costs only what it changed. */
export interface History<Content> {
  readonly past: readonly Content[];
  readonly present: Content;
  readonly future: readonly Content[];
}

export function createHistory<Content>(present: Content): History<Content> {
  return { past: [], present, future: [] };
}

export function pushEntry<Content>(history: History<Content>, present: Content): History<Content> {
  const past = [...history.past, history.present].slice(-MAX_UNDO_ENTRY_COUNT);
  return { past, present, future: [] };
}

export function undoEntry<Content>(history: History<Content>): History<Content> {
  const { past, present, future } = history;
  const previous = past[past.length - 1];
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoEntry<Content>(history: History<Content>): History<Content> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
