import type { Result } from '@app/core/common/result';
import {
  MAX_FILE_SIZE_BYTES,
  parseDocumentFile,
  type DocumentFileFailure,
} from '@app/core/document/documentFile';
import { serializeDocument } from '@app/core/document/serializeDocument';
import type { PickedFile } from '../services/filePicker';
import type { AssetRepository } from '../storage/assetRepository';
import type { NewDocument } from '../storage/documentRepository';

const BYTES_PER_MEGABYTE = 1_000_000;

export type ImportFailure = DocumentFileFailure | 'oversized';

export const IMPORT_FAILURE_MESSAGES: Readonly<Record<ImportFailure, string>> = {
  unknownFormat:
    'This file isn’t a document from this app. Choose one that was shared as an editable file.',
  damaged: 'This file is damaged or incomplete. Ask for it to be sent again.',
  newerVersion: 'This file was made by a newer version of the app. Update the app to import it.',
  oversized: `This file is too large. The limit is ${MAX_FILE_SIZE_BYTES / BYTES_PER_MEGABYTE} MB.`,
};

/** Validates `file` and stores its images. Returns the document to create. */
export async function prepareImport(
  file: PickedFile,
  assets: AssetRepository,
): Promise<Result<NewDocument, ImportFailure>> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return { ok: false, error: 'oversized' };

  // On iOS, reading a file that is not text rejects.
  const documentFile = parseDocumentFile(await file.readText().catch(() => ''));
  if (!documentFile.ok) return documentFile;

  const { title, body, assetUris } = documentFile.value;
  for (const [hash, dataUri] of assetUris) {
    if ((await assets.saveAsset(dataUri)) !== hash) return { ok: false, error: 'damaged' };
  }
  // `body` is its own `validBody`, because `parseDocumentFile` has validated it.
  return { ok: true, value: { type: body.type, title, bodyText: serializeDocument(body, body) } };
}
