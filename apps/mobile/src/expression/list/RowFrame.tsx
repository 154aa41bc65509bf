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
import { closeActiveInput, useKeyboardStore } from '../keyboard/keyboardStore';
import { RowSwatch } from './RowSwatch';

export interface RowFrameProps {
  /** Completes the accessibility labels "Show …" and "Options for …". */
  readonly name: string;
  readonly menuTitle: string;
  readonly isHidden: boolean;
  readonly isEditing?: boolean;
  readonly hasError?: boolean;
  /** The stored colour of what the row draws. Undefined when it draws nothing. */
  readonly color?: string;
  /** Covers the swatch's plain colour. */
  readonly swatchFill?: ReactNode;
  /** Shown at the top of the row's menu: the style controls. */
  readonly menuContent?: ReactNode;
  /** Listed before Hide, Duplicate and Delete. */
  readonly menuItems?: readonly MenuItem[];
  readonly onToggleHidden: () => void;
  readonly onDuplicate: () => void;
  readonly onDelete: () => void;
  readonly children?: ReactNode;
}

/** A list row for something that is drawn: a swatch, `children` and a menu. */
export function RowFrame({
  name,
  menuTitle,
  isHidden,
  isEditing = false,
  hasError = false,
  color,
  swatchFill,
  menuContent,
  menuItems = [],
  onToggleHidden,
  onDuplicate,
  onDelete,
  children,
}: RowFrameProps): ReactElement {
  const styles = useStyles();
  const keyboardStore = useKeyboardStore();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu(): void {
    closeActiveInput(keyboardStore);
    setIsMenuOpen(true);
  }

  const standardItems: MenuItem[] = [
    {
      label: isHidden ? 'Show' : 'Hide',
      icon: isHidden ? Eye : EyeOff,
      onPress: onToggleHidden,
    },
    { label: 'Duplicate', icon: Copy, onPress: onDuplicate },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: onDelete,
    },
  ];

  return (
    <View style={[styles.row, isEditing && styles.editedRow]}>
      <RowSwatch
        name={name}
        fill={swatchFill}
        color={color}
        isHidden={isHidden}
        hasError={hasError}
        onPress={onToggleHidden}
      />
      <View style={styles.content}>{children}</View>
      <IconButton icon={Ellipsis} label={`Options for ${name}`} onPress={openMenu} />
      {isMenuOpen && (
        <Menu
          title={menuTitle}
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
