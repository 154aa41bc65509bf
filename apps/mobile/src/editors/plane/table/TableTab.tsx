import { BLANK_TABLE_ROW, MAX_TABLE_ROW_COUNT } from '@app/core/graph/table/dataTable';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { InputList } from '../../../expression/InputList';
import { AppText } from '../../../ui/AppText';
import { usePlaneSession } from '../planeSession';
import { ColumnHeadings } from './ColumnHeadings';
import { FitPanel } from './FitPanel';
import { TableRowView } from './TableRowView';
import { TableToolbar } from './TableToolbar';
import { useTableCommands } from './useTableCommands';

/** Blank rows offered after the last stored or edited one. */
const TRAILING_BLANK_ROW_COUNT = 4;

export function TableTab(): ReactElement {
  const table = useStore(usePlaneSession().store, ({ content }) => content.table);
  const { commands, editedCell } = useTableCommands();
  const hasResiduals = table.fit?.isShowingResiduals === true && table.rows.length > 0;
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
          hasResiduals={hasResiduals}
          commands={commands}
        />
      )}
      ListHeaderComponent={
        <>
          <TableToolbar />
          {table.rows.length > 0 && <FitPanel table={table} />}
          <ColumnHeadings hasResiduals={hasResiduals} />
        </>
      }
      ListFooterComponent={
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          {`Tap a cell to type a number, in up to ${MAX_TABLE_ROW_COUNT} rows. A row with a blank cell isn’t plotted. Drag a point on the graph to change its row.`}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({ hint: { padding: 16 } });
