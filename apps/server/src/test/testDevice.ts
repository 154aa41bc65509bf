import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Account } from '@app/core/api/account';
import type { DocumentUpload } from '@app/core/api/documents';
import { LIFETIME_PRODUCT_ID, type ProductId } from '@app/core/api/entitlement';
import type { TestServer } from './testServer';

interface RequestOptions {
  readonly headers?: Record<string, string>;
  readonly body?: unknown;
}

interface WriteOptions extends Partial<DocumentUpload> {
  readonly baseVersion?: number;
  readonly mutationId?: string;
}

type DeviceServer = Pick<TestServer, 'url' | 'ledger'>;

export async function sendRequest(
  server: Pick<TestServer, 'url'>,
  method: string,
  path: string,
  { headers, body }: RequestOptions = {},
) {
  const response = await fetch(server.url + path, {
    method,
    headers: body === undefined ? headers : { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

export function createRegistration() {
  return { accountId: randomUUID(), deviceSecret: randomBytes(32).toString('hex') };
}

export function createUpload(fields: Partial<DocumentUpload> = {}): DocumentUpload {
  return {
    type: 'graph',
    title: 'Quadratics',
    createdAt: '2025-03-01T09:00:00.000Z',
    updatedAt: '2025-03-02T08:10:00.000Z',
    formatVersion: 1,
    content: '{}',
    assetHashes: [],
    thumbnailBase64: null,
    ...fields,
  };
}

export function createAsset(byteCount = 30) {
  const dataUri = `data:image/png;base64,${randomBytes(byteCount).toString('base64')}`;
  return { dataUri, hash: createHash('sha256').update(dataUri).digest('hex') };
}

export function createWriteHeaders({ baseVersion, mutationId = randomUUID() }: WriteOptions) {
  const precondition: Record<string, string> =
    baseVersion === undefined ? { 'if-none-match': '*' } : { 'if-match': `"${baseVersion}"` };
  return { ...precondition, 'mutation-id': mutationId };
}

/** Returns an API client that sends `sessionHeaders` to `server`. */
export function createClient(
  server: Pick<TestServer, 'url'>,
  sessionHeaders: Record<string, string>,
) {
  const callApi = (method: string, path: string, { headers, body }: RequestOptions = {}) =>
    sendRequest(server, method, path, { headers: { ...sessionHeaders, ...headers }, body });
  return {
    callApi,
    getAccount: async (): Promise<Account> => (await callApi('GET', '/v1/account')).body,
    listChanges: async (query = '') => (await callApi('GET', `/v1/changes?${query}`)).body,
    getDocument: (docId: string) => callApi('GET', `/v1/documents/${docId}`),
    putDocument: (docId: string, { baseVersion, mutationId, ...fields }: WriteOptions = {}) =>
      callApi('PUT', `/v1/documents/${docId}`, {
        headers: createWriteHeaders({ baseVersion, mutationId }),
        body: createUpload(fields),
      }),
    deleteDocument: (docId: string, options: WriteOptions) =>
      callApi('DELETE', `/v1/documents/${docId}`, { headers: createWriteHeaders(options) }),
    getAsset: (hash: string) => callApi('GET', `/v1/assets/${hash}`),
    putAsset: ({ hash, dataUri }: ReturnType<typeof createAsset>) =>
      callApi('PUT', `/v1/assets/${hash}`, { body: { dataUri } }),
    submitPurchase: (proof: unknown) => callApi('POST', '/v1/purchases', { body: proof }),
  };
}

/** Registers a new account. The device's account in the fake store has the same id. */
export async function registerDevice(server: DeviceServer) {
  const registration = createRegistration();
  const sessionHeaders: Record<string, string> = {};
  const client = createClient(server, sessionHeaders);

  /** Fetches a new access token and the account's current epoch. */
  async function refreshSession() {
    const { body } = await sendRequest(server, 'POST', '/v1/tokens', { body: registration });
    sessionHeaders.authorization = `Bearer ${body.accessToken}`;
    sessionHeaders['sync-epoch'] = (await client.getAccount()).syncEpoch;
  }

  /** Buys in the fake store, without telling the server. */
  async function purchaseProduct(productId: ProductId, { isPending = false } = {}) {
    const { billingToken } = await client.getAccount();
    const storeAccount = registration.accountId;
    return server.ledger.addPurchase({ storeAccount, productId, billingToken, isPending });
  }

  await sendRequest(server, 'POST', '/v1/accounts', { body: registration });
  await refreshSession();
  return { ...registration, ...client, sessionHeaders, refreshSession, purchaseProduct };
}

export async function registerMember(
  server: DeviceServer,
  productId: ProductId = LIFETIME_PRODUCT_ID,
) {
  const device = await registerDevice(server);
  const proof = await device.purchaseProduct(productId);
  await device.submitPurchase(proof);

  async function expireMembership() {
    server.ledger.expirePurchases(device.accountId);
    await device.submitPurchase(proof);
  }

  return { ...device, proof, expireMembership };
}
