import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureEditor } from './FigureEditor';
import { OpenFigureContext, type OpenedFigure } from './openFigureContext';

/** Shows an opened figure's editor instead of `children`, which stay mounted and keep their state. */
export function FigureEditorHost({ children }: { readonly children: ReactNode }): ReactElement {
  const [openedFigure, setOpenedFigure] = useState<OpenedFigure>();
  return (
    <OpenFigureContext value={setOpenedFigure}>
      <View style={openedFigure ? styles.hidden : styles.visible}>{children}</View>
      {openedFigure && (
        <FigureEditor {...openedFigure} onClose={() => setOpenedFigure(undefined)} />
      )}
    </OpenFigureContext>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
