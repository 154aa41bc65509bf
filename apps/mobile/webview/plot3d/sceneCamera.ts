import type { Size } from '@app/core/math/viewport';
import { getEyeDirection, type Camera } from '@app/core/plot3d/camera/camera';
import {
  MathUtils,
  OrthographicCamera,
  PerspectiveCamera,
  type Camera as SceneCamera,
} from 'three';

/** In display units: at zoom 1, this radius around the box's centre fits the canvas. */
const VISIBLE_RADIUS = 1.62;
const EYE_DISTANCE = 8;
const NEAR_DISTANCE = 1;
const FAR_DISTANCE = 30;

/** Zooming narrows the view and leaves the eye where it is, so the eye never enters the figure. */
export function createSceneCamera(camera: Camera, { width, height }: Size): SceneCamera {
  const unitsPerPoint = VISIBLE_RADIUS / camera.zoom / Math.min(width, height);
  const halfWidth = width * unitsPerPoint;
  const halfHeight = height * unitsPerPoint;
  const fieldOfView = MathUtils.radToDeg(2 * Math.atan(halfHeight / EYE_DISTANCE));
  const sceneCamera =
    camera.projection === 'perspective'
      ? new PerspectiveCamera(fieldOfView, width / height, NEAR_DISTANCE, FAR_DISTANCE)
      : new OrthographicCamera(
          -halfWidth,
          halfWidth,
          halfHeight,
          -halfHeight,
          NEAR_DISTANCE,
          FAR_DISTANCE,
        );

  sceneCamera.up.set(0, 0, 1);
  sceneCamera.position.copy(getEyeDirection(camera)).multiplyScalar(EYE_DISTANCE);
  sceneCamera.lookAt(0, 0, 0);
  return sceneCamera;
}
