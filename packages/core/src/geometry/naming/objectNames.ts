import { getModulo } from '../../math/scalar';
import { findObject, type Figure } from '../evaluation/figure';
import type { ObjectPart } from '../evaluation/objectPart';
import { findEvaluatedRow, listLabeledRows } from '../evaluation/rowValues';
import type { GeometryObject } from '../model/geometryObject';
import { findAxis } from '../values/axes';
import { formatLabel } from './labels';

/** Returns undefined for an expression row that has no name. */
export function findLabel(figure: Figure, id: string): string | undefined {
  return (findObject(figure, id) ?? listLabeledRows(figure.graph).find((row) => row.id === id))
    ?.label;
}

/** The points after which a textbook names `object`, as in AB or ∠ABC. */
function listNamingPointIds(figure: Figure, object: GeometryObject): readonly string[] {
  switch (object.kind) {
    case 'segment':
    case 'line':
    case 'ray':
    case 'vector':
    case 'polygon':
    case 'angle':
      return object.parentIds;
    case 'interiorAngle': {
      const polygon = findObject(figure, object.parentIds[0]);
      const vertexIds = polygon?.kind === 'polygon' ? polygon.parentIds : [];
      return [1, 0, -1].flatMap(
        (offset) => vertexIds[getModulo(object.vertexIndex + offset, vertexIds.length)] ?? [],
      );
    }
    default:
      return [];
  }
}

/** The object's label where the canvas shows it, otherwise a name made of its points' labels. */
export function getObjectName(figure: Figure, id: string): string {
  const object = findObject(figure, id);
  if (object === undefined) {
    return (
      findLabel(figure, id) ??
      findEvaluatedRow(figure.graph, id)?.row.source ??
      findAxis(id)?.name ??
      ''
    );
  }

  const { labelMode } = object.style;
  if (labelMode === 'name' || labelMode === 'both') return object.label;

  const labels = listNamingPointIds(figure, object).map((pointId) => findLabel(figure, pointId));
  if (labels.length === 0 || labels.includes(undefined)) return object.label;

  const isAngle = object.kind === 'angle' || object.kind === 'interiorAngle';
  return (isAngle ? '∠' : '') + labels.join('');
}

/** The name that users see for an object or an expression row. */
export function getDisplayName(figure: Figure, id: string): string {
  const name = getObjectName(figure, id);
  return findLabel(figure, id) === undefined ? name : formatLabel(name);
}

/** The two points that a side joins, or none when the polygon's vertices are computed. */
export function listSidePointIds(polygon: GeometryObject | undefined, sideIndex: number): string[] {
  if (polygon?.kind !== 'polygon') return [];
  return [...polygon.parentIds, ...polygon.parentIds].slice(sideIndex, sideIndex + 2);
}

export function getPartName(figure: Figure, { id, sideIndex }: ObjectPart): string {
  const name = getDisplayName(figure, id);
  if (sideIndex === undefined) return name;

  const pointIds = listSidePointIds(findObject(figure, id), sideIndex);
  if (pointIds.length === 0) return `side ${sideIndex + 1} of ${name}`;
  return pointIds.map((pointId) => getDisplayName(figure, pointId)).join('');
}
