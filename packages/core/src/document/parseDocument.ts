import { parseJson } from '../common/parseJson';
import type { Result } from '../common/result';
import { documentBodySchema, type DocumentBody } from './documentBody';
import { BODY_MIGRATIONS, migrateBody, type DocumentFailure } from './migrateBody';

/** Migrates parsed JSON to the current format version, then validates it. */
export function validateStoredBody(storedBody: unknown): Result<DocumentBody, DocumentFailure> {
  const fields = migrateBody(storedBody, BODY_MIGRATIONS);
  if (!fields.ok) return fields;

  const body = documentBodySchema.safeParse(fields.value);
  return body.success ? { ok: true, value: body.data } : { ok: false, error: 'damaged' };
}

/** The entry point for every body from SQLite or the cloud. Never throws. */
export function parseDocument(bodyText: string): Result<DocumentBody, DocumentFailure> {
  return validateStoredBody(parseJson(bodyText));
}
