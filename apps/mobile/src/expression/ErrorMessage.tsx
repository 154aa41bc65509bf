import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText';

export function ErrorMessage({ message }: { readonly message: string }): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="error">
      {message}
    </AppText>
  );
}
