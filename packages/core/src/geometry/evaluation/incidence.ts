import { KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import type { GeometryObject, ObjectKind } from '../model/geometryObject';
import { findObject, type Figure } from './figure';

const STRAIGHT_TYPES: readonly (string | undefined)[] = ['line', 'ray', 'segment', 'vector'];

/** Kinds whose point is collinear with its two parent points. */
const COLLINEAR_KINDS: readonly ObjectKind[] = ['midpoint', 'dilation', 'reflection'];

function listIncidentParentIds({ kind, parentIds }: GeometryObject): string[] {
  const { incidentParentIndices = [] } = KIND_DEFINITIONS[kind];
  return parentIds.filter((_, index) => incidentParentIndices.includes(index));
}

/** The points that lie on a path by definition, and so stay on it during any drag. */
export function listIncidentPointIds(figure: Figure, pathId: string): string[] {
  const path = findObject(figure, pathId);
  const pointIds = path ? listIncidentParentIds(path) : [];
  const isStraight = path && STRAIGHT_TYPES.includes(KIND_DEFINITIONS[path.kind].valueType);
  for (const object of figure.objects) {
    const isCollinear =
      isStraight &&
      COLLINEAR_KINDS.includes(object.kind) &&
      object.parentIds.every((id) => pointIds.includes(id));
    if (isCollinear || listIncidentParentIds(object).includes(pathId)) pointIds.push(object.id);
  }
  return pointIds;
}
