import { setTimeout } from 'node:timers/promises';
import type { TestServer } from './testServer';

const POLL_INTERVAL_MS = 10;
const WAITING_SESSIONS_QUERY = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/** Takes an account's lock, so that a test can act while the server is inside a transaction. */
export async function acquireAccountLock({ pool }: TestServer, accountId: string) {
  const client = await pool.connect();
  await client.query('begin');
  await client.query('select from accounts where id = $1 for update', [accountId]);

  async function waitUntilContended() {
    while ((await pool.query(WAITING_SESSIONS_QUERY)).rowCount === 0) {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  async function releaseLock() {
    await client.query('commit');
    client.release();
  }

  return { client, waitUntilContended, releaseLock };
}
