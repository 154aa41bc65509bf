import type { ComponentType, Ref } from 'react';

/** A self-contained HTML page, as `webview/buildPages.ts` writes it. */
export interface WebPage {
  /** The name of the page's directory under `webview/`. */
  readonly name: string;
  readonly html: string;
}

export interface WebViewHandle {
  readonly postMessage: (message: string) => void;
}

export interface WebViewProps {
  readonly ref: Ref<WebViewHandle>;
  readonly page: WebPage;
  readonly onMessage: (message: string) => void;
  /** The OS killed the page's process. The view is unusable until it is mounted again. */
  readonly onProcessTerminated: () => void;
}

/** Shows a bundled page on a transparent background, filling its parent. */
export type WebViewComponent = ComponentType<WebViewProps>;
