import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';

export function ErrorMessage({ message }: { readonly message: string }): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="error" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: 4 } });
