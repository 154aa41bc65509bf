import { findObject, findTypedValue } from '../evaluation/figure';
import type { ObjectPart } from '../evaluation/objectPart';
import { POLYGON_TYPES } from '../values/geometryValue';
import type { FigureBuilder } from './figureBuilder';

/** Returns the point at a vertex. A computed polygon gets one when a tool first needs it. */
export function ensureVertex(builder: FigureBuilder, polygonId: string, index: number): string {
  const figure = builder.getFigure();
  const polygon = findObject(figure, polygonId);
  const vertexCount = findTypedValue(figure, polygonId, POLYGON_TYPES)?.vertices.length ?? Infinity;
  const vertexIndex = index % vertexCount;
  const hasVertexParents = polygon?.kind === 'polygon' || polygon?.kind === 'regularPolygon';
  return (
    (hasVertexParents ? polygon.parentIds[vertexIndex] : undefined) ??
    builder.addObject({ kind: 'polygonVertex', parentIds: [polygonId], vertexIndex })
  );
}

/** Returns the two points that define a polygon's side or a segment. */
export function ensureEndpoints(
  builder: FigureBuilder,
  { id, sideIndex }: ObjectPart,
): readonly string[] {
  if (sideIndex === undefined) return findObject(builder.getFigure(), id)?.parentIds ?? [];
  return [sideIndex, sideIndex + 1].map((index) => ensureVertex(builder, id, index));
}

/** Returns an id that can be a parent. A polygon's side becomes a hidden segment. */
export function ensurePartObject(builder: FigureBuilder, part: ObjectPart): string {
  if (part.sideIndex === undefined) return part.id;
  return builder.addAuxiliaryObject({ kind: 'segment', parentIds: ensureEndpoints(builder, part) });
}
