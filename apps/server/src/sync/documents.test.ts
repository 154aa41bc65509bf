import { randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTE_COUNT } from '@app/core/api/limits';
import { setUpTestServer } from '../test/setUpTestServer';
import { createUpload, registerDevice, registerMember } from '../test/testDevice';
import { rotateAllEpochs } from './epochs';

const DOC_ID = randomUUID();

const server = setUpTestServer();
let member;

beforeEach(async () => {
  member = await registerMember(server);
});

describe('upload and download', () => {
  test('returns a document as it was uploaded', async () => {
    const upload = createUpload({
      title: "θ's 📐; drop table documents",
      content: JSON.stringify({ text: 'a\0b \ud83d 数学' }),
      thumbnailBase64: btoa('png bytes'),
    });
    await member.putDocument(DOC_ID, upload);

    const response = await member.getDocument(DOC_ID);

    expect(response.body).toEqual({ ...upload, docId: DOC_ID, version: 1 });
  });

  test.each(['GET', 'HEAD'])('%s reports the version as an ETag', async (method) => {
    await member.putDocument(DOC_ID);
    await member.putDocument(DOC_ID, { baseVersion: 1 });

    const response = await member.callApi(method, `/v1/documents/${DOC_ID}`);

    expect(response.headers.get('etag')).toBe('"2"');
  });

  test('serves the thumbnail as a PNG', async () => {
    await member.putDocument(DOC_ID, { thumbnailBase64: btoa('png bytes') });

    const response = await member.callApi('GET', `/v1/documents/${DOC_ID}/thumbnail`);

    expect([response.headers.get('content-type'), response.body]).toEqual([
      'image/png',
      'png bytes',
    ]);
  });

  test('never pairs new content with the previous thumbnail', async () => {
    await member.putDocument(DOC_ID, { thumbnailBase64: btoa('png bytes') });

    await member.putDocument(DOC_ID, { baseVersion: 1, thumbnailBase64: null });

    expect((await member.getDocument(DOC_ID)).body.thumbnailBase64).toBeNull();
  });

  test('stores a board of 10,000 strokes', async () => {
    const content = JSON.stringify(Array(10_000).fill({ points: Array(90).fill(-1234.56) }));

    await member.putDocument(DOC_ID, { content });

    expect((await member.getDocument(DOC_ID)).body.content.length).toBe(content.length);
  });

  test('rejects a body over the limit', async () => {
    const response = await member.putDocument(DOC_ID, {
      content: 'x'.repeat(MAX_UPLOAD_BYTE_COUNT),
    });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload-too-large' } });
  });

  test.each([
    ['title', ''],
    ['content', 'a\0b'],
    ['updatedAt', 'yesterday'],
    ['formatVersion', 2 ** 31],
    ['thumbnailBase64', 'not base64!'],
    ['assetHashes', ['abc']],
  ])('rejects an invalid %s by name', async (field, value) => {
    const response = await member.putDocument(DOC_ID, { [field]: value });

    expect(response.body).toEqual({
      code: 'invalid-request',
      message: expect.stringContaining(field),
    });
  });

  test('rejects a lower formatVersion', async () => {
    await member.putDocument(DOC_ID, { formatVersion: 2 });

    const response = await member.putDocument(DOC_ID, { baseVersion: 1, formatVersion: 1 });

    expect(response).toMatchObject({ status: 409, body: { code: 'format-outdated' } });
  });
});

describe('preconditions', () => {
  test('rejects an unconditional write', async () => {
    const request = { headers: { 'mutation-id': randomUUID() }, body: createUpload() };

    expect((await member.callApi('PUT', `/v1/documents/${DOC_ID}`, request)).status).toBe(428);
  });

  test('rejects creating a document that exists', async () => {
    await member.putDocument(DOC_ID);

    const response = await member.putDocument(DOC_ID);

    expect(response).toMatchObject({
      status: 412,
      body: { current: { version: 1, isDeleted: false } },
    });
  });

  test('rejects a stale base version whatever the device clock says', async () => {
    await member.putDocument(DOC_ID);
    await member.putDocument(DOC_ID, { baseVersion: 1, content: 'first' });

    await member.putDocument(DOC_ID, { baseVersion: 1, updatedAt: '2099-01-01T00:00:00Z' });

    expect((await member.getDocument(DOC_ID)).body.content).toBe('first');
  });

  test('reports no current version for an unknown document', async () => {
    const response = await member.putDocument(DOC_ID, { baseVersion: 4 });

    expect(response).toMatchObject({ status: 412, body: { current: null } });
  });
});

describe('replay', () => {
  const mutationId = randomUUID();

  test('returns the original version after a later write', async () => {
    const otherDevice = await registerDevice(server);
    await otherDevice.callApi('POST', '/v1/link', {
      body: { kind: 'purchase', proof: member.proof },
    });
    await otherDevice.refreshSession();
    await member.putDocument(DOC_ID, { mutationId });
    await otherDevice.putDocument(DOC_ID, { baseVersion: 1, content: 'later' });

    const response = await member.putDocument(DOC_ID, { mutationId });

    expect(response.body).toEqual({ version: 1 });
    expect((await member.getDocument(DOC_ID)).body.content).toBe('later');
  });

  test('applies concurrent duplicates once', async () => {
    const responses = await Promise.all(
      [1, 2, 3].map(() => member.putDocument(DOC_ID, { mutationId })),
    );

    expect(responses.map(({ body }) => body.version)).toEqual([1, 1, 1]);
  });

  test('acknowledges a repeated delete', async () => {
    await member.putDocument(DOC_ID);
    await member.deleteDocument(DOC_ID, { baseVersion: 1, mutationId });

    const response = await member.deleteDocument(DOC_ID, { baseVersion: 1, mutationId });

    expect(response.body).toEqual({ version: 2 });
  });

  test('acknowledges a write that committed before the membership lapsed', async () => {
    await member.putDocument(DOC_ID, { mutationId });
    await member.expireMembership();

    expect((await member.putDocument(DOC_ID, { mutationId })).body).toEqual({ version: 1 });
  });
});

describe('deletion', () => {
  beforeEach(() => member.putDocument(DOC_ID));

  test('makes the document unavailable', async () => {
    await member.deleteDocument(DOC_ID, { baseVersion: 1 });

    expect((await member.getDocument(DOC_ID)).status).toBe(404);
  });

  test('leaves a tombstone in the manifest', async () => {
    await member.deleteDocument(DOC_ID, { baseVersion: 1 });

    expect((await member.listChanges()).changes).toEqual([
      { docId: DOC_ID, version: 2, isDeleted: true },
    ]);
  });

  test('loses to an earlier edit', async () => {
    await member.putDocument(DOC_ID, { baseVersion: 1 });

    expect((await member.deleteDocument(DOC_ID, { baseVersion: 1 })).status).toBe(412);
  });

  test('loses to a later edit that names the tombstone', async () => {
    await member.deleteDocument(DOC_ID, { baseVersion: 1 });
    const { current } = (await member.putDocument(DOC_ID, { baseVersion: 1 })).body;

    await member.putDocument(DOC_ID, { baseVersion: current.version, content: 'edited' });

    expect((await member.getDocument(DOC_ID)).body.content).toBe('edited');
  });

  test('is not undone by a delayed create', async () => {
    await member.deleteDocument(DOC_ID, { baseVersion: 1 });

    const response = await member.putDocument(DOC_ID);

    expect(response).toMatchObject({ status: 412, body: { current: { isDeleted: true } } });
  });
});

describe('change manifest', () => {
  test('lists only the latest state of a document', async () => {
    const summary = { type: '3d', title: 'Saddle', updatedAt: '2025-04-01T10:00:00Z' };
    await member.putDocument(DOC_ID);
    await member.putDocument(DOC_ID, { baseVersion: 1, ...summary });

    const { changes } = await member.listChanges();

    expect(changes).toEqual([{ docId: DOC_ID, version: 2, isDeleted: false, ...summary }]);
  });

  test.each([
    ['cursor=0&limit=2', { changes: [{ version: 1 }, { version: 2 }], cursor: 2, hasMore: true }],
    ['cursor=1&limit=2', { changes: [{ version: 2 }, { version: 3 }], cursor: 3, hasMore: false }],
    ['cursor=3&limit=2', { changes: [], cursor: 3, hasMore: false }],
  ])('pages three documents with %s', async (query, expectedPage) => {
    await Promise.all([1, 2, 3].map(() => member.putDocument(randomUUID())));

    expect(await member.listChanges(query)).toMatchObject(expectedPage);
  });
});

describe('without a membership', () => {
  test('rejects an upload from an account that never had one', async () => {
    const device = await registerDevice(server);

    const response = await device.putDocument(DOC_ID);

    expect(response).toMatchObject({ status: 403, body: { code: 'membership-required' } });
  });

  test.each(['putDocument', 'deleteDocument'])(
    '%s fails with a token issued before the lapse',
    async (write) => {
      await member.putDocument(DOC_ID);
      await member.expireMembership();

      expect((await member[write](DOC_ID, { baseVersion: 1 })).status).toBe(403);
    },
  );

  test('a lapsed member can list and download', async () => {
    await member.putDocument(DOC_ID, { content: 'lesson' });
    await member.expireMembership();

    const { changes } = await member.listChanges();

    expect((await member.getDocument(changes[0].docId)).body.content).toBe('lesson');
  });
});

describe('after the epochs are rotated', () => {
  beforeEach(async () => {
    await member.putDocument(DOC_ID);
    await rotateAllEpochs(server.dependencies.database);
  });

  test('rejects a write from the previous epoch', async () => {
    const response = await member.putDocument(DOC_ID, { baseVersion: 1 });

    expect(response).toMatchObject({ status: 409, body: { code: 'epoch-mismatch' } });
  });

  test('rejects a cursor from the previous epoch', async () => {
    expect((await member.listChanges('cursor=1')).code).toBe('epoch-mismatch');
  });

  test('serves the same documents in the new epoch', async () => {
    await member.refreshSession();

    expect((await member.getDocument(DOC_ID)).status).toBe(200);
  });
});
