import { HOUR_MS } from '@app/core/common/durations';
import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../test/setUpTestServer';
import { createAsset, registerMember } from '../test/testDevice';

const DOC_ID = randomUUID();

const server = setUpTestServer({ storageQuotaBytes: 1000 });
const asset = createAsset(300);
const assetHashes = [asset.hash];
let member;

beforeEach(async () => {
  member = await registerMember(server);
});

describe('assets', () => {
  test('returns an asset as it was uploaded', async () => {
    await member.putAsset(asset);

    expect((await member.getAsset(asset.hash)).body).toEqual({ dataUri: asset.dataUri });
  });

  test('rejects data that does not match the hash', async () => {
    expect((await member.putAsset({ ...createAsset(), hash: asset.hash })).status).toBe(400);
  });

  test('rejects an upload after a lapse', async () => {
    await member.expireMembership();

    expect((await member.putAsset(asset)).status).toBe(403);
  });

  test('names the assets that a document still needs', async () => {
    const missingHash = createAsset().hash;
    await member.putAsset(asset);

    const response = await member.putDocument(DOC_ID, { assetHashes: [asset.hash, missingHash] });

    expect(response.body).toMatchObject({ code: 'assets-missing', assetHashes: [missingHash] });
  });

  test("does not accept another account's copy of an asset", async () => {
    await (await registerMember(server)).putAsset(asset);

    expect((await member.putDocument(DOC_ID, { assetHashes })).body.code).toBe('assets-missing');
  });
});

describe('garbage collection', () => {
  async function runJobsAfter(durationMs: number) {
    server.clock.advanceTime(durationMs);
    await server.runDueJobs();
    await member.refreshSession();
  }

  beforeEach(() => member.putAsset(asset));

  test.each(['putDocument', 'deleteDocument'])(
    '%s deletes an asset with its last reference',
    async (write) => {
      await member.putDocument(DOC_ID, { assetHashes });

      await member[write](DOC_ID, { baseVersion: 1 });

      expect((await member.getAsset(asset.hash)).status).toBe(404);
    },
  );

  test('keeps an asset that another document refers to', async () => {
    await member.putDocument(DOC_ID, { assetHashes });
    await member.putDocument(randomUUID(), { assetHashes });

    await member.deleteDocument(DOC_ID, { baseVersion: 1 });

    expect((await member.getAsset(asset.hash)).status).toBe(200);
  });

  test.each([
    [23, 200],
    [24, 404],
  ])('an asset without a document for %i hours answers %i', async (hourCount, expectedStatus) => {
    await runJobsAfter(hourCount * HOUR_MS);

    expect((await member.getAsset(asset.hash)).status).toBe(expectedStatus);
  });

  test('keeps a referenced asset after 24 hours', async () => {
    await member.putDocument(DOC_ID, { assetHashes });

    await runJobsAfter(24 * HOUR_MS);

    expect((await member.getAsset(asset.hash)).status).toBe(200);
  });
});

describe('storage used', () => {
  beforeEach(async () => {
    await member.putAsset(asset);
    await member.putDocument(DOC_ID, {
      assetHashes,
      content: 'π'.repeat(50),
      thumbnailBase64: btoa('12345'),
    });
  });

  test('is the sum of the bytes of assets, content and thumbnails', async () => {
    expect((await member.getAccount()).usedBytes).toBe(300 + 100 + 5);
  });

  test('counts a repeated asset once', async () => {
    await member.putAsset(asset);

    expect((await member.getAccount()).usedBytes).toBe(405);
  });

  test('returns to zero when the last document is deleted', async () => {
    await member.deleteDocument(DOC_ID, { baseVersion: 1 });

    expect(await member.getAccount()).toMatchObject({ usedBytes: 0, documentCount: 0 });
  });
});

describe('quota', () => {
  test.each([
    [1000, 200],
    [1001, 413],
  ])('a document of %i bytes answers %i', async (byteCount, expectedStatus) => {
    const response = await member.putDocument(DOC_ID, { content: 'x'.repeat(byteCount) });

    expect(response.status).toBe(expectedStatus);
  });

  test('rejects an asset that does not fit beside the documents', async () => {
    await member.putDocument(DOC_ID, { content: 'x'.repeat(800) });

    expect((await member.putAsset(asset)).body.code).toBe('quota-exceeded');
  });

  test('lets an account over a lowered quota shrink a document', async () => {
    await member.putDocument(DOC_ID, { content: 'x'.repeat(900) });
    jest.replaceProperty(server.dependencies.settings, 'storageQuotaBytes', 100);

    const response = await member.putDocument(DOC_ID, { baseVersion: 1, content: 'x'.repeat(800) });

    expect(response.status).toBe(200);
  });
});
