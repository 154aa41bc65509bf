import type { SendHttpRequest } from '@app/core/api/client/httpTransport';
import type { CancelTimer, Clock } from '@app/core/common/clock';

/** Measured from the last progress, so that a large transfer on a slow link completes. */
const IDLE_TIMEOUT_MS = 15_000;

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function createXhrTransport(serverUrl: string, clock: Clock): SendHttpRequest {
  return ({ method, path, headers, bodyText }) =>
    new Promise((resolve) => {
      const request = new XMLHttpRequest();
      let cancelTimeout: CancelTimer | undefined;

      function restartTimeout(): void {
        cancelTimeout?.();
        cancelTimeout = clock.startTimer(() => request.abort(), IDLE_TIMEOUT_MS);
      }

      request.open(method, serverUrl + path);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = restartTimeout;
      request.onprogress = restartTimeout;
      request.onload = () => resolve({ status: request.status, bodyText: request.responseText });
      // Follows `load`, `error` and `abort`. After `load`, the promise is already resolved.
      request.onloadend = () => {
        cancelTimeout?.();
        resolve(undefined);
      };
      restartTimeout();
      request.send(bodyText);
    });
}
