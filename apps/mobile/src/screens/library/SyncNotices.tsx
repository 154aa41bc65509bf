import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCloud } from '../../cloud/CloudProvider';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../../ui/Notice';
import { describeSyncFailures } from './describeSyncFailures';

function RevocationNotice(): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  return (
    !isDismissed && (
      <Notice
        tone="info"
        message="Sync is off because your cloud data was deleted or your account changed. Your documents are still on this device."
        action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
      />
    )
  );
}

/** The sync problems that need the user. Being offline is not one: the badges show it. */
export function SyncNotices({ children }: { readonly children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const { sync } = useCloud();
  const needsMembership = useStore(sync, ({ status }) => status === 'membership-required');
  const hasStorageFailed = useStore(sync, ({ status }) => status === 'storage-failed');
  const isRevoked = useStore(sync, (state) => state.isRevoked);
  const failureMessages = useStore(
    sync,
    useShallow(({ documentFailures }) => describeSyncFailures(documentFailures)),
  );
  const retryAction = { label: 'Try again', onPress: () => void sync.syncNow() };

  return (
    <View style={styles.notices}>
      {needsMembership && (
        <Notice
          tone="error"
          message="Sync has stopped. Check your membership, or turn sync off in Settings."
          action={{ label: 'Check', onPress: () => navigation.navigate('Membership') }}
        />
      )}
      {hasStorageFailed && (
        <Notice
          tone="error"
          message="Sync can’t save changes. Check that this device has free space."
          action={retryAction}
        />
      )}
      {failureMessages.map((message) => (
        <Notice key={message} tone="error" message={message} action={retryAction} />
      ))}
      {isRevoked && <RevocationNotice />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: 8, paddingHorizontal: 16 },
});
