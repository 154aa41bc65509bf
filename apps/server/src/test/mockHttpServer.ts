import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A loopback server that answers each path with the JSON set for it, or with 404. */
export async function startMockHttpServer() {
  const responses = new Map<string, { status: number; body: unknown }>();
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const [path = ''] = (request.url ?? '').split('?');
    const { status, body } = responses.get(path) ?? { status: 404, body: {} };
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setResponse: (path: string, body: unknown, status = 200) =>
      responses.set(path, { status, body }),
    stopServer: () => server.close().closeAllConnections(),
  };
}
