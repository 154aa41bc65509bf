import { SECOND_MS } from '@app/core/common/durations';
import { CamelCasePlugin, Kysely, type Logger, PostgresDialect } from 'kysely';
import { Pool, types } from 'pg';
import type { Database, Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** Releases the account locks of an instance that stops responding inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * SECOND_MS;

// Counters and byte counts stay far below Number.MAX_SAFE_INTEGER.
types.setTypeParser(types.builtins.INT8, Number);

export function createPool(databaseUrl: string, maxConnectionCount?: number): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A dropped connection emits 'error' on the pool (idle client) or on the client (in use), and
  // an event without a listener ends the process. The affected query rejects and is logged there.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function createDatabase(pool: Pool, logQuery?: Logger): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
    log: logQuery,
  });
}
