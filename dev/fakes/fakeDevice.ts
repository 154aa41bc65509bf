import type { SessionDependencies } from '@app/core/api/client/accountSession';
import type { SendHttpRequest } from '@app/core/api/client/httpTransport';
import type { SecureStorage } from '@app/core/api/client/identityStore';
import type { AppServices } from '@app/mobile/src/services/appServices';
import { randomBytes, randomUUID } from 'node:crypto';

export interface FakeDevice extends SessionDependencies, Pick<AppServices, 'subscribeToReconnect'> {
  readonly network: { readonly setConnected: (isConnected: boolean) => void };
}

export function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    readValue: (key) => Promise.resolve(values.get(key) ?? null),
    writeValue: (key, value) => Promise.resolve(void values.set(key, value)),
  };
}

/** The secure storage and network connection of one device that talks to `server`. */
export function createFakeDevice(server: {
  readonly sendHttpRequest: SendHttpRequest;
}): FakeDevice {
  const reconnectListeners = new Set<() => void>();
  let isConnected = true;

  return {
    secureStorage: createMemorySecureStorage(),
    createRandomBytes: (byteCount) => randomBytes(byteCount),
    createId: () => randomUUID(),
    sendHttpRequest: async (request) => (isConnected ? server.sendHttpRequest(request) : undefined),
    subscribeToReconnect: (listener) => {
      reconnectListeners.add(listener);
      return () => void reconnectListeners.delete(listener);
    },
    network: {
      setConnected: (newIsConnected) => {
        isConnected = newIsConnected;
        if (isConnected) reconnectListeners.forEach((listener) => listener());
      },
    },
  };
}
