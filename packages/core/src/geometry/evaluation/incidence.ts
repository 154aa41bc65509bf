import { KIND_DEFINITIONS } from '../definitions/kindDefinitions';
import type { GeometryObject, ObjectKind } from '../model/geometryObject';
import { hasValueType, LINEAR_TYPES } from '../values/geometryValue';
import { findObject, findValue, type Figure } from './figure';

/** Kinds whose point is collinear with its two parent points. */
const COLLINEAR_KINDS: readonly ObjectKind[] = ['midpoint', 'dilation', 'reflection'];

function listIncidentParentIds({ kind, parentIds }: GeometryObject): string[] {
  const { incidentParentIndices = [] } = KIND_DEFINITIONS[kind];
  return parentIds.filter((_, index) => incidentParentIndices.includes(index));
}

/** The pairs of points that are equally far from `center` by definition. */
function listEquidistantPairs(figure: Figure, center: GeometryObject): (readonly string[])[] {
  const pathIds = listIncidentParentIds(center);
  return figure.objects.flatMap(({ id, kind, parentIds }) => {
    if (kind === 'midpoint' && id === center.id) return [parentIds];
    if (kind === 'perpendicularBisector' && pathIds.includes(id)) return [parentIds];
    const [sourceId = '', pivotId] = parentIds;
    const isTurnAboutCenter =
      (kind === 'rotation' || kind === 'reflection') && pivotId === center.id;
    return isTurnAboutCenter ? [[sourceId, id]] : [];
  });
}

/** The points through which `path` is drawn: for a circumcircle, all three vertices. */
function listDefiningPointIds(figure: Figure, path: GeometryObject): string[] {
  const pointIds = new Set(listIncidentParentIds(path));
  const center = path.kind === 'circle' ? findObject(figure, path.parentIds[0]) : undefined;
  const pairs = center ? listEquidistantPairs(figure, center) : [];
  // The loop also visits the ids that it adds.
  for (const pointId of pointIds) {
    const pairedIds = pairs.filter((pair) => pair.includes(pointId)).flat();
    pairedIds.forEach((id) => pointIds.add(id));
  }
  return [...pointIds];
}

/** The points that lie on a path by definition, and so stay on it during any drag. */
export function listIncidentPointIds(figure: Figure, pathId: string): string[] {
  const path = findObject(figure, pathId);
  const pointIds = path ? listDefiningPointIds(figure, path) : [];
  const isStraight = hasValueType(findValue(figure, pathId), LINEAR_TYPES);
  for (const object of figure.objects) {
    const isCollinear =
      isStraight &&
      COLLINEAR_KINDS.includes(object.kind) &&
      object.parentIds.every((id) => pointIds.includes(id));
    if (isCollinear || listIncidentParentIds(object).includes(pathId)) pointIds.push(object.id);
  }
  return pointIds;
}
