import { expandBounds, type Bounds } from '../../math/bounds';
import { clampNumber } from '../../math/scalar';
import { scaleDownViewport, type Size, type Viewport } from '../../math/viewport';
import type { GroupNode, Scene } from '../../scene/sceneNode';
import { getCombinedBounds } from '../itemBounds';
import { getPageTheme } from '../page';
import type { WhiteboardContent } from '../whiteboardContent';
import { fitViewToBounds, fitViewWithinLimits, WHITEBOARD_SCALE_LIMITS } from '../whiteboardView';
import { buildMediaNodes } from './mediaNodes';
import { buildPaperNodes } from './paperNodes';
import type { SceneResources } from './sceneResources';
import { buildWritingNodes } from './writingNodes';

const MARGIN_FRACTION = 0.04;
const MIN_MARGIN = 16;
const EMPTY_BOARD_BOUNDS: Bounds = { xMin: -160, xMax: 160, yMin: -120, yMax: 120 };

/** Zoomed out, ink is simplified and widened, which would show when a vector picture is enlarged. */
const MIN_VECTOR_ZOOM = 0.5;
/** Keeps the coordinates within the range of path data. */
const MAX_VECTOR_OVERSAMPLING = 200;

export type BoardPictureKind = 'thumbnail' | 'bitmap' | 'vector';

function getExportBounds({ items }: WhiteboardContent): Bounds {
  const bounds = getCombinedBounds(items) ?? EMPTY_BOARD_BOUNDS;
  const longerSide = Math.max(bounds.xMax - bounds.xMin, bounds.yMax - bounds.yMin);
  return expandBounds(bounds, Math.max(MIN_MARGIN, longerSide * MARGIN_FRACTION));
}

/** An export shows the whole board. A thumbnail shows a part if the whole would be illegible. */
function getPictureViewport(
  content: WhiteboardContent,
  size: Size,
  kind: BoardPictureKind,
): Viewport {
  const view = fitViewToBounds(getExportBounds(content), size);
  const shouldCrop = kind === 'thumbnail' && view.scaleX < WHITEBOARD_SCALE_LIMITS.minScale;
  return { ...(shouldCrop ? fitViewWithinLimits(content.items, size) : view), ...size };
}

/** `resources.theme` is the app's. */
export function buildWhiteboardScene(
  content: WhiteboardContent,
  size: Size,
  resources: SceneResources,
  kind: BoardPictureKind = 'bitmap',
): Scene {
  const { page, items } = content;
  const viewport = getPictureViewport(content, size, kind);
  const theme = getPageTheme(page.color, resources.theme);
  const pageResources = { ...resources, theme };
  // At the minimum zoom, the paper's dots would be as large as the writing.
  const paper = viewport.scaleX <= WHITEBOARD_SCALE_LIMITS.minScale ? 'plain' : page.paper;
  const writingScale =
    kind === 'vector'
      ? clampNumber(viewport.scaleX / MIN_VECTOR_ZOOM, 1 / MAX_VECTOR_OVERSAMPLING, 1)
      : 1;
  const writing: GroupNode = {
    kind: 'group',
    id: 'writing',
    transform: { translateX: 0, translateY: 0, scale: writingScale },
    children: buildWritingNodes(items, scaleDownViewport(viewport, writingScale), pageResources),
  };
  const nodes = [
    ...buildPaperNodes(paper, viewport, theme),
    ...buildMediaNodes(items, viewport, pageResources),
    writing,
  ];
  return { ...size, backgroundColor: theme.background, layers: [{ id: 'board', nodes }] };
}
