import { readFileSync } from 'node:fs';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { createRemoteJWKSet } from 'jose';
import { APP_STORE_API_URLS } from './billing/apple/appStoreClient';
import { createAppStoreVerifier } from './billing/apple/appStoreVerifier';
import { createGooglePlayVerifier } from './billing/google/googlePlayVerifier';
import { GOOGLE_KEY_SET_URL } from './billing/google/playNotifications';
import { parseAppleKey, parseGoogleKey } from './billing/storeKeys';
import type { StoreVerifier } from './billing/storeVerifier';
import { buildServer } from './buildServer';
import { parseConfig, type ServerConfig, serverConfigSchema } from './config';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { ServerDependencies } from './dependencies';
import { createSmtpMailer } from './feedback/mailer';
import { runUntilShutdown } from './runUntilShutdown';
import { systemClock } from './clock';

function configureAppStore(config: ServerConfig): StoreVerifier {
  const settings = {
    bundleId: config.APPLE_BUNDLE_ID,
    appAppleId: config.APPLE_APP_ID,
    issuerId: config.APPLE_ISSUER_ID,
    keyId: config.APPLE_KEY_ID,
    privateKey: parseAppleKey(readFileSync(config.APPLE_PRIVATE_KEY_PATH, 'utf8')),
    rootCertificates: config.APPLE_ROOT_CERTIFICATE_PATHS.map((path) => readFileSync(path)),
    hasOnlineChecks: true,
    apiUrls: APP_STORE_API_URLS,
  };
  return createAppStoreVerifier(settings, systemClock);
}

function configureGooglePlay(config: ServerConfig): StoreVerifier {
  const account = parseGoogleKey(readFileSync(config.GOOGLE_SERVICE_ACCOUNT_KEY_PATH, 'utf8'));
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  const settings = {
    publisher: androidpublisher({ version: 'v3', auth: new auth.JWT({ ...account, scopes }) }),
    packageName: config.GOOGLE_PACKAGE_NAME,
    push: {
      keySet: createRemoteJWKSet(new URL(GOOGLE_KEY_SET_URL)),
      audience: config.GOOGLE_PUSH_AUDIENCE,
      serviceAccountEmail: config.GOOGLE_PUSH_EMAIL,
    },
  };
  return createGooglePlayVerifier(settings, systemClock);
}

async function main(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const dependencies: ServerDependencies = {
    database: createDatabase(pool),
    storeVerifiers: { apple: configureAppStore(config), google: configureGooglePlay(config) },
    mailer: createSmtpMailer({
      smtpUrl: config.SMTP_URL,
      fromAddress: config.MAIL_FROM_ADDRESS,
      supportAddress: config.SUPPORT_ADDRESS,
    }),
    clock: systemClock,
    logStream: process.stdout,
    settings: {
      accessTokenSecret: config.ACCESS_TOKEN_SECRET,
      storageQuotaBytes: config.STORAGE_QUOTA_BYTES,
      maxRequestsPerMinute: config.MAX_REQUESTS_PER_MINUTE,
      trustedProxies: config.TRUSTED_PROXIES,
      logLevel: config.LOG_LEVEL,
    },
  };

  await migrateDatabase(pool);
  const server = await buildServer(dependencies);
  await server.listen({ host: config.HOST, port: config.PORT });
  await runUntilShutdown(server, pool, dependencies);
}

void main();
