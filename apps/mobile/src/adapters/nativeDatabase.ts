import { Paths } from 'expo-file-system';
import type { DatabaseName, SqlConnection } from '../services/sqlConnection';
import { openSqliteConnection } from './sqliteConnection';

/** Both platforms leave the cache directory out of device backups. */
export function openNativeDatabase(name: DatabaseName): Promise<SqlConnection> {
  return openSqliteConnection(name, name === 'cache' ? Paths.cache.uri : undefined);
}
