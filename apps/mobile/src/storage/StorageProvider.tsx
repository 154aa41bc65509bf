import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../services/appServices';
import { Button } from '../ui/Button';
import { createRequiredContext } from '../ui/createRequiredContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { openStorage, type AppStorage } from './openStorage';

const [StorageContext, useStorage] = createRequiredContext<AppStorage>('StorageContext');

export { useStorage };

/** Renders `children` once the databases are open and migrated. */
export function StorageProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const services = useServices();
  const [storage, setStorage] = useState<AppStorage>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) openStorage(services).then(setStorage, () => setHasFailed(true));
  }, [hasFailed, services]);

  if (!hasFailed) return storage && <StorageContext value={storage}>{children}</StorageContext>;
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Can’t open your documents"
        message="Nothing has been changed. Check that this device has free space and the latest version of the app."
      >
        <Button label="Try again" onPress={() => setHasFailed(false)} />
      </EmptyState>
    </Screen>
  );
}
