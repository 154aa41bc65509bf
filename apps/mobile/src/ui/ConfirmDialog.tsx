import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
  /** Called for either choice, before `onConfirm`. */
  readonly onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          onPress: handleConfirm,
        },
      ]}
    >
      <AppText color="secondaryText">{message}</AppText>
    </Dialog>
  );
}
