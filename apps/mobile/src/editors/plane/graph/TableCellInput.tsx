import { parseCellInput } from '@app/core/graph/dataTable';
import { formatNumber } from '@app/core/math/formatNumber';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorMessage } from '../../../expression/ErrorMessage';
import { MathInput } from '../../../expression/MathInput';
import { TYPOGRAPHY } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';
import { useToast } from '../../../ui/Toast';

interface TableCellInputProps {
  readonly label: string;
  readonly value: number | null;
  readonly onChange: (value: number | null) => void;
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

  function handleChangeText(nextText: string): void {
    const nextParsed = parseCellInput(nextText);
    const nextValue = nextParsed.ok ? nextParsed.value : originalValue;
    setDraft({ text: nextText, value: nextValue });
    onChange(nextValue);
  }

  function handleClose(): void {
    if (!parsed.ok) showToast('That isn’t a number, so the cell wasn’t changed.');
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
      {!parsed.ok && <ErrorMessage message={parsed.error} />}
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
    paddingBottom: 4,
    backgroundColor: colors.errorBackground,
    boxShadow: `inset 0 0 0 2px ${colors.error}`,
  },
}));
