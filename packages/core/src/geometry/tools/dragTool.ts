import type { PointerSample } from '../../editor/pointerEvent';
import { getDistance, subtractVectors, type Point, type Vector } from '../../math/vector';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import { collectAncestorIds, collectDependentIds } from '../evaluation/dependencies';
import { findObject, findTypedValue, type Figure } from '../evaluation/figure';
import type { GeometryObject } from '../model/geometryObject';
import { POINT_TYPES, SHAPE_TYPES } from '../values/geometryValue';
import { getLinePoint } from '../values/lines';
import { findForceTipAt } from './forceTip';
import { findPartAt, findPointAt, listCandidates, type Candidate } from './hitTest';
import { findLabelAt, findTextObjectAt } from './hitTestText';
import type { ToolCanvas } from './toolCanvas';

/** `grabOffset` leads from the finger to what it holds: in pixels for a label, else in world units. */
export type Drag = { readonly objectId: string; readonly grabOffset: Vector } & (
  | { readonly type: 'label' }
  | { readonly type: 'forceTip'; readonly origin: Point }
  | { readonly type: 'alongPath'; readonly pathId: string }
  | {
      readonly type: 'translation';
      /** The start position of the point that snaps. */
      readonly anchor: Point;
      readonly movedIds: readonly string[];
      readonly snapCandidates: readonly Candidate[];
    }
);

export interface DragToolHit {
  readonly objectId: string;
  /** Absent when the object is fixed by its parents. */
  readonly drag?: Drag;
}

/**
 * The free objects that carry `object` with them when they all move: its free parents, provided
 * that its other parents are built only from those.
 */
function listMovedIds(figure: Figure, object: GeometryObject): readonly string[] {
  if (object.kind === 'point' || object.kind === 'text') return [object.id];
  if (object.kind === 'angle' || findTypedValue(figure, object.id, POINT_TYPES)) return [];

  const freeParentIds = object.parentIds.filter((id) => findObject(figure, id)?.kind === 'point');
  const rootIds = [...collectAncestorIds(figure.objects, object.parentIds)].filter(
    (id) => (findObject(figure, id)?.parentIds ?? []).length === 0,
  );
  return rootIds.every((id) => freeParentIds.includes(id)) ? freeParentIds : [];
}

function listSnapCandidates(figure: Figure, object: GeometryObject): Candidate[] {
  if (object.kind !== 'point' || !figure.settings.isSnappingEnabled) return [];

  const movingIds = collectDependentIds(figure.objects, object.id).add(object.id);
  return listCandidates(figure).filter(({ id }) => !movingIds.has(id));
}

function createObjectDrag(figure: Figure, object: GeometryObject, point: Point): Drag | undefined {
  const objectId = object.id;
  const movedIds = listMovedIds(figure, object);
  const anchorObject = findObject(figure, movedIds[0]);
  if (anchorObject && 'position' in anchorObject) {
    const anchor = anchorObject.position;
    const snapCandidates = listSnapCandidates(figure, object);
    return {
      type: 'translation',
      objectId,
      grabOffset: subtractVectors(anchor, point),
      anchor,
      movedIds,
      snapCandidates,
    };
  }

  const position = findTypedValue(figure, objectId, POINT_TYPES);
  const [pathId] = object.parentIds;
  return object.kind === 'pointOnPath' && position && pathId !== undefined
    ? { type: 'alongPath', objectId, pathId, grabOffset: subtractVectors(position, point) }
    : undefined;
}

function getHandlePosition({ value }: Candidate): Point | undefined {
  if (value.type === 'vector') return getLinePoint(value, 1);
  return value.type === 'point' ? value : undefined;
}

/** A label lies within the hit radius of its handle, and takes only touches that are clearly on it. */
function findLabelDrag(
  figure: Figure,
  viewport: Viewport,
  screenPoint: Point,
  handle: Candidate | undefined,
): Drag | undefined {
  const label = findLabelAt(figure, screenPoint, viewport);
  if (label === undefined) return undefined;

  const handlePosition = handle && getHandlePosition(handle);
  const handleDistancePx = handlePosition
    ? getDistance(screenPoint, toScreenPoint(viewport, handlePosition))
    : Infinity;
  if (2 * getDistance(screenPoint, label.center) >= handleDistancePx) return undefined;

  const grabOffset = subtractVectors(subtractVectors(label.center, label.anchor), screenPoint);
  return { type: 'label', objectId: label.object.id, grabOffset };
}

function createForceTipDrag({ id, value }: Candidate, worldPoint: Point): Drag | undefined {
  if (value.type !== 'vector') return undefined;
  const grabOffset = subtractVectors(getLinePoint(value, 1), worldPoint);
  return { type: 'forceTip', objectId: id, origin: value.origin, grabOffset };
}

/** Finds the object under a finger, and how the finger would move it. */
export function findDragToolHit(
  figure: Figure,
  canvas: ToolCanvas,
  { worldPoint, screenPoint }: PointerSample,
): DragToolHit | undefined {
  const { viewport } = canvas;
  const candidates = listCandidates(figure).filter(({ object }) => object !== undefined);
  const handle =
    findPointAt(candidates, worldPoint, viewport) ??
    findForceTipAt(candidates, worldPoint, viewport);
  const drag =
    findLabelDrag(figure, viewport, screenPoint, handle) ??
    (handle && createForceTipDrag(handle, worldPoint));
  if (drag) return { objectId: drag.objectId, drag };

  const hit =
    handle ??
    findTextObjectAt(figure, screenPoint, canvas) ??
    findPartAt(
      figure,
      { point: worldPoint, viewport, types: [...SHAPE_TYPES, 'angle'] },
      candidates,
    );
  const object = findObject(figure, hit?.id);
  return object && { objectId: object.id, drag: createObjectDrag(figure, object, worldPoint) };
}
