import { parseJson } from '@app/core/common/parseJson';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { ZodType } from 'zod';
import { READY_MESSAGE } from '../../webview/pageProtocol';
import { useServices } from '../services/appServices';
import type { WebPage, WebViewHandle } from '../services/webView';

export interface PageConnection<AppMessage> {
  readonly sendMessage: (message: AppMessage) => void;
}

export interface PageControls<AppMessage> {
  /**
   * Undefined until the page is ready, and a new object after each restart. A restarted page has
   * lost its state, so an effect that depends on `connection` sends that state again.
   */
  readonly connection: PageConnection<AppMessage> | undefined;
  readonly restartPage: () => void;
}

interface PageConnectionOptions<PageMessage> {
  readonly page: WebPage;
  readonly messageSchema: ZodType<PageMessage>;
  readonly onMessage: (message: PageMessage) => void;
}

/** Runs `page` in `webView`, which the caller renders, and restarts it if its process is killed. */
export function usePageConnection<AppMessage, PageMessage>({
  page,
  messageSchema,
  onMessage,
}: PageConnectionOptions<PageMessage>): PageControls<AppMessage> & {
  readonly webView: ReactElement;
} {
  const { WebView } = useServices();
  const webViewRef = useRef<WebViewHandle>(null);
  const [connection, setConnection] = useState<PageConnection<AppMessage>>();
  const [restartCount, setRestartCount] = useState(0);

  const restartPage = useCallback(() => {
    setConnection(undefined);
    setRestartCount((count) => count + 1);
  }, []);

  function handleMessage(text: string): void {
    if (text === READY_MESSAGE) {
      setConnection({
        sendMessage: (message) => webViewRef.current?.postMessage(JSON.stringify(message)),
      });
      return;
    }
    const result = messageSchema.safeParse(parseJson(text));
    if (result.success) onMessage(result.data);
    else console.error(`Invalid message from page "${page.name}": ${result.error.message}`);
  }

  // Android cannot reload a WebView whose process is gone, so a restart mounts a new one.
  const webView = (
    <WebView
      key={restartCount}
      ref={webViewRef}
      page={page}
      onMessage={handleMessage}
      onProcessTerminated={restartPage}
    />
  );
  return { webView, connection, restartPage };
}
