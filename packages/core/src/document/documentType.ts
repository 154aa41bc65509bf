export const DOCUMENT_TYPES = ['graph', 'geometry', '3d', 'whiteboard'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const DOCUMENT_TYPE_NAMES: Readonly<Record<DocumentType, string>> = {
  graph: 'Graph',
  geometry: 'Geometry',
  '3d': '3D',
  whiteboard: 'Whiteboard',
};
