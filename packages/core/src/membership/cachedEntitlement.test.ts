import { DAY_MS } from '../common/durations';
import { getEffectiveEntitlement } from './cachedEntitlement';
import { createCachedEntitlement, EXPIRY_MS } from './test/createCachedEntitlement';

test('a device without a cache has no entitlement', () => {
  expect(getEffectiveEntitlement(null, EXPIRY_MS).status).toBe('none');
});

describe.each(['trial', 'active'] as const)('a cached status of %s', (status) => {
  const cache = createCachedEntitlement({ status });

  test('holds for 7 days after expiresAt', () => {
    expect(getEffectiveEntitlement(cache, EXPIRY_MS + 7 * DAY_MS).status).toBe(status);
  });

  test('expires once those 7 days have passed', () => {
    expect(getEffectiveEntitlement(cache, EXPIRY_MS + 7 * DAY_MS + 1).status).toBe('expired');
  });
});

test('an expiry that the server reported gets no grace period', () => {
  const cache = createCachedEntitlement({ status: 'expired' });

  expect(getEffectiveEntitlement(cache, EXPIRY_MS + 1).status).toBe('expired');
});

test('a lifetime entitlement never expires offline', () => {
  const cache = createCachedEntitlement({ status: 'lifetime', expiresAt: null });

  expect(getEffectiveEntitlement(cache, EXPIRY_MS + 10_000 * DAY_MS).status).toBe('lifetime');
});

test('a clock that is a year ahead does not end a membership that the server just confirmed', () => {
  const deviceTimeMs = EXPIRY_MS + 365 * DAY_MS;
  const cache = createCachedEntitlement({}, deviceTimeMs);

  expect(getEffectiveEntitlement(cache, deviceTimeMs).status).toBe('active');
});
