import { useRef } from 'react';
import { useToast } from '../ui/Toast';

const FAILURE_MESSAGE =
  'That didn’t work, so nothing was changed. Check that this device has free space.';

/**
 * Returns a function that starts `action` and tells the user when it rejects. It ignores a call
 * while an action is running, so that a double tap acts once.
 */
export function useStorageAction(): (action: () => Promise<unknown>) => void {
  const showToast = useToast();
  const isRunningRef = useRef(false);

  return (action) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    action()
      .finally(() => {
        isRunningRef.current = false;
      })
      .catch(() => showToast(FAILURE_MESSAGE));
  };
}
