import { formatLatex } from '@app/core/expression/formatLatex';
import { parseStatement } from '@app/core/expression/parse';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Formula } from '../../formula/Formula';
import { RADII } from '../../theme/theme';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

interface ExampleListProps {
  readonly sources: readonly string[];
  readonly onSelect: (source: string) => void;
}

function toLatex(source: string): string {
  const parsed = parseStatement(source);
  return parsed.ok ? formatLatex(parsed.value.tree) : source;
}

export function ExampleList({ sources, onSelect }: ExampleListProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText">
        Or tap an example to start
      </AppText>
      <View style={styles.examples}>
        {sources.map((source) => (
          <Touchable
            key={source}
            aria-label={`Add example ${source}`}
            onPress={() => onSelect(source)}
            style={styles.example}
          >
            <Formula
              latex={toLatex(source)}
              fallbackText={source}
              fontSize={16}
              color={colors.text}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  example: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
}));
