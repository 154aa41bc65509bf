import { DAY_MS } from '@app/core/common/durations';
import { sql } from 'kysely';
import type { Session } from '../accounts/accessTokens';
import { lockAccounts, lockSessionAccount } from '../accounts/accountAccess';
import { assertMembership, loadEntitlement } from '../billing/entitlements';
import type { Database, DatabaseTransaction } from '../database/tables';
import type { ServerDependencies } from '../dependencies';
import { hashText } from '../hash';
import { ApiError } from '../http/apiError';
import { scheduleJob } from '../jobs/jobQueue';
import { assertEpoch } from './epochs';
import { assertWithinQuota } from './quota';

/** How long an uploaded asset is kept before a document refers to it. */
const UNREFERENCED_ASSET_LIFETIME_MS = DAY_MS;

interface AssetUpload {
  readonly session: Session;
  readonly syncEpoch: string;
  readonly hash: string;
  readonly dataUri: string;
}

/** Assets are stored decoded, which takes a quarter less space than base64. */
interface DecodedImage {
  readonly mimeType: string;
  readonly bytes: Buffer;
}

function decodeDataUri(dataUri: string): DecodedImage {
  const mimeType = dataUri.slice('data:'.length, dataUri.indexOf(';'));
  return { mimeType, bytes: Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64') };
}

function encodeDataUri({ mimeType, bytes }: DecodedImage): string {
  return `data:${mimeType};base64,${bytes.toString('base64')}`;
}

export async function putAsset(
  { database, clock, settings }: ServerDependencies,
  { session, syncEpoch, hash, dataUri }: AssetUpload,
): Promise<void> {
  const { accountId } = session;
  const image = decodeDataUri(dataUri);
  const byteCount = image.bytes.length;
  // Hash the text that a download will return, which is the canonical encoding.
  const actualHash = hashText(encodeDataUri(image));
  if (actualHash !== hash) {
    const message = `hash ${hash} differs from the SHA-256 of dataUri, ${actualHash}`;
    throw new ApiError({ code: 'invalid-request', message });
  }

  await database.transaction().execute(async (transaction) => {
    const account = await lockSessionAccount(transaction, session);
    assertEpoch(account, syncEpoch);
    assertMembership(await loadEntitlement(transaction, accountId, clock.getTimeMs()));
    const missingHashes = await findMissingAssets(transaction, accountId, [hash]);
    if (missingHashes.length === 0) return;

    assertWithinQuota(account.usedBytes, byteCount, settings.storageQuotaBytes);
    await transaction
      .insertInto('assets')
      .values({ accountId, hash, ...image, byteCount })
      .execute();
    await addUsedBytes(transaction, accountId, byteCount);
    await scheduleJob(
      transaction,
      'collectAsset',
      { accountId, hash },
      clock.getTimeMs() + UNREFERENCED_ASSET_LIFETIME_MS,
    );
  });
}

export async function loadAssetDataUri(
  database: Database,
  accountId: string,
  hash: string,
): Promise<string> {
  const asset = await database
    .selectFrom('assets')
    .select(['mimeType', 'bytes'])
    .where('accountId', '=', accountId)
    .where('hash', '=', hash)
    .executeTakeFirst();
  if (!asset) throw new ApiError({ code: 'not-found', message: `Asset ${hash} does not exist` });
  return encodeDataUri(asset);
}

export async function findMissingAssets(
  database: Database,
  accountId: string,
  hashes: readonly string[],
): Promise<string[]> {
  if (hashes.length === 0) return [];
  const assets = await database
    .selectFrom('assets')
    .select('hash')
    .where('accountId', '=', accountId)
    .where('hash', 'in', hashes)
    .execute();
  const storedHashes = new Set(assets.map((asset) => asset.hash));
  return hashes.filter((hash) => !storedHashes.has(hash));
}

/** Deletes those of `hashes` that no document refers to. The caller holds the account lock. */
export async function deleteUnreferencedAssets(
  transaction: DatabaseTransaction,
  accountId: string,
  hashes: readonly string[],
): Promise<void> {
  if (hashes.length === 0) return;
  const referencedHashes = transaction
    .selectFrom('documents')
    .select(sql<string>`unnest(asset_hashes)`.as('hash'))
    .where('accountId', '=', accountId);
  const deletedAssets = await transaction
    .deleteFrom('assets')
    .where('accountId', '=', accountId)
    .where('hash', 'in', hashes)
    .where('hash', 'not in', referencedHashes)
    .returning('byteCount')
    .execute();
  const freedBytes = deletedAssets.reduce((total, asset) => total + asset.byteCount, 0);
  await addUsedBytes(transaction, accountId, -freedBytes);
}

/** Deletes an asset whose document upload never followed. */
export function collectAsset(database: Database, accountId: string, hash: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockAccounts(transaction, [accountId]);
    await deleteUnreferencedAssets(transaction, accountId, [hash]);
  });
}

async function addUsedBytes(
  transaction: DatabaseTransaction,
  accountId: string,
  addedBytes: number,
): Promise<void> {
  await transaction
    .updateTable('accounts')
    .set((expression) => ({ usedBytes: expression('usedBytes', '+', addedBytes) }))
    .where('id', '=', accountId)
    .execute();
}
