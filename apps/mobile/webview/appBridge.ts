import { READY_MESSAGE } from './pageProtocol';

/** Injected by react-native-webview before the page's script runs. */
declare const ReactNativeWebView: { readonly postMessage: (message: string) => void };

export function sendToApp<PageMessage>(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

/**
 * Installs `onMessage` and reports that the page is ready. Messages are not validated here, because
 * the app and the page are built from the same types.
 */
export function connectToApp<AppMessage>(onMessage: (message: AppMessage) => void): void {
  // iOS dispatches messages on `window`. Android dispatches them on `document` without bubbling, so
  // only a capturing listener on `window` receives both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => onMessage(JSON.parse(event.data) as AppMessage),
    { capture: true },
  );
  ReactNativeWebView.postMessage(READY_MESSAGE);
}
