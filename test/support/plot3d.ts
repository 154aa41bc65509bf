import { DEFAULT_CAMERA } from '@app/core/plot3d/camera/camera';
import {
  createPlot3dContent,
  type ContentDescription,
} from '@app/core/plot3d/test/createPlot3dContent';
import type { AppMessage, PageMessage } from '@app/mobile/webview/plot3d/protocol';
import { createTestPage } from '@app/mobile/webview/plot3d/test/createTestPage';
import { act } from '@testing-library/react-native';
import { createTestServices, openDocument } from './renderApp';

/** Opens a 3D document in the full app, with the real page logic behind its WebView. */
export async function openPlot3d(description: ContentDescription) {
  const services = createTestServices();
  let page = createTestPage();
  services.webViews.setResponder('plot3d', (message) => {
    page.receiveMessage(message as AppMessage);
    return page.sentMessages.pop();
  });
  await openDocument(
    { type: '3d', content: createPlot3dContent(description), view: DEFAULT_CAMERA },
    services,
  );

  function sendToApp(message: PageMessage) {
    act(() => services.webViews.sendToApp('plot3d', message));
  }

  return {
    ...services,
    sendToApp,
    getPage: () => page,
    /** Discards the page's state, as loading it again does. */
    resetPage: () => {
      page = createTestPage();
    },
    /** Runs the page until it is at rest, delivers its messages and returns its last frame. */
    renderPage: () => {
      const frame = page.runFrames(50);
      page.sentMessages.splice(0).forEach(sendToApp);
      return frame;
    },
  };
}
