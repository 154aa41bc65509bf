import { collectDependentIds } from '../evaluation/dependencies';
import type { GeometryContent } from '../model/geometryContent';
import type { GeometryObject } from '../model/geometryObject';

/** `id` is that of an object or of an expression row. */
export function countDependents(objects: readonly GeometryObject[], id: string): number {
  return collectDependentIds(objects, id).size;
}

/** When `id` is that of an expression row, the caller removes the row itself. */
export function deleteWithDependents<Content extends GeometryContent>(
  content: Content,
  id: string,
): Content {
  const deletedIds = collectDependentIds(content.objects, id).add(id);
  const objects = content.objects.filter((object) => !deletedIds.has(object.id));
  return objects.length === content.objects.length ? content : { ...content, objects };
}
