import { createWhiteboardController } from '@app/core/whiteboard/tools/whiteboardController';
import type { WhiteboardStore } from '@app/core/whiteboard/whiteboardContent';
import { useMemo, type ReactElement } from 'react';
import { useServices } from '../../services/appServices';
import { useToast } from '../../ui/Toast';
import { CanvasArea } from '../common/CanvasArea';
import { WhiteboardCanvas } from './WhiteboardCanvas';
import { WhiteboardContext } from './whiteboardContext';

const BOARD_FULL_MESSAGE = 'This board is full. Erase something, or continue on a new board.';

export function WhiteboardEditor({ store }: { readonly store: WhiteboardStore }): ReactElement {
  const { createId } = useServices();
  const showToast = useToast();
  const whiteboard = useMemo(() => {
    const onBoardFull = (): void => showToast(BOARD_FULL_MESSAGE);
    return { store, controller: createWhiteboardController({ store, createId, onBoardFull }) };
  }, [store, createId, showToast]);

  return (
    <WhiteboardContext value={whiteboard}>
      <CanvasArea renderCanvas={(size) => <WhiteboardCanvas size={size} />} />
    </WhiteboardContext>
  );
}
