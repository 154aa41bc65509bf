import { formatCount } from '@app/core/common/formatCount';
import { isMember } from '@app/core/membership/entitlementRules';
import type { LinkOffer } from '@app/core/membership/linkOffer';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useCloud } from '../cloud/CloudProvider';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { describeFailure } from './describeFailure';
import { describeLinkWarning } from './describeLinkWarning';
import { useReportedAction, type Report } from './useReportedAction';

const SHORT_ID_LENGTH = 8;

interface LinkDialogProps {
  readonly offer: LinkOffer;
  readonly onClose: () => void;
}

/** Gets the user's consent before this device's documents are merged into another account. */
export function LinkDialog({ offer, onClose }: LinkDialogProps): ReactNode {
  const { session, sync } = useCloud();
  const currentAccount = useStore(session, ({ account }) => account);
  const isSyncOn = useStore(sync, ({ status }) => status !== 'off');

  async function linkAccount(): Promise<Report> {
    const account = await sync.linkAccount(offer.credential);
    if (!account.ok) return describeFailure(account.error);

    const message = isMember(account.value.entitlement)
      ? 'Your membership is active and cloud sync is on. Your documents are on their way to the Library.'
      : 'To get its documents, tap Download cloud copies in Settings.';
    return { title: 'You’ve joined the library', message };
  }

  const { startAction, isRunning, dialog } = useReportedAction(linkAccount, onClose);
  const isPurchase = offer.credential.kind === 'purchase';
  const credentialName = isPurchase ? 'Your purchase' : 'This code';
  const membership = isMember(offer.entitlement) ? 'an active' : 'no active';
  const warning =
    currentAccount &&
    currentAccount.accountId !== offer.accountId &&
    describeLinkWarning(currentAccount, isSyncOn);

  return (
    dialog ?? (
      <Dialog
        title="Join this library?"
        hasUnsavedInput
        onClose={onClose}
        actions={[
          { label: 'Not now', variant: 'secondary', isDisabled: isRunning, onPress: onClose },
          { label: 'Join and merge', isBusy: isRunning, onPress: startAction },
        ]}
      >
        {warning && <Notice tone="error" message={warning} />}
        <AppText>
          {`${credentialName} belongs to account ${offer.accountId.slice(0, SHORT_ID_LENGTH)}, which has ${membership} membership and ${formatCount(offer.documentCount, 'document')} in the cloud.`}
        </AppText>
        <AppText color="secondaryText">
          If you join, the documents on this device become part of that library, and sync to every
          device that uses it. Nothing on this device is deleted.
          {isPurchase && ' To join later, tap Restore purchases.'}
        </AppText>
      </Dialog>
    )
  );
}
