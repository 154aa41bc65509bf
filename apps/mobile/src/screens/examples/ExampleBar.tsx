import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsPresenting } from '../../presentation/presentationContext';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/theme';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

interface ExampleBarProps {
  readonly hint: string;
  readonly onSaveCopy: () => void;
}

export function ExampleBar({ hint, onSaveCopy }: ExampleBarProps): ReactElement | null {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const isPresenting = useIsPresenting();
  if (isPresenting) return null;

  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right }]}>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.hint}>
        {hint}
      </AppText>
      <Touchable onPress={() => onSaveCopy()} style={styles.saveButton}>
        <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          Save a copy
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.accentBackground },
  hint: { flex: 1, paddingLeft: 16, paddingVertical: 4 },
  saveButton: { paddingLeft: 12, paddingRight: 16 },
}));
