import { useKeyboardState } from 'react-native-keyboard-controller';

/** The height of the system keyboard above the window's bottom edge; 0 when it is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
