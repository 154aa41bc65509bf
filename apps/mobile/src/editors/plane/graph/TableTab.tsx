import { BLANK_TABLE_ROW, MAX_TABLE_ROW_COUNT, TABLE_COLUMNS } from '@app/core/graph/dataTable';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { InputList } from '../../../expression/InputList';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { usePlaneSession } from '../planeSession';
import { TableRowView } from './TableRowView';
import { useTableStyles } from './tableStyles';
import { TableToolbar } from './TableToolbar';
import { useTableCommands } from './useTableCommands';

/** Blank rows offered after the last stored or edited one. */
const TRAILING_BLANK_ROW_COUNT = 4;

function ColumnHeadings(): ReactElement {
  const styles = useStyles();
  const tableStyles = useTableStyles();
  return (
    <View aria-hidden style={[tableStyles.row, styles.headings]}>
      <View style={tableStyles.edgeColumn} />
      {TABLE_COLUMNS.map((column) => (
        <View key={column} style={tableStyles.valueColumn}>
          <AppText variant="math" style={[tableStyles.cellContent, styles.heading]}>
            {column}
          </AppText>
        </View>
      ))}
      <View style={tableStyles.edgeColumn} />
    </View>
  );
}

export function TableTab(): ReactElement {
  const styles = useStyles();
  const table = useStore(usePlaneSession().store, ({ content }) => content.table);
  const { commands, editedCell } = useTableCommands();
  const usedRowCount = Math.max(table.rows.length, editedCell?.rowIndex ?? 0);
  const rowCount = Math.min(usedRowCount + TRAILING_BLANK_ROW_COUNT, MAX_TABLE_ROW_COUNT);

  return (
    <InputList
      data={Array.from({ length: rowCount }, (_row, index) => table.rows[index] ?? BLANK_TABLE_ROW)}
      renderItem={({ item, index }) => (
        <TableRowView
          row={item}
          rowIndex={index}
          editedColumn={editedCell?.rowIndex === index ? editedCell.column : undefined}
          commands={commands}
        />
      )}
      ListHeaderComponent={
        <>
          <TableToolbar table={table} />
          <ColumnHeadings />
        </>
      }
      ListFooterComponent={
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {`Tap a cell to type a number, in up to ${MAX_TABLE_ROW_COUNT} rows. A row with a blank cell isn’t plotted.`}
        </AppText>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  headings: { borderTopWidth: 1, backgroundColor: colors.background },
  heading: { paddingVertical: 4 },
  hint: { padding: 16 },
}));
