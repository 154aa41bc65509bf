import type { FieldError } from '@app/core/geometry/edits/formulaInputs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorMessage } from '../../../../expression/ErrorMessage';
import { MathField } from '../../../../expression/MathField';
import { InsertionChips } from './InsertionChips';

export interface Field {
  readonly label: string;
  readonly text: string;
  /** Offered as chips while the field is being edited. */
  readonly suggestions: readonly string[];
  readonly isNarrow?: boolean;
}

interface FieldRowProps {
  readonly fields: readonly Field[];
  readonly initialFieldIndex?: number;
  readonly error?: FieldError;
  readonly onChangeText: (fieldIndex: number, text: string) => void;
  /** Called for the Enter key. Returns the index of the field to edit next, if any. */
  readonly onSubmit: (fieldIndex: number) => number | undefined;
  /** Called when a field loses the keyboard without Enter. */
  readonly onClose?: () => void;
  /** Shown at the end of the row. */
  readonly children?: ReactNode;
}

/** Fields side by side, so that all of them stay visible above the keyboard. */
export function FieldRow({
  fields,
  initialFieldIndex,
  error,
  onChangeText,
  onSubmit,
  onClose,
  children,
}: FieldRowProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState(initialFieldIndex);
  const editedField = editedIndex === undefined ? undefined : fields[editedIndex];

  function switchField(fieldIndex: number | undefined): void {
    if (editedField) onClose?.();
    setEditedIndex(fieldIndex);
  }

  return (
    <View>
      <View style={styles.row}>
        {fields.map(({ label, text, isNarrow }, fieldIndex) => (
          <View
            key={label}
            style={isNarrow && fields.length > 1 ? styles.narrowField : styles.field}
          >
            <MathField
              isInitiallySelected
              label={label}
              value={text}
              isEditing={fieldIndex === editedIndex}
              isInvalid={fieldIndex === error?.fieldIndex}
              onOpen={() => switchField(fieldIndex)}
              onClose={() => switchField(undefined)}
              onChangeText={(typedText) => onChangeText(fieldIndex, typedText)}
              onSubmit={() => setEditedIndex(onSubmit(fieldIndex))}
            />
          </View>
        ))}
        {children}
      </View>
      {error && <ErrorMessage message={error.message} />}
      {editedField && <InsertionChips texts={editedField.suggestions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  field: { flex: 1 },
  narrowField: { width: 60 },
});
