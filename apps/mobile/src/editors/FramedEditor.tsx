import type { Size } from '@app/core/math/viewport';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { DocumentSession } from '../documents/documentSession';
import type { MenuItem } from '../ui/Menu';
import { CanvasSizeListenerContext } from './common/canvasSizeContext';
import { EditorFrame } from './common/EditorFrame';
import { DocumentEditor } from './DocumentEditor';
import { EditorFailure } from './EditorFailure';
import { FigureEditorHost } from './whiteboard/figures/FigureEditorHost';

interface FramedEditorProps {
  readonly session: DocumentSession;
  readonly title: string;
  readonly menuItems: readonly MenuItem[];
  /** Shown between the header and the editor. */
  readonly banner?: ReactElement;
  readonly onBack: () => void;
  readonly onCanvasSize: (size: Size) => void;
}

/** The editor for `session` in its `EditorFrame`, which stays usable if the editor throws. */
export function FramedEditor({
  session,
  banner,
  onCanvasSize,
  ...frameProps
}: FramedEditorProps): ReactElement {
  const { store } = session;
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <EditorFrame store={store} {...frameProps}>
          <EditorFailure store={store} onRetry={resetErrorBoundary} />
        </EditorFrame>
      )}
    >
      <FigureEditorHost>
        <EditorFrame store={store} {...frameProps}>
          {banner}
          <CanvasSizeListenerContext value={onCanvasSize}>
            <DocumentEditor session={session} />
          </CanvasSizeListenerContext>
        </EditorFrame>
      </FigureEditorHost>
    </ErrorBoundary>
  );
}
