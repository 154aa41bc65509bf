import type { DocumentSummary } from '@app/core/document/documentSummary';
import type { Size } from '@app/core/math/viewport';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { DocumentSession } from '../../documents/documentSession';
import { useDocumentActions } from '../../documents/useDocumentActions';
import { CanvasSizeListenerContext } from '../../editors/common/canvasSizeContext';
import { EditorFrame } from '../../editors/common/EditorFrame';
import { FigureEditorHost } from '../../editors/whiteboard/figures/FigureEditorHost';
import { useAddToWhiteboard } from '../../editors/whiteboard/figures/useAddToWhiteboard';
import { useAppNavigation } from '../../navigation/routes';
import { DocumentEditor } from './DocumentEditor';
import { EditorFailure } from './EditorFailure';
import { SaveGuard } from './SaveGuard';

interface OpenDocumentProps {
  readonly document: DocumentSummary;
  readonly session: DocumentSession;
}

export function OpenDocument({ document, session }: OpenDocumentProps): ReactElement {
  const navigation = useAppNavigation();
  const [canvasSize, setCanvasSize] = useState<Size>();
  const { getMenuItems, overlay } = useDocumentActions();
  const { rename, duplicate, shareImage, shareFile } = getMenuItems(document, {
    readBodyText: session.serializeBody,
    canvasSize,
  });
  const addToWhiteboard = useAddToWhiteboard(document.title, session.serializeBody);
  const figureItems = session.type === 'whiteboard' ? [] : [addToWhiteboard.menuItem];

  const frameProps = {
    store: session.store,
    title: document.title,
    menuItems: [...figureItems, rename, duplicate, shareImage, shareFile],
    onBack: (): void => navigation.goBack(),
  };

  return (
    <>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <EditorFrame {...frameProps}>
            <EditorFailure store={session.store} onRetry={resetErrorBoundary} />
          </EditorFrame>
        )}
      >
        <FigureEditorHost>
          <EditorFrame {...frameProps}>
            <CanvasSizeListenerContext value={setCanvasSize}>
              <DocumentEditor session={session} />
            </CanvasSizeListenerContext>
          </EditorFrame>
        </FigureEditorHost>
      </ErrorBoundary>
      <SaveGuard store={session.store} onShareCopy={shareFile.onPress} />
      {addToWhiteboard.dialog}
      {overlay}
    </>
  );
}
