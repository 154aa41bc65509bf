import type { AxisFrame } from '@app/core/plot3d/axes/axisFrame';
import type { Figure } from '@app/core/plot3d/figure/figure';
import { createKeyedCache } from '@app/core/plot3d/keyedCache';
import { getBoxCenter, getIntervalLength } from '@app/core/plot3d/space/box';
import { AXIS_NAMES } from '@app/core/plot3d/space/vector3';
import type { SceneTheme } from '@app/core/scene/sceneTheme';
import { Color, Plane, Scene, Vector3 } from 'three';
import { drawAxes } from './axesDrawing';
import { disposeDrawing, type Drawing, type Marker } from './drawing';
import { drawObject } from './objectDrawing';

/** In display units. Keeps a surface that lies on a face of the box from flickering. */
const CLIPPING_MARGIN = 1e-3;

interface FigureScene {
  readonly scene: Scene;
  /** Redraws only the objects that changed, and returns the markers of all. */
  readonly updateScene: (figure: Figure, theme: SceneTheme) => Marker[];
  /**
   * Call after rendering: three.js deletes a shader program with its last material, so disposing
   * earlier would compile the shaders again on every frame of an animation.
   */
  readonly disposeReplacedObjects: () => void;
}

function createClippingPlanes({ box, scale }: AxisFrame): Plane[] {
  return AXIS_NAMES.flatMap((axis, axisIndex) => {
    const distance = (getIntervalLength(box[axis]) * scale[axis]) / 2 + CLIPPING_MARGIN;
    return [1, -1].map((sign) => new Plane(new Vector3().setComponent(axisIndex, sign), distance));
  });
}

export function createFigureScene(): FigureScene {
  const scene = new Scene();
  const cache = createKeyedCache<Drawing>();

  function updateScene({ frame, hasAxes, objects }: Figure, theme: SceneTheme): Marker[] {
    const context = { frame, theme, clippingPlanes: createClippingPlanes(frame) };
    const drawings = [
      ...(hasAxes ? [cache.getValue('axes', [frame, theme], () => drawAxes(context))] : []),
      ...objects.map((object) => {
        const dependencies = [frame, theme, object.geometry, JSON.stringify(object.style)];
        return cache.getValue(`object:${object.id}`, dependencies, () =>
          drawObject(object, context),
        );
      }),
    ];

    scene.clear();
    for (const mesh of drawings.flatMap(({ meshes }) => meshes)) scene.add(mesh);
    scene.background = new Color(theme.background);
    scene.scale.copy(frame.scale);
    scene.position.copy(getBoxCenter(frame.box)).multiply(frame.scale).negate();
    return drawings.flatMap(({ markers }) => markers);
  }

  return {
    scene,
    updateScene,
    disposeReplacedObjects: () => cache.evictUnusedValues().forEach(disposeDrawing),
  };
}
