import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface LoadFailureProps {
  readonly title: string;
  readonly onRetry: () => void;
}

/** Replaces content that storage failed to read. */
export function LoadFailure({ title, onRetry }: LoadFailureProps): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message="Nothing has been changed. If this keeps happening, restart the app."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
