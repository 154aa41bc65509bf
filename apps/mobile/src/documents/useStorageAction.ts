import { useToast } from '../ui/Toast';

/** Returns a function that starts `action` and tells the user when it rejects. */
export function useStorageAction(): (action: () => Promise<unknown>) => void {
  const showToast = useToast();
  return (action) => {
    action().catch(() => {
      showToast('That didn’t work, so nothing was changed. Check that this device has free space.');
    });
  };
}
