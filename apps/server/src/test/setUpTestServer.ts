import { MINUTE_MS } from '@app/core/common/durations';
import type { ServerSettings } from '../dependencies';
import { startTestServer, type TestServer } from './testServer';

/**
 * Runs one server for the calling test file. The result is filled in before the first test.
 * Tests stay independent by using accounts of their own.
 */
export function setUpTestServer(settings?: Partial<ServerSettings>) {
  const server: Partial<TestServer> = {};
  jest.setTimeout(MINUTE_MS);
  beforeAll(async () => Object.assign(server, await startTestServer(settings)));
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => server.stopServer?.());
  return server as TestServer;
}
