import { findDependencyError } from '../geometry/evaluation/dependencies';
import { geometryObjectsSchema, MAX_OBJECT_COUNT } from '../geometry/model/geometryObject';
import { MAX_ITEM_COUNT } from '../whiteboard/whiteboardContent';
import { documentBodySchema, type DocumentBody } from './documentBody';
import { FORMAT_VERSION } from './migrateBody';

type PlaneBody = DocumentBody<'graph' | 'geometry'>;

/** Items are immutable, so one that `validBody` also holds needs no second validation. */
function excludeValidItems(body: DocumentBody, validBody: DocumentBody | undefined): DocumentBody {
  if (body.type !== 'whiteboard' || validBody?.type !== 'whiteboard') return body;
  if (body.content.items.length > MAX_ITEM_COUNT) return body;

  const validItems = new Set(validBody.content.items);
  const items = body.content.items.filter((item) => !validItems.has(item));
  return { ...body, content: { ...body.content, items } };
}

function isPlaneBody(body: DocumentBody | undefined): body is PlaneBody {
  return body?.type === 'graph' || body?.type === 'geometry';
}

/** Checks the fields of the objects that `validBody` lacks, and the references of every object. */
function validatePlaneChanges(body: PlaneBody, validBody: PlaneBody): void {
  const { expressions, objects } = body.content;
  documentBodySchema.parse({ ...body, content: { ...body.content, objects: [] } });
  if (objects.length > MAX_OBJECT_COUNT) {
    throw new Error(`objects.length (${objects.length}) exceeds ${MAX_OBJECT_COUNT}`);
  }

  const validObjects = new Set(validBody.content.objects);
  geometryObjectsSchema.parse(objects.filter((object) => !validObjects.has(object)));

  const rowIds = expressions.map(({ id }) => id);
  const dependencyError = findDependencyError(objects, rowIds);
  if (dependencyError !== undefined) throw new Error(dependencyError);
}

/**
 * Throws when `parseDocument` would reject the result, so that a faulty edit cannot replace a
 * readable document. `validBody` is an earlier state that was parsed or serialized; with it, an
 * autosave validates only the changed items of a whiteboard, or objects of a construction.
 */
export function serializeDocument(body: DocumentBody, validBody?: DocumentBody): string {
  if (isPlaneBody(body) && isPlaneBody(validBody)) validatePlaneChanges(body, validBody);
  else documentBodySchema.parse(excludeValidItems(body, validBody));

  const { type, content, view } = body;
  return JSON.stringify({ formatVersion: FORMAT_VERSION, type, content, view });
}
