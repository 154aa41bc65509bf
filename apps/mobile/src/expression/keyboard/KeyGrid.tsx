import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, SERIF_FONT_FAMILY } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { KeyButton } from './KeyButton';
import type { KeyDefinition } from './keyLayouts';

interface KeyGridProps {
  readonly rows: readonly (readonly KeyDefinition[])[];
  readonly onKeyPress: (key: KeyDefinition) => void;
}

export function KeyGrid({ rows, onKeyPress }: KeyGridProps): ReactElement {
  return (
    <View>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <KeyButton
              key={key.name}
              name={key.name}
              tone={key.appearance === 'digit' ? 'digit' : 'plain'}
              onPress={() => onKeyPress(key)}
            >
              <AppText
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={[
                  styles.label,
                  key.appearance === 'letter' && styles.letterLabel,
                  key.appearance === 'function' && styles.functionLabel,
                ]}
              >
                {key.label}
              </AppText>
            </KeyButton>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { fontFamily: SERIF_FONT_FAMILY, fontSize: 20 },
  letterLabel: { fontSize: 21, fontStyle: 'italic' },
  functionLabel: { fontSize: 16 },
});
