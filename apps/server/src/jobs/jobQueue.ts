import { sql } from 'kysely';
import type { PurchaseReference } from '../billing/storeVerifier';
import type { Database } from '../database/tables';
import { hashText } from '../hash';

export interface JobPayloads {
  sendFeedback: { feedbackId: string };
  acknowledgePurchase: PurchaseReference;
  refreshPurchase: PurchaseReference;
  purgeAccount: { accountId: string };
  collectAsset: { accountId: string; hash: string };
}

/** Adds a job to run at once. Pass the transaction that causes it, so that both commit together. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await sql`select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)})`.execute(
    database,
  );
}

/** Adds a job to run at `runAtMs`, replacing a scheduled job with the same name and payload. */
export async function scheduleJob<Name extends keyof JobPayloads>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  runAtMs: number,
): Promise<void> {
  const payloadJson = JSON.stringify(payload, Object.keys(payload).sort());
  await sql`
    select from graphile_worker.add_job(${name}, ${payloadJson},
      run_at => ${new Date(runAtMs)}, job_key => ${hashText(name + payloadJson)})
  `.execute(database);
}
