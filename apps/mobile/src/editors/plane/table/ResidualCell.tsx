import { getResidual } from '@app/core/graph/regression/fitPoints';
import { isCompleteRow, type DataTable } from '@app/core/graph/table/dataTable';
import { getTableFit } from '@app/core/graph/table/evaluateTable';
import { formatResidual } from '@app/core/graph/table/residualPlot';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../ui/AppText';
import { usePlaneSession } from '../planeSession';
import { useTableStyles } from './tableStyles';

function formatRowResidual(table: DataTable, rowIndex: number): string | undefined {
  const row = table.rows[rowIndex];
  const fit = getTableFit(table);
  if (!fit?.ok || row === undefined || !isCompleteRow(row)) return undefined;
  return formatResidual(getResidual(fit.value, row));
}

/** Subscribes by itself: a drag changes every residual, and must not re-render every row. */
export function ResidualCell({ rowIndex }: { readonly rowIndex: number }): ReactElement {
  const styles = useTableStyles();
  const { store } = usePlaneSession();
  const text = useStore(store, ({ content }) => formatRowResidual(content.table, rowIndex));
  return (
    <View style={[styles.valueColumn, styles.residualColumn]}>
      {text !== undefined && (
        <AppText
          aria-label={`Row ${rowIndex + 1} residual: ${text}`}
          variant="number"
          color="secondaryText"
          numberOfLines={1}
          adjustsFontSizeToFit
          ellipsizeMode="middle"
        >
          {text}
        </AppText>
      )}
    </View>
  );
}
