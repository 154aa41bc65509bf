import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../services/webView';

const PAGE_URL = 'about:blank';

// react-native-webview opens a URL outside this list in the system browser. With every origin
// listed, each navigation reaches onShouldStartLoadWithRequest instead, which refuses it.
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  ref,
  page,
  onMessage,
  onProcessTerminated,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html: page.html, baseUrl: PAGE_URL }), [page]);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
    }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
      automaticallyAdjustContentInsets={false}
      allowsLinkPreview={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
