import { databaseConfigSchema, parseConfig } from './config';
import { createDatabase, createPool } from './database/connection';
import { rotateAllEpochs } from './sync/epochs';

/** Run after restoring a backup, before any instance serves the restored database. */
async function main(): Promise<void> {
  const pool = createPool(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  const accountCount = await rotateAllEpochs(createDatabase(pool));
  await pool.end();
  console.log(`Rotated the sync epoch of ${accountCount} accounts.`);
}

void main();
