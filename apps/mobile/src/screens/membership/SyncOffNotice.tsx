import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCloud } from '../../cloud/CloudProvider';
import { useSyncToggle } from '../../membership/useSyncToggle';
import { Notice } from '../../ui/Notice';

/** For a member, who may otherwise assume that the documents are in the cloud. */
export function SyncOffNotice(): ReactElement {
  const isSyncOff = useStore(useCloud().sync, ({ status }) => status === 'off');
  const { startAction, dialog } = useSyncToggle();
  return (
    <>
      {isSyncOff && (
        <Notice
          tone="info"
          message="Cloud sync is off on this device."
          action={{ label: 'Turn on', onPress: () => startAction(true) }}
        />
      )}
      {dialog}
    </>
  );
}
