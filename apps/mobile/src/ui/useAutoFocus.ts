import { useEffect, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

const WINDOW_FOCUS_DELAY_MS = 150;

/**
 * Returns the `autoFocus` prop for an input that may be in an `Overlay`. Android opens no keyboard
 * for a dialog's window until that window has focus, so there the input is focused after a delay.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, isEnabled: boolean): boolean {
  const isDelayed = isEnabled && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDelayed]);

  return isEnabled && !isDelayed;
}
