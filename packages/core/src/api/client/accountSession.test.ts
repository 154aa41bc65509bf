import { createFakeBackend } from '../../../../../dev/fakes/backend/fakeBackend';
import { createFakeDevice } from '../../../../../dev/fakes/fakeDevice';
import { createAccountSession } from './accountSession';
import { createApiClient } from './apiClient';

test('the account id is generated offline and survives a restart', async () => {
  const device = createFakeDevice({ sendHttpRequest: async () => undefined });
  const firstAccountId = await createAccountSession(device).loadAccountId();

  const accountId = await createAccountSession(device).loadAccountId();

  expect(accountId).toMatch(/^[0-9a-f-]{36}$/);
  expect(accountId).toBe(firstAccountId);
});

test('a failed read of secure storage does not replace the identity', async () => {
  const device = createFakeDevice(createFakeBackend());
  const accountId = await createAccountSession(device).loadAccountId();
  jest.spyOn(device.secureStorage, 'readValue').mockRejectedValueOnce(new Error('Locked'));
  const session = createAccountSession(device);

  const accountIds = [await session.loadAccountId(), await session.loadAccountId()];

  expect(accountIds).toEqual([undefined, accountId]);
});

test('an identity that cannot be stored is not registered', async () => {
  const backend = createFakeBackend();
  const device = createFakeDevice(backend);
  jest.spyOn(device.secureStorage, 'writeValue').mockRejectedValue(new Error('Locked'));

  const result = await createAccountSession(device).refreshAccount();

  expect(result).toEqual({ ok: false, error: { code: 'identity-unavailable' } });
  expect(backend.accounts.size).toBe(0);
});

test('a new identity registers before it requests a token', async () => {
  const sendHttpRequest = jest.fn(createFakeBackend().sendHttpRequest);

  await createAccountSession(createFakeDevice({ sendHttpRequest })).refreshAccount();

  const paths = sendHttpRequest.mock.calls.map(([{ path }]) => path);
  expect(paths).toEqual(['/v1/accounts', '/v1/tokens', '/v1/account']);
});

test('concurrent first requests register once', async () => {
  const sendHttpRequest = jest.fn(createFakeBackend().sendHttpRequest);
  const api = createApiClient(
    createAccountSession(createFakeDevice({ sendHttpRequest })).sendRequest,
  );

  await Promise.all([api.createRecoveryCode(), api.createRecoveryCode()]);

  expect(sendHttpRequest.mock.calls.filter(([{ path }]) => path === '/v1/accounts')).toHaveLength(
    1,
  );
});

test('a registration that failed offline is repeated', async () => {
  const device = createFakeDevice(createFakeBackend());
  const session = createAccountSession(device);
  device.network.setConnected(false);
  await session.refreshAccount();
  device.network.setConnected(true);

  const result = await session.refreshAccount();

  expect(result.ok).toBe(true);
});
