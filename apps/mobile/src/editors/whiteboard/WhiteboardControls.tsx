import type { Viewport } from '@app/core/math/viewport';
import { createFormulaDraft } from '@app/core/whiteboard/tools/drafts';
import { fitViewToItems, cropViewport } from '@app/core/whiteboard/whiteboardView';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../services/appServices';
import { Toolbar } from './controls/Toolbar';
import { useControlInsets } from './controls/useControlInsets';
import { ViewControls } from './controls/ViewControls';
import { DraftEditor } from './dialogs/DraftEditor';
import { InsertMenu } from './dialogs/InsertMenu';
import { PageDialog } from './dialogs/PageDialog';
import { usePhotoInsertion } from './usePhotoInsertion';
import { useWhiteboard } from './whiteboardContext';

/** The toolbars over the board, and the dialogs that they open. */
export function WhiteboardControls({ viewport }: { readonly viewport: Viewport }): ReactElement {
  const { store, controller } = useWhiteboard();
  const { createId } = useServices();
  const [openDialog, setOpenDialog] = useState<'insert' | 'page'>();
  const insets = useControlInsets();
  const clearViewport = cropViewport(viewport, insets);
  const photoInsertion = usePhotoInsertion(clearViewport);
  const closeDialog = (): void => setOpenDialog(undefined);

  function fitAllItems(): void {
    store.setView(fitViewToItems(store.getState().content.items, viewport, insets));
  }

  function beginFormula(): void {
    controller.setDraft(createFormulaDraft(createId(), controller.getState().settings.pen.color));
  }

  return (
    <>
      <ViewControls onFitPress={fitAllItems} onPagePress={() => setOpenDialog('page')} />
      <Toolbar onFormulaPress={beginFormula} onInsertPress={() => setOpenDialog('insert')} />
      {photoInsertion.isPending && (
        <ActivityIndicator size="large" aria-label="Adding the photo" style={styles.progress} />
      )}
      <DraftEditor viewport={clearViewport} />
      {openDialog === 'page' && <PageDialog onClose={closeDialog} />}
      {openDialog === 'insert' && (
        <InsertMenu onPhotoPress={photoInsertion.mutate} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', top: '45%', alignSelf: 'center' },
});
