import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '../test/setUpTestServer';
import { startSmtpInbox } from '../test/smtpInbox';
import { registerDevice } from '../test/testDevice';
import { createSmtpMailer } from './mailer';

const server = setUpTestServer();
let inbox;
let device;

beforeEach(async () => {
  inbox = await startSmtpInbox();
  const mailer = createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${inbox.port}`,
    fromAddress: 'app@example.com',
    supportAddress: 'support@example.com',
  });
  jest.replaceProperty(server.dependencies, 'mailer', mailer);
  device = await registerDevice(server);
});

afterEach(async () => {
  await server.runDueJobs();
  await inbox.stopServer();
});

function postFeedback(fields = {}) {
  const body = {
    id: randomUUID(),
    contact: 'teacher@example.com',
    body: 'The slider sticks.',
    ...fields,
  };
  return device.callApi('POST', '/v1/feedback', { body });
}

test("delivers a non-member's message with the account id and contact", async () => {
  const id = randomUUID();
  await postFeedback({ id });

  await server.runDueJobs();

  expect(inbox.messages[0].body.trim().split('\r\n')).toEqual([
    `Account: ${device.accountId}`,
    `Message: ${id}`,
    'Contact: teacher@example.com',
    '',
    'The slider sticks.',
  ]);
});

test('answers 202 before the mail is sent', async () => {
  const response = await postFeedback();

  expect([response.status, inbox.messages]).toEqual([202, []]);
});

test('delivers a retried message once', async () => {
  const id = randomUUID();
  await Promise.all([postFeedback({ id }), postFeedback({ id })]);
  await server.runDueJobs();

  await postFeedback({ id });
  await server.runDueJobs();

  expect(inbox.messages).toHaveLength(1);
});

test('delivers a message after an SMTP outage', async () => {
  await inbox.stopServer();
  await postFeedback();
  await server.runDueJobs();
  inbox = await startSmtpInbox(inbox.port);

  await server.runDueJobs();

  expect(inbox.messages).toHaveLength(1);
});

test('delivers a message after an outage of both SMTP and the database', async () => {
  // graphile-worker prints a trace when it cannot record a job's outcome.
  jest.spyOn(console, 'trace').mockImplementationOnce(() => undefined);
  await postFeedback();
  jest.spyOn(server.dependencies.mailer, 'sendSupportMail').mockImplementationOnce(async () => {
    jest.spyOn(server.pool, 'connect').mockRejectedValueOnce(new Error('Database is down'));
    throw new Error('SMTP is down');
  });
  await server.runDueJobs();

  await server.runDueJobs();

  expect(inbox.messages).toHaveLength(1);
});

test("keeps the user's text out of the envelope and headers", async () => {
  await postFeedback({
    contact: 'a\r\nBcc: other@example.com',
    body: '.\r\nTo: other@example.com',
  });

  await server.runDueJobs();

  expect(inbox.messages).toMatchObject([
    { recipients: ['support@example.com'], headers: expect.not.stringContaining('other@') },
  ]);
});

test('sends markup as plain text', async () => {
  await postFeedback({ body: '<html><b>x < 1</b></html>' });

  await server.runDueJobs();

  expect(inbox.messages[0].headers).toContain('Content-Type: text/plain');
});

test('erases the contact and message after delivery', async () => {
  const id = randomUUID();
  await postFeedback({ id });

  await server.runDueJobs();

  const { rows } = await server.pool.query('select contact, body from feedback where id = $1', [
    id,
  ]);
  expect(rows).toEqual([{ contact: '', body: '' }]);
});

test.each([
  ['1,000 characters', 202, 'é'.repeat(1000)],
  ['1,001 characters', 400, 'é'.repeat(1001)],
  ['only white space', 400, ' \n'],
  ['a pasted U+0000', 202, 'a\0b'],
])('a message with %s answers %i', async (_description, expectedStatus, body) => {
  expect((await postFeedback({ body })).status).toBe(expectedStatus);
});

describe('after 10 messages in an hour', () => {
  let ids;

  beforeEach(() => {
    ids = Array.from({ length: 10 }, () => randomUUID());
    return Promise.all(ids.map((id) => postFeedback({ id })));
  });

  test('rejects another from the same account', async () => {
    expect((await postFeedback()).body.code).toBe('rate-limited');
  });

  test('still acknowledges a retry', async () => {
    expect((await postFeedback({ id: ids[0] })).status).toBe(202);
  });

  test('accepts one from another account at the same address', async () => {
    device = await registerDevice(server);

    expect((await postFeedback()).status).toBe(202);
  });
});
