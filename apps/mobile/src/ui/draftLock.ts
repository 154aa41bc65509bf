import { createContext, useContext, useEffect } from 'react';

/** Acquires a lock on the open document, and returns the function that releases it. */
export const DraftLockContext = createContext<(() => () => void) | undefined>(undefined);

/**
 * For a component that holds input outside the editor store. While it is mounted, sync does not
 * reload the open document, since the draft would then be applied to content that the user never saw.
 */
export function useDraftLock(): void {
  const acquireLock = useContext(DraftLockContext);
  useEffect(() => acquireLock?.(), [acquireLock]);
}
