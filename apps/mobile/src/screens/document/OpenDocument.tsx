import type { DocumentSummary } from '@app/core/document/documentSummary';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { DocumentSession } from '../../documents/documentSession';
import { useDocumentActions } from '../../documents/useDocumentActions';
import { EditorFrame } from '../../editors/common/EditorFrame';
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
  const { getMenuItems, overlay } = useDocumentActions();
  const { rename, duplicate, shareImage, shareFile } = getMenuItems(
    document,
    session.serializeBody,
  );

  return (
    <>
      <EditorFrame
        store={session.store}
        title={document.title}
        menuItems={[rename, duplicate, shareImage, shareFile]}
        onBack={() => navigation.goBack()}
      >
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <EditorFailure store={session.store} onRetry={resetErrorBoundary} />
          )}
        >
          <DocumentEditor session={session} />
        </ErrorBoundary>
      </EditorFrame>
      <SaveGuard store={session.store} onShareCopy={shareFile.onPress} />
      {overlay}
    </>
  );
}
