import type { WebViewComponent, WebViewProps } from '@app/mobile/src/services/webView';
import { convertLatex } from '@app/mobile/webview/formula/convertLatex';
import type { TypesetRequest, TypesetResponse } from '@app/mobile/webview/formula/messages';
import { READY_MESSAGE } from '@app/mobile/webview/pageProtocol';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

/** Returns the page's reply to a message from the app, or undefined for no reply. */
type Responder = (message: unknown) => unknown;

export interface FakeWebViews {
  /** Reports that its page is ready as soon as it is mounted. */
  readonly WebView: WebViewComponent;
  /** Returns every message that the app has sent to the page, across restarts. */
  readonly getReceivedMessages: (pageName: string) => unknown[];
  readonly setResponder: (pageName: string, responder: Responder) => void;
  readonly sendToApp: (pageName: string, message: unknown) => void;
  readonly terminateProcess: (pageName: string) => void;
}

export function typesetRequest(message: unknown): TypesetResponse {
  const { latex } = message as TypesetRequest;
  return { latex, layout: convertLatex(latex) };
}

/** WebViews that run no HTML. The formula page replies with the real converter, in process. */
export function createFakeWebViews(): FakeWebViews {
  const mountedViews = new Set<{ readonly current: WebViewProps }>();
  const receivedMessages: { pageName: string; message: unknown }[] = [];
  const responders = new Map<string, Responder>([['formula', typesetRequest]]);

  function listViews(pageName: string): WebViewProps[] {
    return [...mountedViews]
      .map((view) => view.current)
      .filter(({ page }) => page.name === pageName);
  }

  function WebView(props: WebViewProps): ReactElement {
    const { ref, page } = props;
    const propsRef = useRef(props);
    useLayoutEffect(() => {
      propsRef.current = props;
    });

    useImperativeHandle(ref, () => ({
      postMessage: (text) => {
        const message: unknown = JSON.parse(text);
        receivedMessages.push({ pageName: page.name, message });
        const reply = responders.get(page.name)?.(message);
        if (reply === undefined) return;
        void Promise.resolve().then(() => propsRef.current.onMessage(JSON.stringify(reply)));
      },
    }));

    useEffect(() => {
      mountedViews.add(propsRef);
      propsRef.current.onMessage(READY_MESSAGE);
      return () => void mountedViews.delete(propsRef);
    }, []);

    return <View />;
  }

  return {
    WebView,
    getReceivedMessages: (pageName) =>
      receivedMessages.filter((entry) => entry.pageName === pageName).map(({ message }) => message),
    setResponder: (pageName, responder) => void responders.set(pageName, responder),
    sendToApp: (pageName, message) =>
      listViews(pageName).forEach((view) => view.onMessage(JSON.stringify(message))),
    terminateProcess: (pageName) =>
      listViews(pageName).forEach((view) => view.onProcessTerminated()),
  };
}
