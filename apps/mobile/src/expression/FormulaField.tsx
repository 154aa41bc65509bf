import { truncateSource } from '@app/core/expression/rows/sourceRow';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorMessage } from './ErrorMessage';
import { MathField } from './MathField';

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
  const [isEditing, setIsEditing] = useState(false);
  // Invalid text stays on screen until it is corrected or `value` changes, as it does on undo.
  const [rejection, setRejection] = useState<{ text: string; replacedValue: string }>();
  const text = rejection?.replacedValue === value ? rejection.text : value;
  const errorMessage = validateText(text);
  const isInvalid = errorMessage !== undefined;

  function handleChangeText(typedText: string): void {
    const nextText = truncateSource(typedText);
    const isValid = validateText(nextText) === undefined;
    setRejection(isValid ? undefined : { text: nextText, replacedValue: value });
    if (isValid) onChange(nextText);
  }

  return (
    <View style={styles.container}>
      <MathField
        label={label}
        value={text}
        isEditing={isEditing}
        isInvalid={isInvalid}
        isInitiallySelected
        onOpen={() => setIsEditing(true)}
        onChangeText={handleChangeText}
        onSubmit={() => setIsEditing(isInvalid)}
        onClose={() => setIsEditing(false)}
      />
      {isInvalid && <ErrorMessage message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, minWidth: 80, gap: 2 } });
