import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewHandle } from '../services/webView';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView() {
  const props = {
    ref: createRef<WebViewHandle>(),
    page: { name: 'test', html: '<p>page</p>' },
    onMessage: jest.fn(),
    onProcessTerminated: jest.fn(),
  };
  render(<NativeWebView {...props} />);
  return { ...props, libraryProps: (WebView as unknown as jest.Mock).mock.lastCall[0] };
}

test('passes the text of a page message to onMessage', () => {
  const { libraryProps, onMessage } = renderWebView();

  libraryProps.onMessage({ nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test('posts a message through the native view', () => {
  const { libraryProps, ref } = renderWebView();
  const postMessage = jest.fn();
  libraryProps.ref.current = { postMessage };

  ref.current?.postMessage('{}');

  expect(postMessage).toHaveBeenCalledWith('{}');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as a terminated process',
  (eventName) => {
    const { libraryProps, onProcessTerminated } = renderWebView();

    libraryProps[eventName]();

    expect(onProcessTerminated).toHaveBeenCalledTimes(1);
  },
);

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///other.html', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  const { libraryProps } = renderWebView();

  expect(libraryProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
});
