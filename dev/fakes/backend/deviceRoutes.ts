import { registrationSchema, tokenRequestSchema } from '@app/core/api/account';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from '@app/core/api/limits';
import { SECOND_MS } from '@app/core/common/durations';
import {
  createFailure,
  createSuccess,
  type FakeRoute,
  type FakeSession,
  type PublicRequest,
} from './fakeRoute';

/** A fake access token is unsigned: the device secret, the account id and the expiry. */
export function authenticateRequest({ state, headers }: PublicRequest): FakeSession | undefined {
  const [deviceSecret = '', accountId = '', expiryMs] =
    headers.authorization?.replace('Bearer ', '').split('.') ?? [];
  const account = state.accounts.get(accountId);
  const isValid =
    state.accountIdsByDeviceSecret.get(deviceSecret) === accountId &&
    Number(expiryMs) > state.clock.getTimeMs();
  return account && isValid ? { account, deviceSecret } : undefined;
}

export const DEVICE_ROUTES: readonly FakeRoute<PublicRequest>[] = [
  {
    pattern: /^POST \/v1\/accounts$/,
    successStatus: 204,
    handleRequest: ({ state, body }) => {
      const { accountId, deviceSecret } = registrationSchema.parse(body);
      if (state.accountIdsByDeviceSecret.has(deviceSecret)) return createSuccess(undefined);
      if (state.accounts.has(accountId)) return createFailure('account-exists');

      state.accountIdsByDeviceSecret.set(deviceSecret, accountId);
      state.accounts.set(accountId, {
        accountId,
        billingToken: state.createId(),
        syncEpoch: state.createId(),
        cloudDataDeletedAt: null,
        recoveryCode: undefined,
        latestVersion: 0,
        entries: new Map(),
        assets: new Map(),
        appliedWrites: new Map(),
      });
      return createSuccess(undefined);
    },
  },
  {
    pattern: /^POST \/v1\/tokens$/,
    handleRequest: ({ state, body }) => {
      const { deviceSecret } = tokenRequestSchema.parse(body);
      const accountId = state.accountIdsByDeviceSecret.get(deviceSecret);
      if (accountId === undefined) return createFailure('unknown-device');
      if (!state.accounts.has(accountId)) return createFailure('account-deleted');

      const expiryMs = state.clock.getTimeMs() + ACCESS_TOKEN_LIFETIME_SECONDS * SECOND_MS;
      return createSuccess({
        accessToken: [deviceSecret, accountId, expiryMs].join('.'),
        expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS,
      });
    },
  },
];
