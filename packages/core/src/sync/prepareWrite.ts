import { documentUploadSchema, type DocumentUpload } from '../api/documents';
import type { CreateId } from '../common/id';
import { findAssetHashes } from '../document/assetReferences';
import { replaceLocalVersion, type DocumentScope } from './applyChange';
import type { LocalVersion, StoredWrite } from './syncRepository';

/** The server refuses it, so that a damaged body never replaces a readable cloud version. */
const INVALID_FORMAT_VERSION = 0;

/** `serializeDocument` writes this field first, so a large body need not be parsed. */
function readFormatVersion(bodyText: string): number {
  const match = /^\{"formatVersion":(\d+),/.exec(bodyText);
  return match && bodyText.endsWith('}') ? Number(match[1]) : INVALID_FORMAT_VERSION;
}

async function createUpload(
  { transaction, documentId }: DocumentScope,
  { type, title, createdAtMs, updatedAtMs, bodyText }: LocalVersion,
): Promise<DocumentUpload> {
  const thumbnail = await transaction.findThumbnail(documentId);
  return {
    type,
    title,
    createdAt: new Date(createdAtMs).toISOString(),
    updatedAt: new Date(updatedAtMs).toISOString(),
    formatVersion: readFormatVersion(bodyText),
    content: bodyText,
    // An imported file may refer to an image that it did not contain.
    assetHashes: await transaction.listStoredAssetHashes(findAssetHashes(bodyText)),
    // The server would refuse the whole document for an oversized or malformed thumbnail.
    thumbnailBase64: documentUploadSchema.shape.thumbnailBase64.safeParse(thumbnail).data ?? null,
  };
}

/** Stores the write that uploads the document's local change. Undefined when there is none. */
export async function prepareWrite(
  scope: DocumentScope,
  createId: CreateId,
): Promise<StoredWrite | undefined> {
  const { transaction, documentId } = scope;
  const local = await transaction.findDocument(documentId);
  const conflictingVersion = await transaction.conflicts.findRow(documentId);
  if (conflictingVersion) {
    // The user deleted only the local side of the conflict, and an edit wins over a deletion.
    if (local === undefined) await replaceLocalVersion(scope, conflictingVersion);
    return undefined;
  }

  const record = await transaction.records.findRow(documentId);
  // Both are undefined for a document that was deleted before its first upload.
  if (local?.localRevision === record?.syncedRevision) return undefined;

  const write: StoredWrite = {
    documentId,
    mutationId: createId(),
    baseVersion: record?.baseVersion ?? null,
    localRevision: local?.localRevision ?? null,
    upload: local ? await createUpload(scope, local) : null,
  };
  await transaction.writes.writeRow(documentId, write);
  return write;
}
