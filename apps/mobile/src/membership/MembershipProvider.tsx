import {
  cachedEntitlementSchema,
  type CachedEntitlement,
} from '@app/core/membership/cachedEntitlement';
import {
  createEntitlementService,
  type EntitlementService,
} from '@app/core/membership/entitlementService';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useCloud } from '../cloud/CloudProvider';
import { useRetryTriggers } from '../cloud/useRetryTriggers';
import { useServices } from '../services/appServices';
import { createStoredValue } from '../storage/createStoredValue';
import type { Preference } from '../storage/preferenceRepository';
import { useStorage } from '../storage/StorageProvider';
import { createRequiredContext } from '../ui/createRequiredContext';

const ENTITLEMENT_PREFERENCE: Preference<CachedEntitlement | null> = {
  key: 'entitlement',
  schema: cachedEntitlementSchema.nullable(),
  defaultValue: null,
};

const [EntitlementContext, useEntitlementService] =
  createRequiredContext<EntitlementService>('EntitlementContext');

export { useEntitlementService };

export function MembershipProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { storeClient, clock } = useServices();
  const { session, api } = useCloud();
  const { preferences } = useStorage();
  const [service] = useState(() => {
    const storedEntitlement = createStoredValue(preferences, ENTITLEMENT_PREFERENCE);
    return createEntitlementService({ session, api, storeClient, storedEntitlement, clock });
  });

  useEffect(() => service.startService(), [service]);
  useRetryTriggers(service.refreshEntitlement);

  return <EntitlementContext value={service}>{children}</EntitlementContext>;
}
