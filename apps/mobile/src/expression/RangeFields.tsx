import { parseRangeEnd, type RangeSources } from '@app/core/graph/rowRange';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormulaField } from './FormulaField';

interface RangeFieldsProps {
  readonly variableName: string;
  readonly range: RangeSources;
  readonly onChange: (range: RangeSources) => void;
}

function validateRangeEnd(text: string): string | undefined {
  const parsed = parseRangeEnd(text);
  return parsed.ok ? undefined : parsed.error.message;
}

export function RangeFields({ variableName, range, onChange }: RangeFieldsProps): ReactElement {
  return (
    <View style={styles.row}>
      <FormulaField
        label={`${variableName} from`}
        value={range.min}
        validateText={validateRangeEnd}
        onChange={(min) => onChange({ ...range, min })}
      />
      <FormulaField
        label={`${variableName} to`}
        value={range.max}
        validateText={validateRangeEnd}
        onChange={(max) => onChange({ ...range, max })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, marginTop: 6, marginBottom: 4 },
});
