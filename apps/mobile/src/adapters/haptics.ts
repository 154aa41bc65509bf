import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // The feedback is optional, so a device without a vibrator is not an error.
  selectionAsync().catch(() => undefined);
}
