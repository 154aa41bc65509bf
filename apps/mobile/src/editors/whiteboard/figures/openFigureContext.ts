import type { FigureItem } from '@app/core/whiteboard/item';
import type { WhiteboardStore } from '@app/core/whiteboard/whiteboardContent';
import { createRequiredContext } from '../../../ui/createRequiredContext';

export interface OpenedFigure {
  readonly boardStore: WhiteboardStore;
  readonly figure: FigureItem;
}

/** Holds the function that opens a figure in its full editor. */
export const [OpenFigureContext, useOpenFigure] =
  createRequiredContext<(openedFigure: OpenedFigure) => void>('OpenFigureContext');
