import type { DocumentState, DocumentUpload } from '@app/core/api/documents';
import type { PurchaseTerm } from '@app/core/membership/entitlementRules';
import { sql } from 'kysely';
import type { Session } from '../accounts/accessTokens';
import type { DatabaseTransaction, DocumentTable } from '../database/tables';

/** One conditional PUT or DELETE. */
export interface Mutation {
  readonly session: Session;
  readonly syncEpoch: string;
  readonly docId: string;
  readonly mutationId: string;
  /** The version that the write replaces, or null to create the document. */
  readonly baseVersion: number | null;
}

export type DocumentRow = Omit<DocumentTable, 'accountId' | 'docId' | 'version'>;

export interface CurrentDocument extends DocumentState {
  readonly formatVersion: number;
  readonly byteCount: number;
  readonly assetHashes: readonly string[];
  /** The version that this mutation was given, if it has already been applied. */
  readonly appliedVersion: number | null;
}

interface WriteState {
  readonly purchaseTerms: readonly PurchaseTerm[];
  /** Undefined for a new document, and for an account without purchases, which cannot write. */
  readonly current: CurrentDocument | undefined;
}

export const TOMBSTONE_ROW: DocumentRow = {
  isDeleted: true,
  type: '',
  title: '',
  createdAt: '',
  updatedAt: '',
  formatVersion: 0,
  content: '',
  thumbnail: null,
  assetHashes: [],
  byteCount: 0,
};

export function toDocumentRow({ thumbnailBase64, ...upload }: DocumentUpload): DocumentRow {
  const thumbnail = thumbnailBase64 === null ? null : Buffer.from(thumbnailBase64, 'base64');
  const byteCount = Buffer.byteLength(upload.content) + (thumbnail?.length ?? 0);
  return { ...upload, isDeleted: false, thumbnail, byteCount };
}

/** Reads the account's purchases and the document in one round trip. */
export async function loadWriteState(
  transaction: DatabaseTransaction,
  { session, docId, mutationId }: Mutation,
): Promise<WriteState> {
  const { rows } = await sql<PurchaseTerm & { document: CurrentDocument | null }>`
    with document as (
      select version, is_deleted, format_version, byte_count, asset_hashes,
        (select version from mutations
          where account_id = documents.account_id and doc_id = documents.doc_id
            and device_id = ${session.deviceId} and mutation_id = ${mutationId}) as applied_version
      from documents
      where account_id = ${session.accountId} and doc_id = ${docId}
    )
    select product_id, is_trial, expires_at, (select to_json(document) from document) as document
    from purchases
    where account_id = ${session.accountId}
  `.execute(transaction);
  return { purchaseTerms: rows, current: rows[0]?.document ?? undefined };
}

/**
 * Increments the account's change counter, then stores `row` and its idempotency record under
 * that version, in one round trip. Returns the version.
 */
export async function storeDocumentRow(
  transaction: DatabaseTransaction,
  { session, docId, mutationId }: Mutation,
  row: DocumentRow,
  addedBytes: number,
): Promise<number> {
  const { rows } = await sql<{ version: number }>`
    with account as (
      update accounts
      set change_count = change_count + 1, used_bytes = used_bytes + ${addedBytes}
      where id = ${session.accountId}
      returning id, change_count
    ), document as (
      insert into documents (account_id, doc_id, version, is_deleted, type, title, created_at,
        updated_at, format_version, content, thumbnail, asset_hashes, byte_count)
      select id, ${docId}, change_count, ${row.isDeleted}, ${row.type}, ${row.title},
        ${row.createdAt}, ${row.updatedAt}, ${row.formatVersion}, ${row.content},
        ${row.thumbnail}, ${row.assetHashes}, ${row.byteCount}
      from account
      on conflict (account_id, doc_id) do update
      set version = excluded.version, is_deleted = excluded.is_deleted, type = excluded.type,
        title = excluded.title, created_at = excluded.created_at, updated_at = excluded.updated_at,
        format_version = excluded.format_version, content = excluded.content,
        thumbnail = excluded.thumbnail, asset_hashes = excluded.asset_hashes,
        byte_count = excluded.byte_count
      returning account_id, doc_id, version
    )
    insert into mutations (account_id, doc_id, device_id, mutation_id, version)
    select account_id, doc_id, ${session.deviceId}, ${mutationId}, version from document
    on conflict (account_id, doc_id, device_id) do update
    set mutation_id = excluded.mutation_id, version = excluded.version
    returning version
  `.execute(transaction);
  if (!rows[0]) throw new Error(`Account ${session.accountId} does not exist`);
  return rows[0].version;
}
