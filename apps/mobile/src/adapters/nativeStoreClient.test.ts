import { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '@app/core/api/entitlement';
import * as expoIap from 'expo-iap';
import { Platform } from 'react-native';
import { nativeStoreClient } from './nativeStoreClient';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));

const library = jest.mocked(expoIap);
const SKU = SUBSCRIPTION_PRODUCT_ID;
const SUBSCRIPTION = { productId: SKU, offerToken: 'offer' };
const PURCHASE = {
  id: '1',
  productId: SKU,
  purchaseToken: 'token',
  purchaseState: 'purchased',
  transactionDate: 1,
};
const RENEWAL = {
  ...PURCHASE,
  id: '2',
  originalTransactionIdentifierIOS: '1',
  purchaseToken: 'renewal',
  transactionDate: 2,
};
const PROOF = {
  store: Platform.select({ ios: 'apple', android: 'google' }),
  productId: SKU,
  purchaseToken: 'token',
};

const purchaseListeners = new Set();
const errorListeners = new Set();

function mockEventSource(addListener, listeners) {
  listeners.clear();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

function emitEvents(listeners, events) {
  for (const event of events) listeners.forEach((listener) => listener(event));
}

/** As the library documents, the request resolves without the outcome, which follows as an event. */
function purchaseWithEvents(listeners, events, plan = SUBSCRIPTION) {
  library.requestPurchase.mockImplementation(async () => {
    setTimeout(() => emitEvents(listeners, events));
    return [];
  });
  return nativeStoreClient.requestPurchase(plan, 'billing');
}

beforeEach(() => {
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  mockEventSource(library.purchaseUpdatedListener, purchaseListeners);
  mockEventSource(library.purchaseErrorListener, errorListeners);
  library.getAvailablePurchases.mockResolvedValue([PURCHASE, RENEWAL]);
});

describe('requestPurchase', () => {
  test('passes the billing token and the offer token of a subscription', async () => {
    await purchaseWithEvents(purchaseListeners, [PURCHASE]);

    expect(library.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: SKU, appAccountToken: 'billing' },
        google: {
          skus: [SKU],
          obfuscatedAccountId: 'billing',
          subscriptionOffers: [{ sku: SKU, offerToken: 'offer' }],
        },
      },
    });
  });

  test('requests the lifetime plan as a one-time product, without offers', async () => {
    const productId = LIFETIME_PRODUCT_ID;

    await purchaseWithEvents(purchaseListeners, [{ ...PURCHASE, productId }], { productId });

    expect(library.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: {
        apple: { sku: productId, appAccountToken: 'billing' },
        google: { skus: [productId], obfuscatedAccountId: 'billing' },
      },
    });
  });

  test('resolves to the proof of the requested product', async () => {
    const otherPurchase = { ...PURCHASE, productId: LIFETIME_PRODUCT_ID };

    const result = await purchaseWithEvents(purchaseListeners, [otherPurchase, PURCHASE]);

    expect(result.value.proof).toEqual(PROOF);
  });

  test('resolves from the returned payload when no event arrives', async () => {
    library.requestPurchase.mockResolvedValue(PURCHASE);

    const result = await nativeStoreClient.requestPurchase(SUBSCRIPTION, 'billing');

    expect(result.value.proof).toEqual(PROOF);
  });

  test('leaves the transaction unfinished', async () => {
    await purchaseWithEvents(purchaseListeners, [PURCHASE]);

    expect(library.finishTransaction).not.toHaveBeenCalled();
  });

  test('reports a pending purchase state as a failure', async () => {
    const result = await purchaseWithEvents(purchaseListeners, [
      { ...PURCHASE, purchaseState: 'pending' },
    ]);

    expect(result.error).toEqual({ code: 'purchase-pending' });
  });

  test.each([
    ['user-cancelled', 'canceled'],
    ['deferred-payment', 'purchase-pending'],
    ['already-owned', 'already-owned'],
    ['billing-unavailable', 'payment-refused'],
    ['network-error', 'store-unavailable'],
    ['a-future-code', 'store-unavailable'],
  ])('reports the error event %s as %s', async (code, expectedCode) => {
    const result = await purchaseWithEvents(errorListeners, [{ code }]);

    expect(result.error).toEqual({ code: expectedCode });
  });

  test('reports a rejection by its code', async () => {
    library.requestPurchase.mockRejectedValue(
      Object.assign(new Error(), { code: 'user-cancelled' }),
    );

    const result = await nativeStoreClient.requestPurchase(SUBSCRIPTION, 'billing');

    expect(result.error).toEqual({ code: 'canceled' });
  });

  test('removes its listeners', async () => {
    await purchaseWithEvents(errorListeners, [{ code: 'user-cancelled' }]);

    expect([...purchaseListeners, ...errorListeners]).toEqual([]);
  });
});

describe('listTransactions', () => {
  test('includes expired purchases', async () => {
    await nativeStoreClient.listTransactions();

    expect(library.getAvailablePurchases).toHaveBeenCalledWith({
      onlyIncludeActiveItemsIOS: false,
    });
  });

  test('does not cause a sign-in prompt', async () => {
    await nativeStoreClient.listTransactions();

    expect(library.restorePurchases).not.toHaveBeenCalled();
  });

  test('returns only the latest period of a subscription', async () => {
    const { value } = await nativeStoreClient.listTransactions();

    expect(value).toMatchObject([{ proof: { purchaseToken: 'renewal' } }]);
  });

  test.each([{ productId: 'another_product' }, { purchaseToken: null }])(
    'omits a purchase with %j',
    async (changes) => {
      library.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, ...changes }]);

      expect((await nativeStoreClient.listTransactions()).value).toEqual([]);
    },
  );
});

test('finishing covers every period, without consuming, even if one fails', async () => {
  library.finishTransaction.mockRejectedValueOnce(new Error('Transaction not found'));
  const { value } = await nativeStoreClient.listTransactions();

  await value[0].finishTransaction();

  expect(library.finishTransaction.mock.calls).toEqual([
    [{ purchase: RENEWAL, isConsumable: false }],
    [{ purchase: PURCHASE, isConsumable: false }],
  ]);
});

test('restoreTransactions reports a dismissed sign-in prompt as canceled', async () => {
  library.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

  expect((await nativeStoreClient.restoreTransactions()).error).toEqual({ code: 'canceled' });
});

test('a failed connection is reported as an unavailable store', async () => {
  library.initConnection.mockRejectedValue({ code: 'init-connection' });

  expect((await nativeStoreClient.listTransactions()).error).toEqual({ code: 'store-unavailable' });
});

test('a subscriber receives a transaction that no request caused', () => {
  const listener = jest.fn();
  nativeStoreClient.subscribeToTransactions(listener);

  emitEvents(purchaseListeners, [PURCHASE]);

  expect(listener.mock.calls).toMatchObject([[{ proof: PROOF }]]);
});

test('the subscription settings open at this app’s product', async () => {
  await nativeStoreClient.openSubscriptionSettings();

  expect(library.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: SKU,
    packageNameAndroid: 'app.example',
  });
});
