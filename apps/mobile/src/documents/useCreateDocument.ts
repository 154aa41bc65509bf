import { createUniqueTitle } from '@app/core/document/documentTitle';
import { useDocumentLimit } from '../membership/useDocumentLimit';
import { useAppNavigation } from '../navigation/routes';
import type { NewDocument } from '../storage/documentRepository';
import { useStorage } from '../storage/StorageProvider';
import { useToast } from '../ui/Toast';

interface CreateOptions {
  readonly titleSuffix?: string;
  /** Opens the editor. Otherwise a message confirms the addition. */
  readonly shouldOpen?: boolean;
}

/** Resolves to the id of the new document, or to undefined at the free limit. */
type CreateDocument = (
  document: NewDocument,
  options?: CreateOptions,
) => Promise<string | undefined>;

/**
 * Returns the function behind New, Duplicate, import and restore. It numbers a title that is
 * already in use, and rejects when storage fails. At the free limit it opens Membership instead.
 */
export function useCreateDocument(): CreateDocument {
  const { documents } = useStorage();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const checkDocumentLimit = useDocumentLimit();

  return async (document, { titleSuffix, shouldOpen = false } = {}) => {
    const existingTitles = (await documents.listDocuments()).map(({ title }) => title);
    if (!checkDocumentLimit(existingTitles.length)) return undefined;

    const title = createUniqueTitle(existingTitles, document.title, titleSuffix);
    const documentId = await documents.createDocument({ ...document, title });
    if (shouldOpen) navigation.push('Document', { documentId });
    else showToast(`Added “${title}” to your Library.`);
    return documentId;
  };
}
