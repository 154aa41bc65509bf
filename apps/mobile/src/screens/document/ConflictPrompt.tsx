import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConflictDialog } from '../../cloud/ConflictDialog';

/** Asks once each time it is mounted. The document stays editable when the user closes it. */
export function ConflictPrompt({ documentId }: { readonly documentId: string }): ReactNode {
  const [isPostponed, setIsPostponed] = useState(false);
  const isFocused = useIsFocused();
  return (
    isFocused &&
    !isPostponed && <ConflictDialog documentId={documentId} onClose={() => setIsPostponed(true)} />
  );
}
