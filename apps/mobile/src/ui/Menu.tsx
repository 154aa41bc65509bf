import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from './Dialog';
import { ListRow, type ListRowProps } from './ListRow';

export interface MenuItem extends Omit<ListRowProps, 'role' | 'onPress'> {
  readonly onPress: () => void;
}

interface MenuProps {
  readonly title: string;
  readonly items: readonly MenuItem[];
  /** Called on dismissal, and before an item's `onPress`. */
  readonly onClose: () => void;
  /** Shown above the items. */
  readonly children?: ReactNode;
}

export function Menu({ title, items, onClose, children }: MenuProps): ReactElement {
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <View role="menu">
        {items.map((item) => (
          <ListRow
            key={item.label}
            {...item}
            role="menuitem"
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
