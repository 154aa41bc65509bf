import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';
import { Touchable } from '../../../ui/Touchable';

const SIZE_OPTIONS = [
  { size: 'small', label: 'Thin', dotDiameter: 5 },
  { size: 'medium', label: 'Medium', dotDiameter: 10 },
  { size: 'large', label: 'Thick', dotDiameter: 16 },
] as const;

interface SizePickerProps {
  readonly sizes: Readonly<Record<'small' | 'medium' | 'large', number>>;
  readonly value: number;
  readonly onChange: (value: number) => void;
}

export function SizePicker({ sizes, value, onChange }: SizePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Width" style={styles.row}>
      {SIZE_OPTIONS.map(({ size, label, dotDiameter }) => (
        <Touchable
          key={size}
          role="radio"
          aria-label={label}
          aria-checked={sizes[size] === value}
          onPress={() => onChange(sizes[size])}
          style={styles.target}
        >
          <View style={[styles.ring, sizes[size] === value && styles.selectedRing]}>
            <View style={[styles.dot, { width: dotDiameter, height: dotDiameter }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  target: { alignItems: 'center' },
  ring: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedRing: { borderWidth: 2, borderColor: colors.accent },
  dot: { borderRadius: RADII.pill, backgroundColor: colors.secondaryText },
}));
