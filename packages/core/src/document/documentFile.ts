import * as z from 'zod';
import { parseJson } from '../common/parseJson';
import type { Result } from '../common/result';
import type { DocumentBody } from './documentBody';
import { parseTitle } from './documentTitle';
import type { DocumentFailure } from './migrateBody';
import { validateStoredBody } from './parseDocument';

const FILE_FORMAT_NAME = 'dynamic-geometry-document';

export const MAX_FILE_SIZE_BYTES = 100_000_000;

export type DocumentFileFailure = DocumentFailure | 'unknownFormat';

export interface DocumentFile {
  readonly title: string;
  readonly body: DocumentBody;
  /** Data URIs by hash. The importer verifies the hashes. */
  readonly assetUris: ReadonlyMap<string, string>;
}

const fileHeaderSchema = z.object({ format: z.literal(FILE_FORMAT_NAME), body: z.unknown() });

const documentFileSchema = z.strictObject({
  ...fileHeaderSchema.shape,
  title: z.string(),
  // Any other URI would make the renderer read a local file or contact a host.
  assets: z.record(z.string(), z.string().regex(/^data:image\/(png|jpeg);base64,[\w+/=]+$/)),
});

/** Embeds `bodyText` verbatim, so that an unreadable or newer document can be exported too. */
export function serializeDocumentFile(
  title: string,
  bodyText: string,
  assetUris: ReadonlyMap<string, string>,
): string {
  return `{
"format": "${FILE_FORMAT_NAME}",
"title": ${JSON.stringify(title)},
"body": ${bodyText},
"assets": ${JSON.stringify(Object.fromEntries(assetUris))}
}
`;
}

export function parseDocumentFile(text: string): Result<DocumentFile, DocumentFileFailure> {
  // `trim` also removes the byte order mark that Windows editors add.
  const json = parseJson(text.trim());
  const header = fileHeaderSchema.safeParse(json);
  if (!header.success) {
    return { ok: false, error: text.includes(FILE_FORMAT_NAME) ? 'damaged' : 'unknownFormat' };
  }

  // The body is checked first, because a newer file may also have fields that are unknown here.
  const body = validateStoredBody(header.data.body);
  if (!body.ok) return body;

  const file = documentFileSchema.safeParse(json);
  if (!file.success) return { ok: false, error: 'damaged' };

  const title = parseTitle(file.data.title);
  if (!title.ok) return { ok: false, error: 'damaged' };

  const assetUris = new Map(Object.entries(file.data.assets));
  return { ok: true, value: { title: title.value, body: body.value, assetUris } };
}
