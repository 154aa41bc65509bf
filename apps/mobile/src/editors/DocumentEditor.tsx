import type { DocumentType } from '@app/core/document/documentType';
import { memo, type ComponentType, type ReactElement } from 'react';
import type { DocumentSession, DocumentStore } from '../documents/documentSession';
import { GeometryEditor, GraphEditor } from './plane/PlaneEditor';
import { Plot3dEditor } from './plot3d/Plot3dEditor';
import { WhiteboardEditor } from './whiteboard/WhiteboardEditor';

type EditorComponent<Type extends DocumentType> = ComponentType<{
  readonly store: DocumentStore<Type>;
}>;

const EDITORS: { readonly [Type in DocumentType]: EditorComponent<Type> } = {
  graph: GraphEditor,
  geometry: GeometryEditor,
  '3d': Plot3dEditor,
  whiteboard: WhiteboardEditor,
};

function renderEditor<Type extends DocumentType>({
  type,
  store,
}: DocumentSession<Type>): ReactElement {
  const Editor: EditorComponent<Type> = EDITORS[type];
  return <Editor store={store} />;
}

/** Memoized, because the screen around it renders again after every save. */
export const DocumentEditor = memo(function DocumentEditor({
  session,
}: {
  readonly session: DocumentSession;
}) {
  return renderEditor(session);
});
