import { usePreventRemove, useRoute, type NavigationAction } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DocumentSession } from '../../documents/documentSession';
import { useAppNavigation, type StackScreenProps } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { Menu, type MenuItem } from '../../ui/Menu';

interface LeavePromptProps {
  readonly store: DocumentSession['store'];
  /** The ways to keep the changes. */
  readonly saveItems: readonly MenuItem[];
}

/** While mounted, asks before the user leaves an example that they have changed. */
export function LeavePrompt({ store, saveItems }: LeavePromptProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { params } = useRoute<StackScreenProps<'Example'>['route']>();
  const hasChanges = useStore(store, ({ history }) => history.past.length > 0);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    // Membership's link to the Library also removes this screen. Ask with the changes in view.
    if (!navigation.isFocused()) navigation.popTo('Example', params);
    setBlockedAction(data.action);
  });

  if (blockedAction === undefined) return null;

  const discardItem: MenuItem = {
    label: 'Discard changes',
    icon: Trash,
    isDestructive: true,
    onPress: () => navigation.dispatch(blockedAction),
  };
  return (
    <Menu
      title="Keep your changes?"
      items={[...saveItems, discardItem]}
      onClose={() => setBlockedAction(undefined)}
    >
      <AppText color="secondaryText">The example starts afresh each time you open it.</AppText>
    </Menu>
  );
}
