import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/appServices';
import { useStorage } from '../storage/StorageProvider';
import { createRequiredContext } from '../ui/createRequiredContext';
import { createCloud, type Cloud } from './createCloud';
import { useRetryTriggers } from './useRetryTriggers';

const [CloudContext, useCloud] = createRequiredContext<Cloud>('CloudContext');

export { useCloud };

/** Provides the account session and the API client, and keeps the sync engine running. */
export function CloudProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const services = useServices();
  const storage = useStorage();
  const [cloud] = useState(() => createCloud(services, storage.sync));
  const { sync } = cloud;

  useEffect(() => sync.startEngine(), [sync]);
  useRetryTriggers(sync.resumeSync);
  useEffect(() => {
    // The OS allows a few seconds in the background, in which the last edit is uploaded.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void sync.resumeSync();
    });
    return () => subscription.remove();
  }, [sync]);

  return <CloudContext value={cloud}>{children}</CloudContext>;
}
