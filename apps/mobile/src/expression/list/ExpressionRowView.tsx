import type { ExpressionError } from '@app/core/expression/expressionError';
import type { SourceRow } from '@app/core/expression/rows/sourceRow';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from '../../ui/IconButton';
import { Menu, type MenuItem } from '../../ui/Menu';
import { ErrorMessage } from '../ErrorMessage';
import { closeActiveInput, useKeyboardStore } from '../keyboard/keyboardStore';
import type { RowProps } from './rowProps';
import { RowSourceButton, RowSourceEditor } from './RowSource';
import { RowSwatch } from './RowSwatch';

interface ExpressionRowViewProps extends RowProps<SourceRow & { readonly isHidden: boolean }> {
  readonly error?: ExpressionError;
  /** The stored colour of what the row draws. Undefined when it draws nothing. */
  readonly color?: string;
  /** Shown at the top of the row's menu: the style controls. */
  readonly menuContent?: ReactNode;
  /** Listed before Hide, Duplicate and Delete. */
  readonly menuItems?: readonly MenuItem[];
  readonly onToggleHidden: () => void;
  /** Replaces the plain deletion, for example to ask first. */
  readonly onDelete?: () => void;
  /** Details below the row, such as its value or range. */
  readonly children?: ReactNode;
}

export function ExpressionRowView(props: ExpressionRowViewProps): ReactElement {
  const {
    row,
    rowNumber,
    isEditing,
    commands,
    error,
    color,
    menuContent,
    menuItems = [],
    onToggleHidden,
    onDelete,
    children,
  } = props;
  const styles = useStyles();
  const keyboardStore = useKeyboardStore();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu(): void {
    closeActiveInput(keyboardStore);
    setIsMenuOpen(true);
  }

  const standardItems: MenuItem[] = [
    {
      label: row.isHidden ? 'Show' : 'Hide',
      icon: row.isHidden ? Eye : EyeOff,
      onPress: onToggleHidden,
    },
    { label: 'Duplicate', icon: Copy, onPress: () => commands.duplicateRow(row.id) },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: onDelete ?? (() => commands.deleteRow(row.id)),
    },
  ];

  return (
    <View style={[styles.row, isEditing && styles.editedRow]}>
      <RowSwatch
        rowNumber={rowNumber}
        color={color}
        isHidden={row.isHidden}
        hasError={error !== undefined}
        onPress={onToggleHidden}
      />
      <View style={styles.content}>
        {isEditing ? <RowSourceEditor {...props} /> : <RowSourceButton {...props} />}
        {error && <ErrorMessage message={error.message} />}
        {children}
      </View>
      <IconButton
        icon={Ellipsis}
        label={`Options for expression ${rowNumber}`}
        onPress={openMenu}
      />
      {isMenuOpen && (
        <Menu
          title={row.source.trim() || `Expression ${rowNumber}`}
          items={[...menuItems, ...standardItems]}
          onClose={() => setIsMenuOpen(false)}
        >
          {menuContent}
        </Menu>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: 5,
    paddingLeft: 3,
    paddingRight: 4,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  editedRow: {
    paddingBottom: 10,
    borderLeftColor: colors.accent,
    backgroundColor: colors.accentBackground,
  },
  content: { flex: 1, marginLeft: 2 },
}));
