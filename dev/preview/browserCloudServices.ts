import type { SecureStorage } from '@app/core/api/client/identityStore';

const DEFAULT_SERVER_URL = 'http://127.0.0.1:3000';

/** The end-to-end tests store the address of their own server under this key. */
export function getDevServerUrl(): string {
  return localStorage.getItem('devServerUrl') ?? DEFAULT_SERVER_URL;
}

export const browserSecureStorage: SecureStorage = {
  readValue: (key) => Promise.resolve(localStorage.getItem(key)),
  writeValue: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
};

export function subscribeToBrowserReconnect(listener: () => void): () => void {
  window.addEventListener('online', listener);
  return () => window.removeEventListener('online', listener);
}
