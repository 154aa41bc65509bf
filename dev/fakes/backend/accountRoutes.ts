import type { ApiResult } from '@app/core/api/client/apiRequest';
import { feedbackSchema } from '@app/core/api/feedback';
import { linkCredentialSchema } from '@app/core/api/link';
import { purchaseProofSchema, type PurchaseProof } from '@app/core/api/purchases';
import { recoveryCodeSchema } from '@app/core/api/recoveryCode';
import {
  describeAccount,
  eraseCloudData,
  getEntitlement,
  type BackendState,
  type FakeAccount,
} from './backendState';
import { createFailure, createSuccess, type FakeRoute } from './fakeRoute';

/** Returns the account that owns the purchase. One without an owner goes to `caller`. */
function recordPurchase(
  state: BackendState,
  caller: FakeAccount,
  { purchaseToken }: PurchaseProof,
): ApiResult<FakeAccount> {
  const purchase = state.ledger.findPurchase(purchaseToken);
  if (purchase === undefined) return createFailure('invalid-purchase');
  if (purchase.isPending) return createFailure('purchase-pending');

  const accounts = [...state.accounts.values()];
  const ownerId = state.accountIdsByPurchaseToken.get(purchaseToken);
  const owner =
    accounts.find(({ accountId }) => accountId === ownerId) ??
    accounts.find(({ billingToken }) => billingToken === purchase.billingToken) ??
    caller;
  state.accountIdsByPurchaseToken.set(purchaseToken, owner.accountId);
  return createSuccess(owner);
}

function resolveLinkTarget(
  state: BackendState,
  caller: FakeAccount,
  body: unknown,
): ApiResult<FakeAccount> {
  const credential = linkCredentialSchema.parse(body);
  if (credential.kind === 'purchase') return recordPurchase(state, caller, credential.proof);

  const target = [...state.accounts.values()].find(
    ({ recoveryCode }) => recoveryCode === credential.recoveryCode,
  );
  return target ? createSuccess(target) : createFailure('invalid-recovery-code');
}

/** The last device to leave an account takes its purchases along. */
function moveOrphanedPurchases(state: BackendState, sourceId: string, targetId: string): void {
  if ([...state.accountIdsByDeviceSecret.values()].includes(sourceId)) return;
  for (const [purchaseToken, ownerId] of state.accountIdsByPurchaseToken) {
    if (ownerId === sourceId) state.accountIdsByPurchaseToken.set(purchaseToken, targetId);
  }
}

export const ACCOUNT_ROUTES: readonly FakeRoute[] = [
  {
    pattern: /^GET \/v1\/account$/,
    handleRequest: ({ state, account }) => createSuccess(describeAccount(state, account)),
  },
  {
    pattern: /^DELETE \/v1\/account$/,
    successStatus: 204,
    handleRequest: ({ state, account }) =>
      createSuccess(void state.accounts.delete(account.accountId)),
  },
  {
    pattern: /^DELETE \/v1\/account\/cloud-data$/,
    handleRequest: ({ state, account }) => {
      eraseCloudData(state, account);
      account.cloudDataDeletedAt = new Date(state.clock.getTimeMs()).toISOString();
      return createSuccess(describeAccount(state, account));
    },
  },
  {
    pattern: /^POST \/v1\/account\/recovery-code$/,
    handleRequest: ({ state, account }) => {
      account.recoveryCode = recoveryCodeSchema.parse(state.createId());
      return createSuccess({ recoveryCode: account.recoveryCode });
    },
  },
  {
    pattern: /^POST \/v1\/purchases$/,
    handleRequest: ({ state, account, body }) => {
      const owner = recordPurchase(state, account, purchaseProofSchema.parse(body));
      if (!owner.ok) return owner;
      return createSuccess({
        owner: owner.value === account ? 'this-account' : 'other-account',
        entitlement: getEntitlement(state, account),
      });
    },
  },
  {
    pattern: /^POST \/v1\/link\/preview$/,
    handleRequest: ({ state, account, body }) => {
      const target = resolveLinkTarget(state, account, body);
      return target.ok ? createSuccess(describeAccount(state, target.value)) : target;
    },
  },
  {
    pattern: /^POST \/v1\/link$/,
    handleRequest: ({ state, account, deviceSecret, body }) => {
      const target = resolveLinkTarget(state, account, body);
      if (!target.ok) return target;

      state.accountIdsByDeviceSecret.set(deviceSecret, target.value.accountId);
      moveOrphanedPurchases(state, account.accountId, target.value.accountId);
      return createSuccess(describeAccount(state, target.value));
    },
  },
  {
    pattern: /^POST \/v1\/feedback$/,
    successStatus: 202,
    handleRequest: ({ state, account, body }) => {
      const feedback = feedbackSchema.parse(body);
      state.feedbackMessages.set(feedback.id, { ...feedback, accountId: account.accountId });
      return createSuccess(undefined);
    },
  },
];
