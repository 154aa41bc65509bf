import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useCloud } from '../../cloud/CloudProvider';
import { describeFailure } from '../../membership/describeFailure';
import type { Report } from '../../membership/useReportedAction';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { ActionRow } from './ActionRow';
import { CollectedDataDialog } from './CollectedDataDialog';

const CLOUD_DATA_CONFIRMATION = {
  title: 'Delete your cloud data?',
  message:
    'Every cloud copy is deleted for good, and sync turns off on all your devices. Documents already on a device stay there, and your membership continues.',
  confirmLabel: 'Delete cloud data',
};

const ACCOUNT_CONFIRMATION = {
  title: 'Delete your account?',
  message:
    'Your account, cloud copies and recovery code are deleted for good. Documents already on a device stay there. This doesn’t cancel a subscription: do that under Manage subscription, in Membership.',
  confirmLabel: 'Delete account',
};

export function PrivacySection(): ReactElement {
  const { session } = useCloud();
  const [isExplaining, setIsExplaining] = useState(false);

  async function deleteCloudData(): Promise<Report> {
    const result = await session.deleteCloudData();
    if (!result.ok) return describeFailure(result.error);
    return { title: 'Cloud data deleted', message: 'The documents on this device are unchanged.' };
  }

  async function deleteAccount(): Promise<Report> {
    const result = await session.deleteAccount();
    if (!result.ok) return describeFailure(result.error);
    return {
      title: 'Account deleted',
      message:
        'This device has a new account ID. Its documents are unchanged, and any purchase can be restored.',
    };
  }

  return (
    <Section title="Privacy">
      <ListRow icon={ShieldCheck} label="What is collected" onPress={() => setIsExplaining(true)} />
      <ActionRow
        icon={CloudOff}
        label="Delete my cloud data"
        isDestructive
        confirmation={CLOUD_DATA_CONFIRMATION}
        action={deleteCloudData}
      />
      <ActionRow
        icon={UserX}
        label="Delete my account"
        isDestructive
        confirmation={ACCOUNT_CONFIRMATION}
        action={deleteAccount}
      />
      {isExplaining && <CollectedDataDialog onClose={() => setIsExplaining(false)} />}
    </Section>
  );
}
