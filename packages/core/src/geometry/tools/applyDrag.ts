import type { PointerSample } from '../../editor/pointerEvent';
import { addVectors, subtractVectors } from '../../math/vector';
import { findObject, type Figure } from '../evaluation/figure';
import type { GeometryObject } from '../model/geometryObject';
import type { Drag } from './dragTool';
import { createForceFormulas } from './forceTip';
import { findSnap, snapAlongPath, type Snap } from './snapping';
import type { ToolCanvas } from './toolCanvas';

/** Smaller than the hit radius, so that a dragged point does not snap to every object that it passes. */
const DRAG_SNAP_RADIUS_PX = 9;

interface DragFrame {
  readonly objects: readonly GeometryObject[];
  /** Where the dragged point is. Absent for a label, a text or a whole shape. */
  readonly snap?: Snap;
}

/** Returns the objects with the dragged one at `sample`. `figure` is as it was before the drag. */
export function applyDrag(
  figure: Figure,
  canvas: ToolCanvas,
  drag: Drag,
  sample: PointerSample,
): DragFrame {
  const mapDraggedObject = (update: (object: GeometryObject) => GeometryObject): GeometryObject[] =>
    figure.objects.map((object) => (object.id === drag.objectId ? update(object) : object));
  const point = addVectors(sample.worldPoint, drag.grabOffset);

  switch (drag.type) {
    case 'label': {
      const labelOffset = addVectors(sample.screenPoint, drag.grabOffset);
      return {
        objects: mapDraggedObject((object) => ({
          ...object,
          style: { ...object.style, labelOffset },
        })),
      };
    }
    case 'forceTip': {
      const formulas = createForceFormulas(subtractVectors(point, drag.origin), figure.settings);
      return { objects: mapDraggedObject((object) => ({ ...object, formulas })) };
    }
    case 'alongPath': {
      const snap = snapAlongPath(figure, canvas, { id: drag.pathId }, point);
      if (snap === undefined) return { objects: figure.objects };
      return {
        objects: mapDraggedObject((object) => ({ ...object, pathParameter: snap.pathParameter })),
        snap,
      };
    }
    case 'translation': {
      const snap = findSnap({
        figure,
        canvas,
        point,
        candidates: drag.snapCandidates,
        radiusPx: DRAG_SNAP_RADIUS_PX,
      });
      const objects = figure.objects.map((object) =>
        'position' in object && drag.movedIds.includes(object.id)
          ? {
              ...object,
              position: addVectors(snap.position, subtractVectors(object.position, drag.anchor)),
            }
          : object,
      );
      return {
        objects,
        snap: findObject(figure, drag.objectId)?.kind === 'point' ? snap : undefined,
      };
    }
  }
}
