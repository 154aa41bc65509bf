import { once } from 'node:events';
import { run } from 'graphile-worker';
import type { Pool } from 'pg';
import type { ServerDependencies } from './dependencies';
import type { ApiServer } from './http/routes';
import { createWorkerOptions } from './jobs/worker';

const CONCURRENT_JOB_COUNT = 4;

/**
 * Runs the job worker beside the listening `server` until SIGINT, SIGTERM or a failure of the
 * worker. Requests and jobs in progress finish before `pool` closes.
 */
export async function runUntilShutdown(
  server: ApiServer,
  pool: Pool,
  dependencies: ServerDependencies,
): Promise<void> {
  const signal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  try {
    const worker = await run({
      ...createWorkerOptions(dependencies, server.log),
      pgPool: pool,
      concurrency: CONCURRENT_JOB_COUNT,
    });
    const receivedSignal = await Promise.race([signal, worker.promise]);
    if (!receivedSignal) throw new Error('The job worker stopped unexpectedly');
    server.log.info('shutting down');
    await worker.stop();
  } finally {
    await server.close();
    await pool.end();
  }
}
