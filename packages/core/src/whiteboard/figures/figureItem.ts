import { clampNumber } from '../../math/scalar';
import { ORIGIN } from '../../math/vector';
import type { Size, View2d } from '../../math/viewport';
import { evaluatePlane } from '../../plane/evaluatePlane';
import { getFittedView } from '../../plane/fitPlaneView';
import type { FigureItem, PlaneFigureItem, Plot3dFigureItem } from '../item';
import { getCombinedBounds, getItemBounds } from '../itemBounds';
import { createPlacement, IDENTITY_PLACEMENT } from '../placement';
import { MAX_ITEM_COUNT, type WhiteboardContent } from '../whiteboardContent';
import { centerView } from '../whiteboardView';

const MIN_FIGURE_WIDTH = 340;
const MAX_FIGURE_WIDTH = 520;
const FIGURE_ASPECT_RATIO = 1.25;
const APPENDED_FIGURE_GAP = 48;

/** What a figure copies from a document. */
type FigureSource<Item extends FigureItem> = Pick<Item, 'title' | 'type' | 'content' | 'view'>;

/** `canvasSize` is that of an editor on this device. */
export function getFigureSize(canvasSize: Size): Size {
  const width = clampNumber(canvasSize.width / 2, MIN_FIGURE_WIDTH, MAX_FIGURE_WIDTH);
  return { width, height: width / FIGURE_ASPECT_RATIO };
}

/** Shows the whole of a construction, and of a graph the x range that a canvas shows. */
function getFigureView(
  { type, content, view }: FigureSource<PlaneFigureItem>,
  canvasSize: Size,
): View2d {
  const size = getFigureSize(canvasSize);
  const fittedView = type === 'geometry' ? getFittedView(evaluatePlane(content), size) : undefined;
  const factor = size.width / canvasSize.width;
  return fittedView ?? { ...view, scaleX: view.scaleX * factor, scaleY: view.scaleY * factor };
}

export function createPlaneFigure(
  id: string,
  source: FigureSource<PlaneFigureItem>,
  canvasSize: Size,
): PlaneFigureItem {
  const view = getFigureView(source, canvasSize);
  return {
    kind: 'planeFigure',
    id,
    ...source,
    view,
    size: getFigureSize(canvasSize),
    ...IDENTITY_PLACEMENT,
  };
}

export function createPlot3dFigure(
  id: string,
  source: FigureSource<Plot3dFigureItem>,
  snapshot: Pick<Plot3dFigureItem, 'assetHash' | 'size'>,
): Plot3dFigureItem {
  return { kind: 'plot3dFigure', id, ...source, ...snapshot, ...IDENTITY_PLACEMENT };
}

/** Puts `figure` below all other items, with a view that shows it. Undefined when the board is full. */
export function appendFigure(
  content: WhiteboardContent,
  figure: FigureItem,
): { readonly content: WhiteboardContent; readonly view: View2d } | undefined {
  if (content.items.length >= MAX_ITEM_COUNT) return undefined;

  const bounds = getCombinedBounds(content.items);
  const origin = bounds ? { x: bounds.xMin, y: bounds.yMax + APPENDED_FIGURE_GAP } : ORIGIN;
  const item = { ...figure, ...createPlacement(origin, 1) };
  return {
    content: { ...content, items: content.items.concat(item) },
    view: centerView(getItemBounds(item), 1),
  };
}
