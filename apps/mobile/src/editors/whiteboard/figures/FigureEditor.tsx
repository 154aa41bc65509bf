import {
  createFigureEditorStore,
  findFigure,
  updateFigure,
  type FigureStore,
} from '@app/core/whiteboard/figures/figureStores';
import type { FigureItem, Plot3dFigureItem } from '@app/core/whiteboard/item';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/appServices';
import { useDraftLock } from '../../../ui/draftLock';
import { ProgressOverlay } from '../../../ui/ProgressOverlay';
import { useToast } from '../../../ui/Toast';
import { useBackButton } from '../../../ui/useBackButton';
import { EditorFrame } from '../../common/EditorFrame';
import { GeometryEditor, GraphEditor } from '../../plane/PlaneEditor';
import { Plot3dEditor } from '../../plot3d/Plot3dEditor';
import type { OpenedFigure } from './openFigureContext';
import { useFigureFactory } from './useFigureFactory';

interface FigureEditorProps extends OpenedFigure {
  readonly onClose: () => void;
}

interface NestedEditorProps<Item extends FigureItem> extends FigureEditorProps {
  readonly figure: Item;
  readonly Editor: ComponentType<{ readonly store: FigureStore<Item> }>;
  /** Runs once the last edit is on the board. Progress is shown until it resolves. */
  readonly prepareToClose?: () => Promise<void>;
}

function NestedEditor<Item extends FigureItem>(props: NestedEditorProps<Item>): ReactElement {
  const { boardStore, figure, Editor, onClose, prepareToClose } = props;
  const { clock } = useServices();
  const [store] = useState(() => createFigureEditorStore(boardStore, figure, clock));
  const [isClosing, setIsClosing] = useState(false);
  const closeEditor = (): void => setIsClosing(true);
  useDraftLock();
  useBackButton(true, closeEditor);

  // An effect, so that `prepareToClose` sees what the editor commits while it unmounts.
  const saveAndClose = useEffectEvent(() => store.flushSave().then(prepareToClose).then(onClose));
  useEffect(() => {
    if (isClosing) void saveAndClose();
  }, [isClosing]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void store.flushSave());
    return () => {
      subscription.remove();
      // An editor may commit while it unmounts.
      void store.flushSave();
    };
  }, [store]);

  return (
    <EditorFrame store={store} title={figure.title} menuItems={[]} onBack={closeEditor}>
      {isClosing && prepareToClose ? (
        <ProgressOverlay label="Updating the board…" />
      ) : (
        <Editor store={store} />
      )}
    </EditorFrame>
  );
}

/** Edits a board's copy of a document in the editor of its type. */
export function FigureEditor(props: FigureEditorProps): ReactElement {
  const { boardStore, figure } = props;
  const { saveSnapshot } = useFigureFactory();
  const showToast = useToast();

  async function refreshSnapshot(openedFigure: Plot3dFigureItem): Promise<void> {
    const editedFigure = findFigure(boardStore.getState().content, openedFigure);
    if (editedFigure === undefined || editedFigure === openedFigure) return;

    try {
      const assetHash = await saveSnapshot(editedFigure, editedFigure.size);
      boardStore.commitEdit((board) => updateFigure(board, editedFigure, { assetHash }), {
        mergeKey: figure.id,
      });
    } catch {
      showToast('Your changes are on the board, but its picture couldn’t be redrawn.');
    }
  }

  if (figure.kind === 'plot3dFigure') {
    return (
      <NestedEditor
        {...props}
        figure={figure}
        Editor={Plot3dEditor}
        prepareToClose={() => refreshSnapshot(figure)}
      />
    );
  }
  return (
    <NestedEditor
      {...props}
      figure={figure}
      Editor={figure.type === 'graph' ? GraphEditor : GeometryEditor}
    />
  );
}
