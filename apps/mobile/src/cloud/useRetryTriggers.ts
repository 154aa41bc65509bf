import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/appServices';

/** Calls `retry` when the network reconnects and when the app returns to the foreground. */
export function useRetryTriggers(retry: () => Promise<void>): void {
  const { subscribeToReconnect } = useServices();

  useEffect(() => subscribeToReconnect(() => void retry()), [retry, subscribeToReconnect]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void retry();
    });
    return () => subscription.remove();
  }, [retry]);
}
