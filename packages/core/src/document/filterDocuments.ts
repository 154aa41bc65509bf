import type { DocumentSummary } from './documentSummary';
import type { DocumentType } from './documentType';

export type TypeFilter = DocumentType | 'all';

export interface DocumentFilter {
  readonly searchText: string;
  readonly type: TypeFilter;
}

/** Folds case, accents, full-width forms and the quotes and dashes that phone keyboards insert. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F'‘’"“”]/g, '')
    .replace(/[–—−]/g, '-');
}

/** Keeps the documents of `type` whose title contains every word of `searchText`. */
export function filterDocuments<Document extends Pick<DocumentSummary, 'title' | 'type'>>(
  documents: readonly Document[],
  { searchText, type }: DocumentFilter,
): readonly Document[] {
  const documentsOfType = documents.filter((document) => type === 'all' || document.type === type);
  const words = normalizeSearchText(searchText).match(/\S+/g);
  if (words === null) return documentsOfType;

  return documentsOfType.filter((document) => {
    const title = normalizeSearchText(document.title);
    return words.every((word) => title.includes(word));
  });
}
