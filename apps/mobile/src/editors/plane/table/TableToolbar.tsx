import type { DataTable } from '@app/core/graph/table/dataTable';
import { changeTable } from '@app/core/plane/tableEdits';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { closeActiveInput, useKeyboardStore } from '../../../expression/keyboard/keyboardStore';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { usePlaneSession } from '../planeSession';
import { commitTableEdit } from './commitTableEdit';
import { PlayTableButton } from './PlayTableButton';
import { TableMenu } from './TableMenu';
import { ToggleButton } from './ToggleButton';
import { useTableImport } from './useTableImport';

export const TableToolbar = memo(function TableToolbar(): ReactElement {
  const session = usePlaneSession();
  const keyboardStore = useKeyboardStore();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isEmpty = useStore(session.store, ({ content }) => content.table.rows.length === 0);
  const isPlotted = useStore(session.store, ({ content }) => content.table.isPlotted);
  const hasLine = useStore(session.store, ({ content }) => content.table.isConnected) && isPlotted;
  const { pasteTable, importFile, errorDialog } = useTableImport();
  const importItems = [
    { label: 'Paste', icon: ClipboardPaste, onPress: pasteTable },
    { label: 'Import CSV', icon: FileInput, onPress: importFile },
  ];

  function commitChanges(changes: Partial<DataTable>): void {
    commitTableEdit(session, (content) => changeTable(content, changes));
  }

  function openMenu(): void {
    closeActiveInput(keyboardStore);
    setIsMenuOpen(true);
  }

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.toggles}>
          <ToggleButton
            label="Plot points"
            icon={ChartScatter}
            isOn={isPlotted}
            onPress={() => commitChanges({ isPlotted: !isPlotted })}
          />
          <ToggleButton
            label="Connect"
            icon={ChartLine}
            isOn={hasLine}
            onPress={() => commitChanges({ isPlotted: true, isConnected: !hasLine })}
          />
        </View>
        <PlayTableButton />
        <IconButton icon={Ellipsis} label="Table options" onPress={openMenu} />
      </View>
      {isEmpty && (
        <View style={styles.importButtons}>
          {importItems.map((item) => (
            <Button key={item.label} {...item} variant="plain" />
          ))}
        </View>
      )}
      {isMenuOpen && <TableMenu importItems={importItems} onClose={() => setIsMenuOpen(false)} />}
      {errorDialog}
    </>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', padding: 4, paddingLeft: 16 },
  toggles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginRight: 4 },
  importButtons: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8 },
});
