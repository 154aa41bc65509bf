import { generateKeyPairSync } from 'node:crypto';
import { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '@app/core/api/entitlement';
import { jwtVerify, UnsecuredJWT } from 'jose';
import { createAppleSigner } from '../../test/appleSigner';
import { startMockHttpServer } from '../../test/mockHttpServer';
import { createAppStoreVerifier } from './appStoreVerifier';

const PAST_MS = Date.UTC(2025, 1, 1);
const NOW_MS = Date.UTC(2025, 2, 1);
const FUTURE_MS = Date.UTC(2025, 3, 1);
const GRACE_END_MS = Date.UTC(2025, 2, 10);
const APP = { bundleId: 'com.example.geometry', appAppleId: 1234, environment: 'Production' };
const LIFETIME = { ...APP, originalTransactionId: '100', productId: LIFETIME_PRODUCT_ID };
const SUBSCRIPTION = { ...LIFETIME, productId: SUBSCRIPTION_PRODUCT_ID, expiresDate: FUTURE_MS };

const { rootCertificate, signPayload } = createAppleSigner();
const untrustedSigner = createAppleSigner();
const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
let appStore;
let verifier;

beforeEach(async () => {
  appStore = await startMockHttpServer();
  const settings = {
    ...APP,
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    rootCertificates: [rootCertificate],
    hasOnlineChecks: false,
    apiUrls: { Production: `${appStore.url}/Production`, Sandbox: `${appStore.url}/Sandbox` },
  };
  verifier = createAppStoreVerifier(settings, { getTimeMs: () => NOW_MS });
  await setSubscriptionStatus(1, SUBSCRIPTION);
});

afterEach(() => appStore.stopServer());

async function setSubscriptionStatus(status, transaction) {
  const lastTransaction = {
    status,
    originalTransactionId: '100',
    signedTransactionInfo: await signPayload(transaction),
    signedRenewalInfo: await signPayload({ ...APP, gracePeriodExpiresDate: GRACE_END_MS }),
  };
  appStore.setResponse(`/${transaction.environment}/inApps/v1/subscriptions/100`, {
    data: [{ lastTransactions: [lastTransaction] }],
  });
}

const verifyJws = (purchaseToken) =>
  verifier.verifyProof({ store: 'apple', productId: SUBSCRIPTION_PRODUCT_ID, purchaseToken });
const verifyTransaction = async (transaction) => verifyJws(await signPayload(transaction));

describe('a signed transaction', () => {
  test("gives the store's current state, not the state in the proof", async () => {
    await setSubscriptionStatus(1, { ...SUBSCRIPTION, appAccountToken: 'billing-token' });

    const { purchase } = await verifyTransaction({ ...SUBSCRIPTION, expiresDate: PAST_MS });

    expect(purchase).toMatchObject({
      purchaseId: 'Production/100',
      expiresAt: new Date(FUTURE_MS),
      isTrial: false,
      billingToken: 'billing-token',
    });
  });

  test.each([
    ['expired', 2, { expiresDate: PAST_MS }, PAST_MS],
    ['in billing retry', 3, {}, NOW_MS],
    ['in its grace period', 4, { expiresDate: PAST_MS }, GRACE_END_MS],
    ['refunded', 5, { revocationDate: PAST_MS }, PAST_MS],
  ])(
    'sets the expiry of a subscription that is %s',
    async (_description, status, changes, expectedMs) => {
      await setSubscriptionStatus(status, { ...SUBSCRIPTION, ...changes });

      expect((await verifyTransaction(SUBSCRIPTION)).purchase.expiresAt).toEqual(
        new Date(expectedMs),
      );
    },
  );

  test('recognizes a free trial', async () => {
    await setSubscriptionStatus(1, {
      ...SUBSCRIPTION,
      offerType: 1,
      offerDiscountType: 'FREE_TRIAL',
    });

    expect((await verifyTransaction(SUBSCRIPTION)).purchase.isTrial).toBe(true);
  });

  test.each([
    ['never expires', {}, null],
    ['expires when refunded', { revocationDate: PAST_MS }, new Date(PAST_MS)],
  ])('for a lifetime purchase %s', async (_description, changes, expectedExpiry) => {
    const signedTransactionInfo = await signPayload({ ...LIFETIME, ...changes });
    appStore.setResponse('/Production/inApps/v1/transactions/100', { signedTransactionInfo });

    expect((await verifyTransaction(LIFETIME)).purchase.expiresAt).toEqual(expectedExpiry);
  });

  test('from the sandbox is queried in the sandbox', async () => {
    const transaction = { ...SUBSCRIPTION, environment: 'Sandbox' };
    await setSubscriptionStatus(2, { ...transaction, expiresDate: PAST_MS });

    const { purchase } = await verifyTransaction(transaction);

    expect(purchase).toMatchObject({ purchaseId: 'Sandbox/100', expiresAt: new Date(PAST_MS) });
  });

  test('is queried with a token signed by our API key', async () => {
    await verifyTransaction(SUBSCRIPTION);

    const token = appStore.requests[0].headers.authorization.replace('Bearer ', '');
    const { payload } = await jwtVerify(token, apiKeys.publicKey);
    expect(payload).toMatchObject({ iss: 'issuer', bid: APP.bundleId });
  });

  test.each([401, 404, 429, 500])('stays unconfirmed when the store answers %i', async (status) => {
    appStore.setResponse('/Production/inApps/v1/subscriptions/100', {}, status);

    await expect(verifyTransaction(SUBSCRIPTION)).rejects.toThrow(`HTTP status ${status}`);
  });
});

test.each([
  ['is not a JWS', async () => 'receipt'],
  ['has an untrusted root', () => untrustedSigner.signPayload(SUBSCRIPTION)],
  [
    'is an unsigned Xcode transaction',
    async () => new UnsecuredJWT({ ...SUBSCRIPTION, environment: 'Xcode' }).encode(),
  ],
  ['is for another app', () => signPayload({ ...SUBSCRIPTION, bundleId: 'com.example.other' })],
  ['is for another product', () => signPayload({ ...SUBSCRIPTION, productId: 'other' })],
])('rejects a proof that %s', async (_description, createJws) => {
  expect(await verifyJws(await createJws())).toEqual({ kind: 'invalid' });
});

describe('a notification', () => {
  async function verifyNotification(signedTransactionInfo, signNotification = signPayload) {
    const signedPayload = await signNotification({ data: { ...APP, signedTransactionInfo } });
    return verifier.verifyNotification({ signedPayload }, '');
  }

  test('names the purchase that changed', async () => {
    const { reference } = await verifyNotification(await signPayload(SUBSCRIPTION));

    expect(reference).toEqual({
      store: 'apple',
      purchaseId: 'Production/100',
      productId: SUBSCRIPTION_PRODUCT_ID,
    });
  });

  test('without a transaction is ignored', async () => {
    expect(await verifyNotification(undefined)).toEqual({ kind: 'ignored' });
  });

  test('with an untrusted signature is rejected', async () => {
    const notification = await verifyNotification(
      await signPayload(SUBSCRIPTION),
      untrustedSigner.signPayload,
    );

    expect(notification).toEqual({ kind: 'unauthenticated' });
  });

  test('with an untrusted nested transaction is rejected', async () => {
    const notification = await verifyNotification(await untrustedSigner.signPayload(SUBSCRIPTION));

    expect(notification).toEqual({ kind: 'unauthenticated' });
  });
});
