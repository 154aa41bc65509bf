import { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '@app/core/api/entitlement';
import { describePlan, describeTerms } from './describePlan';

const QUARTERLY = {
  productId: SUBSCRIPTION_PRODUCT_ID,
  displayPrice: '7,99 €',
  billingPeriod: { unit: 'month', count: 3 },
};
const WITH_TRIAL = { ...QUARTERLY, trialPeriod: { unit: 'week', count: 2 } };
const LIFETIME = { productId: LIFETIME_PRODUCT_ID, displayPrice: '¥6,000' };

test.each([
  ['Subscribe for 7,99 € / 3 months', QUARTERLY],
  ['Start free trial', WITH_TRIAL],
  ['Buy for ¥6,000', LIFETIME],
])('labels the button "%s"', (expectedLabel, plan) => {
  expect(describePlan(plan).buttonLabel).toBe(expectedLabel);
});

test.each([
  ['7,99 € is charged to your Apple Account now and every 3 months.', QUARTERLY, 'apple'],
  [
    'After the 2-week free trial, 7,99 € is charged to your Google Play account',
    WITH_TRIAL,
    'google',
  ],
  ['renews automatically', QUARTERLY, 'google'],
  ['once. Nothing renews.', LIFETIME, 'apple'],
])('the terms state "%s"', (expectedText, plan, storeName) => {
  expect(describeTerms(plan, storeName)).toContain(expectedText);
});
