import { least } from 'd3-array';
import { HIT_RADIUS_PX } from '../../editor/pointerEvent';
import { roundToStep } from '../../math/rounding';
import { isFinitePoint, type Point } from '../../math/vector';
import { getScreenDistance } from '../../plot/screenPolyline';
import {
  addIntersection,
  findNearestIntersection,
  listIntersections,
  type Intersection,
} from '../edits/addIntersections';
import type { FigureBuilder } from '../edits/figureBuilder';
import { ensurePartObject, ensureVertex } from '../edits/polygonParts';
import type { Figure } from '../evaluation/figure';
import { findPartValue, type ObjectPart } from '../evaluation/objectPart';
import { hasValueType, PATH_TYPES } from '../values/geometryValue';
import { getPathPoint } from '../values/paths';
import { projectOntoPath } from '../values/projection';
import { findPointAt, listPathsAt, type Candidate } from './hitTest';
import type { ToolCanvas } from './toolCanvas';

export type Snap = { readonly position: Point } & (
  | { readonly type: 'point'; readonly id: string }
  | { readonly type: 'vertex'; readonly id: string; readonly vertexIndex: number }
  | { readonly type: 'intersection'; readonly intersection: Intersection }
  | { readonly type: 'path'; readonly part: ObjectPart; readonly pathParameter: number }
  | { readonly type: 'grid' | 'none' }
);

type PathSnap = Extract<Snap, { type: 'path' }>;

export interface SnapQuery {
  readonly figure: Figure;
  readonly canvas: ToolCanvas;
  readonly candidates: readonly Candidate[];
  readonly point: Point;
  /** For existing points. For intersections and paths it is scaled by PATH_RADIUS_RATIO. */
  readonly radiusPx: number;
}

const PATH_RADIUS_RATIO = 2 / 3;
const GRID_RADIUS_PX = HIT_RADIUS_PX / 2;
const ON_PATH_TOLERANCE_PX = 0.01;
const MAX_INTERSECTED_PATH_COUNT = 4;

/** Returns the grid point within GRID_RADIUS_PX of `point`, if any. */
function findGridPoint(
  figure: Figure,
  { gridStep, viewport }: ToolCanvas,
  point: Point,
): Point | undefined {
  if (gridStep === undefined || !figure.settings.isSnappingEnabled) return undefined;

  const gridPoint = {
    x: roundToStep(point.x, gridStep.x),
    y: roundToStep(point.y, gridStep.y),
  };
  return getScreenDistance(viewport, gridPoint, point) <= GRID_RADIUS_PX ? gridPoint : undefined;
}

/** Projects `point` onto the path, then moves to a nearby grid point that the path passes through. */
export function snapAlongPath(
  figure: Figure,
  canvas: ToolCanvas,
  part: ObjectPart,
  point: Point,
): PathSnap | undefined {
  const path = findPartValue(figure, part);
  if (!hasValueType(path, PATH_TYPES)) return undefined;

  const projectPoint = (target: Point): PathSnap => {
    const pathParameter = projectOntoPath(path, target, canvas.viewport);
    return { type: 'path', part, pathParameter, position: getPathPoint(path, pathParameter) };
  };
  const snap = projectPoint(point);
  if (!isFinitePoint(snap.position)) return undefined;

  const gridPoint = findGridPoint(figure, canvas, snap.position);
  if (gridPoint === undefined) return snap;

  const gridSnap = projectPoint(gridPoint);
  const distancePx = getScreenDistance(canvas.viewport, gridSnap.position, gridPoint);
  return distancePx <= ON_PATH_TOLERANCE_PX ? gridSnap : snap;
}

/** Includes the vertices of computed polygons, which have no point until one is needed. */
export function snapToPoint({ candidates, canvas, point, radiusPx }: SnapQuery): Snap | undefined {
  const hit = findPointAt(candidates, point, canvas.viewport, radiusPx);
  if (hit?.value.type === 'point') return { type: 'point', id: hit.id, position: hit.value };

  const getDistancePx = ({ position }: Snap): number =>
    getScreenDistance(canvas.viewport, position, point);
  const vertexSnaps = candidates.flatMap(({ id, value }) =>
    value.type === 'polygon'
      ? value.vertices.map((position, vertexIndex): Snap => ({
          type: 'vertex',
          id,
          vertexIndex,
          position,
        }))
      : [],
  );
  return least(
    vertexSnaps.filter((snap) => getDistancePx(snap) <= radiusPx),
    getDistancePx,
  );
}

export function snapToIntersection(
  { figure, canvas: { viewport }, point, radiusPx }: SnapQuery,
  nearbyPaths: readonly ObjectPart[],
): Snap | undefined {
  const parts = nearbyPaths.slice(0, MAX_INTERSECTED_PATH_COUNT);
  const intersections = parts
    .flatMap((a, index) =>
      parts.slice(index + 1).flatMap((b) => listIntersections(figure, a, b, viewport)),
    )
    .filter(({ position }) => getScreenDistance(viewport, position, point) <= radiusPx);
  const intersection = findNearestIntersection(intersections, point);
  return intersection && { type: 'intersection', intersection, position: intersection.position };
}

function snapToPaths(query: SnapQuery): Snap | undefined {
  const { figure, canvas, candidates, point, radiusPx } = query;
  if (!figure.settings.isSnappingEnabled) return undefined;

  const paths = listPathsAt(candidates, point, canvas.viewport, radiusPx);
  return (
    snapToIntersection(query, paths) ?? (paths[0] && snapAlongPath(figure, canvas, paths[0], point))
  );
}

/** Prefers an existing point, then an intersection, then a path, then the grid. */
export function findSnap(query: SnapQuery): Snap {
  const { figure, canvas, point, radiusPx } = query;
  const snap =
    snapToPoint(query) ?? snapToPaths({ ...query, radiusPx: radiusPx * PATH_RADIUS_RATIO });
  if (snap) return snap;

  const gridPoint = findGridPoint(figure, canvas, point);
  return gridPoint ? { type: 'grid', position: gridPoint } : { type: 'none', position: point };
}

/** Returns the id of the point at `snap`, which is created unless it exists. */
export function addSnappedPoint(builder: FigureBuilder, snap: Snap): string {
  switch (snap.type) {
    case 'point':
      return snap.id;
    case 'vertex':
      return ensureVertex(builder, snap.id, snap.vertexIndex);
    case 'intersection':
      return addIntersection(builder, snap.intersection);
    case 'path':
      return builder.addObject({
        kind: 'pointOnPath',
        parentIds: [ensurePartObject(builder, snap.part)],
        pathParameter: snap.pathParameter,
      });
    case 'grid':
    case 'none': {
      const { x, y } = snap.position;
      return builder.addObject({ kind: 'point', parentIds: [], position: { x, y } });
    }
  }
}

/** Identifies what a point has snapped to, so that each new target can give one haptic tick. */
export function getSnapKey(snap: Snap | undefined): string | undefined {
  if (snap === undefined || snap.type === 'none') return undefined;
  return snap.type === 'path' ? snap.part.id : `${snap.position.x} ${snap.position.y}`;
}
