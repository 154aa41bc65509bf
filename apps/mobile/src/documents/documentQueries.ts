import type { DeletedDocument } from '@app/core/document/deletedDocument';
import type { DocumentSummary } from '@app/core/document/documentSummary';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStorage } from '../storage/StorageProvider';

/** A query whose key starts with this is fetched again after each change to the documents. */
export const DOCUMENTS_QUERY_KEY = 'documents';

/** Most recently edited first. Paused on a covered screen, so that an autosave does not list. */
export function useDocumentSummaries(): UseQueryResult<readonly DocumentSummary[]> {
  const { documents } = useStorage();
  return useQuery({
    queryKey: [DOCUMENTS_QUERY_KEY, 'list'],
    queryFn: documents.listDocuments,
    enabled: useIsFocused(),
  });
}

/** The data is null when the document does not exist. */
export function useDocumentSummary(documentId: string): UseQueryResult<DocumentSummary | null> {
  const { documents } = useStorage();
  return useQuery({
    queryKey: [DOCUMENTS_QUERY_KEY, 'summary', documentId],
    queryFn: async () => (await documents.findDocument(documentId)) ?? null,
  });
}

export function useDeletedDocuments(): UseQueryResult<readonly DeletedDocument[]> {
  const { deletedDocuments } = useStorage();
  return useQuery({
    queryKey: [DOCUMENTS_QUERY_KEY, 'deleted'],
    queryFn: deletedDocuments.listDeletedDocuments,
  });
}
