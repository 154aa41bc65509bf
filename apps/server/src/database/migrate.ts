import { Logger, runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Pool } from 'pg';
import { createDatabase } from './connection';
import { createTablesMigration } from './migrations/0001CreateTables';

const MIGRATIONS = { '0001CreateTables': createTablesMigration };

/** Applies our pending migrations and the job queue's. Instances may call it concurrently. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const migrator = new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) throw new Error('Database migration failed', { cause: error });

  await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
}
