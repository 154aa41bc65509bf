import { addNetworkStateListener } from 'expo-network';

/** Also reports a switch of network, and Android's later confirmation of internet access. */
export function subscribeToReconnect(listener: () => void): () => void {
  let previousStateKey: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats a state whenever any capability changes, such as the signal strength.
    const stateKey = [type, isConnected, isInternetReachable].join();
    if (isConnected && stateKey !== previousStateKey) listener();
    previousStateKey = stateKey;
  });
  return () => subscription.remove();
}
