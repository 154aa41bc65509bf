import type { AxisName } from '@app/core/plot3d/space/vector3';
import type { ReactElement } from 'react';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { Touchable } from '../../../ui/Touchable';

interface AutomaticRangeSwitchProps {
  readonly axis: AxisName;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function AutomaticRangeSwitch({
  axis,
  value,
  onChange,
}: AutomaticRangeSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={`Automatic ${axis} range`}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.switch, value && styles.checked]}
    >
      <AppText
        variant="label"
        color={value ? 'accent' : 'secondaryText'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        Auto
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  switch: {
    alignSelf: 'flex-end',
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentBackground },
}));
