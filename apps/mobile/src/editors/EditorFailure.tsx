import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import type { DocumentSession } from '../documents/documentSession';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface EditorFailureProps {
  readonly store: DocumentSession['store'];
  readonly onRetry: () => void;
}

/** Replaces an editor that threw while rendering. The frame's undo button and menu still work. */
export function EditorFailure({ store, onRetry }: EditorFailureProps): ReactElement {
  useEffect(() => {
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.content !== previousState.content) onRetry();
    });
    // The drag that made a preview ended when its editor was unmounted.
    store.cancelPreview();
    return unsubscribe;
  }, [onRetry, store]);

  return (
    <EmptyState
      icon={TriangleAlert}
      title="Can’t show this document"
      message="Your work is still here. Undo your last change, or share it as a file from the menu."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
