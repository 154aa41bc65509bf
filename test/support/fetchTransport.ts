import type { SendHttpRequest } from '@app/core/api/client/httpTransport';

/** For Node, which has no XMLHttpRequest. */
export function createFetchTransport(serverUrl: string): SendHttpRequest {
  return async ({ method, path, headers, bodyText }) => {
    const response = await fetch(serverUrl + path, { method, headers, body: bodyText });
    return { status: response.status, bodyText: await response.text() };
  };
}
