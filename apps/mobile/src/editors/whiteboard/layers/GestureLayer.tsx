import { getWorldBounds, type Viewport } from '@app/core/math/viewport';
import type { SceneNode } from '@app/core/scene/sceneNode';
import { buildGestureNodes, buildSelectionNodes } from '@app/core/whiteboard/scene/gestureNodes';
import { getActiveStrokeBounds } from '@app/core/whiteboard/tools/strokeGesture';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSelection } from '../useSelection';
import { useWhiteboard } from '../whiteboardContext';
import { CroppedLayer } from './CroppedLayer';
import type { LayerProps } from './layerProps';

/** Shows the gesture in progress, or else the frame of the selection. */
export function GestureLayer({ viewport, resources }: LayerProps): ReactElement {
  const gesture = useStore(useWhiteboard().controller, (session) => session.gesture);
  const selection = useSelection();

  function buildNodes(layerViewport: Viewport): readonly SceneNode[] {
    if (gesture) return buildGestureNodes(gesture, layerViewport, resources);
    return selection
      ? buildSelectionNodes(selection.worldBounds, layerViewport, resources.theme)
      : [];
  }

  const strokeBounds = gesture?.kind === 'stroke' ? getActiveStrokeBounds(gesture) : undefined;
  return (
    <CroppedLayer
      viewport={viewport}
      worldBounds={strokeBounds ?? getWorldBounds(viewport)}
      buildNodes={buildNodes}
    />
  );
}
