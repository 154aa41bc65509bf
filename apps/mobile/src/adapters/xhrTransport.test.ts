import ReactNativeXhr from 'react-native/Libraries/Network/XMLHttpRequest';
import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createXhrTransport } from './xhrTransport';

const mockListeners = {};
const mockSendRequest = jest.fn((...values) =>
  values.find((value) => typeof value === 'function')(1),
);

// React Native's own XMLHttpRequest runs on this mock of its native module.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: {
    addListener: (eventName, listener) => {
      mockListeners[eventName] = listener;
      return { remove: () => delete mockListeners[eventName] };
    },
    sendRequest: (...values) => mockSendRequest(...values),
    abortRequest: () => undefined,
  },
}));

function emitEvent(eventName: string, ...values: unknown[]) {
  mockListeners[eventName]?.([1, ...values]);
}

function startRequest() {
  globalThis.XMLHttpRequest = ReactNativeXhr;
  const clock = createFakeClock();
  const sendHttpRequest = createXhrTransport('https://api.example', clock);
  const pendingResponse = sendHttpRequest({
    method: 'PUT',
    path: '/v1/a',
    headers: { 'if-match': '"1"' },
    bodyText: '{}',
  });
  return { clock, pendingResponse };
}

test('passes the request to the native module', () => {
  startRequest();

  expect(mockSendRequest.mock.lastCall).toEqual(
    expect.arrayContaining(['PUT', 'https://api.example/v1/a', { 'if-match': '"1"' }, '{}']),
  );
});

test('resolves to undefined after a connection failure', async () => {
  const { pendingResponse } = startRequest();

  emitEvent('didCompleteNetworkResponse', 'Could not connect');

  expect(await pendingResponse).toBeUndefined();
});

test('resolves to undefined after 15 s without progress', async () => {
  const { clock, pendingResponse } = startRequest();

  await clock.advanceTime(15_000);

  expect(await pendingResponse).toBeUndefined();
});

test('completes a slow transfer that progresses in both directions', async () => {
  const { clock, pendingResponse } = startRequest();

  await clock.advanceTime(14_000);
  emitEvent('didSendNetworkData', 2, 2);
  await clock.advanceTime(14_000);
  emitEvent('didReceiveNetworkResponse', 412, {});
  emitEvent('didReceiveNetworkIncrementalData', 'body', 4, 4);
  await clock.advanceTime(14_000);
  emitEvent('didCompleteNetworkResponse', '');

  expect(await pendingResponse).toEqual({ status: 412, bodyText: 'body' });
});
