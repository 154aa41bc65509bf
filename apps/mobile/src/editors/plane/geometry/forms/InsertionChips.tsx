import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useKeyboardStore } from '../../../../expression/keyboard/keyboardStore';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../../../../theme/theme';
import { createThemedStyles } from '../../../../theme/useTheme';
import { AppText } from '../../../../ui/AppText';
import { Touchable } from '../../../../ui/Touchable';

/** Extra keys for the field being edited, such as the names of measurements. */
export function InsertionChips({ texts }: { readonly texts: readonly string[] }): ReactElement {
  const styles = useStyles();
  const keyboardStore = useKeyboardStore();
  return (
    <FlatList
      horizontal
      data={texts}
      keyExtractor={(text) => text}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
      renderItem={({ item: text }) => (
        <Touchable
          aria-label={`Insert ${text}`}
          onPress={() => keyboardStore.getState().target?.applyAction({ type: 'insert', text })}
        >
          <View style={styles.chip}>
            <AppText variant="math" color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {text}
            </AppText>
          </View>
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 4 },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.control,
    backgroundColor: colors.accentBackground,
  },
}));
