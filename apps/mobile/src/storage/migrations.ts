import type { DatabaseName } from '../services/sqlConnection';
import type { SqlDatabase } from './sqlDatabase';

/**
 * The script at index N takes a database from `user_version` N to N + 1. Never edit a released
 * script: append one. A large column comes last, so that SQLite reads the others without it.
 */
export const MIGRATIONS: Readonly<Record<DatabaseName, readonly string[]>> = {
  documents: [
    `CREATE TABLE documents (
       id TEXT PRIMARY KEY,
       type TEXT NOT NULL CHECK (type IN ('graph', 'geometry', '3d', 'whiteboard')),
       title TEXT NOT NULL,
       created_at_ms INTEGER NOT NULL,
       updated_at_ms INTEGER NOT NULL,
       local_revision INTEGER NOT NULL
     );
     CREATE TABLE document_bodies (
       document_id TEXT PRIMARY KEY,
       revision INTEGER NOT NULL,
       asset_hashes TEXT NOT NULL,
       body TEXT NOT NULL
     );
     CREATE TABLE sync_settings (
       id INTEGER PRIMARY KEY CHECK (id = 1),
       account_id TEXT NOT NULL,
       sync_epoch TEXT NOT NULL,
       cloud_data_deleted_at TEXT,
       is_enabled INTEGER NOT NULL,
       cursor INTEGER NOT NULL
     );
     CREATE TABLE sync_records (
       document_id TEXT PRIMARY KEY,
       base_version INTEGER NOT NULL,
       synced_revision INTEGER NOT NULL
     );
     CREATE TABLE sync_writes (
       document_id TEXT PRIMARY KEY,
       asset_hashes TEXT NOT NULL,
       write_json TEXT NOT NULL
     );
     CREATE TABLE sync_conflicts (
       document_id TEXT PRIMARY KEY,
       version INTEGER NOT NULL,
       asset_hashes TEXT NOT NULL,
       cloud_json TEXT NOT NULL
     );
     CREATE TABLE deleted_documents (
       id INTEGER PRIMARY KEY AUTOINCREMENT,
       type TEXT NOT NULL CHECK (type IN ('graph', 'geometry', '3d', 'whiteboard')),
       title TEXT NOT NULL,
       deleted_at_ms INTEGER NOT NULL,
       asset_hashes TEXT NOT NULL,
       body TEXT NOT NULL
     );
     CREATE TABLE assets (hash TEXT PRIMARY KEY, data_uri TEXT NOT NULL);
     CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
  ],
  cache: [
    `CREATE TABLE cache_entries (
       key TEXT PRIMARY KEY,
       value_length INTEGER NOT NULL,
       value TEXT NOT NULL
     );`,
  ],
};

/** Applies the missing `scripts` in one transaction. Rejects for a database of a newer app. */
export function migrateDatabase(database: SqlDatabase, scripts: readonly string[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.queryRows<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > scripts.length) {
      throw new RangeError(`user_version (${version}) must be at most ${scripts.length}`);
    }
    if (version === scripts.length) return;

    for (const script of scripts.slice(version)) await transaction.executeScript(script);
    await transaction.executeScript(`PRAGMA user_version = ${scripts.length}`);
  });
}
