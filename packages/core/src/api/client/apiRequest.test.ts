import * as z from 'zod';
import { MAX_UPLOAD_BYTE_COUNT } from '../limits';
import { sendApiRequest } from './apiRequest';

const REQUEST = {
  method: 'PUT',
  path: '/',
  responseSchema: z.object({ version: z.int() }),
} as const;

test.each([
  ['no response', undefined],
  ["a captive portal's page", { status: 200, bodyText: '<html></html>' }],
  ['JSON of another shape', { status: 200, bodyText: '{"version":"1"}' }],
  ['a truncated body', { status: 200, bodyText: '{"version":1' }],
  ["a proxy's 403", { status: 403, bodyText: '{"message":"Forbidden"}' }],
])('%s is a network failure', async (_name, response) => {
  const result = await sendApiRequest(async () => response, REQUEST);

  expect(result).toEqual({ ok: false, error: { code: 'network-failure' } });
});

test('status 200 does not acknowledge a request that expects 204', async () => {
  const request = { ...REQUEST, successStatus: 204, responseSchema: z.void() };

  const result = await sendApiRequest(async () => ({ status: 200, bodyText: '' }), request);

  expect(result.ok).toBe(false);
});

test('a body whose UTF-8 encoding is over the limit is refused without being sent', async () => {
  const sendHttpRequest = jest.fn();
  const body = { content: '∑'.repeat(MAX_UPLOAD_BYTE_COUNT / 3) };

  const result = await sendApiRequest(sendHttpRequest, { ...REQUEST, body });

  expect(result).toMatchObject({ error: { code: 'payload-too-large' } });
  expect(sendHttpRequest).not.toHaveBeenCalled();
});
