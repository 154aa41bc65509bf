import type { Clock } from '@app/core/common/clock';
import type { ContentByType, DocumentBody, ViewByType } from '@app/core/document/documentBody';
import type { DocumentType } from '@app/core/document/documentType';
import { serializeDocument } from '@app/core/document/serializeDocument';
import { createEditorStore, type EditorStore } from '@app/core/editor/editorStore';
import type { BodyUpdate } from '../storage/documentRepository';

export type DocumentStore<Type extends DocumentType> = EditorStore<
  ContentByType[Type],
  ViewByType[Type]
>;

/** A document that is open in an editor. */
export interface DocumentSession<Type extends DocumentType = DocumentType> {
  readonly type: Type;
  readonly store: DocumentStore<Type>;
  /** Serializes the committed state, whether or not it has been saved. */
  readonly serializeBody: () => string;
}

export function createDocumentSession(
  initialBody: DocumentBody,
  saveBody: (update: BodyUpdate) => Promise<void>,
  clock: Clock,
): DocumentSession {
  const { type } = initialBody;
  let validBody = initialBody;

  const store = createEditorStore({
    initialContent: initialBody.content,
    initialView: initialBody.view,
    saveContent: ({ hasContentChanged }) =>
      saveBody({ bodyText: serializeBody(), hasContentChanged }),
    clock,
  });

  function serializeBody(): string {
    const { history, view } = store.getState();
    // `serializeDocument` checks at run time that the content and view belong to `type`.
    const body = { type, content: history.present, view } as DocumentBody;
    const bodyText = serializeDocument(body, validBody);
    validBody = body;
    return bodyText;
  }

  return { type, store, serializeBody };
}
