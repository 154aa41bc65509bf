import { least } from 'd3-array';
import { HIT_RADIUS_PX } from '../../editor/pointerEvent';
import type { Point } from '../../math/vector';
import {
  addIntersection,
  findNearestIntersection,
  listIntersections,
  type Intersection,
} from '../edits/addIntersections';
import type { FigureBuilder } from '../edits/figureBuilder';
import { ensureVertex } from '../edits/polygonParts';
import type { Figure } from '../evaluation/figure';
import { getPathPoint } from '../values/paths';
import { getScreenDistance, projectOntoPath } from '../values/projection';
import { findPointAt, listPathsAt, type Candidate, type PathHit } from './hitTest';
import type { ToolCanvas } from './toolCanvas';

export type Snap = { readonly position: Point } & (
  | { readonly type: 'point'; readonly id: string }
  | { readonly type: 'vertex'; readonly id: string; readonly vertexIndex: number }
  | { readonly type: 'intersection'; readonly intersection: Intersection }
  | { readonly type: 'path'; readonly id: string; readonly pathParameter: number }
  | { readonly type: 'grid' | 'none' }
);

export interface SnapQuery {
  readonly figure: Figure;
  readonly canvas: ToolCanvas;
  readonly candidates: readonly Candidate[];
  readonly point: Point;
  /** For existing points. Intersections and paths attract from two thirds of it. */
  readonly radiusPx: number;
}

const PATH_RADIUS_RATIO = 2 / 3;
const GRID_RADIUS_PX = HIT_RADIUS_PX / 2;
const ON_PATH_TOLERANCE_PX = 0.01;
const MAX_INTERSECTED_PATH_COUNT = 4;

/** Returns the grid point that attracts `point`, if any. */
export function findGridPoint(
  figure: Figure,
  { gridStep, viewport }: ToolCanvas,
  point: Point,
): Point | undefined {
  if (gridStep === undefined || !figure.settings.isSnappingEnabled) return undefined;

  // Rounding turns 3 × 0.1 into 0.3.
  const snapCoordinate = (coordinate: number, step: number): number =>
    Number((Math.round(coordinate / step) * step).toPrecision(15));
  const gridPoint = {
    x: snapCoordinate(point.x, gridStep.x),
    y: snapCoordinate(point.y, gridStep.y),
  };
  return getScreenDistance(viewport, gridPoint, point) <= GRID_RADIUS_PX ? gridPoint : undefined;
}

/** Moves along the path to a nearby grid point through which it passes, if there is one. */
export function snapAlongPath(
  figure: Figure,
  canvas: ToolCanvas,
  { part: { id }, path, pathParameter }: Omit<PathHit, 'distancePx'>,
): Snap & { readonly type: 'path' } {
  const createSnap = (parameter: number): Snap & { type: 'path' } => ({
    type: 'path',
    id,
    pathParameter: parameter,
    position: getPathPoint(path, parameter),
  });
  const snap = createSnap(pathParameter);
  const gridPoint = findGridPoint(figure, canvas, snap.position);
  if (gridPoint === undefined) return snap;

  const gridSnap = createSnap(projectOntoPath(path, gridPoint, canvas.viewport));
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
  pathHits: readonly PathHit[],
): Snap | undefined {
  const parts = pathHits.slice(0, MAX_INTERSECTED_PATH_COUNT).map(({ part }) => part);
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

  const hits = listPathsAt(candidates, point, canvas.viewport, radiusPx);
  return snapToIntersection(query, hits) ?? (hits[0] && snapAlongPath(figure, canvas, hits[0]));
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
        parentIds: [snap.id],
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
  return snap.type === 'path' ? snap.id : `${snap.position.x} ${snap.position.y}`;
}
