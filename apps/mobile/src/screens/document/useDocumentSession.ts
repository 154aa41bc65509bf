import type { Result } from '@app/core/common/result';
import type { DocumentFailure } from '@app/core/document/migrateBody';
import { parseDocument } from '@app/core/document/parseDocument';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { createDocumentSession, type DocumentSession } from '../../documents/documentSession';
import { useServices } from '../../services/appServices';
import { useStorage } from '../../storage/StorageProvider';

type SessionResult = Result<DocumentSession, DocumentFailure>;

/** An unreadable document gets no session, so nothing can overwrite it. */
export function useDocumentSession(documentId: string): UseQueryResult<SessionResult> {
  const { clock } = useServices();
  const { documents } = useStorage();
  // In the key, so that a reopened document never shares the session of a screen that is closing.
  const screenId = useId();

  async function openSession(): Promise<SessionResult> {
    const body = parseDocument(await documents.readBodyText(documentId));
    if (!body.ok) return body;

    const session = createDocumentSession(
      body.value,
      (update) => documents.saveBody(documentId, update),
      clock,
    );
    return { ok: true, value: session };
  }

  return useQuery({ queryKey: ['session', documentId, screenId], queryFn: openSession });
}
