import { MAX_ITEM_COUNT } from '../whiteboard/whiteboardContent';
import { documentBodySchema, type DocumentBody } from './documentBody';
import { FORMAT_VERSION } from './migrateBody';

/** Items are immutable, so one that `validBody` also holds needs no second validation. */
function excludeValidItems(body: DocumentBody, validBody: DocumentBody | undefined): DocumentBody {
  if (body.type !== 'whiteboard' || validBody?.type !== 'whiteboard') return body;
  if (body.content.items.length > MAX_ITEM_COUNT) return body;

  const validItems = new Set(validBody.content.items);
  const items = body.content.items.filter((item) => !validItems.has(item));
  return { ...body, content: { ...body.content, items } };
}

/**
 * Throws when `parseDocument` would reject the result, so that a faulty edit cannot replace a
 * readable document. `validBody` is an earlier state that was parsed or serialized; with it, an
 * autosave of a large whiteboard validates only the changed items.
 */
export function serializeDocument(body: DocumentBody, validBody?: DocumentBody): string {
  documentBodySchema.parse(excludeValidItems(body, validBody));
  const { type, content, view } = body;
  return JSON.stringify({ formatVersion: FORMAT_VERSION, type, content, view });
}
