import type { DocumentBody } from '@app/core/document/documentBody';
import { serializeDocumentFile } from '@app/core/document/documentFile';
import { serializeDocument } from '@app/core/document/serializeDocument';

export const TEST_DOCUMENT_TITLE = 'Lesson';

export function createDocumentFileText(body: DocumentBody, title = TEST_DOCUMENT_TITLE) {
  return serializeDocumentFile(title, serializeDocument(body), new Map());
}
