import type { DocumentSummary } from '@app/core/document/documentSummary';
import type { Size } from '@app/core/math/viewport';
import { useState, type ReactElement } from 'react';
import type { DocumentSession } from '../../documents/documentSession';
import { useDocumentActions } from '../../documents/useDocumentActions';
import { FramedEditor } from '../../editors/FramedEditor';
import { useAddToWhiteboard } from '../../editors/whiteboard/figures/useAddToWhiteboard';
import { useAppNavigation } from '../../navigation/routes';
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

  return (
    <>
      <FramedEditor
        session={session}
        title={document.title}
        menuItems={[...figureItems, rename, duplicate, shareImage, shareFile]}
        onBack={() => navigation.goBack()}
        onCanvasSize={setCanvasSize}
      />
      <SaveGuard store={session.store} onShareCopy={shareFile.onPress} />
      {addToWhiteboard.dialog}
      {overlay}
    </>
  );
}
