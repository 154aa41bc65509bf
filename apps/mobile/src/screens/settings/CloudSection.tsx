import { formatCount } from '@app/core/common/formatCount';
import { isMember } from '@app/core/membership/entitlementRules';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Database from 'lucide-react-native/icons/database';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCloud } from '../../cloud/CloudProvider';
import { describeFailure } from '../../membership/describeFailure';
import { useEntitlement } from '../../membership/useEntitlement';
import type { Report } from '../../membership/useReportedAction';
import { useSyncToggle } from '../../membership/useSyncToggle';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ActionRow } from './ActionRow';
import { describeStorage, describeSyncState } from './describeCloud';

export function CloudSection(): ReactElement {
  const navigation = useAppNavigation();
  const { session, sync } = useCloud();
  const { entitlement } = useEntitlement();
  const account = useStore(session, (state) => state.account);
  const syncState = useStore(sync);
  const syncToggle = useSyncToggle();
  const hasBeenMember = entitlement.status !== 'none';
  const isSyncOn = syncState.status !== 'off';
  // A lapsed member can still turn sync off.
  const canToggle = isMember(entitlement) || isSyncOn;
  const canSync = isMember(entitlement) && isSyncOn;

  async function downloadCloudCopies(): Promise<Report> {
    const documentCount = await sync.downloadCloudCopies();
    if (!documentCount.ok) return describeFailure(documentCount.error);
    if (documentCount.value === 0) {
      return {
        title: 'Nothing to download',
        message: 'The cloud has nothing that this device is missing.',
      };
    }
    return {
      title: 'Download complete',
      message: `${formatCount(documentCount.value, 'document')} added or updated in your Library.`,
    };
  }

  return (
    <Section title="Cloud">
      <SwitchRow
        icon={Cloud}
        label="Cloud sync"
        description={canToggle ? describeSyncState(syncState) : 'For members only'}
        value={isSyncOn}
        isDisabled={syncToggle.isRunning}
        onChange={canToggle ? syncToggle.startAction : () => navigation.navigate('Membership')}
      />
      <ListRow
        icon={Database}
        label="Storage used"
        description={describeStorage(account, hasBeenMember)}
      />
      {canSync && <ListRow icon={RefreshCw} label="Sync now" onPress={() => void sync.syncNow()} />}
      {!canSync && hasBeenMember && (
        <ActionRow
          icon={CloudDownload}
          label="Download cloud copies"
          description="Your changes on this device are kept"
          action={downloadCloudCopies}
        />
      )}
      {syncToggle.dialog}
    </Section>
  );
}
