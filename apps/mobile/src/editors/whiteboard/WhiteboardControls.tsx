import type { Viewport } from '@app/core/math/viewport';
import { createFormulaDraft } from '@app/core/whiteboard/tools/drafts';
import { fitViewToItems, cropViewport } from '@app/core/whiteboard/whiteboardView';
import { useContext, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { LaserContext } from '../../presentation/presentationContext';
import { useServices } from '../../services/appServices';
import { EmptyBoardHint } from './controls/EmptyBoardHint';
import { Toolbar } from './controls/Toolbar';
import { useControlInsets } from './controls/useControlInsets';
import { ViewControls } from './controls/ViewControls';
import { DraftEditor } from './dialogs/DraftEditor';
import { InsertMenu } from './dialogs/InsertMenu';
import { PageDialog } from './dialogs/PageDialog';
import { DocumentPickerDialog } from './figures/DocumentPickerDialog';
import { useInsertion } from './useInsertion';
import { useWhiteboard } from './whiteboardContext';

/** The toolbars over the board, and the dialogs that they open. */
export function WhiteboardControls({ viewport }: { readonly viewport: Viewport }): ReactElement {
  const { store, controller } = useWhiteboard();
  const { createId } = useServices();
  const [openDialog, setOpenDialog] = useState<'insert' | 'figure' | 'page'>();
  const isLaserOn = useContext(LaserContext) !== undefined;
  const insets = useControlInsets();
  const clearViewport = cropViewport(viewport, insets);
  const { insertPhoto, insertFigure, isPending } = useInsertion(clearViewport);
  const closeDialog = (): void => setOpenDialog(undefined);

  function fitAllItems(): void {
    store.setView(fitViewToItems(store.getState().content.items, viewport, insets));
  }

  function beginFormula(): void {
    controller.setDraft(createFormulaDraft(createId(), controller.getState().settings.pen.color));
  }

  return (
    <>
      <EmptyBoardHint
        onFigurePress={() => setOpenDialog('figure')}
        onPhotoPress={() => insertPhoto('library')}
      />
      <ViewControls onFitPress={fitAllItems} onPagePress={() => setOpenDialog('page')} />
      {!isLaserOn && (
        <Toolbar onFormulaPress={beginFormula} onInsertPress={() => setOpenDialog('insert')} />
      )}
      {isPending && (
        <ActivityIndicator size="large" aria-label="Adding to the board" style={styles.progress} />
      )}
      <DraftEditor viewport={clearViewport} />
      {openDialog === 'page' && <PageDialog onClose={closeDialog} />}
      {openDialog === 'insert' && (
        <InsertMenu
          onFigurePress={() => setOpenDialog('figure')}
          onPhotoPress={insertPhoto}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'figure' && (
        <DocumentPickerDialog
          title="Add a live figure"
          types={['graph', 'geometry', '3d']}
          emptyMessage="Make a Graph, Geometry or 3D document in the Library first, then add it here."
          onPick={insertFigure}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', top: '45%', alignSelf: 'center' },
});
