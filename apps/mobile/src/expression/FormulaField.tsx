import { truncateSource } from '@app/core/expression/rows/sourceRow';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, TYPOGRAPHY } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { ErrorMessage } from './ErrorMessage';
import { MathInput } from './MathInput';

interface FormulaFieldProps {
  readonly label: string;
  readonly value: string;
  /** Returns a message for the user when `text` cannot be used. */
  readonly validateText: (text: string) => string | undefined;
  /** Called on each keystroke that leaves valid text. */
  readonly onChange: (text: string) => void;
}

/** A labelled field for a short formula, typed with the math keyboard. It fills its row equally. */
export function FormulaField({
  label,
  value,
  validateText,
  onChange,
}: FormulaFieldProps): ReactElement {
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  // Invalid text stays on screen until it is corrected or `value` changes, as it does on undo.
  const [rejection, setRejection] = useState<{ text: string; replacedValue: string }>();
  const text = rejection?.replacedValue === value ? rejection.text : value;
  const errorMessage = validateText(text);

  function handleChangeText(typedText: string): void {
    const nextText = truncateSource(typedText);
    const isValid = validateText(nextText) === undefined;
    setRejection(isValid ? undefined : { text: nextText, replacedValue: value });
    if (isValid) onChange(nextText);
  }

  const boxStyle = [
    styles.box,
    isEditing && styles.focusedBox,
    errorMessage !== undefined && styles.invalidBox,
  ];
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      {isEditing ? (
        <View style={boxStyle}>
          <MathInput
            label={label}
            value={text}
            isInitiallySelected
            onChangeText={handleChangeText}
            onSubmit={() => setIsEditing(errorMessage !== undefined)}
            onClose={() => setIsEditing(false)}
            style={TYPOGRAPHY.number}
          />
        </View>
      ) : (
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={() => setIsEditing(true)}
          style={boxStyle}
        >
          <AppText variant="number" numberOfLines={1}>
            {text}
          </AppText>
        </Touchable>
      )}
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, minWidth: 80, gap: 2 },
  box: {
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focusedBox: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.error },
}));
