import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseName, SqlConnection } from '../services/sqlConnection';

/** `directory` defaults to expo-sqlite's own, which is inside the app's documents directory. */
export async function openSqliteConnection(
  name: DatabaseName,
  directory?: string,
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(`${name}.db`, undefined, directory);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      const { changes } = await database.runAsync(sql, [...parameters]);
      return changes;
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
  };
}
