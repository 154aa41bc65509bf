import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  /** Announces the segments as tabs instead of radio buttons. */
  readonly isTabList?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isTabList = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            {...(isTabList
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: colors.fill },
  target: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control - 3,
  },
  selectedSegment: {
    backgroundColor: colors.raisedFill,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)',
  },
  label: { fontWeight: '500' },
}));
