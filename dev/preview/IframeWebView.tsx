import type { WebViewProps } from '@app/mobile/src/services/webView';
import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';

/** Defines the object that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };
</script>`;

const IFRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

export function IframeWebView({ ref, page, onMessage }: WebViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const html = useMemo(() => page.html.replace('</head>', `${BRIDGE_SCRIPT}</head>`), [page]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe ref={iframeRef} title={page.name} srcDoc={html} tabIndex={-1} style={IFRAME_STYLE} />
  );
}
