import { getTablePoints, updateTable, type DataTable } from '@app/core/graph/dataTable';
import { containsPoint } from '@app/core/math/bounds';
import { getWorldBounds } from '@app/core/math/viewport';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { closeActiveInput, useKeyboardStore } from '../../../expression/keyboard/keyboardStore';
import { MAX_CONTROL_FONT_SCALE, RADII } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Menu, type MenuItem } from '../../../ui/Menu';
import { Touchable } from '../../../ui/Touchable';
import { fitPlaneView, getViewport, usePlaneSession } from '../planeSession';

interface ToggleButtonProps {
  readonly label: string;
  readonly icon: IconComponent;
  readonly isOn: boolean;
  readonly onPress: () => void;
}

function ToggleButton({ label, icon, isOn, onPress }: ToggleButtonProps): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'accent' : 'text';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={[styles.toggle, isOn && styles.activeToggle]}
    >
      <Icon icon={isOn ? Check : icon} size={18} color={color} />
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TableToolbar({ table }: { readonly table: DataTable }): ReactElement {
  const styles = useStyles();
  const session = usePlaneSession();
  const keyboardStore = useKeyboardStore();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const points = getTablePoints(table);
  const hasLine = table.isPlotted && table.isConnected;

  function changeTable(changes: Partial<DataTable>): void {
    session.store.commitEdit((content) => updateTable(content, { ...content.table, ...changes }));
  }

  /** Fits the view when a point would be off screen, so that plotting always shows the data. */
  function plotPoints(isConnected: boolean): void {
    changeTable({ isPlotted: true, isConnected });
    const visibleBounds = getWorldBounds(getViewport(session));
    const isVisible = points.every((point) => containsPoint(visibleBounds, point));
    if (!table.isPlotted && !isVisible) fitPlaneView(session);
  }

  function openMenu(): void {
    closeActiveInput(keyboardStore);
    setIsMenuOpen(true);
  }

  const menuItems: MenuItem[] = [
    {
      label: 'Fit view to data',
      icon: Scan,
      isDisabled: !table.isPlotted || points.length === 0,
      onPress: () => fitPlaneView(session),
    },
    {
      label: 'Clear table',
      icon: Trash,
      isDestructive: true,
      isDisabled: table.rows.length === 0,
      onPress: () => changeTable({ rows: [] }),
    },
  ];

  return (
    <View style={styles.toolbar}>
      <ToggleButton
        label="Plot points"
        icon={ChartScatter}
        isOn={table.isPlotted}
        onPress={() =>
          table.isPlotted ? changeTable({ isPlotted: false }) : plotPoints(table.isConnected)
        }
      />
      <ToggleButton
        label="Connect"
        icon={ChartLine}
        isOn={hasLine}
        onPress={() => plotPoints(!hasLine)}
      />
      <IconButton icon={Ellipsis} label="Table options" onPress={openMenu} />
      {isMenuOpen && <Menu title="Table" items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    paddingTop: 4,
    paddingBottom: 8,
  },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  activeToggle: { backgroundColor: colors.accentBackground },
  label: { flexShrink: 1 },
}));
