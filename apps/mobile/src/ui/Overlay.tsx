import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { useDraftLock } from './draftLock';

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/**
 * Covers the window while it is mounted. On iOS a `Modal` is a view controller, which cannot be
 * presented while a sibling is being dismissed; a window overlay lets a menu open a dialog or the
 * share sheet at once.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  useDraftLock();
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      {children}
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
