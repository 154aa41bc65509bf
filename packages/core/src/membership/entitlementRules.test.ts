import { LIFETIME_PRODUCT_ID, SUBSCRIPTION_PRODUCT_ID } from '../api/entitlement';
import { deriveEntitlement, isMember } from './entitlementRules';

const NOW = new Date('2025-03-02T00:00:00Z');
const PAST = new Date('2025-03-01T00:00:00Z');
const FUTURE = new Date('2025-04-01T00:00:00Z');

const subscription = { productId: SUBSCRIPTION_PRODUCT_ID, isTrial: false, expiresAt: FUTURE };
const lifetime = { productId: LIFETIME_PRODUCT_ID, isTrial: false, expiresAt: null };
const refundedLifetime = { ...lifetime, expiresAt: PAST };

test.each([
  ['no purchase', 'none', []],
  ['a trial', 'trial', [{ ...subscription, isTrial: true }]],
  ['a paid period', 'active', [subscription]],
  ['a period that ends now', 'expired', [{ ...subscription, expiresAt: NOW }]],
  ['a lifetime purchase beside a subscription', 'lifetime', [subscription, lifetime]],
  ['a refunded lifetime purchase', 'expired', [refundedLifetime]],
  ['a subscription beside a refund', 'active', [subscription, refundedLifetime]],
])('%s gives the status %s', (_description, expectedStatus, terms) => {
  expect(deriveEntitlement(terms, NOW.getTime()).status).toBe(expectedStatus);
});

test('reports the product and expiry of the purchase that lasts longest', () => {
  expect(deriveEntitlement([refundedLifetime, subscription], NOW.getTime())).toMatchObject({
    productId: SUBSCRIPTION_PRODUCT_ID,
    expiresAt: '2025-04-01T00:00:00.000Z',
  });
});

test.each([
  ['none', false],
  ['trial', true],
  ['active', true],
  ['lifetime', true],
  ['expired', false],
])('isMember for the status %s is %s', (status, expected) => {
  expect(isMember({ status })).toBe(expected);
});
