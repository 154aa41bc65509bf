import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** The space before the first chip and after the last. */
  readonly horizontalInset?: number;
}

/** A horizontally scrolling row of chips, of which one is selected. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  horizontalInset = 16,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [selectedChipEnd, setSelectedChipEnd] = useState(0);
  const selectedChipOverflow = selectedChipEnd - visibleWidth;

  useEffect(() => {
    if (selectedChipOverflow <= 0) return;
    scrollViewRef.current?.scrollTo({ x: selectedChipOverflow + horizontalInset, animated: false });
  }, [horizontalInset, selectedChipOverflow]);

  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[styles.row, { paddingHorizontal: horizontalInset }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onLayout={({ nativeEvent: { layout } }) => {
                if (isSelected) setSelectedChipEnd(layout.x + layout.width);
              }}
              onPress={() => onChange(option.value)}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText
                  variant="label"
                  color={isSelected ? 'inverseText' : 'text'}
                  maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 4 },
  chip: {
    minHeight: 34,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  label: { fontSize: 13 },
}));
