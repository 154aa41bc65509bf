import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;
const TOP_OFFSET = 64;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Returns a function that shows a brief message. A message that needs a decision is a `Dialog`. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ readonly message: string }>();

  const showToast = useCallback<ShowToast>((message) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + TOP_OFFSET }]}>
          <AppText variant="label" color="inverseText">
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '88%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.sheet,
    backgroundColor: colors.text,
    boxShadow: shadow,
    pointerEvents: 'none',
  },
}));
