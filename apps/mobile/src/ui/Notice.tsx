import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: Info, color: 'accent', background: 'accentBackground' },
  success: { icon: CircleCheck, color: 'success', background: 'successBackground' },
  error: { icon: TriangleAlert, color: 'error', background: 'errorBackground' },
} as const;

interface NoticeProps {
  readonly tone: keyof typeof TONES;
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  readonly style?: StyleProp<ViewStyle>;
}

/** An inline message that stays for as long as its condition holds. */
export function Notice({ tone, message, action, style }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color, background } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={20} color={color} />
      <AppText role="alert" color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()}>
          <AppText variant="label" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
  },
  message: { flex: 1, paddingVertical: 8, fontSize: 14 },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
