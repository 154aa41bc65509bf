import { isMember } from '@app/core/membership/entitlementRules';
import type { PurchaseResult } from '@app/core/membership/entitlementService';
import type { LinkOffer } from '@app/core/membership/linkOffer';
import type { Plan } from '@app/core/membership/storeClient';
import { useState, type ReactElement } from 'react';
import { useCloud } from '../../cloud/CloudProvider';
import { describeFailure } from '../../membership/describeFailure';
import { LinkDialog } from '../../membership/LinkDialog';
import { useEntitlementService } from '../../membership/MembershipProvider';
import {
  useReportedAction,
  type Report,
  type ReportedAction,
} from '../../membership/useReportedAction';
import { useServices } from '../../services/appServices';

const WELCOME_REPORT: Report = {
  title: 'You’re a member',
  message:
    'You have unlimited documents and cloud sync. On your other devices, tap Restore purchases.',
};
const UPGRADE_REPORT: Report = {
  title: 'You’re a member for life',
  message: 'Your subscription doesn’t end by itself. Cancel it under Manage subscription.',
};
const RESTORED_REPORT: Report = {
  title: 'Purchases restored',
  message: 'Your membership is active on this device.',
};
const NO_MEMBERSHIP_REPORT: Report = {
  title: 'No active membership found',
  message:
    'Check that this device uses the store account that you paid with. If you paid in another store, enter a recovery code in Settings.',
};

interface PurchaseActions {
  readonly purchase: ReportedAction<Plan>;
  readonly restore: ReportedAction<void>;
  readonly manage: ReportedAction<void>;
  /** The dialogs of all three actions. */
  readonly overlay: ReactElement;
}

export function usePurchaseActions(): PurchaseActions {
  const { storeClient } = useServices();
  const { sync } = useCloud();
  const service = useEntitlementService();
  const [linkOffer, setLinkOffer] = useState<LinkOffer>();

  function handleResult(result: PurchaseResult, memberReport: Report): Report | undefined {
    if (!result.ok) return describeFailure(result.error);
    switch (result.value.kind) {
      case 'member':
        return memberReport;
      case 'not-member':
        return NO_MEMBERSHIP_REPORT;
      case 'link-required':
        setLinkOffer(result.value.offer);
        return undefined;
    }
  }

  const purchase = useReportedAction(async (plan: Plan) => {
    const isUpgrade = isMember(service.getEntitlement());
    const result = await service.purchasePlan(plan);
    if (!isUpgrade && result.ok && result.value.kind === 'member') {
      // A failure must not read as a failed purchase. The screen then shows that sync is off.
      await sync.enableSync().catch(() => undefined);
    }
    return handleResult(result, isUpgrade ? UPGRADE_REPORT : WELCOME_REPORT);
  });

  const restore = useReportedAction(async () =>
    handleResult(await service.restorePurchases(), RESTORED_REPORT),
  );

  const manage = useReportedAction(async () => {
    const result = await storeClient.openSubscriptionSettings();
    return result.ok ? undefined : describeFailure(result.error);
  });

  const overlay = (
    <>
      {purchase.dialog ?? restore.dialog ?? manage.dialog}
      {linkOffer && <LinkDialog offer={linkOffer} onClose={() => setLinkOffer(undefined)} />}
    </>
  );
  return { purchase, restore, manage, overlay };
}
