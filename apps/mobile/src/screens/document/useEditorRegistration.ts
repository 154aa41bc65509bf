import { parseDocument } from '@app/core/document/parseDocument';
import { createStoreEditor } from '@app/core/sync/storeEditor';
import { useCallback, useEffect } from 'react';
import { useCloud } from '../../cloud/CloudProvider';
import type { DocumentSession } from '../../documents/documentSession';

/**
 * Lets sync save and reload the open document, and defers its downloads while there is no
 * `session`. Returns the value for `DraftLockContext`.
 */
export function useEditorRegistration(
  documentId: string,
  session: DocumentSession | undefined,
): () => () => void {
  const { editors } = useCloud();

  useEffect(() => {
    if (session === undefined) return editors.lockDocument(documentId);

    const editor = createStoreEditor(session.store, (bodyText) => {
      const body = parseDocument(bodyText);
      return body.ok && body.value.type === session.type ? body.value.content : undefined;
    });
    const unregisterEditor = editors.registerEditor(documentId, editor);
    return () => void editor.flushSave().then(unregisterEditor);
  }, [documentId, editors, session]);

  return useCallback(() => editors.lockDocument(documentId), [documentId, editors]);
}
