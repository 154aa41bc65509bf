import type { Span } from '@app/core/expression/expressionError';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';

export const SOURCE_FONT_SIZE = 19;

interface UnderlinedSourceProps {
  readonly source: string;
  readonly span: Span;
}

/** The faulty text is red too, because Android draws an underline in the text's colour. */
export function UnderlinedSource({ source, span }: UnderlinedSourceProps): ReactElement {
  return (
    <AppText numberOfLines={6} style={styles.source}>
      {source.slice(0, span.start)}
      <AppText color="error" style={[styles.source, styles.underlined]}>
        {source.slice(span.start, span.end)}
      </AppText>
      {source.slice(span.end)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  source: { fontSize: SOURCE_FONT_SIZE },
  underlined: { textDecorationLine: 'underline' },
});
