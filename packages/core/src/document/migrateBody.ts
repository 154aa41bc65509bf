import * as z from 'zod';
import type { Result } from '../common/result';

/** Why a stored body cannot be opened. */
export type DocumentFailure = 'damaged' | 'newerVersion';

type BodyFields = Readonly<Record<string, unknown>>;

/** Converts the fields of a body, without `formatVersion`, to the next version. */
export type BodyMigration = (fields: BodyFields) => BodyFields;

/** The migration at index N converts version N + 1. Append one for each released schema change. */
export const BODY_MIGRATIONS: readonly BodyMigration[] = [];

export const FORMAT_VERSION = BODY_MIGRATIONS.length + 1;

const versionedBodySchema = z.looseObject({ formatVersion: z.int().positive() });

/** Returns the fields of `storedBody` in the version that follows the last of `migrations`. */
export function migrateBody(
  storedBody: unknown,
  migrations: readonly BodyMigration[],
): Result<BodyFields, DocumentFailure> {
  const versionedBody = versionedBodySchema.safeParse(storedBody);
  if (!versionedBody.success) return { ok: false, error: 'damaged' };

  const { formatVersion, ...fields } = versionedBody.data;
  if (formatVersion > migrations.length + 1) return { ok: false, error: 'newerVersion' };

  try {
    const value = migrations
      .slice(formatVersion - 1)
      .reduce<BodyFields>((migratedFields, migrate) => migrate(migratedFields), fields);
    return { ok: true, value };
  } catch {
    // A migration runs before validation, so damaged fields can make it throw.
    return { ok: false, error: 'damaged' };
  }
}
