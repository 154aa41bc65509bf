import type { Entitlement } from '@app/core/api/entitlement';
import { getEffectiveEntitlement } from '@app/core/membership/cachedEntitlement';
import { useStore } from 'zustand';
import { useCurrentTimeMs } from '../ui/useCurrentTimeMs';
import { describeStatus } from './describeStatus';
import { useEntitlementService } from './MembershipProvider';
import type { Report } from './useReportedAction';

/** The current entitlement, and its description for the user. */
export function useEntitlement(): {
  readonly entitlement: Entitlement;
  readonly statusReport: Report;
} {
  const cache = useStore(useEntitlementService());
  const nowMs = useCurrentTimeMs();
  return {
    entitlement: getEffectiveEntitlement(cache, nowMs),
    statusReport: describeStatus(cache, nowMs),
  };
}
