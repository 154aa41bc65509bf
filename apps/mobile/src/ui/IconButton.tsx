import type { ReactElement } from 'react';
import { RADII } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconComponent;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  /** Raises the button on a surface, for use over a canvas. */
  readonly isFloating?: boolean;
  readonly isSelected?: boolean;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFloating,
  isSelected,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating, isSelected && styles.selected]}
    >
      <Icon icon={icon} color={isSelected ? 'accent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  button: { alignItems: 'center', borderRadius: RADII.control },
  floating: { backgroundColor: colors.surface, boxShadow: shadow },
  selected: { backgroundColor: colors.accentBackground },
}));
