import { MAX_TEXT_LENGTH } from '@app/core/geometry/model/geometryObject';
import type { TextObject } from '@app/core/geometry/scene/textNodes';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState, type ReactElement } from 'react';
import { FormulaEditorModal } from '../../../../formula/FormulaEditorModal';
import { Button } from '../../../../ui/Button';
import { Dialog } from '../../../../ui/Dialog';
import { TextField } from '../../../../ui/TextField';

interface TextEditorProps {
  readonly initialFormat: TextObject['format'];
  /** Empty for a new text. */
  readonly initialText: string;
  readonly onSubmit: (text: string, format: TextObject['format']) => void;
  readonly onClose: () => void;
}

export function TextEditor({
  initialFormat,
  initialText,
  onSubmit,
  onClose,
}: TextEditorProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [format, setFormat] = useState(initialFormat);
  if (format === 'latex') {
    return (
      <FormulaEditorModal
        initialLatex={initialText}
        onSubmit={(latex) => onSubmit(latex, format)}
        onClose={onClose}
      />
    );
  }

  return (
    <Dialog
      title="Text"
      // Also while empty: a tap on the canvas opens it, so a double tap would close it again.
      hasUnsavedInput
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        {
          label: initialText === '' ? 'Insert' : 'Save',
          isDisabled: text.trim() === '',
          onPress: () => onSubmit(text.trim(), format),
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
      {initialText === '' && text === '' && (
        <Button
          label="Write a formula instead"
          icon={Sigma}
          variant="plain"
          onPress={() => setFormat('latex')}
        />
      )}
    </Dialog>
  );
}
