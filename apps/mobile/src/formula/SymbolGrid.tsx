import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { getTemplatePreview } from './latexEditing';
import type { PaletteSymbol, PaletteTopic } from './paletteTopics';
import { getFittingFontSize, TypesetFormula } from './TypesetFormula';
import { useLatestLayout } from './useLatestLayout';

const GRID_PADDING = 8;
const KEY_GAP = 4;
const KEY_HEIGHT = 48;
const KEY_PADDING = 4;
const KEY_FONT_SIZE = 18;

interface SymbolKeyProps {
  readonly symbol: PaletteSymbol;
  readonly width: number;
  readonly onInsert: (template: string) => void;
}

function SymbolKey({ symbol, width, onInsert }: SymbolKeyProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const layout = useLatestLayout(symbol.example ?? getTemplatePreview(symbol.template), false);
  const availableSize = { width: width - 2 * KEY_PADDING, height: KEY_HEIGHT - 2 * KEY_PADDING };
  return (
    <Touchable
      aria-label={symbol.name}
      onPress={() => onInsert(symbol.template)}
      style={[styles.key, { width }]}
    >
      {layout?.kind === 'typeset' && (
        <TypesetFormula
          layout={layout}
          label={symbol.name}
          fontSize={Math.min(KEY_FONT_SIZE, getFittingFontSize(layout, availableSize))}
          color={colors.text}
        />
      )}
      {layout?.kind === 'failure' && (
        <AppText variant="caption" numberOfLines={2}>
          {symbol.name}
        </AppText>
      )}
    </Touchable>
  );
}

interface SymbolGridProps {
  readonly topic: PaletteTopic;
  readonly onInsert: (template: string) => void;
}

/** The keys of one palette topic, in as many equal columns as fit. */
export function SymbolGrid({ topic, onInsert }: SymbolGridProps): ReactElement {
  const styles = useStyles();
  const [gridWidth, setGridWidth] = useState(0);
  const rowWidth = gridWidth - 2 * GRID_PADDING + KEY_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (topic.minKeyWidth + KEY_GAP)));
  const keyWidth = Math.max(topic.minKeyWidth, Math.floor(rowWidth / columnCount) - KEY_GAP);
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        key={topic.name}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.keys}
      >
        {topic.symbols.map((symbol) => (
          <SymbolKey key={symbol.name} symbol={symbol} width={keyWidth} onInsert={onInsert} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flex: 1 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: KEY_GAP,
    padding: GRID_PADDING,
    paddingTop: KEY_GAP,
  },
  key: {
    height: KEY_HEIGHT,
    alignItems: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
