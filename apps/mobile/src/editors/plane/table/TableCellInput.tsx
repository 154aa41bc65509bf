import { parseCellInput } from '@app/core/graph/table/dataTable';
import { formatNumber } from '@app/core/math/formatNumber';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MathInput } from '../../../expression/MathInput';
import { TYPOGRAPHY } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';
import { useToast } from '../../../ui/Toast';

interface TableCellInputProps {
  readonly label: string;
  readonly value: number | null;
  readonly onChange: (value: number | null) => void;
  /** Must be stable. A cell is too narrow for the message, so the row shows it. */
  readonly onErrorChange: (message: string | undefined) => void;
  readonly onSubmit: () => void;
  readonly onClose: () => void;
}

export function formatCell(value: number | null): string {
  return value === null ? '' : formatNumber(value);
}

/** Reports each valid keystroke. While the text is invalid, the cell keeps its original value. */
export function TableCellInput({
  label,
  value,
  onChange,
  onErrorChange,
  onSubmit,
  onClose,
}: TableCellInputProps): ReactElement {
  const styles = useStyles();
  const showToast = useToast();
  const [originalValue] = useState(value);
  const [draft, setDraft] = useState({ text: formatCell(value), value });
  // Undo changes `value` from outside, which makes the draft out of date.
  const text = draft.value === value ? draft.text : formatCell(value);
  const parsed = parseCellInput(text);
  const errorMessage = parsed.ok ? undefined : parsed.error;

  useEffect(() => {
    onErrorChange(errorMessage);
    return () => onErrorChange(undefined);
  }, [errorMessage, onErrorChange]);

  function handleChangeText(nextText: string): void {
    const nextParsed = parseCellInput(nextText);
    const nextValue = nextParsed.ok ? nextParsed.value : originalValue;
    setDraft({ text: nextText, value: nextValue });
    onChange(nextValue);
  }

  function handleClose(): void {
    if (!parsed.ok) showToast(`The cell wasn’t changed. ${parsed.error}`);
    onClose();
  }

  return (
    <View style={[styles.cell, !parsed.ok && styles.invalidCell]}>
      <MathInput
        label={label}
        value={text}
        isInitiallySelected
        onChangeText={handleChangeText}
        onSubmit={() => {
          if (parsed.ok) onSubmit();
        }}
        onClose={handleClose}
        style={TYPOGRAPHY.number}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    paddingHorizontal: 12,
    backgroundColor: colors.accentBackground,
    boxShadow: `inset 0 0 0 2px ${colors.accent}`,
  },
  invalidCell: {
    backgroundColor: colors.errorBackground,
    boxShadow: `inset 0 0 0 2px ${colors.error}`,
  },
}));
