import { HOUR_MS } from '@app/core/common/durations';
import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../test/setUpTestServer';
import {
  createAsset,
  createRegistration,
  registerDevice,
  registerMember,
  sendRequest,
} from '../test/testDevice';

const DOC_ID = randomUUID();
const UNKNOWN_CODE = { kind: 'recovery-code', recoveryCode: '0'.repeat(32) };

const server = setUpTestServer();

const postRegistration = (body) => sendRequest(server, 'POST', '/v1/accounts', { body });
const requestToken = ({ deviceSecret }) =>
  sendRequest(server, 'POST', '/v1/tokens', { body: { deviceSecret } });

async function createRecoveryCredential(device) {
  const { body } = await device.callApi('POST', '/v1/account/recovery-code');
  return { kind: 'recovery-code', recoveryCode: body.recoveryCode };
}

async function linkDevice(device, credential) {
  const response = await device.callApi('POST', '/v1/link', { body: credential });
  await device.refreshSession();
  return response;
}

async function serializeTables(tableNames: string[]) {
  const results = await Promise.all(tableNames.map((name) => server.pool.query(`table ${name}`)));
  return JSON.stringify(results.map((result) => result.rows));
}

describe('registration', () => {
  test('starts an account without a membership or data', async () => {
    const device = await registerDevice(server);

    expect(await device.getAccount()).toMatchObject({
      accountId: device.accountId,
      entitlement: { status: 'none', productId: null, expiresAt: null },
      usedBytes: 0,
      cloudDataDeletedAt: null,
    });
  });

  test('accepts concurrent duplicates', async () => {
    const registration = createRegistration();

    const responses = await Promise.all([1, 2, 3].map(() => postRegistration(registration)));

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  });

  test('does not admit a new secret to a known accountId', async () => {
    const { accountId } = await registerDevice(server);
    const registration = { ...createRegistration(), accountId };

    const response = await postRegistration(registration);

    expect(response).toMatchObject({ status: 409, body: { code: 'account-exists' } });
    expect((await requestToken(registration)).body.code).toBe('unknown-device');
  });

  test('rejects a secret of fewer than 256 bits', async () => {
    expect((await postRegistration({ accountId: randomUUID(), deviceSecret: 'abc' })).status).toBe(
      400,
    );
  });

  test('stores neither the device secret nor the recovery code', async () => {
    const device = await registerDevice(server);
    const { recoveryCode } = await createRecoveryCredential(device);

    const storedText = await serializeTables(['accounts', 'devices']);

    expect(storedText).not.toMatch(new RegExp(`${device.deviceSecret}|${recoveryCode}`, 'i'));
  });
});

describe('linking', () => {
  let member;
  let newDevice;

  beforeEach(async () => {
    member = await registerMember(server);
    newDevice = await registerDevice(server);
    await member.putDocument(DOC_ID);
  });

  test('a preview describes the library without joining it', async () => {
    const body = await createRecoveryCredential(member);

    const preview = await newDevice.callApi('POST', '/v1/link/preview', { body });

    expect(preview.body).toMatchObject({ accountId: member.accountId, documentCount: 1 });
    expect((await newDevice.getAccount()).accountId).toBe(newDevice.accountId);
  });

  test('a restored purchase gives access to the library', async () => {
    await linkDevice(newDevice, { kind: 'purchase', proof: member.proof });

    expect((await newDevice.getDocument(DOC_ID)).status).toBe(200);
  });

  test('a recovery code gives access after a lapse', async () => {
    const credential = await createRecoveryCredential(member);
    await member.expireMembership();

    await linkDevice(newDevice, credential);

    expect((await newDevice.getDocument(DOC_ID)).status).toBe(200);
  });

  test('can be repeated after a lost reply', async () => {
    const credential = await createRecoveryCredential(member);
    await linkDevice(newDevice, credential);

    expect((await linkDevice(newDevice, credential)).body.accountId).toBe(member.accountId);
  });

  test('invalidates the token of the previous account', async () => {
    await newDevice.callApi('POST', '/v1/link', { body: await createRecoveryCredential(member) });

    expect((await newDevice.callApi('GET', '/v1/account')).body.code).toBe('invalid-token');
  });

  test('is not undone by repeating the registration', async () => {
    await linkDevice(newDevice, await createRecoveryCredential(member));

    await postRegistration({
      accountId: newDevice.accountId,
      deviceSecret: newDevice.deviceSecret,
    });

    await newDevice.refreshSession();
    expect((await newDevice.getAccount()).accountId).toBe(member.accountId);
  });

  test('rejects a purchase that the store does not verify', async () => {
    const proof = { ...member.proof, purchaseToken: 'unknown' };

    expect((await linkDevice(newDevice, { kind: 'purchase', proof })).body.code).toBe(
      'invalid-purchase',
    );
  });

  test('rejects a recovery code that was replaced', async () => {
    const oldCredential = await createRecoveryCredential(member);
    await createRecoveryCredential(member);

    expect((await linkDevice(newDevice, oldCredential)).body.code).toBe('invalid-recovery-code');
  });

  test("an account's last device takes its membership with it", async () => {
    const response = await linkDevice(member, await createRecoveryCredential(newDevice));

    expect(response.body.entitlement.status).toBe('lifetime');
  });

  test('the membership stays with an account that has another device', async () => {
    await linkDevice(newDevice, await createRecoveryCredential(member));

    await linkDevice(newDevice, await createRecoveryCredential(await registerDevice(server)));

    expect((await member.getAccount()).entitlement.status).toBe('lifetime');
  });

  test.each([
    ['at once', 0, 429],
    ['an hour later', HOUR_MS, 200],
  ])(
    'after 20 wrong codes, a correct code %s (%i ms) answers %i',
    async (_description, delayMs, expectedStatus) => {
      const credential = await createRecoveryCredential(member);
      await Promise.all(
        Array.from({ length: 20 }, () =>
          newDevice.callApi('POST', '/v1/link/preview', { body: UNKNOWN_CODE }),
        ),
      );
      server.clock.advanceTime(delayMs);
      await newDevice.refreshSession();

      expect((await linkDevice(newDevice, credential)).status).toBe(expectedStatus);
    },
  );
});

describe('deleting cloud data', () => {
  const asset = createAsset();
  let member;
  let account;

  beforeEach(async () => {
    member = await registerMember(server);
    await member.putAsset(asset);
    await member.putDocument(DOC_ID, { assetHashes: [asset.hash] });
    account = (await member.callApi('DELETE', '/v1/account/cloud-data')).body;
  });

  test('leaves no document and no tombstone', async () => {
    await member.refreshSession();

    expect((await member.listChanges()).changes).toEqual([]);
  });

  test('deletes the assets', async () => {
    await member.refreshSession();

    expect((await member.getAsset(asset.hash)).status).toBe(404);
  });

  test('rejects an upload from a device that has not seen the deletion', async () => {
    expect((await member.putDocument(DOC_ID)).body.code).toBe('epoch-mismatch');
  });

  test('reports the deletion, so that devices turn sync off', () => {
    expect(account.cloudDataDeletedAt).toBe(new Date(server.clock.getTimeMs()).toISOString());
  });

  test('frees the storage and keeps the membership', () => {
    expect(account).toMatchObject({ usedBytes: 0, entitlement: { status: 'lifetime' } });
  });
});

describe('deleting the account', () => {
  let member;

  beforeEach(async () => {
    member = await registerMember(server);
    await member.putAsset(createAsset());
    await member.putDocument(DOC_ID);
    await member.callApi('POST', '/v1/feedback', {
      body: { id: randomUUID(), contact: '', body: 'Hi' },
    });
    await member.callApi('DELETE', '/v1/account');
  });

  test('leaves none of its rows', async () => {
    const tableNames = [
      'accounts',
      'devices',
      'documents',
      'mutations',
      'assets',
      'purchases',
      'feedback',
    ];

    expect(await serializeTables(tableNames)).not.toContain(member.accountId);
  });

  test('is reported to its devices', async () => {
    expect(await requestToken(member)).toMatchObject({
      status: 410,
      body: { code: 'account-deleted' },
    });
  });

  test('lets a new account restore the purchase', async () => {
    const newDevice = await registerDevice(server);

    const response = await newDevice.submitPurchase(member.proof);

    expect(response.body).toMatchObject({
      owner: 'this-account',
      entitlement: { status: 'lifetime' },
    });
  });
});
