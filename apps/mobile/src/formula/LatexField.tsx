import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactElement } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE, RADII } from '../theme/theme';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { IconButton } from '../ui/IconButton';
import { MATH_INPUT_PROPS } from '../ui/TextField';
import { useAutoFocus } from '../ui/useAutoFocus';
import type { LatexInput } from './useLatexInput';

export function LatexField({ input }: { readonly input: LatexInput }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const autoFocus = useAutoFocus(input.inputProps.ref, true);
  return (
    <View style={styles.field}>
      <TextInput
        {...MATH_INPUT_PROPS}
        {...input.inputProps}
        aria-label="LaTeX"
        autoFocus={autoFocus}
        multiline
        placeholder="Type LaTeX or tap a symbol"
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.input}
      />
      <View style={styles.action}>
        <IconButton icon={ArrowRightToLine} label="Next box" onPress={input.moveToNextArgument} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flex: 1, minHeight: MIN_TARGET_SIZE },
  input: {
    flex: 1,
    paddingLeft: 12,
    paddingRight: MIN_TARGET_SIZE,
    paddingVertical: 8,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 15,
    textAlignVertical: 'top',
    color: colors.text,
  },
  action: { position: 'absolute', right: 0, bottom: 0 },
}));
