import { createAccountSession } from '@app/core/api/client/accountSession';
import { createApiClient } from '@app/core/api/client/apiClient';
import type { SendHttpRequest } from '@app/core/api/client/httpTransport';
import { createHttpCloudStorage } from '@app/core/sync/httpCloudStorage';
import { setUpTestServer } from '@app/server/src/test/setUpTestServer';
import { createFakeBackend } from '../../dev/fakes/backend/fakeBackend';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import type { FakeStoreLedger } from '../../dev/fakes/fakeStoreLedger';
import { purchaseSubscription } from '../support/cloudAccount';
import { createFetchTransport } from '../support/fetchTransport';

export const STORAGE_QUOTA_BYTES = 10_000;

export interface ContractTarget {
  readonly sendHttpRequest: SendHttpRequest;
  readonly ledger: FakeStoreLedger;
  readonly clock: { readonly advanceTime: (durationMs: number) => unknown };
}

/** Returns the rows for `describe.each`: a name, and a function to call inside a test. */
export function setUpContractTargets(): [string, () => ContractTarget][] {
  const settings = { storageQuotaBytes: STORAGE_QUOTA_BYTES };
  const server = setUpTestServer(settings);
  const clock = createFakeClock();
  return [
    ['the fake backend', () => ({ ...createFakeBackend({ ...settings, clock }), clock })],
    ['the real server', () => ({ ...server, sendHttpRequest: createFetchTransport(server.url) })],
  ];
}

export function createClient(target: ContractTarget, device = createFakeDevice(target)) {
  const session = createAccountSession(device);
  return { target, device, session, api: createApiClient(session.sendRequest) };
}

export async function createMemberClient(target: ContractTarget) {
  const client = createClient(target);
  const { session } = client;
  const membership = await purchaseSubscription(session, target.ledger);
  const cloud = createHttpCloudStorage(session.sendRequest, session.getState().account.syncEpoch);
  return {
    ...client,
    ...membership,
    cloud,
    async expireMembership() {
      target.ledger.expirePurchases(membership.storeAccount);
      await target.clock.advanceTime(1);
      await client.api.submitPurchase(membership.credential.proof);
    },
  };
}

export function matchFailure(code: string, details = {}) {
  return { ok: false, error: expect.objectContaining({ code, ...details }) };
}
