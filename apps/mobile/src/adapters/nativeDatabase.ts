import { Paths } from 'expo-file-system';
import type { DatabaseName, SqlConnection } from '../services/sqlConnection';
import { openSqliteConnection } from './sqliteConnection';

/** Both platforms leave the cache directory out of device backups. */
async function openCacheDatabase(): Promise<SqlConnection> {
  const connection = await openSqliteConnection('cache', Paths.cache.uri);
  // No fsync for each write: a power loss can drop the latest entries, but corrupts none.
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
  return connection;
}

export function openNativeDatabase(name: DatabaseName): Promise<SqlConnection> {
  return name === 'cache' ? openCacheDatabase() : openSqliteConnection(name);
}
