import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Debounces messages that change on each keystroke or on each frame of a drag. */
export const ANNOUNCEMENT_DELAY_MS = 400;

/** Has the screen reader speak `message` when it changes. `aria-live` works only on Android. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return undefined;
    const timerId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [message]);
}
