import { DEFAULT_STORAGE_QUOTA_BYTES } from '@app/core/api/limits';
import type { ServerSettings } from '@app/server/src/dependencies';

export const DEV_SERVER_SETTINGS: ServerSettings = {
  accessTokenSecret: 'access-token-secret-for-development-only',
  storageQuotaBytes: DEFAULT_STORAGE_QUOTA_BYTES,
  // All clients share the loopback address.
  maxRequestsPerMinute: 1_000_000,
  trustedProxies: [],
  logLevel: 'warn',
};
