import type { Bounds } from '@app/core/math/bounds';
import type { Viewport } from '@app/core/math/viewport';
import type { SceneNode } from '@app/core/scene/sceneNode';
import { cropViewport, toScreenBounds } from '@app/core/whiteboard/whiteboardView';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SceneLayerView } from '../../../canvas/SceneView';

/** The edges move in steps, so that a growing stroke seldom resizes the native view. */
const EDGE_STEP_PX = 64;
const MIN_MARGIN_PX = 8;

interface CroppedLayerProps {
  readonly viewport: Viewport;
  readonly worldBounds: Bounds;
  readonly buildNodes: (croppedViewport: Viewport) => readonly SceneNode[];
}

function roundInset(insetPx: number): number {
  return Math.max(0, EDGE_STEP_PX * Math.floor((insetPx - MIN_MARGIN_PX) / EDGE_STEP_PX));
}

/** A layer that covers only `worldBounds`. A phone redraws a layer's whole bitmap on each change. */
export function CroppedLayer({
  viewport,
  worldBounds,
  buildNodes,
}: CroppedLayerProps): ReactElement {
  const { xMin, xMax, yMin, yMax } = toScreenBounds(viewport, worldBounds);
  const left = roundInset(xMin);
  const top = roundInset(yMin);
  const right = roundInset(viewport.width - xMax);
  const bottom = roundInset(viewport.height - yMax);
  const croppedViewport = cropViewport(viewport, { left, top, right, bottom });
  const { width, height } = croppedViewport;

  return (
    <View style={{ position: 'absolute', left, top, width, height }}>
      <SceneLayerView nodes={buildNodes(croppedViewport)} width={width} height={height} />
    </View>
  );
}
