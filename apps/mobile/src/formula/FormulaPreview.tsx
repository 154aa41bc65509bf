import { clampNumber } from '@app/core/math/scalar';
import type { Size } from '@app/core/math/viewport';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../theme/theme';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from '../ui/AppText';
import { useAnnouncement } from '../ui/useAnnouncement';
import { showEmptyArguments } from './latexEditing';
import { getFittingFontSize, TypesetFormula } from './TypesetFormula';
import { useLatestLayout } from './useLatestLayout';

const PADDING = 8;
const MAX_FONT_SIZE = 28;
/** A formula that does not fit at this size scrolls. */
const MIN_FONT_SIZE = 13;

interface PreviewContentProps {
  readonly latex: string;
  readonly availableSize: Size;
}

function PreviewContent({ latex, availableSize }: PreviewContentProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const layout = useLatestLayout(showEmptyArguments(latex), true);
  useAnnouncement(layout?.kind === 'failure' ? layout.cause : undefined);

  if (layout === undefined) {
    return (
      <AppText color="secondaryText" style={styles.message}>
        {latex}
      </AppText>
    );
  }
  if (layout.kind === 'failure') {
    return (
      <>
        <AppText color="error" numberOfLines={1} ellipsizeMode="head" style={styles.message}>
          {latex}
        </AppText>
        <AppText role="alert" variant="caption" color="error" style={styles.message}>
          {layout.cause}
        </AppText>
      </>
    );
  }
  const fontSize = clampNumber(
    getFittingFontSize(layout, availableSize),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.formula}
    >
      <TypesetFormula
        layout={layout}
        label={`Preview of ${latex}`}
        fontSize={fontSize}
        color={colors.text}
      />
    </ScrollView>
  );
}

/** Shows `latex` as it is typed, or its source in red with the cause if it cannot be typeset. */
export function FormulaPreview({ latex }: { readonly latex: string }): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const availableSize = { width: size.width - 2 * PADDING, height: size.height - 2 * PADDING };
  return (
    <View style={styles.card}>
      <ScrollView
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {latex === '' ? (
          <AppText color="secondaryText" style={styles.message}>
            Your formula appears here
          </AppText>
        ) : (
          <PreviewContent latex={latex} availableSize={availableSize} />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1.4,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, justifyContent: 'center', padding: PADDING },
  formula: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  message: { textAlign: 'center' },
}));
