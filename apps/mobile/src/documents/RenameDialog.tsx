import type { DocumentSummary } from '@app/core/document/documentSummary';
import { parseTitle } from '@app/core/document/documentTitle';
import { useState, type ReactElement } from 'react';
import { useStorage } from '../storage/StorageProvider';
import { Dialog } from '../ui/Dialog';
import { TextField } from '../ui/TextField';

interface RenameDialogProps {
  readonly document: DocumentSummary;
  readonly onClose: () => void;
}

export function RenameDialog({ document, onClose }: RenameDialogProps): ReactElement {
  const { documents } = useStorage();
  const [text, setText] = useState(document.title);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleChangeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function saveTitle(): void {
    const title = parseTitle(text);
    if (!title.ok) {
      setErrorMessage(title.error);
      return;
    }
    documents.renameDocument(document.id, title.value).then(onClose, () => {
      setErrorMessage('The title wasn’t saved. Check that this device has free space.');
    });
  }

  return (
    <Dialog
      title="Rename"
      hasUnsavedInput={text !== document.title}
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Save', onPress: saveTitle },
      ]}
    >
      <TextField
        label="Title"
        value={text}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={saveTitle}
      />
    </Dialog>
  );
}
