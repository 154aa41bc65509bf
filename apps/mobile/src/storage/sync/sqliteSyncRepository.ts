import type { Clock } from '@app/core/common/clock';
import type { SyncRepository, SyncTransaction } from '@app/core/sync/syncRepository';
import memoizeOne from 'memoize-one';
import type { SqlConnection } from '../../services/sqlConnection';
import type { AssetRepository } from '../assetRepository';
import type { CacheRepository } from '../cacheRepository';
import type { ObservableDatabase } from '../observableDatabase';
import { openLocalDocuments } from './localDocuments';
import { openSyncMetadata } from './syncMetadata';

/** The Library lists every document after a notification, so one per document is quadratic. */
const NOTIFICATION_INTERVAL_MS = 250;

/** Calls `callback` at once, and then at most once per `intervalMs`. The last call is not lost. */
function throttleCalls(callback: () => void, intervalMs: number, clock: Clock): () => void {
  let isWaiting = false;
  let hasPendingCall = false;

  function requestCall(): void {
    hasPendingCall = isWaiting;
    if (isWaiting) return;

    isWaiting = true;
    clock.startTimer(() => {
      isWaiting = false;
      if (hasPendingCall) requestCall();
    }, intervalMs);
    callback();
  }
  return requestCall;
}

export function createSqliteSyncRepository(
  database: ObservableDatabase,
  { assets, cache }: { readonly assets: AssetRepository; readonly cache: CacheRepository },
  clock: Clock,
): SyncRepository {
  const notifySubscribers = throttleCalls(
    database.notifySubscribers,
    NOTIFICATION_INTERVAL_MS,
    clock,
  );

  let changedRowCount = 0;

  // Every transaction uses the same connection.
  const openTransaction = memoizeOne((transaction: SqlConnection): SyncTransaction => {
    const connection: SqlConnection = {
      ...transaction,
      runStatement: async (sql, parameters) => {
        const rowCount = await transaction.runStatement(sql, parameters);
        changedRowCount += rowCount;
        return rowCount;
      },
    };
    return { ...openLocalDocuments(connection, cache, clock), ...openSyncMetadata(connection) };
  });

  return {
    runTransaction: async (operation) => {
      const previousRowCount = changedRowCount;
      const value = await database.runTransaction((connection) =>
        operation(openTransaction(connection)),
      );
      if (changedRowCount > previousRowCount) notifySubscribers();
      return value;
    },
    findAsset: async (hash) => (await assets.readAssets([hash])).get(hash),
    saveAsset: assets.saveAsset,
    subscribeToChanges: database.subscribeToChanges,
  };
}
