import { ACCESS_TOKEN_LIFETIME_SECONDS } from '@app/core/api/limits';
import { unwrapResult } from '@app/core/sync/syncRun';
import { randomUUID } from 'node:crypto';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import {
  createClient,
  createMemberClient,
  matchFailure,
  setUpContractTargets,
} from './contractTargets';

describe.each(setUpContractTargets())('%s', (_name, getTarget) => {
  test('registers a new device under its own account id', async () => {
    const { session } = createClient(getTarget());
    const accountId = await session.loadAccountId();

    expect(await session.refreshAccount()).toMatchObject({
      value: { accountId, entitlement: { status: 'none' }, cloudDataDeletedAt: null, usedBytes: 0 },
    });
  });

  test('gives a device whose account id is taken a new account', async () => {
    const { target, accountId } = await createMemberClient(getTarget());
    const createId = jest.fn(() => randomUUID()).mockReturnValueOnce(accountId);
    const { session } = createClient(target, { ...createFakeDevice(target), createId });

    const account = unwrapResult(await session.refreshAccount());

    expect(account.accountId).not.toBe(accountId);
  });

  test('an expired token is replaced silently', async () => {
    const { target, session } = await createMemberClient(getTarget());
    const sendHttpRequest = jest.spyOn(target, 'sendHttpRequest');
    await target.clock.advanceTime(2 * ACCESS_TOKEN_LIFETIME_SECONDS * 1000);

    const result = await session.refreshAccount();

    expect(result.ok).toBe(true);
    expect(sendHttpRequest).toHaveBeenCalledWith(expect.objectContaining({ path: '/v1/tokens' }));
  });

  test("reports another account's purchase without granting it", async () => {
    const { target, credential } = await createMemberClient(getTarget());

    expect(await createClient(target).api.submitPurchase(credential.proof)).toMatchObject({
      value: { owner: 'other-account', entitlement: { status: 'none' } },
    });
  });

  test('refuses a purchase that awaits approval', async () => {
    const { target, api, credential } = await createMemberClient(getTarget());
    const proof = target.ledger.addPurchase({ ...credential.proof, isPending: true });

    expect(await api.submitPurchase(proof)).toEqual(matchFailure('purchase-pending'));
  });

  test('previews a link without moving the device', async () => {
    const { target, accountId, credential } = await createMemberClient(getTarget());
    const { api, session } = createClient(target);

    const preview = unwrapResult(await api.previewLink(credential));

    expect(preview).toMatchObject({ accountId, entitlement: { status: 'trial' } });
    expect(unwrapResult(await session.refreshAccount()).accountId).not.toBe(accountId);
  });

  test('a device linked by recovery code keeps the account after a restart', async () => {
    const { target, api, accountId } = await createMemberClient(getTarget());
    const { recoveryCode } = unwrapResult(await api.createRecoveryCode());
    const { session, device } = createClient(target);

    await session.linkAccount({ kind: 'recovery-code', recoveryCode });

    expect(await createClient(target, device).session.loadAccountId()).toBe(accountId);
  });

  test('a session that missed the response to a link adopts the new account', async () => {
    const { target, accountId, credential } = await createMemberClient(getTarget());
    const { session, device } = createClient(target);
    await session.refreshAccount();
    await createClient(target, device).session.linkAccount(credential);

    await session.refreshAccount();

    expect(session.getState().accountId).toBe(accountId);
  });

  test('a new recovery code invalidates the previous one', async () => {
    const { target, api } = await createMemberClient(getTarget());
    const { recoveryCode } = unwrapResult(await api.createRecoveryCode());

    await api.createRecoveryCode();

    expect(
      await createClient(target).api.previewLink({ kind: 'recovery-code', recoveryCode }),
    ).toEqual(matchFailure('invalid-recovery-code'));
  });

  test('deleting the cloud data keeps the membership', async () => {
    const { session } = await createMemberClient(getTarget());

    expect(await session.deleteCloudData()).toMatchObject({
      value: { entitlement: { status: 'trial' }, cloudDataDeletedAt: expect.any(String) },
    });
  });

  test('after an account is deleted, its other device continues with a new account', async () => {
    const { target, session, credential } = await createMemberClient(getTarget());
    const otherSession = createClient(target).session;
    await otherSession.linkAccount(credential);

    unwrapResult(await session.deleteAccount());

    expect(await otherSession.refreshAccount()).toEqual(matchFailure('account-deleted'));
    expect(await otherSession.refreshAccount()).toMatchObject({
      value: { entitlement: { status: 'none' } },
    });
  });

  test('accepts feedback from a non-member, also when it is repeated', async () => {
    const { api } = createClient(getTarget());
    const feedback = { id: randomUUID(), contact: '', body: 'The locus tool is great.' };

    const results = [await api.sendFeedback(feedback), await api.sendFeedback(feedback)];

    expect(results).toMatchObject([{ ok: true }, { ok: true }]);
  });
});
