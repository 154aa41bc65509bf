import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useKeyboardHeight } from './useKeyboardHeight';

const MAX_DIALOG_WIDTH = 460;
const MARGIN = 8;
/** Below this available height the title and actions scroll with the content. */
const MIN_HEIGHT_FOR_FIXED_ACTIONS = 260;

interface DialogProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly actions?: readonly ButtonProps[];
  /** Ignores taps outside the dialog, so that typed text is not lost by accident. */
  readonly hasUnsavedInput?: boolean;
  readonly children: ReactNode;
}

/**
 * A modal card, shown while it is mounted. It sits at the bottom of a portrait phone, in the centre
 * of a wider window, and always above the keyboard.
 */
export function Dialog({
  title,
  onClose,
  actions = [],
  hasUnsavedInput = false,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const paddingTop = insets.top + MARGIN;
  const paddingBottom = Math.max(insets.bottom, useKeyboardHeight()) + MARGIN;
  const hasFixedActions =
    window.height - paddingTop - paddingBottom >= MIN_HEIGHT_FOR_FIXED_ACTIONS;
  const justifyContent = window.width > MAX_DIALOG_WIDTH ? 'center' : 'flex-end';

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="headline" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon={X} label="Close" onPress={onClose} />
    </View>
  );
  const footer = actions.length > 0 && (
    <View style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} {...action} style={styles.action} />
      ))}
    </View>
  );

  return (
    <Overlay onClose={onClose}>
      <View style={[styles.scrim, { paddingTop, paddingBottom, justifyContent }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={hasUnsavedInput}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.card}>
          {hasFixedActions && header}
          <FormScrollView>
            {!hasFixedActions && header}
            <View style={styles.content}>{children}</View>
            {!hasFixedActions && footer}
          </FormScrollView>
          {hasFixedActions && footer}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: MARGIN,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: 20 },
  title: { flex: 1, minWidth: 0 },
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 16 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 20, paddingTop: 4 },
  action: { flexGrow: 1, minWidth: 112 },
}));
