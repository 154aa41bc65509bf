import { isBlankRow, TABLE_COLUMNS, type TableRow } from '@app/core/graph/table/dataTable';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorMessage } from '../../../expression/ErrorMessage';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/theme';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';
import { ResidualCell } from './ResidualCell';
import { formatCell, TableCellInput } from './TableCellInput';
import { useTableStyles } from './tableStyles';
import type { TableCommands } from './useTableCommands';

interface TableRowViewProps {
  readonly row: TableRow;
  readonly rowIndex: number;
  readonly editedColumn: keyof TableRow | undefined;
  readonly hasResiduals: boolean;
  readonly commands: TableCommands;
}

export const TableRowView = memo(function TableRowView({
  row,
  rowIndex,
  editedColumn,
  hasResiduals,
  commands,
}: TableRowViewProps): ReactElement {
  const styles = useTableStyles();
  const [errorMessage, setErrorMessage] = useState<string>();
  const rowNumber = rowIndex + 1;

  function renderCell(column: keyof TableRow): ReactElement {
    const address = { rowIndex, column };
    const label = `Row ${rowNumber} ${column}`;
    if (column === editedColumn) {
      return (
        <TableCellInput
          label={label}
          value={row[column]}
          onChange={(value) => commands.setCell(address, value)}
          onErrorChange={setErrorMessage}
          onSubmit={() => commands.editNextCell(address)}
          onClose={commands.stopEditing}
        />
      );
    }
    const text = formatCell(row[column]);
    return (
      <Touchable
        aria-label={`${label}: ${text || 'blank'}`}
        onPress={() => commands.startEditing(address)}
        style={styles.cellContent}
      >
        <AppText variant="number" numberOfLines={1} adjustsFontSizeToFit ellipsizeMode="middle">
          {text}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.edgeColumn}>
          <AppText
            aria-hidden
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {rowNumber}
          </AppText>
        </View>
        {TABLE_COLUMNS.map((column) => (
          <View key={column} style={styles.valueColumn}>
            {renderCell(column)}
          </View>
        ))}
        {hasResiduals && <ResidualCell rowIndex={rowIndex} />}
        {isBlankRow(row) ? (
          <View style={styles.edgeColumn} />
        ) : (
          <Touchable
            aria-label={`Delete row ${rowNumber}`}
            onPress={() => commands.deleteRow(rowIndex)}
            style={styles.edgeColumn}
          >
            <Icon icon={X} size={16} color="secondaryText" />
          </Touchable>
        )}
      </View>
      {errorMessage !== undefined && (
        <View style={styles.errorRow}>
          <ErrorMessage message={errorMessage} />
        </View>
      )}
    </>
  );
});
