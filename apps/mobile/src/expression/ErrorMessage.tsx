import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { useAnnouncement } from '../ui/useAnnouncement';

export function ErrorMessage({ message }: { readonly message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="caption" color="error" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: 4 } });
