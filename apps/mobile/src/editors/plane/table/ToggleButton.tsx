import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';

interface ToggleButtonProps {
  readonly label: string;
  readonly icon: IconComponent;
  readonly isOn: boolean;
  readonly onPress: () => void;
}

export function ToggleButton({ label, icon, isOn, onPress }: ToggleButtonProps): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'accent' : 'text';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[styles.toggle, isOn && styles.activeToggle]}
    >
      <Icon icon={isOn ? Check : icon} size={18} color={color} />
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  activeToggle: { backgroundColor: colors.accentBackground },
  label: { flexShrink: 1 },
}));
