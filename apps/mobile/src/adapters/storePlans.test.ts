import { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '@app/core/api/entitlement';
import { fetchProducts, isEligibleForIntroOfferIOS } from 'expo-iap';
import { fetchPlans } from './storePlans';

jest.mock('expo-iap', () => ({ fetchProducts: jest.fn(), isEligibleForIntroOfferIOS: jest.fn() }));

const LIFETIME = {
  id: LIFETIME_PRODUCT_ID,
  type: 'in-app',
  platform: 'ios',
  displayPrice: '£39.99',
};
const APPLE_SUBSCRIPTION = {
  id: SUBSCRIPTION_PRODUCT_ID,
  type: 'subs',
  platform: 'ios',
  displayPrice: '£19.99',
  subscriptionGroupIdIOS: 'group',
  subscriptionPeriodUnitIOS: 'year',
  subscriptionPeriodNumberIOS: '1',
  subscriptionOffers: [
    { type: 'promotional', paymentMode: 'free-trial', period: { unit: 'month', value: 1 } },
    {
      type: 'introductory',
      paymentMode: 'free-trial',
      period: { unit: 'week', value: 2 },
      periodCount: 1,
    },
  ],
};
const PAID_PHASE = { formattedPrice: '£2.99', billingPeriod: 'P1M', billingCycleCount: 0 };
const FREE_PHASE = { formattedPrice: 'Free', billingPeriod: 'P1W', billingCycleCount: 1 };
const BASE_OFFER = createGoogleOffer('base', 'pay-as-you-go', [PAID_PHASE]);

function createGoogleOffer(offerTokenAndroid, paymentMode, pricingPhaseList) {
  return {
    type: 'introductory',
    offerTokenAndroid,
    paymentMode,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

function fetchPlansFor(...products) {
  jest.mocked(fetchProducts).mockResolvedValue(products);
  return fetchPlans();
}

async function fetchGooglePlan(...subscriptionOffers) {
  const product = {
    id: SUBSCRIPTION_PRODUCT_ID,
    type: 'subs',
    platform: 'android',
    displayPrice: 'Free',
  };
  const [plan] = await fetchPlansFor({ ...product, subscriptionOffers });
  return plan;
}

test('requests both kinds of product', async () => {
  await fetchPlansFor(LIFETIME);

  expect(fetchProducts).toHaveBeenLastCalledWith({
    skus: [SUBSCRIPTION_PRODUCT_ID, LIFETIME_PRODUCT_ID],
    type: 'all',
  });
});

test('lists the subscription before the lifetime plan', async () => {
  expect(await fetchPlansFor(LIFETIME, APPLE_SUBSCRIPTION)).toMatchObject([
    { displayPrice: '£19.99', billingPeriod: { unit: 'year', count: 1 } },
    { displayPrice: '£39.99' },
  ]);
});

test('rejects when the store could fetch no product', async () => {
  const unfetchedProduct = { ...LIFETIME, platform: 'android', productStatusAndroid: 'not-found' };

  await expect(fetchPlansFor(unfetchedProduct)).rejects.toThrow('offers none');
});

test.each([
  [['group'], { unit: 'week', count: 2 }],
  [[], undefined],
])('with eligibility for the App Store groups %j, the trial is %j', async (groupIds, expected) => {
  jest.mocked(isEligibleForIntroOfferIOS).mockImplementation(async (id) => groupIds.includes(id));

  const [plan] = await fetchPlansFor(APPLE_SUBSCRIPTION);

  expect(plan.trialPeriod).toEqual(expected);
});

test('prefers Google Play’s trial offer, with the price that follows the trial', async () => {
  const trialOffer = createGoogleOffer('trial', 'free-trial', [FREE_PHASE, PAID_PHASE]);

  expect(await fetchGooglePlan(BASE_OFFER, trialOffer)).toEqual({
    productId: SUBSCRIPTION_PRODUCT_ID,
    displayPrice: '£2.99',
    billingPeriod: { unit: 'month', count: 1 },
    trialPeriod: { unit: 'week', count: 1 },
    offerToken: 'trial',
  });
});

test('uses Google Play’s base plan rather than an offer with a discounted phase', async () => {
  const discountedPhase = { ...PAID_PHASE, formattedPrice: '£0.99', billingCycleCount: 3 };
  const discountOffer = createGoogleOffer('discount', 'pay-as-you-go', [
    discountedPhase,
    PAID_PHASE,
  ]);

  expect(await fetchGooglePlan(discountOffer, BASE_OFFER)).toMatchObject({
    offerToken: 'base',
    trialPeriod: undefined,
  });
});

test.each([
  ['P3D', 3, 'day'],
  ['P4W2D', 30, 'day'],
  ['P6M', 6, 'month'],
  ['P1Y', 1, 'year'],
])('reads the period %s as %i of the unit %s', async (billingPeriod, count, unit) => {
  const offer = createGoogleOffer('base', 'pay-as-you-go', [{ ...PAID_PHASE, billingPeriod }]);

  expect((await fetchGooglePlan(offer)).billingPeriod).toEqual({ unit, count });
});
