import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/useTheme';
import { Touchable } from '../../ui/Touchable';

const REPEAT_INTERVAL_MS = 70;

interface KeyButtonProps {
  /** Read by screen readers. */
  readonly name: string;
  readonly tone?: 'plain' | 'digit' | 'accent';
  /** Repeats `onPress` while the key is held. */
  readonly canRepeat?: boolean;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

export function KeyButton({
  name,
  tone = 'plain',
  canRepeat = false,
  onPress,
  children,
}: KeyButtonProps): ReactElement {
  const styles = useStyles();
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isRepeating) return undefined;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  return (
    <Touchable
      aria-label={name}
      onPress={() => onPress()}
      onLongPress={canRepeat ? () => setIsRepeating(true) : undefined}
      onPressOut={() => setIsRepeating(false)}
      style={styles.target}
    >
      <View style={[styles.face, styles[tone]]}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The gaps between keys belong to the touch targets.
  target: { flex: 1, minWidth: 0, padding: 2 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    boxShadow: `0 1px 1px -0.5px ${colors.scrim}`,
  },
  plain: { backgroundColor: colors.raisedFill },
  digit: { backgroundColor: colors.border },
  accent: { backgroundColor: colors.accent },
}));
