import type { DocumentSummary } from '@app/core/document/documentSummary';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConflictDialog } from '../../cloud/ConflictDialog';
import { Notice } from '../../ui/Notice';

interface ConflictPrompt {
  readonly notice: ReactNode;
  readonly dialog: ReactNode;
}

/** Asks about each conflict in turn. Closing the dialog postpones all of them until Review. */
export function useConflictPrompt(documents: readonly DocumentSummary[]): ConflictPrompt {
  const isFocused = useIsFocused();
  const [postponedIds, setPostponedIds] = useState<readonly string[]>([]);
  const conflicts = documents.filter(({ syncState }) => syncState === 'conflict');
  const nextConflict = conflicts.find(({ id }) => !postponedIds.includes(id));
  const subject =
    conflicts.length === 1 ? `“${conflicts[0]?.title}” has` : `${conflicts.length} documents have`;

  return {
    notice: conflicts.length > 0 && (
      <Notice
        tone="error"
        message={`${subject} two versions.`}
        action={{ label: 'Review', onPress: () => setPostponedIds([]) }}
      />
    ),
    dialog: isFocused && nextConflict && (
      <ConflictDialog
        key={nextConflict.id}
        documentId={nextConflict.id}
        onClose={() => setPostponedIds(conflicts.map(({ id }) => id))}
      />
    ),
  };
}
