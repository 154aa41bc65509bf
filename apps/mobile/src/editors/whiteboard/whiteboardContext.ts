import type {
  WhiteboardController,
  WhiteboardStore,
} from '@app/core/whiteboard/tools/whiteboardController';
import { createRequiredContext } from '../../ui/createRequiredContext';

export interface Whiteboard {
  readonly store: WhiteboardStore;
  readonly controller: WhiteboardController;
}

export const [WhiteboardContext, useWhiteboard] =
  createRequiredContext<Whiteboard>('WhiteboardContext');
