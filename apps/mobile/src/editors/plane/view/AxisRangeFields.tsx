import type { AxisRangeErrors, AxisRangeInput } from '@app/core/plane/axisRangeInput';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NUMBER_INPUT_PROPS, TextField } from '../../../ui/TextField';

interface AxisRangeFieldsProps {
  readonly axisName: string;
  readonly input: AxisRangeInput;
  readonly errors: AxisRangeErrors | undefined;
  readonly onChange: (input: AxisRangeInput) => void;
}

export function AxisRangeFields({
  axisName,
  input,
  errors,
  onChange,
}: AxisRangeFieldsProps): ReactElement {
  return (
    <View style={styles.row}>
      {(['min', 'max'] as const).map((bound) => (
        <TextField
          key={bound}
          {...NUMBER_INPUT_PROPS}
          label={`${axisName} ${bound}`}
          value={input[bound]}
          errorMessage={errors?.[bound]}
          onChangeText={(text) => onChange({ ...input, [bound]: text })}
          containerStyle={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
