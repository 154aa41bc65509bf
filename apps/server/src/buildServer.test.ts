import { HOUR_MS } from '@app/core/common/durations';
import { randomUUID } from 'node:crypto';
import { buildServer } from './buildServer';
import { createDatabase, createPool } from './database/connection';
import { consumeRateLimit, pruneRateLimitCounters } from './http/rateLimits';
import { setUpTestServer } from './test/setUpTestServer';
import { registerMember, sendRequest } from './test/testDevice';

const server = setUpTestServer({ logLevel: 'debug' });

describe('the health check', () => {
  test('passes while the database answers', async () => {
    expect((await sendRequest(server, 'GET', '/health')).status).toBe(200);
  });

  test('fails without a database connection', async () => {
    const pool = createPool(server.databaseUrl);
    await pool.end();
    const instance = await buildServer({ ...server.dependencies, database: createDatabase(pool) });

    expect((await instance.inject('/health')).statusCode).toBe(503);
  });
});

test('the OpenAPI document describes a route from its shared schemas', async () => {
  const { paths } = (await sendRequest(server, 'GET', '/openapi.json')).body;

  const { security, requestBody } = paths['/v1/feedback'].post;
  expect(security).toEqual([{ accessToken: [] }]);
  expect(requestBody.content['application/json'].schema.properties.body.maxLength).toBe(1000);
});

test('answers malformed JSON with an error code', async () => {
  const instance = await buildServer(server.dependencies);

  const response = await instance
    .inject()
    .post('/v1/tokens')
    .headers({ 'content-type': 'application/json' })
    .body('{');

  expect(response.json().code).toBe('invalid-request');
});

test('forbids caching of responses', async () => {
  const response = await (await registerMember(server)).callApi('GET', '/v1/changes');

  expect(response.headers.get('cache-control')).toBe('no-store');
});

describe('the request limit per address', () => {
  async function sendFromTwoForwardedAddresses(trustedProxies) {
    const settings = { ...server.dependencies.settings, maxRequestsPerMinute: 1, trustedProxies };
    const instance = await buildServer({ ...server.dependencies, settings });
    await instance.inject({ url: '/v1/account', headers: { 'x-forwarded-for': '192.0.2.1' } });
    return instance.inject({ url: '/v1/account', headers: { 'x-forwarded-for': '192.0.2.2' } });
  }

  test('ignores X-Forwarded-For from an untrusted client', async () => {
    const response = await sendFromTwoForwardedAddresses([]);

    expect(response.json()).toMatchObject({
      code: 'rate-limited',
      retryAfterSeconds: expect.any(Number),
    });
  });

  test('counts the clients behind a trusted proxy separately', async () => {
    expect((await sendFromTwoForwardedAddresses(['127.0.0.1'])).statusCode).toBe(401);
  });
});

describe('hourly limits', () => {
  const consumeFeedbackLimit = () =>
    consumeRateLimit(
      server.dependencies.database,
      'feedback',
      { accountId: randomUUID(), address: '192.0.2.1' },
      server.clock.getTimeMs(),
    );

  beforeEach(() => server.pool.query('delete from rate_limit_counters'));

  test('apply to an address across accounts', async () => {
    await Promise.all(Array.from({ length: 300 }, consumeFeedbackLimit));

    await expect(consumeFeedbackLimit()).rejects.toThrow('Rate limit exceeded');
  });

  test.each([
    [0, 2],
    [HOUR_MS, 0],
  ])('pruning after %i ms leaves %i counters', async (delayMs, expectedCount) => {
    await consumeFeedbackLimit();

    await pruneRateLimitCounters(server.dependencies.database, server.clock.getTimeMs() + delayMs);

    expect((await server.pool.query('table rate_limit_counters')).rowCount).toBe(expectedCount);
  });
});

test('logs a request with its account and status', async () => {
  const member = await registerMember(server);

  await member.callApi('DELETE', '/v1/account');

  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    method: 'DELETE',
    url: '/v1/account',
    accountId: member.accountId,
    statusCode: 204,
  });
});

test('logs hold no token, purchase proof, contact or content', async () => {
  const member = await registerMember(server);
  await member.putDocument(randomUUID(), { content: 'private-content' });
  await member.callApi('POST', '/v1/feedback', {
    body: { id: randomUUID(), contact: 'private-contact', body: 'private-message' },
  });
  jest
    .spyOn(server.dependencies.mailer, 'sendSupportMail')
    .mockRejectedValue(new Error('SMTP outage'));

  await server.runDueJobs();

  const accessToken = member.sessionHeaders.authorization.replace('Bearer ', '');
  const secrets = ['private-', accessToken, member.deviceSecret, member.proof.purchaseToken];
  expect(server.logLines.join('')).toContain('SMTP outage');
  expect(server.logLines.join('')).not.toMatch(new RegExp(secrets.join('|')));
});

describe('an unexpected database error', () => {
  let response;

  beforeAll(async () => {
    await server.pool.query("alter table documents add constraint fault check (type <> 'fault')");
    const member = await registerMember(server);
    response = await member.putDocument(randomUUID(), {
      type: 'fault',
      content: 'private-content',
    });
  });

  test('is answered without detail', () => {
    expect(response.body).toEqual({ code: 'internal-error', message: 'Internal server error' });
  });

  test('is logged as JSON without the failing row', () => {
    const line = server.logLines.find((logLine) => logLine.includes('violates check constraint'));

    expect(JSON.parse(line)).toMatchObject({ reqId: expect.any(String), err: { code: '23514' } });
    expect(line).not.toContain('private-content');
  });
});
