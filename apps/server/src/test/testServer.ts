import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { DEV_SERVER_SETTINGS } from '../../../../dev/backend/devSettings';
import { dropLocalDatabase, ensureLocalDatabase } from '../../../../dev/backend/localDatabase';
import { createFakeStoreLedger } from '../../../../dev/fakes/fakeStoreLedger';
import { createFakeStoreVerifier } from '../../../../dev/fakes/fakeStoreVerifier';
import { buildServer } from '../buildServer';
import { createDatabase, createPool } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import type { ServerDependencies, ServerSettings } from '../dependencies';
import { createWorkerOptions } from '../jobs/worker';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts at the real time, so that PostgreSQL's clock finds no scheduled job due by itself. */
function createTestClock() {
  let timeMs = Date.now();
  return {
    getTimeMs: () => timeMs,
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
  };
}

/**
 * Starts the real server on a loopback port and a new database, with a fake store, mailer and
 * clock. Jobs run only in `runDueJobs`.
 */
export async function startTestServer(settings: Partial<ServerSettings> = {}) {
  const databaseName = `geometry_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = await ensureLocalDatabase(databaseName);
  const pool = createPool(databaseUrl);
  await migrateDatabase(pool);

  const clock = createTestClock();
  const ledger = createFakeStoreLedger(clock, randomUUID);
  const sentMail: string[] = [];
  const logLines: string[] = [];
  const dependencies: ServerDependencies = {
    database: createDatabase(pool),
    storeVerifiers: {
      apple: createFakeStoreVerifier(ledger),
      google: createFakeStoreVerifier(ledger),
    },
    mailer: { sendSupportMail: async (text) => void sentMail.push(text) },
    clock,
    logStream: { write: (line) => logLines.push(line) },
    settings: { ...DEV_SERVER_SETTINGS, ...settings },
  };
  const server = await buildServer(dependencies);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  /** Runs the jobs that are due on the fake clock, and retries failed jobs without their backoff. */
  async function runDueJobs() {
    await pool.query(
      `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
       from graphile_worker.jobs where run_at <= $1 or attempts > 0`,
      [new Date(clock.getTimeMs())],
    );
    await runOnce({ ...createWorkerOptions(dependencies, server.log), pgPool: pool });
  }

  async function stopServer() {
    await server.close();
    await pool.end();
    await dropLocalDatabase(databaseName);
  }

  return {
    url,
    databaseName,
    databaseUrl,
    pool,
    dependencies,
    clock,
    ledger,
    sentMail,
    logLines,
    runDueJobs,
    stopServer,
  };
}
