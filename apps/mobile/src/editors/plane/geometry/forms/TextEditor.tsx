import { MAX_TEXT_LENGTH } from '@app/core/geometry/model/geometryObject';
import type { TextObject } from '@app/core/geometry/scene/textNodes';
import { useState, type ReactElement } from 'react';
import { FormulaEditorModal } from '../../../../formula/FormulaEditorModal';
import { Dialog } from '../../../../ui/Dialog';
import { TextField } from '../../../../ui/TextField';

interface TextEditorProps {
  readonly format: TextObject['format'];
  /** Empty for a new text. */
  readonly initialText: string;
  readonly onSubmit: (text: string) => void;
  readonly onClose: () => void;
}

export function TextEditor({
  format,
  initialText,
  onSubmit,
  onClose,
}: TextEditorProps): ReactElement {
  const [text, setText] = useState(initialText);
  if (format === 'latex') {
    return <FormulaEditorModal initialLatex={initialText} onSubmit={onSubmit} onClose={onClose} />;
  }

  return (
    <Dialog
      title="Text"
      hasUnsavedInput={text !== initialText}
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        {
          label: initialText === '' ? 'Insert' : 'Save',
          isDisabled: text.trim() === '',
          onPress: () => onSubmit(text.trim()),
        },
      ]}
    >
      <TextField
        label="Text to show"
        value={text}
        onChangeText={setText}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        multiline
      />
    </Dialog>
  );
}
