import { useRef, type ReactElement } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE, RADII, TYPOGRAPHY } from '../theme/theme';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';
import { useAutoFocus } from './useAutoFocus';

/** Stops the system keyboard from rewriting mathematics. */
export const MATH_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  disableFullscreenUI: true,
} as const satisfies TextInputProps;

/** For fields read by `parseNumberInput`. Numeric pads lack the minus sign or the letters of `pi`. */
export const NUMBER_INPUT_PROPS = {
  ...MATH_INPUT_PROPS,
  keyboardType: 'numbers-and-punctuation',
  selectTextOnFocus: true,
} as const satisfies TextInputProps;

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  readonly errorMessage?: string;
  readonly hint?: string;
  readonly containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  errorMessage,
  hint,
  containerStyle,
  style,
  autoFocus = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const hasNativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  useAnnouncement(errorMessage);
  const hasError = errorMessage !== undefined;
  return (
    <View style={[styles.container, containerStyle]}>
      <AppText variant="label" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoFocus={hasNativeAutoFocus}
        disableFullscreenUI
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          hasError && styles.invalidInput,
          style,
        ]}
      />
      {hasError && (
        <AppText role="alert" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 4 },
  input: {
    ...TYPOGRAPHY.body,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
    color: colors.text,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.error },
}));
