import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/useTheme';

const MAX_CONTENT_WIDTH = 640;
/** Keeps a field's error message and the button below it above the keyboard. */
const KEYBOARD_CLEARANCE = 96;

interface ScreenProps {
  /** A `ScreenHeader`. Without one, the screen covers the top safe area itself. */
  readonly header?: ReactElement;
  readonly children: ReactNode;
}

/** A scrolling column of readable width that keeps the focused field above the keyboard. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {header ?? <View style={{ height: top }} />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.scrollContent,
          { paddingLeft: left, paddingRight: right, paddingBottom: bottom },
        ]}
      >
        <View style={styles.column}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: 20, padding: 16 },
}));
