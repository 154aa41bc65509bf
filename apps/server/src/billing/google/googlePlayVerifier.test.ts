import { generateKeyPairSync } from 'node:crypto';
import { inspect } from 'node:util';
import { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '@app/core/api/entitlement';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { createRemoteJWKSet, SignJWT } from 'jose';
import { startMockHttpServer } from '../../test/mockHttpServer';
import { createGooglePlayVerifier } from './googlePlayVerifier';

const PAST = new Date('2025-02-01T00:00:00Z');
const NOW = new Date('2025-03-01T00:00:00Z');
const FUTURE = new Date('2025-04-01T00:00:00Z');
const PACKAGE_NAME = 'com.example.geometry';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const PURCHASE_TOKEN = 'purchase-token';
const PUSH_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'geometry-server',
  email: 'push@example.com',
  email_verified: true,
  exp: FUTURE.getTime() / 1000,
};

const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
let googlePlay;
let verifier;

beforeEach(async () => {
  googlePlay = await startMockHttpServer();
  googlePlay.setResponse('/certs', { keys: [googleKeys.publicKey.export({ format: 'jwk' })] });
  // A static token: GoogleAuth would contact Google.
  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: 'access-token' });
  const settings = {
    publisher: androidpublisher({
      version: 'v3',
      auth: credentials,
      rootUrl: googlePlay.url,
      fetchImplementation: fetch,
    }),
    packageName: PACKAGE_NAME,
    push: {
      keySet: createRemoteJWKSet(new URL(`${googlePlay.url}/certs`)),
      audience: PUSH_CLAIMS.aud,
      serviceAccountEmail: PUSH_CLAIMS.email,
    },
  };
  verifier = createGooglePlayVerifier(settings, { getTimeMs: () => NOW.getTime() });
});

afterEach(() => googlePlay.stopServer());

const verifyProduct = (productId) =>
  verifier.verifyProof({ store: 'google', productId, purchaseToken: PURCHASE_TOKEN });

describe('a subscription', () => {
  const LINE_ITEM = { productId: SUBSCRIPTION_PRODUCT_ID, expiryTime: FUTURE };

  function verifySubscription(changes, status = 200) {
    const subscription = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: [LINE_ITEM],
      ...changes,
    };
    googlePlay.setResponse(
      `${PURCHASES_PATH}/subscriptionsv2/tokens/${PURCHASE_TOKEN}`,
      subscription,
      status,
    );
    return verifyProduct(SUBSCRIPTION_PRODUCT_ID);
  }

  test.each([
    ['ACTIVE', FUTURE, false],
    ['IN_GRACE_PERIOD', FUTURE, false],
    ['CANCELED', FUTURE, false],
    ['ON_HOLD', NOW, false],
    ['PAUSED', NOW, false],
    ['EXPIRED', NOW, true],
  ])('in the state %s expires at %s', async (state, expiresAt, isFinal) => {
    const { purchase } = await verifySubscription({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    expect(purchase).toMatchObject({
      expiresAt,
      isFinal,
      isTrial: false,
      needsAcknowledgement: false,
    });
  });

  test.each([
    ['isTrial', true, { lineItems: [{ ...LINE_ITEM, offerPhase: { freeTrial: {} } }] }],
    ['needsAcknowledgement', true, { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' }],
    ['replacedPurchaseId', 'old-token', { linkedPurchaseToken: 'old-token' }],
    [
      'billingToken',
      'uuid',
      { externalAccountIdentifiers: { obfuscatedExternalAccountId: 'uuid' } },
    ],
  ])('reports %s', async (field, expected, changes) => {
    expect((await verifySubscription(changes)).purchase[field]).toBe(expected);
  });

  test.each([
    ['awaiting payment', 'pending', { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }],
    [
      'never paid for',
      'invalid',
      { subscriptionState: 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED' },
    ],
    ['to another product', 'invalid', { lineItems: [{ ...LINE_ITEM, productId: 'other' }] }],
  ])('%s is %s', async (_description, kind, changes) => {
    expect(await verifySubscription(changes)).toEqual({ kind });
  });

  test.each([
    [400, 'invalid'],
    [404, 'invalid'],
    [410, 'gone'],
  ])('answered with %i is %s', async (status, kind) => {
    expect(await verifySubscription({}, status)).toEqual({ kind });
  });

  test.each([401, 429, 503])('stays unconfirmed when the store answers %i', async (status) => {
    await expect(verifySubscription({}, status)).rejects.toThrow(`HTTP status ${status}`);
  });

  test('fails with an error that does not hold the purchase token', async () => {
    const error = await verifySubscription({}, 503).catch((reason) => reason);

    expect(inspect(error, { depth: null })).not.toContain(PURCHASE_TOKEN);
  });
});

test.each([
  ['PURCHASED', PAST, { purchase: { expiresAt: null, needsAcknowledgement: true } }],
  ['CANCELLED', PAST, { purchase: { expiresAt: NOW, isFinal: true, needsAcknowledgement: false } }],
  ['CANCELLED', undefined, { kind: 'gone' }],
  ['PENDING', undefined, { kind: 'pending' }],
])(
  'reads a lifetime purchase that is %s with completion time %s',
  async (purchaseState, purchaseCompletionTime, expected) => {
    googlePlay.setResponse(`${PURCHASES_PATH}/productsv2/tokens/${PURCHASE_TOKEN}`, {
      purchaseStateContext: { purchaseState },
      purchaseCompletionTime,
      productLineItem: [{ productId: LIFETIME_PRODUCT_ID }],
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    });

    expect(await verifyProduct(LIFETIME_PRODUCT_ID)).toMatchObject(expected);
  },
);

test.each([
  [SUBSCRIPTION_PRODUCT_ID, 'subscriptions'],
  [LIFETIME_PRODUCT_ID, 'products'],
])('acknowledges %s through the %s resource', async (productId, resource) => {
  const path = `${PURCHASES_PATH}/${resource}/${productId}/tokens/${PURCHASE_TOKEN}:acknowledge`;
  googlePlay.setResponse(path, {});

  await verifier.acknowledgePurchase({ store: 'google', purchaseId: PURCHASE_TOKEN, productId });

  expect(googlePlay.requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
    `POST ${path}`,
  ]);
});

describe('a push', () => {
  const EVENT = { purchaseToken: PURCHASE_TOKEN };

  async function verifyPush(notification, claims = {}, privateKey = googleKeys.privateKey) {
    const data = btoa(JSON.stringify({ packageName: PACKAGE_NAME, ...notification }));
    const token = await new SignJWT({ ...PUSH_CLAIMS, ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);
    return verifier.verifyNotification({ message: { data } }, token);
  }

  test.each([
    [{ subscriptionNotification: EVENT }, SUBSCRIPTION_PRODUCT_ID],
    [{ oneTimeProductNotification: EVENT }, LIFETIME_PRODUCT_ID],
    [{ voidedPurchaseNotification: { ...EVENT, productType: 1 } }, SUBSCRIPTION_PRODUCT_ID],
    [{ voidedPurchaseNotification: { ...EVENT, productType: 2 } }, LIFETIME_PRODUCT_ID],
  ])('of %j names a purchase of %s', async (notification, productId) => {
    const { reference } = await verifyPush(notification);

    expect(reference).toEqual({ store: 'google', purchaseId: PURCHASE_TOKEN, productId });
  });

  test.each([
    ['a test', { testNotification: {} }],
    ['for another app', { subscriptionNotification: EVENT, packageName: 'com.example.other' }],
    ['malformed', { subscriptionNotification: 1 }],
  ])('that is %s is ignored', async (_description, notification) => {
    expect(await verifyPush(notification)).toEqual({ kind: 'ignored' });
  });

  test.each([
    { iss: 'another-issuer' },
    { aud: 'another-server' },
    { email: 'other@example.com' },
    { email_verified: false },
    { exp: PAST.getTime() / 1000 },
  ])('with the claim %j is rejected', async (claims) => {
    expect(await verifyPush({}, claims)).toEqual({ kind: 'unauthenticated' });
  });

  test('signed with another key is rejected', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

    expect(await verifyPush({}, {}, privateKey)).toEqual({ kind: 'unauthenticated' });
  });
});
