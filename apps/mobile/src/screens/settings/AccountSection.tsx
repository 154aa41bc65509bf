import CircleUser from 'lucide-react-native/icons/circle-user';
import Copy from 'lucide-react-native/icons/copy';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCloud } from '../../cloud/CloudProvider';
import { useEntitlement } from '../../membership/useEntitlement';
import { useServices } from '../../services/appServices';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useToast } from '../../ui/Toast';
import { EnterCodeDialog } from './EnterCodeDialog';
import { RecoveryCodeRow } from './RecoveryCodeRow';

export function AccountSection(): ReactElement {
  const { copyText } = useServices();
  const showToast = useToast();
  const { entitlement } = useEntitlement();
  const accountId = useStore(useCloud().session, (state) => state.accountId);
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  async function copyAccountId(text: string): Promise<void> {
    showToast((await copyText(text)) ? 'Account ID copied.' : 'The account ID couldn’t be copied.');
  }

  return (
    <Section title="Account">
      <ListRow
        icon={CircleUser}
        label="Account ID"
        description={accountId ?? 'Not available. Restart the app to try again.'}
        accessory={
          accountId !== undefined && (
            <IconButton
              icon={Copy}
              label="Copy account ID"
              onPress={() => void copyAccountId(accountId)}
            />
          )
        }
      />
      {entitlement.status !== 'none' && <RecoveryCodeRow />}
      <ListRow
        icon={LogIn}
        label="Enter a recovery code"
        description="To join your library from another device"
        onPress={() => setIsEnteringCode(true)}
      />
      {isEnteringCode && <EnterCodeDialog onClose={() => setIsEnteringCode(false)} />}
    </Section>
  );
}
