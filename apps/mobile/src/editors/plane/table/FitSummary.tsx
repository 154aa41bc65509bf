import { formatFitEquation, formatRSquared } from '@app/core/graph/regression/fitEquation';
import type { Fit } from '@app/core/graph/regression/fitPoints';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { AppText } from '../../../ui/AppText';

interface MathTextProps {
  readonly text: string;
  readonly style?: TextStyle;
}

/** Sets x and y in italics, and the rest upright. */
function MathText({ text, style }: MathTextProps): ReactElement {
  return (
    <AppText variant="math" style={[styles.upright, style]}>
      {text.split(/([xy])/).map((part, index) =>
        part === 'x' || part === 'y' ? (
          <Text key={index} style={styles.italic}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

export function FitSummary({ fit: { equation, rSquared } }: { readonly fit: Fit }): ReactElement {
  const rSquaredText = formatRSquared(rSquared);
  return (
    <View
      accessible
      aria-label={`Best fit: ${formatFitEquation(equation)}, ${rSquaredText}`}
      style={styles.summary}
    >
      <View style={styles.equation}>
        {equation.terms.map((term, index) => (
          <MathText key={index} text={term} style={index > 0 ? styles.laterTerm : undefined} />
        ))}
        {equation.exponent !== undefined && (
          <MathText text={equation.exponent} style={styles.exponent} />
        )}
      </View>
      <AppText variant="number" color="secondaryText">
        {rSquaredText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '100%' },
  equation: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', marginBottom: 4 },
  upright: { fontStyle: 'normal', fontVariant: ['tabular-nums'] },
  italic: { fontStyle: 'italic' },
  laterTerm: { marginLeft: 4 },
  exponent: { fontSize: 13, marginTop: -2 },
});
