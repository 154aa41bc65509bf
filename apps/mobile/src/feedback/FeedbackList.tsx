import type { FeedbackMessage } from '@app/core/feedback/feedbackMessage';
import { format } from 'date-fns/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStorageAction } from '../documents/useStorageAction';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useFeedbackQueue } from './FeedbackProvider';

const STATE_APPEARANCES = {
  queued: { icon: Clock, color: 'warning', label: 'Queued. It will be sent automatically.' },
  sent: { icon: CircleCheck, color: 'success', label: 'Sent' },
  failed: {
    icon: TriangleAlert,
    color: 'error',
    label: 'Not accepted. Update the app, then send it as a new message.',
  },
} as const;

function MessageRow({ message }: { readonly message: FeedbackMessage }): ReactElement {
  const styles = useStyles();
  const queue = useFeedbackQueue();
  const runStorageAction = useStorageAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, body, state, sentAtMs } = message;
  const { icon, color, label } = STATE_APPEARANCES[state];
  const [initialState] = useState(state);
  useAnnouncement(state === initialState ? undefined : label);
  const removeMessage = (): void => runStorageAction(() => queue.removeMessage(id));

  return (
    <View style={styles.row}>
      <Icon icon={icon} size={20} color={color} />
      <View style={styles.texts}>
        <AppText selectable={state === 'failed'} numberOfLines={state === 'failed' ? undefined : 2}>
          {body}
        </AppText>
        <AppText variant="caption" color={color}>
          {sentAtMs === null ? label : `${label} ${format(sentAtMs, 'd MMM, HH:mm')}`}
        </AppText>
      </View>
      <IconButton
        icon={X}
        label="Remove message"
        onPress={state === 'sent' ? removeMessage : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove this message?"
          message="It hasn’t been sent yet."
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeMessage}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

/** The unsent and the latest sent messages, newest first. */
export function FeedbackList(): ReactElement[] {
  const messages = useStore(useFeedbackQueue());
  return messages.map((message) => <MessageRow key={message.id} message={message} />).reverse();
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 4,
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
}));
