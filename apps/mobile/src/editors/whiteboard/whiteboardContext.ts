import type { WhiteboardController } from '@app/core/whiteboard/tools/whiteboardController';
import type { WhiteboardStore } from '@app/core/whiteboard/whiteboardContent';
import { createRequiredContext } from '../../ui/createRequiredContext';

export interface Whiteboard {
  readonly store: WhiteboardStore;
  readonly controller: WhiteboardController;
}

export const [WhiteboardContext, useWhiteboard] =
  createRequiredContext<Whiteboard>('WhiteboardContext');
