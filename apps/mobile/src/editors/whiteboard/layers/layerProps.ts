import type { Viewport } from '@app/core/math/viewport';
import type { SceneResources } from '@app/core/whiteboard/scene/sceneResources';

export interface LayerProps {
  readonly viewport: Viewport;
  readonly resources: SceneResources;
}
