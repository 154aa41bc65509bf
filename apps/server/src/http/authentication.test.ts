import { MINUTE_MS } from '@app/core/common/durations';
import { randomUUID } from 'node:crypto';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { createAccessTokens } from '../accounts/accessTokens';
import { setUpTestServer } from '../test/setUpTestServer';
import {
  createAsset,
  createClient,
  createUpload,
  createWriteHeaders,
  registerMember,
  sendRequest,
} from '../test/testDevice';

const DOC_ID = randomUUID();
const ASSET = createAsset();
const UNKNOWN_CODE = { kind: 'recovery-code', recoveryCode: '0'.repeat(32) };
const UNKNOWN_PROOF = { store: 'apple', productId: 'membership_lifetime', purchaseToken: 'x' };
const FEEDBACK = { id: randomUUID(), contact: '', body: 'Hello' };

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /v1/accounts',
  'POST /v1/tokens',
  'POST /v1/notifications/{store}',
];

/** Each row holds a route, its status for an account without the owner's data, and a valid body. */
const AUTHENTICATED_ROUTES = [
  ['GET /v1/account', 200, undefined],
  ['DELETE /v1/account', 204, undefined],
  ['DELETE /v1/account/cloud-data', 200, undefined],
  ['POST /v1/account/recovery-code', 200, undefined],
  ['POST /v1/link/preview', 422, UNKNOWN_CODE],
  ['POST /v1/link', 422, UNKNOWN_CODE],
  ['POST /v1/purchases', 422, UNKNOWN_PROOF],
  ['GET /v1/changes', 200, undefined],
  ['GET /v1/documents/{docId}', 404, undefined],
  ['HEAD /v1/documents/{docId}', 404, undefined],
  ['PUT /v1/documents/{docId}', 412, createUpload()],
  ['DELETE /v1/documents/{docId}', 412, undefined],
  ['GET /v1/documents/{docId}/thumbnail', 404, undefined],
  ['GET /v1/assets/{hash}', 404, undefined],
  ['PUT /v1/assets/{hash}', 204, ASSET],
  ['POST /v1/feedback', 202, FEEDBACK],
] as const;

const server = setUpTestServer();

async function registerOwner() {
  const owner = await registerMember(server);
  await owner.putAsset(ASSET);
  await owner.putDocument(DOC_ID, { title: 'Private title', thumbnailBase64: btoa('png') });
  return owner;
}

test('the route tables of this file cover the OpenAPI document', async () => {
  const { paths } = (await sendRequest(server, 'GET', '/openapi.json')).body;

  const documentedRoutes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );

  const expectedRoutes = [...PUBLIC_ROUTES, ...AUTHENTICATED_ROUTES.map(([route]) => route)];
  expect(documentedRoutes.sort()).toEqual(expectedRoutes.sort());
});

describe.each(AUTHENTICATED_ROUTES)('%s', (route, otherAccountStatus, body) => {
  const [method, path] = route.replace('{docId}', DOC_ID).replace('{hash}', ASSET.hash).split(' ');
  const headers = createWriteHeaders({ baseVersion: 1 });
  const callRoute = (client) => client.callApi(method, path, { headers, body });

  test('rejects a request without a token', async () => {
    expect((await callRoute(createClient(server, {}))).status).toBe(401);
  });

  test('rejects an expired token', async () => {
    const member = await registerMember(server);
    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await callRoute(member)).status).toBe(401);
  });

  test("rejects a deleted account's token", async () => {
    const member = await registerMember(server);
    await member.callApi('DELETE', '/v1/account');

    expect((await callRoute(member)).status).toBe(401);
  });

  test("gives another account's token no access to the owner's data", async () => {
    const owner = await registerOwner();
    const ownerAccount = await owner.getAccount();

    const response = await callRoute(await registerMember(server));

    expect(response.status).toBe(otherAccountStatus);
    expect(JSON.stringify(response.body)).not.toMatch(
      new RegExp(`Private title|${owner.accountId}`),
    );
    expect(await owner.getAccount()).toEqual(ownerAccount);
  });
});

describe('access tokens', () => {
  let member;
  let claims;

  const getStatus = async (accessToken) =>
    (
      await member.callApi('GET', '/v1/account', {
        headers: { authorization: `Bearer ${accessToken}` },
      })
    ).status;

  beforeEach(async () => {
    member = await registerMember(server);
    claims = decodeJwt(member.sessionHeaders.authorization.replace('Bearer ', ''));
  });

  test('accepts a token after 14 minutes', async () => {
    server.clock.advanceTime(14 * MINUTE_MS);

    expect((await member.callApi('GET', '/v1/account')).status).toBe(200);
  });

  test('rejects a token signed with another secret', async () => {
    const { issueToken } = await createAccessTokens('another secret', server.clock);

    expect(await getStatus(await issueToken(claims))).toBe(401);
  });

  test('rejects an unsigned token', async () => {
    expect(await getStatus(new UnsecuredJWT(claims).encode())).toBe(401);
  });

  test('rejects the displayed accountId as a token', async () => {
    expect(await getStatus(member.accountId)).toBe(401);
  });
});
