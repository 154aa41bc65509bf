import type { Clock } from '@app/core/common/clock';
import type { CreateId } from '@app/core/common/id';
import type { SyncRepository } from '@app/core/sync/syncRepository';
import type { DatabaseName, OpenDatabase } from '../services/sqlConnection';
import { createAssetRepository, type AssetRepository, type ComputeSha256 } from './assetRepository';
import { createCacheRepository, type CacheRepository } from './cacheRepository';
import {
  createDeletedDocumentRepository,
  type DeletedDocumentRepository,
} from './deletedDocumentRepository';
import { createDocumentRepository, type DocumentRepository } from './documentRepository';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { createObservableDatabase } from './observableDatabase';
import { loadPreferenceRepository, type PreferenceRepository } from './preferenceRepository';
import { createSqlDatabase, type SqlDatabase } from './sqlDatabase';
import { createSqliteSyncRepository } from './sync/sqliteSyncRepository';
import { deleteCorruptSyncRows } from './sync/syncMetadata';

/** In characters. Enough for the thumbnails of 1,000 documents in both themes. */
const MAX_CACHE_LENGTH = 100_000_000;

export interface StorageDependencies {
  readonly openDatabase: OpenDatabase;
  readonly computeSha256: ComputeSha256;
  readonly clock: Clock;
  readonly createId: CreateId;
}

export interface AppStorage {
  readonly documents: DocumentRepository;
  readonly deletedDocuments: DeletedDocumentRepository;
  readonly assets: AssetRepository;
  readonly preferences: PreferenceRepository;
  readonly cache: CacheRepository;
  readonly sync: SyncRepository;
}

/** Rejects, with the stored data unchanged, when the documents database cannot be opened. */
export async function openStorage({
  openDatabase,
  computeSha256,
  clock,
  createId,
}: StorageDependencies): Promise<AppStorage> {
  async function openMigratedDatabase(name: DatabaseName): Promise<SqlDatabase> {
    const database = createSqlDatabase(await openDatabase(name));
    await migrateDatabase(database, MIGRATIONS[name]);
    return database;
  }

  const database = createObservableDatabase(await openMigratedDatabase('documents'));
  const preferences = await loadPreferenceRepository(database);
  const assets = createAssetRepository(database, computeSha256);
  const cache = createCacheRepository(openMigratedDatabase('cache'));
  const storage: AppStorage = {
    documents: createDocumentRepository(database, clock, createId),
    deletedDocuments: createDeletedDocumentRepository(database, clock),
    assets,
    preferences,
    cache,
    sync: createSqliteSyncRepository(database, { assets, cache }, clock),
  };

  // A full disk must not prevent reading, so a failed cleanup is left for the next launch.
  await Promise.allSettled([
    deleteCorruptSyncRows(database),
    storage.deletedDocuments.purgeExpiredDocuments(),
    storage.assets.deleteUnreferencedAssets(),
    storage.cache.evictOldestEntries(MAX_CACHE_LENGTH),
  ]);
  return storage;
}
