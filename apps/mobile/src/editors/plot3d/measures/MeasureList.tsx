import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';

/** The height does not depend on the values, so a slider below stays under the finger. */
export function MeasureList({
  textsByLabel,
}: {
  readonly textsByLabel: Readonly<Record<string, string>>;
}): ReactElement {
  return (
    <View style={styles.list}>
      {Object.entries(textsByLabel).map(([label, text]) => (
        <View key={label} accessible aria-label={`${label}: ${text}`} style={styles.measure}>
          <AppText variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="number" numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2, marginBottom: 6 },
  measure: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { minWidth: 80 },
  value: { flex: 1 },
});
