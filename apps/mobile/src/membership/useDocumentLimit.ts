import { canAddDocument } from '@app/core/membership/documentLimit';
import { useAppNavigation } from '../navigation/routes';
import { useEntitlementService } from './MembershipProvider';

/**
 * Returns a function that returns true when a library of `documentCount` documents may grow, and
 * otherwise opens the Membership screen.
 */
export function useDocumentLimit(): (documentCount: number) => boolean {
  const { getEntitlement } = useEntitlementService();
  const navigation = useAppNavigation();

  return (documentCount) => {
    const isAllowed = canAddDocument(getEntitlement(), documentCount);
    if (!isAllowed) navigation.navigate('Membership', { reason: 'document-limit' });
    return isAllowed;
  };
}
