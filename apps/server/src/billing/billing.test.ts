import { DAY_MS, SECOND_MS } from '@app/core/common/durations';
import { randomUUID } from 'node:crypto';
import { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '@app/core/api/entitlement';
import { FAKE_PAID_PERIOD_MS, FAKE_TRIAL_PERIOD_MS } from '../../../../dev/fakes/fakeStoreLedger';
import { acquireAccountLock } from '../test/accountLock';
import { setUpTestServer } from '../test/setUpTestServer';
import { registerDevice, registerMember, sendRequest } from '../test/testDevice';
import { recordPurchase } from './purchaseRows';
import { createStoreUnavailableError } from './storeVerifier';

const server = setUpTestServer();

const mockVerifier = (method) => jest.spyOn(server.dependencies.storeVerifiers.apple, method);

/** Returns the store's current answer for `proof`, with `changes` applied. */
async function createLookup(proof, changes = {}) {
  const { purchase } = await server.dependencies.storeVerifiers.apple.verifyProof(proof);
  return { kind: 'found', purchase: { ...purchase, ...changes } };
}

async function sendNotification({ store, purchaseToken, productId }) {
  const reference = { store, purchaseId: purchaseToken, productId };
  mockVerifier('verifyNotification').mockResolvedValueOnce({ kind: 'purchase-changed', reference });
  await sendRequest(server, 'POST', '/v1/notifications/apple', { body: {} });
  await server.runDueJobs();
}

async function runJobsAfter(durationMs: number) {
  server.clock.advanceTime(durationMs);
  await server.runDueJobs();
}

async function reloadAccount(device) {
  await device.refreshSession();
  return device.getAccount();
}

const getStatus = async (device) => (await reloadAccount(device)).entitlement.status;

beforeEach(() =>
  server.pool.query(
    'select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs',
  ),
);

describe('submitting a purchase', () => {
  test('returns the entitlement that the store reports', async () => {
    const device = await registerDevice(server);

    const response = await device.submitPurchase(
      await device.purchaseProduct(SUBSCRIPTION_PRODUCT_ID),
    );

    const expiresAt = new Date(server.clock.getTimeMs() + FAKE_TRIAL_PERIOD_MS).toISOString();
    expect(response.body).toEqual({
      owner: 'this-account',
      entitlement: { status: 'trial', productId: SUBSCRIPTION_PRODUCT_ID, expiresAt },
    });
  });

  test('grants nothing for a pending payment', async () => {
    const device = await registerDevice(server);
    const proof = await device.purchaseProduct(LIFETIME_PRODUCT_ID, { isPending: true });

    const response = await device.submitPurchase(proof);

    expect([response.body.code, await getStatus(device)]).toEqual(['purchase-pending', 'none']);
  });

  test('does not entitle a second account', async () => {
    const { proof } = await registerMember(server);

    const response = await (await registerDevice(server)).submitPurchase(proof);

    expect(response.body).toMatchObject({
      owner: 'other-account',
      entitlement: { status: 'none' },
    });
  });

  test("credits the billing token's account, whoever submits first", async () => {
    const buyer = await registerDevice(server);
    const proof = await buyer.purchaseProduct(LIFETIME_PRODUCT_ID);

    await (await registerDevice(server)).submitPurchase(proof);

    expect(await getStatus(buyer)).toBe('lifetime');
  });

  test('answers 503 while the store is unavailable', async () => {
    const member = await registerMember(server);
    mockVerifier('verifyProof').mockRejectedValue(createStoreUnavailableError('apple'));

    expect((await member.submitPurchase(member.proof)).status).toBe(503);
  });

  test('a replaced purchase never grants access again', async () => {
    const member = await registerMember(server, SUBSCRIPTION_PRODUCT_ID);
    const expiredReplacement = await createLookup(member.proof, {
      purchaseId: randomUUID(),
      replacedPurchaseId: member.proof.purchaseToken,
      expiresAt: new Date(server.clock.getTimeMs()),
    });
    mockVerifier('verifyProof').mockResolvedValueOnce(expiredReplacement);
    await member.submitPurchase(member.proof);

    const response = await member.submitPurchase(member.proof);

    expect(response.body.entitlement.status).toBe('expired');
  });

  test('a slow store answer does not overwrite a newer one', async () => {
    const member = await registerMember(server);
    const staleLookup = await createLookup(member.proof);
    const staleCheckedAt = new Date(server.clock.getTimeMs());
    server.clock.advanceTime(SECOND_MS);
    await member.expireMembership();

    await recordPurchase(
      server.dependencies,
      member.accountId,
      staleLookup.purchase,
      staleCheckedAt,
    );

    expect(await getStatus(member)).toBe('expired');
  });

  test('retries an acknowledgement until it succeeds', async () => {
    const member = await registerMember(server);
    const lookup = await createLookup(member.proof, { needsAcknowledgement: true });
    mockVerifier('verifyProof').mockResolvedValue(lookup);
    mockVerifier('fetchPurchase').mockResolvedValue(lookup);
    const acknowledgePurchase = mockVerifier('acknowledgePurchase').mockRejectedValueOnce(
      new Error('outage'),
    );
    await member.submitPurchase(member.proof);

    await server.runDueJobs();
    await server.runDueJobs();
    await server.runDueJobs();

    expect(acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('notifications', () => {
  test('rejects one that the store did not sign', async () => {
    expect(
      (await sendRequest(server, 'POST', '/v1/notifications/google', { body: {} })).status,
    ).toBe(401);
  });

  test('a refund expires the membership', async () => {
    const member = await registerMember(server);
    server.ledger.expirePurchases(member.accountId);

    await sendNotification(member.proof);

    expect(await getStatus(member)).toBe('expired');
  });

  test('a purchase that the store reports as gone expires the membership', async () => {
    const member = await registerMember(server);
    mockVerifier('fetchPurchase').mockResolvedValue({ kind: 'gone' });

    await sendNotification(member.proof);

    expect(await getStatus(member)).toBe('expired');
  });

  test('an approved payment is credited while the app is closed', async () => {
    const device = await registerDevice(server);
    const proof = await device.purchaseProduct(LIFETIME_PRODUCT_ID, { isPending: true });
    server.ledger.approvePurchases(device.accountId);

    await sendNotification(proof);

    expect(await getStatus(device)).toBe('lifetime');
  });

  test('a renewal is found at the expiry when its notification is lost', async () => {
    const member = await registerMember(server, SUBSCRIPTION_PRODUCT_ID);
    server.ledger.renewPurchases(member.accountId);

    await runJobsAfter(FAKE_TRIAL_PERIOD_MS);

    expect(await getStatus(member)).toBe('active');
  });

  test('a refund is found within 30 days when its notification is lost', async () => {
    const member = await registerMember(server);
    server.ledger.expirePurchases(member.accountId);

    await runJobsAfter(30 * DAY_MS);

    expect(await getStatus(member)).toBe('expired');
  });
});

describe('the purge after a lapse', () => {
  let member;

  const countDocuments = async () => (await reloadAccount(member)).documentCount;

  beforeEach(async () => {
    member = await registerMember(server, SUBSCRIPTION_PRODUCT_ID);
    await member.putDocument(randomUUID());
    await member.expireMembership();
  });

  test('keeps cloud copies for 90 days', async () => {
    await runJobsAfter(90 * DAY_MS - SECOND_MS);

    expect(await countDocuments()).toBe(1);
  });

  test('erases cloud copies after 90 days, without turning sync off', async () => {
    await runJobsAfter(90 * DAY_MS);

    expect(await reloadAccount(member)).toMatchObject({
      documentCount: 0,
      usedBytes: 0,
      cloudDataDeletedAt: null,
    });
  });

  test('starts a new epoch', async () => {
    const { syncEpoch } = await member.getAccount();

    await runJobsAfter(90 * DAY_MS);

    expect((await reloadAccount(member)).syncEpoch).not.toBe(syncEpoch);
  });

  test('skips a member who bought a lifetime membership since', async () => {
    await member.submitPurchase(await member.purchaseProduct(LIFETIME_PRODUCT_ID));

    await runJobsAfter(90 * DAY_MS);

    expect(await countDocuments()).toBe(1);
  });

  test.each([
    [FAKE_PAID_PERIOD_MS - SECOND_MS, 1],
    [FAKE_PAID_PERIOD_MS, 0],
  ])(
    'counts from an unreported renewal: %i ms later, %i documents remain',
    async (delayMs, expectedCount) => {
      server.ledger.renewPurchases(member.accountId);

      await runJobsAfter(90 * DAY_MS);
      await runJobsAfter(delayMs);

      expect(await countDocuments()).toBe(expectedCount);
    },
  );

  test.each([
    ['is unavailable', () => Promise.reject(createStoreUnavailableError('apple'))],
    ['does not recognize the purchase', () => Promise.resolve({ kind: 'invalid' })],
  ])('is skipped while the store %s', async (_description, fetchPurchase) => {
    mockVerifier('fetchPurchase').mockImplementation(fetchPurchase);

    await runJobsAfter(90 * DAY_MS);

    expect(await countDocuments()).toBe(1);
  });

  test('runs a day later when the store has recovered', async () => {
    const fetchPurchase = mockVerifier('fetchPurchase').mockResolvedValue({ kind: 'invalid' });
    await runJobsAfter(90 * DAY_MS);
    fetchPurchase.mockRestore();

    await runJobsAfter(DAY_MS);

    expect(await countDocuments()).toBe(0);
  });

  test('sees a purchase that commits while it waits for the account lock', async () => {
    mockVerifier('fetchPurchase').mockResolvedValue({ kind: 'gone' });
    await runJobsAfter(DAY_MS);
    const lock = await acquireAccountLock(server, member.accountId);
    const jobs = runJobsAfter(89 * DAY_MS);
    await lock.waitUntilContended();

    await lock.client.query('update purchases set expires_at = null where account_id = $1', [
      member.accountId,
    ]);
    await lock.releaseLock();

    await jobs;
    expect(await countDocuments()).toBe(1);
  });

  test('schedules no further jobs for the account', async () => {
    await runJobsAfter(90 * DAY_MS);

    await runJobsAfter(DAY_MS);

    expect((await server.pool.query('table graphile_worker.jobs')).rows).toEqual([]);
  });
});
