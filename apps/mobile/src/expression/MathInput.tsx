import type { Span } from '@app/core/expression/expressionError';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Text, TextInput, View, type StyleProp, type TextStyle } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme/theme';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { MATH_INPUT_PROPS } from '../ui/TextField';
import { useKeyboardTarget, type KeyboardTargetOptions } from './keyboard/useKeyboardTarget';
import { SOURCE_FONT_SIZE, UnderlinedSource } from './UnderlinedSource';

interface MathInputProps extends KeyboardTargetOptions {
  /** Read by screen readers. */
  readonly label: string;
  readonly placeholder?: string;
  readonly errorSpan?: Span;
  readonly style?: StyleProp<TextStyle>;
  /** Shown directly below the input, above the multi-line copy of a long `value` with an error. */
  readonly children?: ReactNode;
}

/** A focused text input that opens the math keyboard. Mount it only while it is being edited. */
export function MathInput({
  label,
  placeholder,
  errorSpan,
  style,
  children,
  ...targetOptions
}: MathInputProps): ReactElement {
  const { value } = targetOptions;
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const keyboardProps = useKeyboardTarget(inputRef, targetOptions);
  const [isOverflowing, setIsOverflowing] = useState(false);

  return (
    <>
      <View style={styles.container}>
        {errorSpan && (
          // An invisible copy of the text positions the underline, and detects when the input scrolls.
          <View aria-hidden style={[styles.underlineRow, isOverflowing && styles.invisible]}>
            <Text numberOfLines={1} style={[styles.text, styles.invisible]}>
              {value.slice(0, errorSpan.start)}
            </Text>
            <View testID="error-underline" style={styles.underline}>
              <Text numberOfLines={1} style={[styles.text, styles.invisible]}>
                {value.slice(errorSpan.start, errorSpan.end)}
              </Text>
            </View>
            <Text numberOfLines={1} style={[styles.text, styles.invisible]}>
              {value.slice(errorSpan.end)}
            </Text>
            <View
              style={styles.remainingSpace}
              onLayout={({ nativeEvent }) => setIsOverflowing(nativeEvent.layout.width < 1)}
            />
          </View>
        )}
        <TextInput
          {...MATH_INPUT_PROPS}
          {...keyboardProps}
          ref={inputRef}
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={colors.secondaryText}
          style={[styles.text, styles.input, style]}
        />
      </View>
      {children}
      {errorSpan && isOverflowing && <UnderlinedSource source={value} span={errorSpan} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { justifyContent: 'center' },
  text: { flexShrink: 0, fontSize: SOURCE_FONT_SIZE },
  input: {
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  underlineRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  underline: { paddingVertical: 2, borderBottomWidth: 2, borderColor: colors.error },
  invisible: { opacity: 0 },
  remainingSpace: { flex: 1 },
}));
