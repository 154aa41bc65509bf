import { expandBounds, type Bounds } from '../../math/bounds';
import type { Size } from '../../math/viewport';
import type { Scene } from '../../scene/sceneNode';
import { getCombinedBounds } from '../itemBounds';
import { getPageTheme } from '../page';
import type { WhiteboardContent } from '../whiteboardContent';
import { fitViewToBounds, WHITEBOARD_SCALE_LIMITS } from '../whiteboardView';
import { buildMediaNodes } from './mediaNodes';
import { buildPaperNodes } from './paperNodes';
import type { SceneResources } from './sceneResources';
import { buildWritingNodes } from './writingNodes';

const MARGIN_FRACTION = 0.04;
const MIN_MARGIN = 16;
const EMPTY_BOARD_BOUNDS: Bounds = { xMin: -160, xMax: 160, yMin: -120, yMax: 120 };

function getExportBounds({ items }: WhiteboardContent): Bounds {
  const bounds = getCombinedBounds(items) ?? EMPTY_BOARD_BOUNDS;
  const longerSide = Math.max(bounds.xMax - bounds.xMin, bounds.yMax - bounds.yMin);
  return expandBounds(bounds, Math.max(MIN_MARGIN, longerSide * MARGIN_FRACTION));
}

/** Fits the whole board into `size`, however far out that zooms. `resources.theme` is the app's. */
export function buildWhiteboardScene(
  content: WhiteboardContent,
  size: Size,
  resources: SceneResources,
): Scene {
  const { page, items } = content;
  const viewport = { ...fitViewToBounds(getExportBounds(content), size), ...size };
  const theme = getPageTheme(page.color, resources.theme);
  const pageResources = { ...resources, theme };
  // Below the minimum zoom, the paper's dots would be as large as the writing.
  const paper = viewport.scaleX < WHITEBOARD_SCALE_LIMITS.minScale ? 'plain' : page.paper;
  const nodes = [
    ...buildPaperNodes(paper, viewport, theme),
    ...buildMediaNodes(items, viewport, pageResources),
    ...buildWritingNodes(items, viewport, pageResources),
  ];
  return { ...size, backgroundColor: theme.background, layers: [{ id: 'board', nodes }] };
}
