import { randomUUID } from 'node:crypto';
import { dropLocalDatabase, ensureLocalDatabase } from '../../../dev/backend/localDatabase';
import { createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { acquireAccountLock } from './test/accountLock';
import { startMockHttpServer } from './test/mockHttpServer';
import { spawnDevServer } from './test/serverProcess';
import { setUpTestServer } from './test/setUpTestServer';
import { createClient, registerMember } from './test/testDevice';

const DOC_ID = randomUUID();
const PROCESS_APPLICATION_NAME = 'second-instance';

const server = setUpTestServer();
let serverProcess;
/** One member, calling the in-process instance and the instance in `serverProcess`. */
let member;
let processClient;

async function startServerProcess() {
  serverProcess = await spawnDevServer({
    DEV_DATABASE_NAME: server.databaseName,
    PGAPPNAME: PROCESS_APPLICATION_NAME,
  });
}

const abortServerProcess = () => serverProcess.stopProcess('SIGKILL');

async function connectMember() {
  member = await registerMember(server);
  processClient = createClient(serverProcess, member.sessionHeaders);
}

/** Calls `sendRequest` concurrently, `countPerInstance` times for each instance. */
function sendToBothInstances(countPerInstance, sendRequest) {
  return Promise.all(Array(countPerInstance).fill([member, processClient]).flat().map(sendRequest));
}

/** Uploads 60 documents, injects the fault at the 10th acknowledgement, and returns the acknowledged ids. */
async function uploadDuringFault(injectFault) {
  const acknowledgedIds = [];
  async function uploadDocument() {
    const docId = randomUUID();
    const { status } = await processClient.putDocument(docId);
    if (status !== 200) return;
    acknowledgedIds.push(docId);
    if (acknowledgedIds.length === 10) await injectFault();
  }
  await Promise.allSettled(Array.from({ length: 60 }, uploadDocument));
  return acknowledgedIds;
}

const listDocumentIds = async () => (await member.listChanges()).changes.map(({ docId }) => docId);

/** Starts an upload and runs `injectFault` while the upload's transaction is open. */
async function uploadWithPausedTransaction(injectFault) {
  const lock = await acquireAccountLock(server, member.accountId);
  const response = processClient.putDocument(DOC_ID);
  await lock.waitUntilContended();
  await injectFault();
  await lock.releaseLock();
  return response;
}

describe('two instances on one database', () => {
  const dropConnections = () =>
    server.pool.query(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [PROCESS_APPLICATION_NAME],
    );

  /** Follows the cursor until it reaches `finalCursor`, and returns the ids that it saw. */
  async function pollChanges(finalCursor) {
    const docIds = [];
    for (let cursor = 0; cursor < finalCursor;) {
      const page = await member.listChanges(`cursor=${cursor}`);
      docIds.push(...page.changes.map(({ docId }) => docId));
      cursor = page.cursor;
    }
    return docIds;
  }

  beforeAll(startServerProcess);
  beforeEach(connectMember);
  afterAll(abortServerProcess);

  test("serve each other's tokens and writes", async () => {
    await member.putDocument(DOC_ID, { content: 'lesson' });

    expect((await processClient.getDocument(DOC_ID)).body.content).toBe('lesson');
  });

  test('accept exactly one of concurrent writes to a version', async () => {
    await member.putDocument(DOC_ID);

    const responses = await sendToBothInstances(3, (client) =>
      client.putDocument(DOC_ID, { baseVersion: 1 }),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 412, 412, 412, 412, 412]);
  });

  test('apply a mutation sent to both once', async () => {
    const mutationId = randomUUID();

    const responses = await sendToBothInstances(2, (client) =>
      client.putDocument(DOC_ID, { mutationId }),
    );

    expect(responses.map(({ body }) => body.version)).toEqual([1, 1, 1, 1]);
  });

  test('never let a cursor skip a concurrent write', async () => {
    const [polledIds] = await Promise.all([
      pollChanges(60),
      sendToBothInstances(30, (client) => client.putDocument(randomUUID())),
    ]);

    expect(new Set(polledIds).size).toBe(60);
  });

  test('share the hourly rate limits', async () => {
    const body = { kind: 'recovery-code', recoveryCode: '0'.repeat(32) };

    const responses = await sendToBothInstances(12, (client) =>
      client.callApi('POST', '/v1/link', { body }),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(24 - 20);
  });

  test('lose no acknowledged write when connections are dropped', async () => {
    const acknowledgedIds = await uploadDuringFault(dropConnections);

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(10);
    expect(await listDocumentIds()).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  test('fail a write whose connection is dropped, and accept its retry', async () => {
    const interruptedResponse = await uploadWithPausedTransaction(dropConnections);

    const retryResponse = await processClient.putDocument(DOC_ID);

    expect([interruptedResponse.status, retryResponse.status]).toEqual([500, 200]);
  });
});

describe('an instance that is stopped', () => {
  beforeEach(startServerProcess);
  beforeEach(connectMember);
  afterEach(abortServerProcess);

  test('by SIGKILL loses no acknowledged write', async () => {
    const acknowledgedIds = await uploadDuringFault(abortServerProcess);

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(10);
    expect(await listDocumentIds()).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  test('by SIGTERM finishes the request in progress before it exits', async () => {
    const response = await uploadWithPausedTransaction(serverProcess.beginShutdown);

    expect([response.status, await serverProcess.exitCode]).toEqual([200, 0]);
  });
});

test('instances that start together migrate a new database once', async () => {
  const databaseName = `${server.databaseName}_new`;
  const databaseUrl = await ensureLocalDatabase(databaseName);
  const pools = [1, 2, 3].map(() => createPool(databaseUrl));

  const results = await Promise.allSettled(pools.map(migrateDatabase));

  await Promise.all(pools.map((pool) => pool.end()));
  await dropLocalDatabase(databaseName);
  expect(results).toEqual(pools.map(() => ({ status: 'fulfilled' })));
});

test('the dev server reports an unreachable PostgreSQL and exits with 0', async () => {
  const { url, stopServer } = await startMockHttpServer();
  stopServer();

  const { firstLine, exitCode } = await spawnDevServer({
    DATABASE_URL: url.replace('http', 'postgres'),
  });

  expect([firstLine, await exitCode]).toEqual([
    expect.stringContaining('PostgreSQL is unreachable'),
    0,
  ]);
});
