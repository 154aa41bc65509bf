import { addNetworkStateListener } from 'expo-network';
import { subscribeToReconnect } from './networkState';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const ONLINE = { type: 'WIFI', isConnected: true, isInternetReachable: true };

test.each([
  ['a lost connection', [OFFLINE], 0],
  ['a regained connection', [OFFLINE, ONLINE], 1],
  ['a repeated state', [ONLINE, ONLINE], 1],
  [
    'a late confirmation of internet access',
    [{ ...ONLINE, isInternetReachable: false }, ONLINE],
    2,
  ],
])('counts the reconnections in %s', (_name, states, expectedCount) => {
  const listener = jest.fn();
  subscribeToReconnect(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  states.forEach(emitState);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
