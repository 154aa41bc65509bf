export const DOCUMENT_TYPES = ['graph', 'geometry', '3d', 'whiteboard'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];
