import { createFakeBackend } from '../../../../dev/fakes/backend/fakeBackend';
import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createFakeDevice, createMemorySecureStorage } from '../../../../dev/fakes/fakeDevice';
import { createMemoryValue } from '../../../../dev/fakes/memoryValue';
import { createFakeStoreClient } from '../../../../dev/fakes/store/fakeStoreClient';
import { createScriptedStoreUser } from '../../../../dev/fakes/store/scriptedStoreUser';
import { createAccountSession } from '../api/client/accountSession';
import { createApiClient } from '../api/client/apiClient';
import { NETWORK_FAILURE } from '../api/client/apiRequest';
import { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '../api/entitlement';
import { DAY_MS } from '../common/durations';
import { createEntitlementService } from './entitlementService';

const SUBSCRIPTION = { productId: SUBSCRIPTION_PRODUCT_ID };
const LIFETIME = { productId: LIFETIME_PRODUCT_ID };

function flushPromises() {
  return new Promise(setImmediate);
}

function createDevice(backend = createFakeBackend({ clock: createFakeClock() })) {
  return {
    ...createFakeDevice(backend),
    backend,
    clock: backend.clock,
    storedEntitlement: createMemoryValue(null),
  };
}

/** Pass the returned value again to restart the app on the same device. */
async function launchApp(device = createDevice()) {
  const user = createScriptedStoreUser();
  const session = createAccountSession(device);
  const api = createApiClient(session.sendRequest);
  const storeClient = createFakeStoreClient(device, user);
  const service = createEntitlementService({ ...device, session, api, storeClient });
  service.startService();
  await flushPromises();
  return { ...device, answers: user.answers, session, api, storeClient, service };
}

async function launchSubscriber() {
  const app = await launchApp();
  await app.service.purchasePlan(SUBSCRIPTION);
  return app;
}

async function applyLedgerAction({ answers, storeClient }, action) {
  answers.ledgerAction = action;
  await storeClient.openSubscriptionSettings();
  await flushPromises();
}

function mockFinishTransaction({ storeClient }) {
  const { requestPurchase } = storeClient;
  const finishTransaction = jest.fn();
  storeClient.requestPurchase = async (...request) => {
    const { value } = await requestPurchase(...request);
    return { ok: true, value: { ...value, finishTransaction } };
  };
  return finishTransaction;
}

describe('purchasePlan', () => {
  test.each([
    [SUBSCRIPTION, 'trial'],
    [LIFETIME, 'lifetime'],
  ])('of %j grants the status %s', async (plan, expectedStatus) => {
    const { service } = await launchApp();

    await service.purchasePlan(plan);

    expect(service.getEntitlement().status).toBe(expectedStatus);
  });

  test.each([
    ['cancel', 'canceled'],
    ['refuse', 'payment-refused'],
    ['defer', 'purchase-pending'],
  ])('reports the payment choice %s as %s, without granting access', async (payment, code) => {
    const { service, answers } = await launchApp();
    answers.payment = payment;

    const result = await service.purchasePlan(SUBSCRIPTION);
    await service.checkEntitlement();

    expect(result.error).toEqual({ code });
    expect(service.getEntitlement().status).toBe('none');
  });

  test('identifies the account to the store by its billing token', async () => {
    const { backend, answers, session } = await launchSubscriber();

    const [purchase] = backend.ledger.listPurchases(answers.storeAccount);

    expect(purchase.billingToken).toBe(session.getState().account.billingToken);
  });

  test('takes no payment while the server is unreachable', async () => {
    const { service, session, backend, answers } = await launchApp();
    jest.spyOn(session, 'refreshAccount').mockResolvedValue(NETWORK_FAILURE);

    await service.purchasePlan(SUBSCRIPTION);

    expect(backend.ledger.listPurchases(answers.storeAccount)).toEqual([]);
  });

  test('finishes a transaction that the server committed', async () => {
    const app = await launchApp();
    const finishTransaction = mockFinishTransaction(app);

    await app.service.purchasePlan(SUBSCRIPTION);

    expect(finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('restores a product that the store account already owns', async () => {
    const { backend } = await launchSubscriber();
    const { service } = await launchApp(createDevice(backend));

    const result = await service.purchasePlan(SUBSCRIPTION);

    expect(result.value.kind).toBe('link-required');
  });
});

describe('a payment whose proof did not reach the server', () => {
  async function purchaseWithLostProof() {
    const app = await launchApp();
    const finishTransaction = mockFinishTransaction(app);
    jest.spyOn(app.api, 'submitPurchase').mockResolvedValueOnce(NETWORK_FAILURE);
    return { app, finishTransaction, result: await app.service.purchasePlan(SUBSCRIPTION) };
  }

  test('is reported as delayed', async () => {
    const { result } = await purchaseWithLostProof();

    expect(result.error).toEqual({ code: 'confirmation-delayed' });
  });

  test('stays unfinished', async () => {
    const { finishTransaction } = await purchaseWithLostProof();

    expect(finishTransaction).not.toHaveBeenCalled();
  });

  test('is credited by the next refresh', async () => {
    const { app } = await purchaseWithLostProof();

    await app.service.refreshEntitlement();

    expect(app.service.getEntitlement().status).toBe('trial');
  });

  test('is credited at the next launch', async () => {
    const { app } = await purchaseWithLostProof();

    const { service } = await launchApp(app);

    expect(service.getEntitlement().status).toBe('trial');
  });
});

describe('restorePurchases', () => {
  test('finds no membership for a store account without purchases', async () => {
    const { service } = await launchApp();

    expect((await service.restorePurchases()).value).toEqual({ kind: 'not-member' });
  });

  test('offers a second device the account that owns the purchase', async () => {
    const owner = await launchSubscriber();
    const { service } = await launchApp(createDevice(owner.backend));

    const result = await service.restorePurchases();

    expect(result.value.offer.accountId).toBe(owner.session.getState().accountId);
  });

  test('grants a second device nothing before it is linked', async () => {
    const { backend } = await launchSubscriber();
    const { service } = await launchApp(createDevice(backend));

    await service.restorePurchases();

    expect(service.getEntitlement().status).toBe('none');
  });

  test('offers the account with a membership rather than a lapsed one', async () => {
    const lapsed = await launchSubscriber();
    await applyLedgerAction(lapsed, 'expire');
    const member = await launchApp(createDevice(lapsed.backend));
    await member.service.purchasePlan(LIFETIME);
    const { service } = await launchApp(createDevice(lapsed.backend));

    const result = await service.restorePurchases();

    expect(result.value.offer.accountId).toBe(member.session.getState().accountId);
  });

  test.each([
    [0, 'not-member'],
    [3, 'link-required'],
  ])('for a lapsed account with %i documents results in %s', async (documentCount, kind) => {
    const { backend } = await launchSubscriber();
    const { service, api } = await launchApp(createDevice(backend));
    const value = { entitlement: { status: 'expired' }, documentCount };
    jest.spyOn(api, 'previewLink').mockResolvedValue({ ok: true, value });

    expect((await service.restorePurchases()).value.kind).toBe(kind);
  });

  test('reports a payment that awaits approval', async () => {
    const { service, answers } = await launchApp();
    answers.payment = 'defer';
    await service.purchasePlan(SUBSCRIPTION);

    expect((await service.restorePurchases()).error.code).toBe('purchase-pending');
  });

  test('is not stopped by a refused proof that precedes a valid one', async () => {
    const { service, answers } = await launchApp();
    answers.payment = 'defer';
    await service.purchasePlan(LIFETIME);
    answers.payment = 'succeed';
    await service.purchasePlan(SUBSCRIPTION);

    expect((await service.restorePurchases()).value).toEqual({ kind: 'member' });
  });
});

describe('the entitlement', () => {
  test('starts when the store reports that a deferred payment was approved', async () => {
    const app = await launchApp();
    app.answers.payment = 'defer';
    await app.service.purchasePlan(SUBSCRIPTION);

    await applyLedgerAction(app, 'approve');

    expect(app.service.getEntitlement().status).toBe('trial');
  });

  test.each([
    ['renew', 'active'],
    ['expire', 'expired'],
  ])('follows the store event %s to the status %s', async (action, expectedStatus) => {
    const app = await launchSubscriber();

    await applyLedgerAction(app, action);

    expect(app.service.getEntitlement().status).toBe(expectedStatus);
  });

  test.each([
    { dayCount: 13, isConnected: false, expectedStatus: 'trial' },
    { dayCount: 15, isConnected: false, expectedStatus: 'expired' },
    { dayCount: 8, isConnected: true, expectedStatus: 'expired' },
  ])(
    'of a 7-day trial is $expectedStatus at a launch on day $dayCount, connected: $isConnected',
    async ({ dayCount, isConnected, expectedStatus }) => {
      const app = await launchSubscriber();
      await app.clock.advanceTime(dayCount * DAY_MS);
      app.network.setConnected(isConnected);

      const { service } = await launchApp(app);

      expect(service.getEntitlement().status).toBe(expectedStatus);
    },
  );

  test('is not carried to another device by a database backup', async () => {
    const app = await launchSubscriber();
    app.network.setConnected(false);

    const { service } = await launchApp({ ...app, secureStorage: createMemorySecureStorage() });

    expect(service.getEntitlement().status).toBe('none');
  });

  test('holds while secure storage is unreadable', async () => {
    const app = await launchSubscriber();
    jest.spyOn(app.secureStorage, 'readValue').mockRejectedValue(new Error('Keychain is locked'));

    const { service } = await launchApp(app);

    expect(service.getEntitlement().status).toBe('trial');
  });

  test('is granted even when the cache cannot be written', async () => {
    const { service, storedEntitlement } = await launchApp();
    jest.spyOn(storedEntitlement, 'saveValue').mockRejectedValue(new Error('Disk is full'));

    await service.purchasePlan(SUBSCRIPTION);

    expect(service.getEntitlement().status).toBe('trial');
  });

  test('ends when the account is deleted', async () => {
    const { service, session } = await launchSubscriber();

    await session.deleteAccount();

    expect(service.getEntitlement().status).toBe('none');
  });
});

test.each([
  ['refreshEntitlement', 0],
  ['checkEntitlement', 1],
])('%s submits a committed transaction %i more times', async (functionName, expectedCount) => {
  const { service, api } = await launchSubscriber();
  const submitPurchase = jest.spyOn(api, 'submitPurchase');

  await service[functionName]();

  expect(submitPurchase).toHaveBeenCalledTimes(expectedCount);
});
