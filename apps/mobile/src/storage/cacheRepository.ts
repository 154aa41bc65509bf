import type { SqlDatabase } from './sqlDatabase';

/**
 * Text that can be computed again, such as thumbnails and formula layouts. A key starts with its
 * feature's name. No function rejects: a failed read is a miss, and a failed write is dropped.
 */
export interface CacheRepository {
  /** Resolves to the values by key, without the keys that are not stored. */
  readonly readEntries: (keys: readonly string[]) => Promise<ReadonlyMap<string, string>>;
  readonly writeEntry: (key: string, value: string) => Promise<void>;
  readonly deleteEntries: (keys: readonly string[]) => Promise<void>;
  readonly evictOldestEntries: (maxTotalLength: number) => Promise<void>;
}

/** Takes a promise, so that a cache that fails to open does not stop the app. */
export function createCacheRepository(pendingDatabase: Promise<SqlDatabase>): CacheRepository {
  async function tryStatement(
    ...statement: Parameters<SqlDatabase['runStatement']>
  ): Promise<void> {
    await pendingDatabase.then((database) => database.runStatement(...statement)).catch(() => 0);
  }

  return {
    readEntries: async (keys) => {
      const rows = await pendingDatabase
        .then((database) =>
          database.queryRows<{ key: string; value: string }>(
            'SELECT key, value FROM cache_entries WHERE key IN (SELECT value FROM json_each(?))',
            [JSON.stringify(keys)],
          ),
        )
        .catch(() => []);
      return new Map(rows.map(({ key, value }) => [key, value]));
    },
    writeEntry: (key, value) =>
      tryStatement(
        'INSERT OR REPLACE INTO cache_entries (key, value_length, value) VALUES (?, ?, ?)',
        [key, value.length, value],
      ),
    deleteEntries: (keys) =>
      tryStatement('DELETE FROM cache_entries WHERE key IN (SELECT value FROM json_each(?))', [
        JSON.stringify(keys),
      ]),
    evictOldestEntries: (maxTotalLength) =>
      tryStatement(
        `DELETE FROM cache_entries WHERE key IN (
           SELECT key FROM (
             SELECT key, SUM(value_length) OVER (ORDER BY rowid DESC) AS total_length
             FROM cache_entries
           ) WHERE total_length > ?
         )`,
        [maxTotalLength],
      ),
  };
}
