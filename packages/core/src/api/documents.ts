import * as z from 'zod';
import { base64Schema, hex256Schema, textSchema, timestampSchema } from './fields';
import { MAX_DOCUMENT_ASSET_COUNT, MAX_THUMBNAIL_BASE64_LENGTH } from './limits';

/** Bounds storage only. The app's own rules for types and titles may change between releases. */
const labelSchema = textSchema.min(1).max(255);

/** The account's change counter at the time of the write: increasing, but not consecutive. */
const versionSchema = z.int().positive();

export const documentUploadSchema = z.object({
  type: labelSchema,
  title: labelSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  formatVersion: z.int32().positive(),
  /** Opaque to the server. */
  content: textSchema,
  /** Every asset that `content` refers to. */
  assetHashes: z.array(hex256Schema).max(MAX_DOCUMENT_ASSET_COUNT),
  /** A PNG. Null removes the thumbnail of the previous version. */
  thumbnailBase64: base64Schema.max(MAX_THUMBNAIL_BASE64_LENGTH).nullable(),
});
export type DocumentUpload = z.infer<typeof documentUploadSchema>;

export const cloudDocumentSchema = documentUploadSchema.extend({
  docId: z.uuid(),
  version: versionSchema,
});
export type CloudDocument = z.infer<typeof cloudDocumentSchema>;

export const writeResponseSchema = z.object({ version: versionSchema });

export const documentStateSchema = z.object({ version: versionSchema, isDeleted: z.boolean() });
export type DocumentState = z.infer<typeof documentStateSchema>;

const changeSchema = z.discriminatedUnion('isDeleted', [
  cloudDocumentSchema
    .pick({ docId: true, version: true, type: true, title: true, updatedAt: true })
    .extend({ isDeleted: z.literal(false) }),
  cloudDocumentSchema.pick({ docId: true, version: true }).extend({ isDeleted: z.literal(true) }),
]);
export type Change = z.infer<typeof changeSchema>;

export const changePageSchema = z.object({
  /** The latest state of each document written after the requested cursor, oldest first. */
  changes: z.array(changeSchema),
  cursor: z.int().nonnegative(),
  hasMore: z.boolean(),
});
export type ChangePage = z.infer<typeof changePageSchema>;

export function formatEntityTag(version: number): string {
  return `"${version}"`;
}
