import { createMemoizer } from '../../common/memoize';
import type { Bounds } from '../../math/bounds';
import { toScreenPoint, toWorldPoint, type Viewport } from '../../math/viewport';
import { ORIGIN } from '../../math/vector';
import { formatCircle, formatPolygon } from '../../scene/pathData';
import type { PathNode, SceneNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import { createStrokeItem } from '../ink';
import type { StrokeItem } from '../item';
import { getBoundsCorners, getSelectionFrame } from '../selectionFrame';
import type { StrokeSample } from '../strokeEncoding';
import type { Gesture } from '../tools/gesture';
import { splitSamples, type StrokeGesture } from '../tools/strokeGesture';
import type { TransformGesture } from '../tools/transformGesture';
import { transformViewport } from '../whiteboardView';
import { buildInkPaths } from './inkPaths';
import { buildMediaNodes } from './mediaNodes';
import type { SceneResources } from './sceneResources';
import { buildWritingNodes } from './writingNodes';

const HANDLE_RADIUS_PX = 6.5;

/** Only the last chunk of the active stroke changes, so a move costs the same on a long stroke. */
const CHUNK_SAMPLE_COUNT = 64;

const memoizeChunkStroke = createMemoizer<StrokeSample, StrokeItem>();

function getChunkStrokes({ samples, style }: StrokeGesture): StrokeItem[] {
  return splitSamples(samples, CHUNK_SAMPLE_COUNT).map((chunk) =>
    memoizeChunkStroke(chunk[0] ?? ORIGIN, [chunk.length], () =>
      createStrokeItem('active', chunk, style),
    ),
  );
}

function buildTransformNodes(
  { items, worldBounds, transform }: TransformGesture,
  viewport: Viewport,
  resources: SceneResources,
): SceneNode[] {
  if (transform === undefined) return buildSelectionNodes(worldBounds, viewport, resources.theme);

  // Transforming the viewport instead of the items keeps their cached paths valid.
  const movedViewport = transformViewport(viewport, transform);
  return [
    ...buildMediaNodes(items, movedViewport, resources),
    ...buildWritingNodes(items, movedViewport, resources),
    ...buildSelectionNodes(worldBounds, movedViewport, resources.theme),
  ];
}

export function buildGestureNodes(
  gesture: Gesture,
  viewport: Viewport,
  resources: SceneResources,
): SceneNode[] {
  const { theme } = resources;
  const topLeft = toWorldPoint(viewport, ORIGIN);
  switch (gesture.kind) {
    case 'stroke':
      return buildInkPaths(getChunkStrokes(gesture), topLeft, viewport.scaleX, theme);
    case 'shape':
      return buildInkPaths([gesture.item], topLeft, viewport.scaleX, theme);
    case 'erase': {
      const center = toScreenPoint(viewport, gesture.worldPoint);
      return [
        {
          kind: 'path',
          id: 'eraser',
          pathData: formatCircle(center, gesture.radius * viewport.scaleX),
          fill: { color: theme.text, opacity: 0.08 },
          stroke: { color: theme.secondaryText, width: 1 },
        },
      ];
    }
    case 'lasso':
      return [
        {
          kind: 'path',
          id: 'lasso',
          pathData: formatPolygon(
            gesture.worldPoints.map((point) => toScreenPoint(viewport, point)),
          ),
          fill: { color: theme.accent, opacity: 0.08 },
          stroke: { color: theme.accent, width: 1.5, dashPattern: [5, 5] },
        },
      ];
    case 'transform':
      return buildTransformNodes(gesture, viewport, resources);
  }
}

export function buildSelectionNodes(
  selectionBounds: Bounds,
  viewport: Viewport,
  theme: SceneTheme,
): PathNode[] {
  const frame = getSelectionFrame(selectionBounds, viewport.scaleX);
  const corners = getBoundsCorners(frame).map((corner) => toScreenPoint(viewport, corner));
  const stroke = { color: theme.accent, width: 1.25 };
  const handlesPathData = corners.map((corner) => formatCircle(corner, HANDLE_RADIUS_PX)).join('');
  return [
    { kind: 'path', id: 'frame', pathData: formatPolygon(corners), stroke },
    {
      kind: 'path',
      id: 'handles',
      pathData: handlesPathData,
      stroke,
      fill: { color: theme.background },
    },
  ];
}
