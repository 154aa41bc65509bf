import type { StoreName } from '@app/core/api/purchases';
import type { StoreVerifier } from './billing/storeVerifier';
import type { Database } from './database/tables';
import type { Mailer } from './feedback/mailer';
import type { ServerClock } from './clock';

export interface ServerSettings {
  /** The HMAC key of access tokens, the same on every instance. */
  readonly accessTokenSecret: string;
  readonly storageQuotaBytes: number;
  /** Per client address and instance. */
  readonly maxRequestsPerMinute: number;
  /** The addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  readonly trustedProxies: string[];
  readonly logLevel: string;
}

export interface ServerDependencies {
  readonly database: Database;
  readonly storeVerifiers: Readonly<Record<StoreName, StoreVerifier>>;
  readonly mailer: Mailer;
  readonly clock: ServerClock;
  /** Receives one line of JSON per log entry. */
  readonly logStream: { write: (line: string) => void };
  readonly settings: ServerSettings;
}
