import type { SceneNode } from '@app/core/scene/sceneNode';
import { buildGestureNodes, buildSelectionNodes } from '@app/core/whiteboard/scene/gestureNodes';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SceneLayerView } from '../../../canvas/SceneView';
import { useSelection } from '../useSelection';
import { useWhiteboard } from '../whiteboardContext';
import type { LayerProps } from './layerProps';

/** Shows the gesture in progress, or else the frame of the selection. */
export function GestureLayer({ viewport, resources }: LayerProps): ReactElement {
  const gesture = useStore(useWhiteboard().controller, (session) => session.gesture);
  const selection = useSelection();

  function buildNodes(): readonly SceneNode[] {
    if (gesture) return buildGestureNodes(gesture, viewport, resources);
    return selection ? buildSelectionNodes(selection.worldBounds, viewport, resources.theme) : [];
  }

  return <SceneLayerView nodes={buildNodes()} width={viewport.width} height={viewport.height} />;
}
