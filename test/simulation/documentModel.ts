/** Each edit adds a unique id, so a lost edit is an id that no document holds. */
export interface Content {
  readonly editIds: readonly number[];
  readonly assetHash?: string;
}

export function serializeBody(content: Content, view = 0) {
  return JSON.stringify({ formatVersion: 1, type: 'whiteboard', content, view });
}

export function parseContent(bodyText: string): Content {
  return JSON.parse(bodyText).content;
}

export function subtractEdits(editIds: readonly number[], removedIds: readonly number[]) {
  return editIds.filter((editId) => !removedIds.includes(editId));
}

/** Records what the users did, independently of the sync engine. */
export function createEditLog() {
  const discards = new Set<readonly number[]>();
  const editIds: number[] = [];

  return {
    createEditId() {
      editIds.push(editIds.length);
      return editIds.length - 1;
    },
    /** For edits that a user saw and chose to drop. Returns the function that reverts the call. */
    discardEdits(discardedIds: readonly number[]) {
      discards.add(discardedIds);
      return () => discards.delete(discardedIds);
    },
    listExpectedEdits: () => subtractEdits(editIds, [...discards].flat()),
  };
}
