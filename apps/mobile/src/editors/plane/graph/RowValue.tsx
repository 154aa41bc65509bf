import { formatRowValue } from '@app/core/graph/formatRowValue';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { useEvaluatedRow } from './useEvaluatedRow';

export function RowValue({ rowNumber }: { readonly rowNumber: number }): ReactNode {
  const valueText = useEvaluatedRow(rowNumber, formatRowValue);
  if (valueText === undefined) return null;
  return (
    <AppText variant="number" color="secondaryText" selectable style={styles.value}>
      {valueText}
    </AppText>
  );
}

const styles = StyleSheet.create({ value: { marginBottom: 4 } });
