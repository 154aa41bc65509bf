import { clampNumber } from '../math/scalar';
import type { Size, Viewport } from '../math/viewport';
import type { PlaneEvaluation } from '../plane/evaluatePlane';
import { getFittedView } from '../plane/fitPlaneView';
import { getCombinedBounds } from '../whiteboard/itemBounds';
import type { WhiteboardContent } from '../whiteboard/whiteboardContent';
import type { DocumentBody } from './documentBody';

export const THUMBNAIL_SIZE: Size = { width: 240, height: 172 };
/** Labels have a fixed size, so they would cover a figure that is fitted to `THUMBNAIL_SIZE`. */
const GEOMETRY_THUMBNAIL_SIZE: Size = { width: 420, height: 301 };

const MIN_BOARD_PICTURE_SIDE = 360;
const MAX_BOARD_PICTURE_SIDE = 1600;

export interface PictureFrame {
  readonly purpose: 'thumbnail' | 'export';
  /** The size of the canvas on which the user sees the document's view. */
  readonly canvasSize: Size;
}

/** A typical editor canvas, for a document that is not open. */
export function estimateCanvasSize(windowSize: Size): Size {
  const shorterSide = Math.min(windowSize.width, windowSize.height);
  return { width: Math.round(1.3 * shorterSide), height: Math.round(1.1 * shorterSide) };
}

function getBoardPictureSize({ items }: WhiteboardContent): Size {
  const bounds = getCombinedBounds(items);
  const boardWidth = bounds ? bounds.xMax - bounds.xMin : 0;
  const boardHeight = bounds ? bounds.yMax - bounds.yMin : 0;
  const scale = Math.min(1, MAX_BOARD_PICTURE_SIDE / Math.max(boardWidth, boardHeight));
  const toPictureSide = (boardSide: number): number =>
    clampNumber(Math.round(scale * boardSide), MIN_BOARD_PICTURE_SIDE, MAX_BOARD_PICTURE_SIDE);
  return { width: toPictureSide(boardWidth), height: toPictureSide(boardHeight) };
}

export function getPictureSize(body: DocumentBody, { purpose, canvasSize }: PictureFrame): Size {
  if (purpose === 'thumbnail') {
    return body.type === 'geometry' ? GEOMETRY_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  }
  return body.type === 'whiteboard' ? getBoardPictureSize(body.content) : canvasSize;
}

/** Shows the width of the saved view. A construction's thumbnail shows the whole figure instead. */
export function getPlanePictureViewport(
  body: DocumentBody<'graph' | 'geometry'>,
  evaluation: PlaneEvaluation,
  frame: PictureFrame,
): Viewport {
  const { type, view } = body;
  const size = getPictureSize(body, frame);
  const shouldFit = frame.purpose === 'thumbnail' && type === 'geometry';
  const fittedView = shouldFit ? getFittedView(evaluation, size) : undefined;
  if (fittedView) return { ...fittedView, ...size };

  const zoom = size.width / frame.canvasSize.width;
  return { ...view, scaleX: zoom * view.scaleX, scaleY: zoom * view.scaleY, ...size };
}
