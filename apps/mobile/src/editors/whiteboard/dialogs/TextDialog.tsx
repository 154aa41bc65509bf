import { MAX_TEXT_LENGTH } from '@app/core/whiteboard/item';
import { useState, type ReactElement } from 'react';
import { Dialog } from '../../../ui/Dialog';
import { TextField } from '../../../ui/TextField';

interface TextDialogProps {
  readonly initialText: string;
  /** Receives text that is not blank. */
  readonly onSubmit: (text: string) => void;
  readonly onCancel: () => void;
}

/** Closing the dialog keeps what was typed; only Cancel discards it. */
export function TextDialog({ initialText, onSubmit, onCancel }: TextDialogProps): ReactElement {
  const [text, setText] = useState(initialText);
  const excessLength = text.length - MAX_TEXT_LENGTH;
  const isTooLong = excessLength > 0;

  function finishEditing(): void {
    if (isTooLong) return;
    if (text.trim() === '' || text === initialText) onCancel();
    else onSubmit(text.trimEnd());
  }

  return (
    <Dialog
      title={initialText === '' ? 'Add text' : 'Edit text'}
      hasUnsavedInput
      onClose={finishEditing}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onCancel },
        { label: 'Done', isDisabled: isTooLong, onPress: finishEditing },
      ]}
    >
      <TextField
        label="Your text"
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        errorMessage={isTooLong ? `This is ${excessLength} characters too long.` : undefined}
      />
    </Dialog>
  );
}
