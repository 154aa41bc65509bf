import plot3dPage from '../../../../webview/generated/plot3d.json';
import {
  pageMessageSchema,
  type AppMessage,
  type PageMessage,
} from '../../../../webview/plot3d/protocol';
import { usePageConnection } from '../../../webview/usePageConnection';

export function usePlot3dPage(
  onMessage: (message: PageMessage) => void,
): ReturnType<typeof usePageConnection<AppMessage, PageMessage>> {
  return usePageConnection({ page: plot3dPage, messageSchema: pageMessageSchema, onMessage });
}
