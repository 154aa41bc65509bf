import { CONTENT_COLORS, resolveContentColor } from '@app/core/scene/sceneTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/theme';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  readonly value: string;
  readonly onChange: (color: string) => void;
  readonly options?: readonly { readonly name: string; readonly color: string }[];
}

export function ColorPicker({
  value,
  onChange,
  options = Object.values(CONTENT_COLORS),
}: ColorPickerProps): ReactElement {
  const { scene, colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {options.map(({ name, color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.ring, color === value && { borderColor: colors.accent }]}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: resolveContentColor(color, scene), borderColor: colors.border },
              ]}
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill, borderColor: 'transparent' },
  swatch: { width: 28, height: 28, borderWidth: 1, borderRadius: RADII.pill },
});
