import type { FastifyBaseLogger } from 'fastify';
import { Logger, type RunnerOptions, type TaskList } from 'graphile-worker';
import { acknowledgePurchase, refreshPurchase } from '../billing/purchases';
import { purgeAccount } from '../billing/purge';
import type { ServerDependencies } from '../dependencies';
import { sendFeedback } from '../feedback/feedback';
import { pruneRateLimitCounters } from '../http/rateLimits';
import { collectAsset } from '../sync/assets';
import type { JobPayloads } from './jobQueue';

type JobHandlers = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<unknown>;
};

/** A job runs at least once, and one that rejects is retried, so every handler is idempotent. */
export function createWorkerOptions(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): Pick<RunnerOptions, 'taskList' | 'crontab' | 'logger' | 'noHandleSignals' | 'preset'> {
  const { database, clock } = dependencies;
  const jobHandlers: JobHandlers = {
    sendFeedback: ({ feedbackId }) => sendFeedback(dependencies, feedbackId),
    acknowledgePurchase: (reference) => acknowledgePurchase(dependencies, reference),
    refreshPurchase: (reference) => refreshPurchase(dependencies, reference),
    purgeAccount: ({ accountId }) => purgeAccount(dependencies, accountId, log),
    collectAsset: ({ accountId, hash }) => collectAsset(database, accountId, hash),
  };
  return {
    taskList: {
      // Payloads come only from enqueueJob and scheduleJob, which check their types.
      ...(jobHandlers as TaskList),
      pruneRateLimitCounters: () => pruneRateLimitCounters(database, clock.getTimeMs()),
    },
    crontab: '5 * * * * pruneRateLimitCounters',
    // The entry's metadata is dropped because it holds the payload, which can be a purchase token.
    logger: new Logger(() => (level, message) => {
      const levelName: `${typeof level}` = level;
      log[levelName === 'warning' ? 'warn' : levelName](message);
    }),
    noHandleSignals: true,
    // Without batching, the worker does not await the query that records a job's outcome, so a
    // dropped connection is an unhandled rejection and a stop can leave the job locked.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
