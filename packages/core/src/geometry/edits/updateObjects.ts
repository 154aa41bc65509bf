import type { GeometryContent, GeometrySettings } from '../model/geometryContent';
import type { GeometryObject, ObjectStyle } from '../model/geometryObject';

/** Returns `content` itself when the object no longer exists. */
export function updateObject<Content extends GeometryContent>(
  content: Content,
  id: string,
  getUpdatedObject: (object: GeometryObject) => GeometryObject,
): Content {
  const index = content.objects.findIndex((candidate) => candidate.id === id);
  const object = content.objects[index];
  if (object === undefined) return content;

  const objects = content.objects.slice();
  objects[index] = getUpdatedObject(object);
  return { ...content, objects };
}

/** `target` only identifies the object and its kind: its other fields may be out of date. */
export function updateFields<Content extends GeometryContent, Target extends GeometryObject>(
  content: Content,
  target: Target,
  changes: Partial<Omit<Target, 'id' | 'kind' | 'parentIds' | 'formulas'>>,
): Content {
  return updateObject(content, target.id, (object) => ({ ...object, ...changes }));
}

export function updateStyle<Content extends GeometryContent>(
  content: Content,
  id: string,
  changes: Partial<ObjectStyle>,
): Content {
  return updateObject(content, id, (object) => ({
    ...object,
    style: { ...object.style, ...changes },
  }));
}

const LABEL_MODES_WITH_NAME = { none: 'name', name: 'name', value: 'both', both: 'both' } as const;

/** Also shows the name on the canvas. `label` comes from `parseLabel`. */
export function renameObject<Content extends GeometryContent>(
  content: Content,
  id: string,
  label: string,
): Content {
  return updateObject(content, id, (object) => ({
    ...object,
    label,
    style: { ...object.style, labelMode: LABEL_MODES_WITH_NAME[object.style.labelMode] },
  }));
}

export function updateGeometrySettings<Content extends GeometryContent>(
  content: Content,
  changes: Partial<GeometrySettings>,
): Content {
  const geometry = { ...content.settings.geometry, ...changes };
  return { ...content, settings: { ...content.settings, geometry } };
}
