import { DECIMAL_SEPARATORS, type DecimalSeparator } from '@app/core/expression/numberLiteral';
import type { TableTextError } from '@app/core/graph/table/csv/parseTableText';
import type { ReactElement } from 'react';
import { AppText } from '../../../ui/AppText';
import { Dialog } from '../../../ui/Dialog';
import { Menu } from '../../../ui/Menu';
import { formatCell } from './TableCellInput';

interface ImportErrorDialogProps {
  readonly error: TableTextError;
  readonly onChooseSeparator: (decimalSeparator: DecimalSeparator) => void;
  readonly onClose: () => void;
}

/** Says why nothing was imported. For an ambiguous number, also asks which value was meant. */
export function ImportErrorDialog({
  error: { message, ambiguousCell },
  onChooseSeparator,
  onClose,
}: ImportErrorDialogProps): ReactElement {
  const explanation = (
    <AppText color="secondaryText">{`${message} Your table hasn’t changed.`}</AppText>
  );
  if (ambiguousCell === undefined) {
    return (
      <Dialog
        title="Can’t use this data"
        actions={[{ label: 'OK', onPress: onClose }]}
        onClose={onClose}
      >
        {explanation}
      </Dialog>
    );
  }

  const { text, values } = ambiguousCell;
  const items = DECIMAL_SEPARATORS.map((separator) => ({
    label: text.includes(separator) ? 'It marks decimals' : 'It marks thousands',
    description: `Read “${text}” as ${formatCell(values[separator] ?? null)}`,
    onPress: () => onChooseSeparator(separator),
  }));
  return (
    <Menu title="Thousands or decimals?" items={items} onClose={onClose}>
      {explanation}
    </Menu>
  );
}
