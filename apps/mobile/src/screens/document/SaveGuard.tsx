import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { DocumentSession } from '../../documents/documentSession';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { Menu } from '../../ui/Menu';
import { useToast } from '../../ui/Toast';

interface SaveGuardProps {
  readonly store: DocumentSession['store'];
  readonly onShareCopy: () => void;
}

/** Also stops the retries, which could overwrite the document after it is opened again. */
function discardUnsavedChanges(store: DocumentSession['store']): void {
  store.resetContent(store.getState().history.present);
}

/** Saves when the app leaves the foreground or the user leaves the screen, and asks if that fails. */
export function SaveGuard({ store, onShareCopy }: SaveGuardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const hasUnsavedChanges = useStore(store, ({ saveStatus }) => saveStatus !== 'saved');
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    if (!(await store.flushSave())) setBlockedAction(action);
    // A second press of Back during the save must not also leave the screen below.
    else if (navigation.isFocused()) navigation.dispatch(action);
  }

  function discardAndLeave(action: NavigationAction): void {
    discardUnsavedChanges(store);
    navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void saveAndLeave(data.action));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void store.flushSave());
    return () => subscription.remove();
  }, [store]);

  useEffect(() => {
    // An editor may commit while it unmounts, such as the value of a playing slider.
    async function saveFinalEdit(): Promise<void> {
      if (await store.flushSave()) return;
      discardUnsavedChanges(store);
      showToast('Your last change wasn’t saved. Check that this device has free space.');
    }
    return () => void saveFinalEdit();
  }, [showToast, store]);

  if (blockedAction === undefined) return null;
  return (
    <Menu
      title="Your latest changes aren’t saved"
      onClose={() => setBlockedAction(undefined)}
      items={[
        { label: 'Try again', onPress: () => void saveAndLeave(blockedAction) },
        { label: 'Share a copy', onPress: onShareCopy },
        {
          label: 'Leave without saving',
          isDestructive: true,
          onPress: () => discardAndLeave(blockedAction),
        },
      ]}
    >
      <AppText color="secondaryText">Free some space on this device, then try again.</AppText>
    </Menu>
  );
}
