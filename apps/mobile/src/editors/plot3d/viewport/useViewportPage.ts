import type { Camera } from '@app/core/plot3d/camera/camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { PageMessage } from '../../../../webview/plot3d/protocol';
import {
  PRESENTATION_MAGNIFICATION,
  useIsPresenting,
} from '../../../presentation/presentationContext';
import { useServices } from '../../../services/appServices';
import { useTheme } from '../../../theme/useTheme';
import { usePlot3dSession } from '../plot3dSession';
import { syncPage } from './syncPage';
import { usePlot3dPage } from './usePlot3dPage';

/** A context that is lost again this soon would be lost after every restart. */
const MIN_RESTART_INTERVAL_MS = 10_000;

export type ViewportFailure = 'webGlUnavailable' | 'contextLost';

interface ViewportPage {
  readonly webView: ReactElement;
  readonly isLoading: boolean;
  readonly failure: ViewportFailure | undefined;
  readonly retryPage: () => void;
}

/** Runs the 3D page for the open document, and synchronizes it with the session. */
export function useViewportPage(): ViewportPage {
  const session = usePlot3dSession();
  const { clock } = useServices();
  const theme = useTheme().scene;
  const magnification = useIsPresenting() ? PRESENTATION_MAGNIFICATION : 1;
  const [failure, setFailure] = useState<ViewportFailure>();
  const pageCameraRef = useRef<Camera>(undefined);
  const contextLossTimeMsRef = useRef(-Infinity);
  const { webView, connection, restartPage } = usePlot3dPage(handleMessage);

  function recoverContext(): void {
    const timeMs = clock.getTimeMs();
    if (timeMs - contextLossTimeMsRef.current < MIN_RESTART_INTERVAL_MS) setFailure('contextLost');
    else restartPage();
    contextLossTimeMsRef.current = timeMs;
  }

  function handleMessage(message: PageMessage): void {
    switch (message.type) {
      case 'cameraChanged':
        pageCameraRef.current = message.camera;
        return session.store.setView(message.camera);
      case 'measurementsChanged':
        return session.viewportStore.setState({ measurements: message.measurements });
      case 'webGlUnavailable':
        return setFailure('webGlUnavailable');
      case 'contextLost':
        return recoverContext();
      case 'snapshotRendered':
        return undefined;
    }
  }

  useEffect(() => {
    // A restarted page no longer has the camera that it reported.
    pageCameraRef.current = undefined;
    return (
      connection &&
      syncPage(session, connection.sendMessage, (camera) => camera === pageCameraRef.current)
    );
  }, [connection, session]);

  useEffect(() => {
    connection?.sendMessage({ type: 'setAppearance', theme, magnification });
  }, [connection, theme, magnification]);

  function retryPage(): void {
    setFailure(undefined);
    restartPage();
  }

  return { webView, isLoading: connection === undefined, failure, retryPage };
}
